import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {
  EmptyView,
  ListRow,
  LoadingView,
  RowCard,
  SectionHeading,
} from '~components/Common';
import {RestoreSheet} from '~components/Recovery/RestoreSheet';
import {
  useBackupRestore,
  useCloudBackups,
  useCloudReceipts,
  useCloudRefresh,
} from '~hooks/useCloudBackups';
import {useCloudOperation, useCloudStatus} from '~hooks/useCloudStatus';
import {useFormatters} from '~hooks/useFormatters';
import {formatFileSize} from '~translations/formatters';
import {FailureBanner} from './FailureBanner';
import {RowSpinner} from './RowSpinner';

function BackupList({backups, isAvailable}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {selectedBackup, openBackup, closeBackup} = useBackupRestore();
  const {downloadReceipts} = useCloudReceipts();
  const isDownloading = selectedBackup?.path === null;
  const describeBackup = ({sizeBytes}) =>
    t('cloud.backupDetails', {size: formatFileSize(sizeBytes)});

  return (
    <>
      <RowCard>
        {backups.map(backup => (
          <ListRow
            key={backup.id}
            icon={CloudDownload}
            tone="blue"
            title={formatTimestamp(backup.createdAt)}
            subtitle={describeBackup(backup)}
            trailing={
              isDownloading && backup.id === selectedBackup.id ? (
                <RowSpinner />
              ) : undefined
            }
            isDisabled={!isAvailable || isDownloading}
            onPress={() => openBackup(backup)}
          />
        ))}
      </RowCard>
      {selectedBackup && !isDownloading && (
        <RestoreSheet
          path={selectedBackup.path}
          subtitle={[
            formatTimestamp(selectedBackup.createdAt),
            describeBackup(selectedBackup),
          ].join(' · ')}
          onRestored={downloadReceipts}
          onClose={closeBackup}
        />
      )}
    </>
  );
}

export function BackupSection() {
  const {t} = useTranslation();
  const backups = useCloudBackups();
  const {isAvailable} = useCloudStatus();
  const {isRunning, failure} = useCloudOperation('backupList');
  const refreshCloudData = useCloudRefresh();
  const hasFailed = failure !== null && isAvailable && !isRunning;

  return (
    <>
      <SectionHeading title={t('cloud.backups')} />
      {hasFailed && (
        <FailureBanner
          failure={failure}
          actionLabel={t('common.retry')}
          onAction={refreshCloudData}
        />
      )}
      {backups === null && isAvailable && !hasFailed && <LoadingView />}
      {backups === null && !isAvailable && (
        <RowCard>
          <ListRow
            icon={CloudOff}
            title={t('cloud.listUnavailableTitle')}
            subtitle={t('cloud.listUnavailableMessage')}
          />
        </RowCard>
      )}
      {backups?.length === 0 && !hasFailed && (
        <EmptyView
          icon={CloudUpload}
          title={t('cloud.emptyTitle')}
          message={t('cloud.emptyMessage')}
        />
      )}
      {backups?.length > 0 && (
        <BackupList backups={backups} isAvailable={isAvailable} />
      )}
    </>
  );
}
