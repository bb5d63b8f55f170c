import PencilOff from 'lucide-react-native/icons/pencil-off';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '~context/FeedbackContext';

/** Returns `confirmDiscard()`, which resolves to whether the user agrees to lose unsaved input. */
export function useDiscardConfirmation() {
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();

  return () =>
    confirmAction({
      icon: PencilOff,
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmLabel: t('common.discard'),
      cancelLabel: t('common.keepEditing'),
      isDestructive: true,
    });
}
