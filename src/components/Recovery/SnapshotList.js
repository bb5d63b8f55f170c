import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ListRow,
  LoadingView,
  NoticeBanner,
  RowCard,
  SectionHeading,
} from '~components/Common';
import {useServices} from '~context/ServicesContext';
import {useFormatters} from '~hooks/useFormatters';
import {resolveSnapshotPath} from '~services/snapshots/snapshotDirectory';
import {
  describeSnapshotContents,
  describeSnapshotOrigin,
  getSnapshotTitle,
} from '~translations/recoveryText';
import {FAULT_APPEARANCE, REASON_APPEARANCE} from './recoveryAppearance';
import {RestoreSheet} from './RestoreSheet';

function getAppearance({errorCode, reason}) {
  return errorCode ? FAULT_APPEARANCE[errorCode] : REASON_APPEARANCE[reason];
}

/** Lists `snapshots`, a result of `useSnapshots`, or shows `emptyView`. A row opens its RestoreSheet. */
export function SnapshotList({title, snapshots, emptyView}) {
  const {t} = useTranslation();
  const formatters = useFormatters();
  const {fileSystem} = useServices();
  const [selectedSummary, setSelectedSummary] = useState(null);
  const {summaries, hasListError, reloadSnapshots} = snapshots;

  // The sheet may have found damage that the list does not show yet.
  function closeSheet() {
    setSelectedSummary(null);
    reloadSnapshots();
  }

  if (hasListError) {
    return (
      <NoticeBanner
        icon={TriangleAlert}
        tone="red"
        message={t('recovery.listFailed')}
        actionLabel={t('common.retry')}
        onAction={reloadSnapshots}
      />
    );
  }
  if (summaries === null) {
    return <LoadingView />;
  }
  if (summaries.length === 0) {
    return emptyView;
  }
  return (
    <>
      <SectionHeading title={title} />
      <RowCard>
        {summaries.map(summary => (
          <ListRow
            key={summary.filePath}
            {...getAppearance(summary)}
            title={getSnapshotTitle(t, formatters, summary)}
            subtitle={describeSnapshotContents(t, summary)}
            onPress={() => setSelectedSummary(summary)}
          />
        ))}
      </RowCard>
      {selectedSummary && (
        <RestoreSheet
          path={resolveSnapshotPath(fileSystem, selectedSummary.filePath)}
          subtitle={describeSnapshotOrigin(t, formatters, selectedSummary)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
