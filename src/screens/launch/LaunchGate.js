import DatabaseZap from 'lucide-react-native/icons/database-zap';
import {useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {useServices} from '~context/ServicesContext';
import {useStorageStatus} from '~hooks/useStorageStatus';

/** Renders `children` once the stored data is loaded. The splash screen stays until then. */
export function LaunchGate({children}) {
  const {t} = useTranslation();
  const {device} = useServices();
  const {status, retryRead} = useStorageStatus();
  const isLoading = status === 'loading';

  useEffect(() => {
    if (!isLoading) {
      device.hideSplashScreen();
    }
  }, [device, isLoading]);

  if (isLoading) {
    return null;
  }
  if (status === 'ready') {
    return children;
  }
  return (
    <Screen>
      <ScreenHeader title="Shimebi" />
      <ScrollBody>
        <EmptyView
          icon={DatabaseZap}
          title={t('launch.unreadableTitle')}
          message={t('launch.unreadableMessage')}>
          <ActionButton label={t('common.retry')} onPress={retryRead} />
        </EmptyView>
      </ScrollBody>
    </Screen>
  );
}
