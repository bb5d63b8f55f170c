import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useEffect} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {documentFormSchema} from '~domain/schemas/document';
import {saveDraft} from '~redux/thunks/documentThunks';
import {useDiscardConfirmation} from './useDiscardConfirmation';
import {useDraftAutosave} from './useDraftAutosave';
import {useValidatedForm} from './useValidatedForm';

/** On leaving an edited `form`, says that the draft is saved, or asks first if its input cannot be saved. */
function useLeaveFeedback(form, isDeleted) {
  const navigation = useNavigation();
  const {t} = useTranslation();
  const {showSnackbar} = useFeedback();
  const confirmDiscard = useDiscardConfirmation();
  const {isDirty, isValid} = useFormState({control: form.control});
  const hasEdits = isDirty && !isDeleted;

  usePreventRemove(hasEdits && !isValid, async ({data}) => {
    if (await confirmDiscard()) {
      navigation.dispatch(data.action);
    }
  });

  useEffect(() => {
    if (!hasEdits || !isValid) {
      return undefined;
    }
    return navigation.addListener('beforeRemove', () =>
      showSnackbar({message: t('documents.draftSaved')}),
    );
  }, [hasEdits, isValid, navigation, showSnackbar, t]);
}

/**
 * Returns the form that edits `draft`, and `submitDraft(runAction)`, which validates and saves the form and then calls
 * `runAction(savedDraft)`. `isDeleted` lets the screen close without a question.
 */
export function useDraftForm(draft, isDeleted) {
  const dispatch = useDispatch();
  const form = useValidatedForm(documentFormSchema, draft);
  useDraftAutosave(form, draft);
  useLeaveFeedback(form, isDeleted);

  function submitDraft(runAction) {
    return form.handleSubmit(values => {
      const {batch} = dispatch(saveDraft({...draft, ...values}));
      const [savedDraft] = batch.document;
      return savedDraft && runAction(savedDraft);
    })();
  }

  return {form, submitDraft};
}
