import {useNavigation} from '@react-navigation/native';
import Trash2 from 'lucide-react-native/icons/trash-2';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import {useTranslation} from 'react-i18next';
import {useStore} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {
  selectIssuedInvoice,
  selectProjectDocuments,
  selectProjectTasks,
} from '~redux/selectors/recordSelectors';
import {deleteProject, duplicateProject} from '~redux/thunks/projectThunks';
import {useCommit} from './useCommit';

/** Returns the Duplicate and Delete actions of `project`'s detail screen. */
export function useProjectMenu(project) {
  const navigation = useNavigation();
  const store = useStore();
  const {t} = useTranslation();
  const {confirmAction, showSnackbar} = useFeedback();
  const commitChange = useCommit();

  function openDuplicate() {
    const batch = commitChange(duplicateProject(project));
    if (batch) {
      navigation.replace('ProjectDetail', {projectId: batch.project[0].id});
      showSnackbar({message: t('projects.duplicated')});
    }
  }

  async function explainBlockedDeletion(invoice) {
    const isConfirmed = await confirmAction({
      icon: TriangleAlert,
      tone: 'orange',
      title: t('projects.deleteBlockedTitle'),
      message: t('projects.deleteBlockedMessage', {number: invoice.number}),
      confirmLabel: t('projects.openInvoice'),
    });
    if (isConfirmed) {
      navigation.navigate('Document', {documentId: invoice.id});
    }
  }

  function describeDeletion(state) {
    const taskCount = selectProjectTasks(state, project.id).length;
    const documentCount = selectProjectDocuments(state, project.id).length;
    const children = [
      taskCount > 0 && t('projects.taskCount', {count: taskCount}),
      documentCount > 0 && t('projects.documentCount', {count: documentCount}),
    ].filter(Boolean);
    return children.length > 0
      ? t('projects.deleteWithChildrenMessage', {
          children: children.join(t('projects.childSeparator')),
        })
      : t('projects.deleteMessage');
  }

  async function requestDeletion() {
    const issuedInvoice = selectIssuedInvoice(store.getState(), project.id);
    if (issuedInvoice) {
      await explainBlockedDeletion(issuedInvoice);
      return;
    }
    const isConfirmed = await confirmAction({
      icon: Trash2,
      title: t('projects.deleteTitle'),
      message: describeDeletion(store.getState()),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      commitChange(deleteProject(project), {
        undoMessage: t('projects.deleted'),
      });
    }
  }

  return {openDuplicate, requestDeletion};
}
