import {useEffect} from 'react';
import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {AppText, TextButton} from '~components/Common';
import {createStylesHook} from '~context/PaletteContext';
import {RADII, SPACING} from '~theme/metrics';

const MESSAGE_DURATION_MS = 4000;
const ACTION_DURATION_MS = 8000;
// Clears both the tab bar and a form's footer.
const BOTTOM_OFFSET = 84;

export function Snackbar({message, actionLabel, onAction, onHide}) {
  const styles = useStyles();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    const timer = setTimeout(
      onHide,
      onAction ? ACTION_DURATION_MS : MESSAGE_DURATION_MS,
    );
    return () => clearTimeout(timer);
  }, [onAction, onHide]);

  function runAction() {
    onHide();
    onAction();
  }

  return (
    <View
      role="status"
      style={[styles.snackbar, {bottom: insets.bottom + BOTTOM_OFFSET}]}>
      <AppText color="headerText" numberOfLines={4} style={styles.message}>
        {message}
      </AppText>
      {onAction && (
        <TextButton
          label={actionLabel}
          variant="body"
          color="headerAccentText"
          onPress={runAction}
        />
      )}
    </View>
  );
}

const useStyles = createStylesHook(palette => ({
  snackbar: {
    position: 'absolute',
    left: SPACING.gutter,
    right: SPACING.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 16,
    paddingHorizontal: 16,
    borderRadius: RADII.button,
    backgroundColor: palette.snackbar,
    boxShadow: palette.floatingShadow,
  },
  message: {flex: 1, paddingVertical: 14},
}));
