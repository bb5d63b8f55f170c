import {useNavigation} from '@react-navigation/native';
import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import {useTranslation} from 'react-i18next';
import {useFeedback} from '~context/FeedbackContext';
import {
  convertQuote,
  deleteDraft,
  reissueDocument,
  setInvoicePaid,
  voidDocument,
} from '~redux/thunks/documentThunks';
import {useCommit} from './useCommit';

/** Returns the actions on a saved document. Each takes the document and offers Undo. */
export function useDocumentActions() {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();
  const commitChange = useCommit();

  function commitWithUndo(thunk, messageKey) {
    return commitChange(thunk, {undoMessage: t(messageKey)});
  }

  /** Commits `thunk`, whose first document is a new draft, and shows that draft on the current Document screen. */
  function openNewDraft(thunk, messageKey) {
    const [draft] = commitWithUndo(thunk, messageKey).document;
    if (draft) {
      navigation.setParams({documentId: draft.id});
    }
  }

  async function requestVoid(document) {
    const isConfirmed = await confirmAction({
      icon: Ban,
      title: t('documents.voidTitle', {number: document.number}),
      message: t(`documents.voidMessage.${document.type}`),
      confirmLabel: t('documents.void'),
      isDestructive: true,
    });
    if (isConfirmed) {
      commitWithUndo(voidDocument(document), 'documents.voided');
    }
  }

  async function requestReissue(document) {
    const isConfirmed =
      document.status === 'void' ||
      (await confirmAction({
        icon: FilePen,
        title: t('documents.reissueTitle'),
        message: t('documents.reissueMessage', {number: document.number}),
        confirmLabel: t('documents.voidAndReissue'),
      }));
    if (isConfirmed) {
      openNewDraft(reissueDocument(document), 'documents.reissued');
    }
  }

  return {
    markPaid: invoice =>
      commitWithUndo(setInvoicePaid(invoice, true), 'documents.markedPaid'),
    markUnpaid: invoice =>
      commitWithUndo(setInvoicePaid(invoice, false), 'documents.markedUnpaid'),
    convertQuote: quote =>
      openNewDraft(convertQuote(quote), 'documents.converted'),
    deleteDraft: draft =>
      commitWithUndo(deleteDraft(draft), 'documents.draftDeleted'),
    requestVoid,
    requestReissue,
  };
}
