import CircleAlert from 'lucide-react-native/icons/circle-alert';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {AppText} from '~components/Common';
import {usePalette} from '~context/PaletteContext';

export function FieldError({message}) {
  const palette = usePalette();
  return (
    <View accessible role="alert" aria-live="polite" style={styles.error}>
      <View style={styles.errorIcon}>
        <CircleAlert size={14} color={palette.danger} />
      </View>
      <AppText variant="caption" color="danger" style={styles.errorText}>
        {message}
      </AppText>
    </View>
  );
}

/** The label above a control, and its error or hint below. */
export function FieldFrame({
  label,
  isOptional = false,
  hint,
  errorMessage,
  children,
}) {
  const {t} = useTranslation();
  return (
    <View style={styles.frame}>
      <View style={styles.labelRow}>
        <AppText variant="caption" weight="semibold">
          {label}
        </AppText>
        {isOptional && (
          <AppText variant="small" color="secondaryText">
            {t('common.optional')}
          </AppText>
        )}
      </View>
      {children}
      {Boolean(errorMessage) && <FieldError message={errorMessage} />}
      {Boolean(hint) && !errorMessage && (
        <AppText variant="caption" color="secondaryText">
          {hint}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {gap: 5},
  labelRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: 6,
  },
  error: {flexDirection: 'row', gap: 5},
  errorIcon: {paddingTop: 2},
  errorText: {flex: 1},
});
