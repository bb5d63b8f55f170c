import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import {useTranslation} from 'react-i18next';
import {
  ActionButton,
  EmptyView,
  Screen,
  ScreenHeader,
  ScrollBody,
} from '~components/Common';
import {useAutomaticCloudRefresh} from '~hooks/useCloudBackups';
import {useIsPro} from '~hooks/useIsPro';
import {AvailabilityBanner} from './components/AvailabilityBanner';
import {BackupSection} from './components/BackupSection';
import {CloudBackupCard} from './components/CloudBackupCard';
import {DeleteCloudDataCard} from './components/DeleteCloudDataCard';
import {ReceiptNotices} from './components/ReceiptNotices';
import {SyncSection} from './components/SyncSection';

export function CloudScreen({navigation}) {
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
            <ActionButton
              label={t('common.seePro')}
              variant="accent"
              onPress={() => navigation.navigate('Paywall', {reason: 'cloud'})}
            />
          </EmptyView>
        )}
        <DeleteCloudDataCard />
      </ScrollBody>
    </Screen>
  );
}
