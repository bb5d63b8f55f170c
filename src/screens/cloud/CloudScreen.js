import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {EmptyView, Screen, ScreenHeader, ScrollBody} from '~components/Common';
import {SeeProButton} from '~components/Subscription/SeeProButton';
import {useAutomaticCloudRefresh} from '~hooks/useCloudBackups';
import {useIsPro} from '~hooks/useIsPro';
import {AvailabilityBanner} from './components/AvailabilityBanner';
import {BackupSection} from './components/BackupSection';
import {CloudBackupCard} from './components/CloudBackupCard';
import {DeleteCloudDataCard} from './components/DeleteCloudDataCard';
import {ReceiptNotices} from './components/ReceiptNotices';
import {SyncSection} from './components/SyncSection';

export function CloudScreen() {
  const {t} = useTranslation();
  const isPro = useIsPro();
  useAutomaticCloudRefresh();

  return (
    <Screen>
      <ScreenHeader
        leading="back"
        title={t('cloud.title')}
        subtitle={t('cloud.subtitle')}
      />
      <ScrollBody>
        <AvailabilityBanner />
        {isPro ? (
          <>
            <CloudBackupCard />
            <ReceiptNotices />
            <SyncSection />
            <BackupSection />
          </>
        ) : (
          <EmptyView
            icon={CloudUpload}
            title={t('cloud.lockedTitle')}
            message={t('cloud.lockedMessage')}>
            <SeeProButton reason="cloud" />
          </EmptyView>
        )}
        <DeleteCloudDataCard />
      </ScrollBody>
    </Screen>
  );
}
