import {useNavigation} from '@react-navigation/native';
import Store from 'lucide-react-native/icons/store';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {selectHasDuplicateNumber} from '~redux/selectors/documentSelectors';
import {selectProfile} from '~redux/selectors/recordSelectors';
import {describeDuplicateNumber} from '~translations/documentText';

function waitForFocus(navigation) {
  return new Promise(resolve => {
    const unsubscribe = navigation.addListener('focus', () => {
      unsubscribe();
      resolve();
    });
  });
}

/**
 * Returns `checkCanIssue(document)`, which resolves to whether `document` can be exported or sent.
 * It explains a duplicate number, and opens the profile form and waits for it if there is no issuer.
 */
export function useIssueCheck() {
  const navigation = useNavigation();
  const store = useStore();
  const {t} = useTranslation();
  const {confirmAction, showDialog} = useFeedback();
  const hasProfile = () => selectProfile(store.getState()) !== null;

  function explainDuplicateNumber(document) {
    return showDialog({
      icon: TriangleAlert,
      tone: 'red',
      title: t('documents.duplicate.title'),
      message: describeDuplicateNumber(document, t),
      actions: [],
      cancelLabel: t('common.ok'),
    });
  }

  async function requestProfile() {
    const isAccepted = await confirmAction({
      icon: Store,
      title: t('documents.profile.title'),
      message: t('documents.profile.message'),
      confirmLabel: t('documents.profile.open'),
    });
    if (isAccepted) {
      navigation.navigate('ProfileForm');
      await waitForFocus(navigation);
    }
    return hasProfile();
  }

  return async document => {
    if (selectHasDuplicateNumber(store.getState(), document)) {
      await explainDuplicateNumber(document);
      return false;
    }
    return document.issuer !== null || hasProfile() || requestProfile();
  };
}
