import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import {ActionButton} from '~components/Common';

export function SeeProButton({reason}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  return (
    <ActionButton
      label={t('common.seePro')}
      variant="accent"
      onPress={() => navigation.navigate('Paywall', {reason})}
    />
  );
}
