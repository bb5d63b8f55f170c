import UserRound from 'lucide-react-native/icons/user-round';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';
import {useCloudRefresh} from '~hooks/useCloudBackups';
import {useCloudStatus} from '~hooks/useCloudStatus';
import {useIsPro} from '~hooks/useIsPro';

export function AvailabilityBanner() {
  const {t} = useTranslation();
  const isPro = useIsPro();
  const {isOnline, isSignInRequired} = useCloudStatus();
  const refreshCloudData = useCloudRefresh();

  if (!isOnline) {
    return (
      <NoticeBanner icon={WifiOff} tone="orange" message={t('cloud.offline')} />
    );
  }
  if (isPro && isSignInRequired) {
    return (
      <NoticeBanner
        icon={UserRound}
        tone="orange"
        message={t('cloud.failures.signInRequired')}
        actionLabel={t('common.retry')}
        onAction={refreshCloudData}
      />
    );
  }
  return null;
}
