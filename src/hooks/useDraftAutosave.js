import debounce from 'lodash/debounce';
import isEqual from 'lodash/isEqual';
import {useEffect, useRef} from 'react';
import {useDispatch} from 'react-redux';
import {documentFormSchema} from '~domain/schemas/document';
import {saveDraft} from '~redux/thunks/documentThunks';

const AUTOSAVE_DELAY_MS = 500;

/** Returns the editable values among `fields`, or undefined if any is invalid. */
function parseValues(fields) {
  return documentFormSchema.safeParse(fields).data;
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
    const values = parseValues(draft);
    const isChangedElsewhere =
      previousVersion !== null &&
      !isEqual(values, previousVersion.values) &&
      isEqual(parseValues(form.getValues()), previousVersion.values);
    storedVersion.current = {draft, values};
    if (isChangedElsewhere) {
      form.reset(draft);
    }
  }, [draft, form]);

  useEffect(() => {
    const scheduleSave = debounce(() => {
      const values = parseValues(form.getValues());
      if (values && !isEqual(values, storedVersion.current.values)) {
        dispatch(saveDraft({...storedVersion.current.draft, ...values}));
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
  }, [dispatch, form]);
}
