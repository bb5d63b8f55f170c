import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {CLIENT_DEFAULTS, clientFormSchema} from '~domain/schemas/client';
import {
  selectClientEntries,
  selectClientEntry,
  selectClientProjects,
} from '~redux/selectors/clientSelectors';
import {selectNeedsPro} from '~redux/selectors/limitSelectors';
import {selectClient} from '~redux/selectors/recordSelectors';
import {deleteClient, saveClient} from '~redux/thunks/clientThunks';
import {useCommit} from './useCommit';
import {useEditedRecord} from './useEditedRecord';
import {useValidatedForm} from './useValidatedForm';

export function useClient(clientId) {
  return useSelector(state => selectClient(state, clientId));
}

export function useClientEntries() {
  return useSelector(selectClientEntries);
}

export function useClientEntry(clientId) {
  return useSelector(state => selectClientEntry(state, clientId));
}

export function useClientProjects(clientId) {
  return useSelector(state => selectClientProjects(state, clientId));
}

export function useIsAtClientLimit() {
  return useSelector(state => selectNeedsPro(state, 'clients'));
}

/** Returns the form for client `clientId`, or for a new client. `saveValues` returns the saved client, if any. */
export function useClientForm(clientId) {
  const commitChange = useCommit();
  const client = useEditedRecord(selectClient, clientId);
  const fields = client ?? CLIENT_DEFAULTS;
  const form = useValidatedForm(clientFormSchema, {
    ...fields,
    paymentTermDays: String(fields.paymentTermDays),
  });
  return {
    form,
    saveValues: values => commitChange(saveClient(client, values))?.client[0],
  };
}

/** Returns `requestDeletion(clientEntry)`, which asks first, or explains why the client must stay. */
export function useClientDeletion() {
  const {t} = useTranslation();
  const {confirmAction, showDialog} = useFeedback();
  const commitChange = useCommit();

  return async ({client, projectCount}) => {
    if (projectCount > 0) {
      await showDialog({
        icon: TriangleAlert,
        tone: 'orange',
        title: t('clients.deleteBlockedTitle'),
        message: t('clients.deleteBlockedMessage', {count: projectCount}),
        actions: [],
        cancelLabel: t('common.ok'),
      });
      return;
    }
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('clients.deleteTitle'),
      message: t('clients.deleteMessage', {name: client.name}),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      commitChange(deleteClient(client), {undoMessage: t('clients.deleted')});
    }
  };
}
