import sumBy from 'lodash/sumBy';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {
  ActionButton,
  Card,
  ListRow,
  NoticeBanner,
  ProgressSegments,
} from '~components/Common';
import {useBackupStatus} from '~components/Recovery/useBackupStatus';
import {MAX_SNAPSHOT_COUNT} from '~domain/snapshots';
import {useManualSnapshot} from '~hooks/useSnapshots';
import {formatFileSize} from '~translations/formatters';

/** The state of `snapshots`, a result of `useSnapshots`, and the "Back up now" button. */
export function BackupCard({snapshots}) {
  const {t} = useTranslation();
  const {icon, tone, text} = useBackupStatus(snapshots);
  const {isRunning, startSnapshot} = useManualSnapshot();
  const {summaries, writeErrorCode} = snapshots;
  const usage =
    summaries &&
    t('recovery.usage', {
      usedCount: summaries.length,
      maxCount: MAX_SNAPSHOT_COUNT,
      size: formatFileSize(sumBy(summaries, 'sizeBytes')),
    });

  return (
    <Card style={styles.card}>
      <View style={styles.status}>
        <ListRow icon={icon} tone={tone} title={text} subtitle={usage} />
        <ProgressSegments
          filledCount={summaries?.length ?? 0}
          totalCount={MAX_SNAPSHOT_COUNT}
          height={6}
        />
      </View>
      {writeErrorCode && (
        <NoticeBanner
          icon={TriangleAlert}
          tone="red"
          message={t(`recovery.backupErrors.${writeErrorCode}`)}
        />
      )}
      <ActionButton
        label={t('recovery.backUpNow')}
        isLoading={isRunning}
        onPress={startSnapshot}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {paddingTop: 6},
  status: {gap: 2},
});
