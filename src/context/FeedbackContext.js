import {createContext, useContext} from 'react';

export const FeedbackContext = createContext(null);

/**
 * Returns three functions:
 * - `showSnackbar({message, actionLabel?, onAction?})` replaces the current snackbar.
 * - `showDialog({icon, tone?, title, message, actions, cancelLabel?})` resolves to the chosen
 *   action's `value`, or to null on cancel. An action is `{value, label, variant?}`.
 * - `confirmAction({icon, title, message, confirmLabel, cancelLabel?, isDestructive?})` resolves to a boolean.
 */
export function useFeedback() {
  return useContext(FeedbackContext);
}
