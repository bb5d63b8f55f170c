import isEmpty from 'lodash/isEmpty';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {Screen} from '~components/Common';
import {useDraftForm} from '~hooks/useDraftForm';
import {useDraftSending} from '~hooks/useDraftSending';
import {usePdfExport} from '~hooks/usePdfExport';
import {DocumentFooter} from './DocumentFooter';
import {DocumentHeader} from './DocumentHeader';
import {DraftBody} from './DraftBody';
import {useDocumentMenu} from './useDocumentMenu';

export function DraftEditor({draft, isDeleted, throttleStatusPress}) {
  const {t} = useTranslation();
  const {form, submitDraft} = useDraftForm(draft, isDeleted);
  const {errors} = useFormState({control: form.control});
  const {exportPdf, isExporting} = usePdfExport();
  const markSent = useDraftSending();
  const menuActions = useDocumentMenu(draft, submitDraft);

  return (
    <Screen>
      <DocumentHeader document={draft} menuActions={menuActions} />
      <DraftBody form={form} type={draft.type} projectId={draft.projectId} />
      <DocumentFooter
        statusAction={{
          label: t('documents.markSent'),
          variant: 'outline',
          onPress: throttleStatusPress(() => submitDraft(markSent)),
        }}
        errorMessage={!isEmpty(errors) && t('validation.summary')}
        isExporting={isExporting}
        onExport={() => submitDraft(exportPdf)}
      />
    </Screen>
  );
}
