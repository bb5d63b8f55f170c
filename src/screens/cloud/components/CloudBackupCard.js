import sumBy from 'lodash/sumBy';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  ListRow,
  ProgressSegments,
} from '~components/Common';
import {useBackupCreation, useCloudBackups} from '~hooks/useCloudBackups';
import {useCloudOperation, useCloudStatus} from '~hooks/useCloudStatus';
import {useFormatters} from '~hooks/useFormatters';
import {useCloudSettings} from '~hooks/useSync';
import {MAX_BACKUP_COUNT} from '~services/cloud/cloudApi';
import {formatFileSize} from '~translations/formatters';
import {FailureBanner} from './FailureBanner';
import {ProgressBar} from './ProgressBar';

function BackupProgress({progress}) {
  const {t} = useTranslation();
  const percent = Math.round((progress?.fraction ?? 0) * 100);
  const stageKey = progress?.totalCount
    ? 'cloud.uploadingReceipts'
    : 'cloud.uploadingData';

  return (
    <>
      <ListRow
        icon={CloudUpload}
        tone="blue"
        title={t('cloud.backingUp')}
        subtitle={
          progress ? t(stageKey, {...progress, percent}) : t('cloud.preparing')
        }
      />
      <ProgressBar label={t('cloud.backingUp')} percent={percent} />
    </>
  );
}

function BackupSummary() {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {lastBackupAt} = useCloudSettings();
  const backups = useCloudBackups() ?? [];
  const hasBackup = lastBackupAt !== null;

  return (
    <>
      <ListRow
        icon={hasBackup ? CloudCheck : Cloud}
        tone={hasBackup ? 'green' : 'slate'}
        title={
          hasBackup
            ? t('cloud.lastBackup', {time: formatTimestamp(lastBackupAt)})
            : t('cloud.notBackedUp')
        }
        subtitle={t(backups.length > 0 ? 'cloud.usage' : 'cloud.retention', {
          usedCount: backups.length,
          maxCount: MAX_BACKUP_COUNT,
          size: formatFileSize(sumBy(backups, 'sizeBytes')),
        })}
      />
      <ProgressSegments
        filledCount={backups.length}
        totalCount={MAX_BACKUP_COUNT}
        height={6}
      />
    </>
  );
}

export function CloudBackupCard() {
  const {t} = useTranslation();
  const {isAvailable} = useCloudStatus();
  const {isRunning, progress, failure} = useCloudOperation('backup');
  const startBackup = useBackupCreation();

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        {isRunning ? <BackupProgress progress={progress} /> : <BackupSummary />}
      </View>
      {failure && !isRunning && <FailureBanner failure={failure} />}
      <ActionButton
        label={t('cloud.backUpNow')}
        isDisabled={!isAvailable}
        isLoading={isRunning}
        onPress={startBackup}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6},
  status: {gap: 2},
});
