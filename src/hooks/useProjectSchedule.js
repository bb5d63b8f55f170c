import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Wallet from 'lucide-react-native/icons/wallet';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {MILESTONES} from '~domain/agenda';
import {suggestPaymentDate} from '~domain/paymentTerms';
import {
  getNextStatus,
  getPreviousStatus,
  hasReachedStatus,
  isOutsidePlannedPeriod,
} from '~domain/projectStatus';
import {
  selectClient,
  selectIssuedInvoice,
} from '~redux/selectors/recordSelectors';
import {
  changeProjectStatus,
  correctStatusDate,
  updateProject,
} from '~redux/thunks/projectThunks';
import {useCommit} from './useCommit';
import {useFormatters} from './useFormatters';
import {useToday} from './useToday';

/** Returns the actions that change a project's status and dates. Each asks what it must, and offers Undo. */
export function useProjectSchedule() {
  const store = useStore();
  const {t} = useTranslation();
  const {confirmAction, showDialog} = useFeedback();
  const {formatShortDate} = useFormatters();
  const today = useToday();
  const commitChange = useCommit();

  const getClient = project => selectClient(store.getState(), project.clientId);

  /** Resolves to `dateFields`, plus a new `paymentDueDate` if they change the suggested one and the user takes it. */
  async function offerPaymentDate(project, dateFields) {
    const client = getClient(project);
    const paymentDueDate = suggestPaymentDate(
      {...project, ...dateFields},
      client,
    );
    const isPaymentDateFixed =
      hasReachedStatus(project, 'paid') ||
      selectIssuedInvoice(store.getState(), project.id);
    const isSuggestionNew = ![
      null,
      project.paymentDueDate,
      suggestPaymentDate(project, client),
    ].includes(paymentDueDate);
    if (isPaymentDateFixed || !isSuggestionNew) {
      return dateFields;
    }
    const date = formatShortDate(paymentDueDate);
    const isAccepted = await confirmAction({
      icon: Wallet,
      title: t('projects.paymentQuestionTitle'),
      message: t('projects.paymentQuestionMessage', {date}),
      confirmLabel: t('projects.usePaymentDate', {date}),
      cancelLabel: t('projects.keepPaymentDate'),
    });
    return isAccepted ? {...dateFields, paymentDueDate} : dateFields;
  }

  function askDeliveryDate({deliveryDate}) {
    return showDialog({
      icon: CalendarCheck,
      title: t('projects.deliveryQuestionTitle'),
      message: t('projects.deliveryQuestionMessage'),
      actions: [
        {
          value: today,
          label: t('projects.deliveredToday', {date: formatShortDate(today)}),
        },
        {
          value: deliveryDate,
          label: t('projects.deliveredAsPlanned', {
            date: formatShortDate(deliveryDate),
          }),
          variant: 'outline',
        },
      ],
    });
  }

  function commitStatus(project, status, fields) {
    const undoMessage = t('projects.statusChanged', {
      status: t(`projects.statuses.${status}`),
    });
    commitChange(changeProjectStatus(project, status, fields), {undoMessage});
  }

  async function advanceStatus(project) {
    const status = getNextStatus(project.status);
    if (
      status !== 'delivered' ||
      !isOutsidePlannedPeriod(project, getClient(project), today)
    ) {
      commitStatus(project, status);
      return;
    }
    const deliveryDate = await askDeliveryDate(project);
    if (deliveryDate) {
      commitStatus(
        project,
        status,
        await offerPaymentDate(project, {deliveryDate}),
      );
    }
  }

  function revertStatus(project) {
    commitStatus(project, getPreviousStatus(project.status));
  }

  /** Sets the planned date of milestone `kind` to `date`, or clears it if `date` is null. */
  async function moveMilestone(project, kind, date) {
    const fields = await offerPaymentDate(project, {
      [MILESTONES[kind].dateField]: date,
    });
    commitChange(updateProject(project, fields), {
      undoMessage: t('projects.dateChanged'),
    });
  }

  function moveStatusDate(project, status, date) {
    commitChange(correctStatusDate(project, status, date), {
      undoMessage: t('projects.dateChanged'),
    });
  }

  return {advanceStatus, revertStatus, moveMilestone, moveStatusDate};
}
