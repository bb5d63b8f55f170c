import Ban from 'lucide-react-native/icons/ban';
import FilePen from 'lucide-react-native/icons/file-pen';
import Trash2 from 'lucide-react-native/icons/trash-2';
import {useTranslation} from 'react-i18next';
import {AGENDA_APPEARANCE} from '~components/Agenda/agendaAppearance';
import {useDocumentActions} from '~hooks/useDocumentActions';
import {useIsDocumentSaved} from '~hooks/useDocuments';

/**
 * Returns the ActionSheet actions for `document`. One that copies the document runs through `runGuardedAction(action)`,
 * with which the editor saves first and the read-only view requires Pro.
 */
export function useDocumentMenu(document, runGuardedAction) {
  const {t} = useTranslation();
  const {convertQuote, deleteDraft, requestReissue, requestVoid} =
    useDocumentActions();
  const isSaved = useIsDocumentSaved(document);

  if (document.status === 'void') {
    return [];
  }
  if (document.status === 'draft') {
    return [
      document.type === 'quote' && {
        ...AGENDA_APPEARANCE.invoice,
        label: t('documents.convert'),
        description: t('documents.convertHint'),
        onPress: () => runGuardedAction(convertQuote),
      },
      isSaved && {
        icon: Trash2,
        label: t('documents.deleteDraft'),
        isDestructive: true,
        onPress: () => deleteDraft(document),
      },
    ].filter(Boolean);
  }
  return [
    {
      icon: FilePen,
      tone: 'blue',
      label: t('documents.voidAndReissue'),
      description: t('documents.reissueHint'),
      onPress: () => runGuardedAction(requestReissue),
    },
    {
      icon: Ban,
      label: t('documents.void'),
      description: t('documents.voidHint'),
      isDestructive: true,
      onPress: () => requestVoid(document),
    },
  ];
}
