import {useNavigation} from '@react-navigation/native';
import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import {useTranslation} from 'react-i18next';
import {ProFeatureRow} from '~components/Subscription/ProFeatureRow';
import {useFormatters} from '~hooks/useFormatters';
import {useIsPro} from '~hooks/useIsPro';
import {useCloudSettings, useSyncFailure} from '~hooks/useSync';

/** It opens the cloud screen without Pro too, where cloud data can still be deleted. */
export function CloudSettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const {formatTimestamp} = useFormatters();
  const isPro = useIsPro();
  const hasFailed = useSyncFailure() !== null;
  const {lastSyncAt, lastBackupAt} = useCloudSettings();

  function getSubtitle() {
    if (!isPro) {
      return t('cloud.benefit');
    }
    if (hasFailed) {
      return t('cloud.syncFailed');
    }
    if (lastSyncAt === null && lastBackupAt === null) {
      return t('cloud.notBackedUp');
    }
    return (lastSyncAt ?? 0) > (lastBackupAt ?? 0)
      ? t('cloud.lastSync', {time: formatTimestamp(lastSyncAt)})
      : t('cloud.lastBackup', {time: formatTimestamp(lastBackupAt)});
  }

  return (
    <ProFeatureRow
      icon={hasFailed ? CloudAlert : Cloud}
      tone={hasFailed ? 'orange' : 'slate'}
      title={t('cloud.title')}
      subtitle={getSubtitle()}
      onPress={() => navigation.navigate('Cloud')}
    />
  );
}
