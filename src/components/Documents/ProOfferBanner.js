import {useNavigation} from '@react-navigation/native';
import Sparkles from 'lucide-react-native/icons/sparkles';
import {useTranslation} from 'react-i18next';
import {NoticeBanner} from '~components/Common';
import {useIsPro} from '~hooks/useIsPro';

/** Tells a free user what Pro adds to documents, with a link to the Paywall. It renders nothing for Pro. */
export function ProOfferBanner({message}) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  if (useIsPro()) {
    return null;
  }
  return (
    <NoticeBanner
      icon={Sparkles}
      tone="orange"
      message={message}
      actionLabel={t('common.seePro')}
      onAction={() => navigation.navigate('Paywall', {reason: 'documents'})}
    />
  );
}
