import Check from 'lucide-react-native/icons/check';
import Clock from 'lucide-react-native/icons/clock';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import Pause from 'lucide-react-native/icons/pause';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import {useTranslation} from 'react-i18next';
import {StyleSheet} from 'react-native';
import {
  ActionButton,
  Card,
  ListRow,
  RowList,
  SectionHeading,
  SwitchRow,
} from '~components/Common';
import {useCloudOperation, useCloudStatus} from '~hooks/useCloudStatus';
import {useFormatters} from '~hooks/useFormatters';
import {
  useCloudSettings,
  useDirtyRecordCount,
  useSyncActions,
  useSyncFailure,
} from '~hooks/useSync';
import {FailureBanner} from './FailureBanner';

const PAUSING_FAILURES = ['accountChanged', 'signInRequired', 'updateRequired'];

function SyncStatusRow({isRunning, progress, failure}) {
  const {t} = useTranslation();
  const {formatTimestamp} = useFormatters();
  const {lastSyncAt} = useCloudSettings();
  const dirtyCount = useDirtyRecordCount();
  const lastSyncText =
    lastSyncAt === null
      ? t('cloud.neverSynced')
      : t('cloud.lastSync', {time: formatTimestamp(lastSyncAt)});

  if (isRunning) {
    return (
      <ListRow
        icon={Clock}
        tone="blue"
        title={t('cloud.syncing')}
        subtitle={
          progress ? t('cloud.uploadingReceipts', progress) : lastSyncText
        }
      />
    );
  }
  if (failure) {
    const isPaused = PAUSING_FAILURES.includes(failure);
    return (
      <ListRow
        icon={isPaused ? Pause : CloudAlert}
        tone="orange"
        title={t(isPaused ? 'cloud.syncPaused' : 'cloud.syncFailed')}
        subtitle={lastSyncText}
      />
    );
  }
  if (lastSyncAt === null) {
    return (
      <ListRow
        icon={Clock}
        title={lastSyncText}
        subtitle={t('cloud.syncHint')}
      />
    );
  }
  return dirtyCount === 0 ? (
    <ListRow
      icon={Check}
      tone="green"
      title={lastSyncText}
      subtitle={t('cloud.allSent')}
    />
  ) : (
    <ListRow
      icon={Clock}
      title={lastSyncText}
      subtitle={t('cloud.unsentChanges', {count: dirtyCount})}
    />
  );
}

export function SyncSection() {
  const {t} = useTranslation();
  const {isAvailable} = useCloudStatus();
  const {autoSyncOn} = useCloudSettings();
  const {isRunning, progress} = useCloudOperation('sync');
  const failure = useSyncFailure();
  const {setAutoSync, startSync, reviewAccountChange} = useSyncActions();
  const needsReview = failure === 'accountChanged' && !isRunning;

  return (
    <>
      <SectionHeading title={t('cloud.sync')} />
      <Card style={styles.card}>
        <RowList>
          <SwitchRow
            icon={RefreshCw}
            tone={autoSyncOn ? 'purple' : 'slate'}
            title={t('cloud.autoSync')}
            subtitle={t('cloud.autoSyncHint')}
            value={autoSyncOn}
            onChange={setAutoSync}
          />
          <SyncStatusRow
            isRunning={isRunning}
            progress={progress}
            failure={failure}
          />
        </RowList>
        {failure && isAvailable && !isRunning && (
          <FailureBanner
            failure={failure}
            tone="orange"
            style={styles.banner}
          />
        )}
        <ActionButton
          label={t(needsReview ? 'cloud.reviewAccount' : 'cloud.syncNow')}
          variant="outline"
          isDisabled={!isAvailable}
          isLoading={isRunning}
          onPress={needsReview ? reviewAccountChange : startSync}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  card: {gap: 4, paddingTop: 4},
  banner: {marginBottom: 8},
});
