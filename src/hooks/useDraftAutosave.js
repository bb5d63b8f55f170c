import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import pick from 'lodash/pick';
import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {documentFormSchema} from '~domain/schemas/document';
import {saveDraft} from '~redux/thunks/documentThunks';

const AUTOSAVE_DELAY_MS = 500;
const EDITABLE_FIELDS = Object.keys(documentFormSchema.shape);

/** Returns the values of `form` as they would be stored, or undefined if any is invalid. */
function parseFormValues(form) {
  return documentFormSchema.safeParse(form.getValues()).data;
}

/**
 * Saves `form` onto `draft` after each pause in editing and on unmount; invalid values show their errors instead.
 * If a sync changes `draft` while the form has no unsaved input, the form takes the new values.
 */
export function useDraftAutosave(form, draft) {
  const dispatch = useDispatch();
  const storedVersion = useRef(null);

  useEffect(() => {
    const previousVersion = storedVersion.current;
    const values = pick(draft, EDITABLE_FIELDS);
    const isChangedElsewhere =
      previousVersion !== null &&
      !isEqual(values, previousVersion.values) &&
      isEqual(parseFormValues(form), previousVersion.values);
    storedVersion.current = {draft, values};
    if (isChangedElsewhere) {
      form.reset(draft);
    }
  }, [draft, form]);

  useEffect(() => {
    const scheduleSave = debounce(() => {
      const values = parseFormValues(form);
      if (!values) {
        form.trigger();
        return;
      }
      form.clearErrors();
      if (!isEqual(values, storedVersion.current.values)) {
        storedVersion.current.values = values;
        dispatch(saveDraft({...storedVersion.current.draft, ...values}));
      }
    }, AUTOSAVE_DELAY_MS);

    const unsubscribe = form.subscribe({
      formState: {values: true},
      callback: scheduleSave,
    });
    return () => {
      unsubscribe();
      scheduleSave.flush();
    };
  }, [dispatch, form]);
}
