import {Pressable, StyleSheet} from 'react-native';
import {OPACITIES} from '~theme/metrics';

/** A Pressable with a role, and with pressed and disabled feedback. */
export function Touchable({
  role = 'button',
  isDisabled = false,
  style,
  ...pressableProps
}) {
  return (
    <Pressable
      role={role}
      disabled={isDisabled}
      style={({pressed}) => [
        style,
        pressed && styles.pressed,
        isDisabled && styles.disabled,
      ]}
      {...pressableProps}
    />
  );
}

const styles = StyleSheet.create({
  pressed: {opacity: OPACITIES.pressed},
  disabled: {opacity: OPACITIES.disabled},
});
