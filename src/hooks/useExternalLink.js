import {useTranslation} from 'react-i18next';
import {useFeedback} from '~context/FeedbackContext';
import {useServices} from '~context/ServicesContext';

/** Returns `openExternalLink(url)`, which shows a snackbar if no app on the phone can open `url`. */
export function useExternalLink() {
  const {t} = useTranslation();
  const {linking} = useServices();
  const {showSnackbar} = useFeedback();

  return url =>
    linking
      .openUrl(url)
      .catch(() => showSnackbar({message: t('settings.linkFailed', {url})}));
}
