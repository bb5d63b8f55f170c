import FilePlus from 'lucide-react-native/icons/file-plus';
import LifeBuoy from 'lucide-react-native/icons/life-buoy';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  Columns,
  EmptyView,
  NoticeBanner,
  Screen,
  ScreenFooter,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {SnapshotList} from '~components/Recovery/SnapshotList';
import {useFeedback} from '~context/FeedbackContext';
import {useSnapshots} from '~hooks/useSnapshots';
import {useStorageStatus} from '~hooks/useStorageStatus';

/** Shown when the stored data is unreadable, or is missing while snapshots exist. */
export function LaunchRecoveryScreen() {
  const {t} = useTranslation();
  const {showSnackbar, confirmAction} = useFeedback();
  const {status, retryRead, startEmptyDatabase} = useStorageStatus();
  const snapshots = useSnapshots();
  const [isRetrying, setIsRetrying] = useState(false);

  async function retryLaunch() {
    setIsRetrying(true);
    const isOpen = await retryRead();
    setIsRetrying(false);
    if (!isOpen) {
      showSnackbar({message: t('launch.retryFailed')});
    }
  }

  async function confirmEmptyStart() {
    const isConfirmed = await confirmAction({
      icon: FilePlus,
      title: t('launch.startEmptyTitle'),
      message: t('launch.startEmptyMessage'),
      confirmLabel: t('launch.startEmpty'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await startEmptyDatabase().catch(error =>
        showSnackbar({message: t(`recovery.errors.${error.code}`)}),
      );
    }
  }

  return (
    <Screen>
      <ScreenHeader title={t('launch.title')} subtitle={t('recovery.title')} />
      <ScrollBody>
        <EmptyView
          icon={LifeBuoy}
          title={t(`launch.${status}.title`)}
          message={t(`launch.${status}.message`)}
        />
        <SnapshotList
          title={t('launch.copies')}
          snapshots={snapshots}
          emptyView={<NoticeBanner message={t('launch.noCopies')} />}
        />
      </ScrollBody>
      <ScreenFooter>
        <Columns>
          <ActionButton
            label={t('launch.startEmpty')}
            variant="outline"
            isDisabled={isRetrying}
            onPress={confirmEmptyStart}
          />
          <ActionButton
            label={t('common.retry')}
            variant={status === 'missing' ? 'outline' : 'primary'}
            isLoading={isRetrying}
            onPress={retryLaunch}
          />
        </Columns>
      </ScreenFooter>
    </Screen>
  );
}
