import {useNavigation, usePreventRemove} from '@react-navigation/native';
import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import {useEffect, useState} from 'react';
import {useFormState} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import {useDispatch} from 'react-redux';
import {useFeedback} from '~context/FeedbackContext';
import {documentFormSchema} from '~domain/schemas/document';
import {saveDraft} from '~redux/thunks/documentThunks';
import {useDiscardConfirmation} from './useDiscardConfirmation';
import {useValidatedForm} from './useValidatedForm';

const AUTOSAVE_DELAY_MS = 500;

/** Saves the values of `form` onto `draft` after each pause in editing and on unmount. Invalid values show their errors instead. */
function useAutosave(form, draft) {
  const dispatch = useDispatch();

  useEffect(() => {
    const parseValues = () => documentFormSchema.safeParse(form.getValues());
    let savedValues = parseValues().data;

    const scheduleSave = debounce(() => {
      const {success, data: values} = parseValues();
      if (success && !isEqual(values, savedValues)) {
        savedValues = values;
        dispatch(saveDraft({...draft, ...values}));
      }
      form.trigger();
    }, AUTOSAVE_DELAY_MS);

    const unsubscribe = form.subscribe({
      formState: {values: true},
      callback: scheduleSave,
    });
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [dispatch, draft, form]);
}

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
  const [initialDraft] = useState(draft);
  const form = useValidatedForm(documentFormSchema, initialDraft);
  useAutosave(form, initialDraft);
  useLeaveFeedback(form, isDeleted);

  function submitDraft(runAction) {
    return form.handleSubmit(values => {
      const {batch} = dispatch(saveDraft({...initialDraft, ...values}));
      const [savedDraft] = batch.document;
      return savedDraft && runAction(savedDraft);
    })();
  }

  return {form, submitDraft};
}
