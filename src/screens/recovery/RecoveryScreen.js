import ShieldCheck from 'lucide-react-native/icons/shield-check';
import {useTranslation} from 'react-i18next';
import {EmptyView, Screen, ScreenHeader, ScrollBody} from '~components/Common';
import {SnapshotList} from '~components/Recovery/SnapshotList';
import {MAX_SNAPSHOT_COUNT} from '~domain/snapshots';
import {useSnapshots} from '~hooks/useSnapshots';
import {BackupCard} from './components/BackupCard';

export function RecoveryScreen() {
  const {t} = useTranslation();
  const snapshots = useSnapshots();

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('recovery.title')}
        subtitle={t('recovery.subtitle', {maxCount: MAX_SNAPSHOT_COUNT})}
      />
      <ScrollBody>
        <BackupCard snapshots={snapshots} />
        <SnapshotList
          title={t('recovery.copies')}
          snapshots={snapshots}
          emptyView={
            <EmptyView
              icon={ShieldCheck}
              title={t('recovery.emptyTitle')}
              message={t('recovery.emptyMessage')}
            />
          }
        />
      </ScrollBody>
    </Screen>
  );
}
