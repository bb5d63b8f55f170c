import {StyleSheet} from 'react-native';
import {HEIGHTS} from '~theme/metrics';
import {AppText} from './AppText';
import {Touchable} from './Touchable';

export function TextButton({
  label,
  onPress,
  variant = 'caption',
  color = 'link',
  tone,
  isDisabled,
}) {
  return (
    <Touchable
      aria-label={label}
      isDisabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}>
      <AppText variant={variant} weight="semibold" color={color} tone={tone}>
        {label}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: HEIGHTS.touchTarget,
    minHeight: HEIGHTS.touchTarget,
  },
});
