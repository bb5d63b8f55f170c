import {useMemo, useState} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {OverlayProvider} from '~components/Overlay/OverlayProvider';
import {FeedbackContext} from '~context/FeedbackContext';
import {createId} from '~services/createRecord';
import {ConfirmDialog} from './ConfirmDialog';
import {Snackbar} from './Snackbar';

/** Hosts the app's overlays, its one dialog and its one snackbar. See `useFeedback`. */
export function FeedbackProvider({children}) {
  const [snackbar, setSnackbar] = useState(null);
  const [dialogQueue, setDialogQueue] = useState([]);

  const feedback = useMemo(() => {
    function showSnackbar(options) {
      setSnackbar({
        ...options,
        id: createId(),
        onHide: () => setSnackbar(null),
      });
      AccessibilityInfo.announceForAccessibility(options.message);
    }

    function showDialog(options) {
      return new Promise(resolve => {
        const id = createId();
        const onClose = value => {
          setDialogQueue(queue => queue.filter(dialog => dialog.id !== id));
          resolve(value);
        };
        setDialogQueue(queue => [...queue, {...options, id, onClose}]);
      });
    }

    async function confirmAction({
      confirmLabel,
      isDestructive = false,
      ...options
    }) {
      const value = await showDialog({
        tone: isDestructive ? 'red' : 'blue',
        actions: [
          {
            value: true,
            label: confirmLabel,
            variant: isDestructive ? 'danger' : 'primary',
          },
        ],
        ...options,
      });
      return value === true;
    }

    return {showSnackbar, showDialog, confirmAction};
  }, []);

  const [dialog] = dialogQueue;

  // A message such as "Expense added" must not stay to describe the user's next action. An Undo stays.
  function hideStaleMessage() {
    setSnackbar(current => (current?.onAction ? current : null));
    return false;
  }

  return (
    <FeedbackContext value={feedback}>
      <OverlayProvider>
        <View
          style={styles.content}
          onStartShouldSetResponderCapture={hideStaleMessage}>
          {children}
        </View>
        {snackbar && <Snackbar key={snackbar.id} {...snackbar} />}
        {dialog && <ConfirmDialog key={dialog.id} {...dialog} />}
      </OverlayProvider>
    </FeedbackContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
