import {useState} from 'react';
import {PixelRatio, StyleSheet, View} from 'react-native';
import {formatYen} from '~domain/money';
import {MAX_FONT_SCALES, TEXT_STYLES} from '~theme/typography';
import {AppText} from './AppText';

// An upper bound on the mean advance of a formatted amount in Poppins Bold, in em.
const CHARACTER_WIDTH_EM = 0.62;

/** Shows `amount` on one line across the parent's width, in a smaller font if it would not fit. */
export function FittedAmount({amount, variant, ...textProps}) {
  const [width, setWidth] = useState(null);
  const text = formatYen(amount);
  const fontScale = Math.min(
    PixelRatio.getFontScale(),
    MAX_FONT_SCALES[variant],
  );
  const fittedFontSize = width
    ? width / (text.length * CHARACTER_WIDTH_EM * fontScale)
    : Infinity;
  const fontSize = Math.min(
    TEXT_STYLES[variant].fontSize,
    Math.floor(fittedFontSize),
  );

  return (
    <View
      style={styles.container}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}>
      <AppText
        variant={variant}
        numberOfLines={width ? undefined : 1}
        style={{fontSize}}
        {...textProps}>
        {text}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({container: {alignSelf: 'stretch'}});
