import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ListRow} from '~components/Common';
import {useSnapshots} from '~hooks/useSnapshots';
import {useBackupStatus} from './useBackupStatus';

export function RecoverySettingsRow() {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const snapshots = useSnapshots();
  const {icon, text} = useBackupStatus(snapshots);

  return (
    <ListRow
      icon={icon}
      tone={snapshots.writeErrorCode ? 'red' : 'slate'}
      title={t('recovery.title')}
      subtitle={text}
      onPress={() => navigation.navigate('Recovery')}
    />
  );
}
