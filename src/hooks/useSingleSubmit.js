import {useRef} from 'react';

/**
 * Returns a press handler that validates `form` and calls `onSubmit(values)`. It ignores presses
 * while a submit runs and after one has returned a truthy result, so a double tap saves once.
 */
export function useSingleSubmit(form, onSubmit) {
  const isLocked = useRef(false);

  return form.handleSubmit(async values => {
    if (isLocked.current) {
      return;
    }
    isLocked.current = true;
    let isSaved = false;
    try {
      isSaved = Boolean(await onSubmit(values));
    } finally {
      isLocked.current = isSaved;
    }
  });
}
