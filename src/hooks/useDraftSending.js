import Ban from 'lucide-react-native/icons/ban';
import JapaneseYen from 'lucide-react-native/icons/japanese-yen';
import Package from 'lucide-react-native/icons/package';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {listOtherIssuedInvoices} from '~domain/documentStatus';
import {hasReachedStatus} from '~domain/projectStatus';
import {
  selectProject,
  selectProjectDocuments,
} from '~redux/selectors/recordSelectors';
import {sendDraft} from '~redux/thunks/documentThunks';
import {useCommit} from './useCommit';
import {useIssueCheck} from './useIssueCheck';

/** Returns `markSent(draft)`. For an invoice, it first asks about each effect on the project that the user may not expect. */
export function useDraftSending() {
  const store = useStore();
  const {t} = useTranslation();
  const {confirmAction, showDialog} = useFeedback();
  const commitChange = useCommit();
  const checkCanIssue = useIssueCheck();

  function confirmReplacement(invoice) {
    const [issuedInvoice] = listOtherIssuedInvoices(
      selectProjectDocuments(store.getState(), invoice.projectId),
      invoice,
    );
    return (
      !issuedInvoice ||
      confirmAction({
        icon: Ban,
        title: t('documents.send.replaceTitle', {number: issuedInvoice.number}),
        message: t('documents.send.replaceMessage'),
        confirmLabel: t('documents.send.replace'),
        isDestructive: true,
      })
    );
  }

  function confirmDelivery(project) {
    return (
      hasReachedStatus(project, 'delivered') ||
      confirmAction({
        icon: Package,
        title: t('documents.send.undeliveredTitle'),
        message: t('documents.send.undeliveredMessage'),
        confirmLabel: t('documents.send.sendAnyway'),
      })
    );
  }

  /** Resolves to the project fields to save with `invoice`, or to null on cancel. */
  function askProjectAmount({subtotal}, {amountExTax}) {
    if (subtotal === amountExTax) {
      return {};
    }
    return showDialog({
      icon: JapaneseYen,
      title: t('documents.send.amountTitle'),
      message: t('documents.send.amountMessage', {subtotal, amountExTax}),
      actions: [
        {
          value: {amountExTax: subtotal},
          label: t('documents.send.updateAmount', {subtotal}),
        },
        {
          value: {},
          label: t('documents.send.keepAmount', {amountExTax}),
          variant: 'outline',
        },
      ],
    });
  }

  async function askInvoiceQuestions(invoice) {
    const project = selectProject(store.getState(), invoice.projectId);
    const isConfirmed =
      project &&
      (await confirmReplacement(invoice)) &&
      (await confirmDelivery(project));
    return isConfirmed ? askProjectAmount(invoice, project) : null;
  }

  return async draft => {
    if (!(await checkCanIssue(draft))) {
      return;
    }
    const projectFields =
      draft.type === 'invoice' ? await askInvoiceQuestions(draft) : {};
    if (projectFields) {
      commitChange(sendDraft(draft, projectFields), {
        undoMessage: t('documents.markedSent'),
      });
    }
  };
}
