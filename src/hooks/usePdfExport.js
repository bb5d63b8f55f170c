import FileX from 'lucide-react-native/icons/file-x';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {exportDocumentPdf} from '~redux/thunks/documentThunks';
import {useIssueCheck} from './useIssueCheck';

/** Returns `exportPdf(document)`, which opens the share sheet and offers Retry after a failure, and `isExporting`. */
export function usePdfExport() {
  const dispatch = useDispatch();
  const {t} = useTranslation();
  const {confirmAction} = useFeedback();
  const checkCanIssue = useIssueCheck();
  const [isExporting, setIsExporting] = useState(false);

  async function trySharePdf(document) {
    setIsExporting(true);
    try {
      await dispatch(exportDocumentPdf(document));
      return true;
    } catch {
      return false;
    } finally {
      setIsExporting(false);
    }
  }

  function confirmRetry() {
    return confirmAction({
      icon: FileX,
      tone: 'red',
      title: t('documents.exportFailedTitle'),
      message: t('documents.exportFailedMessage'),
      confirmLabel: t('common.retry'),
    });
  }

  async function exportPdf(document) {
    if (!(await checkCanIssue(document))) {
      return;
    }
    const isShared = await trySharePdf(document);
    if (!isShared && (await confirmRetry())) {
      await exportPdf(document);
    }
  }

  return {exportPdf, isExporting};
}
