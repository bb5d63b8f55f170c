import {Text} from 'react-native';
import {usePalette} from '~context/PaletteContext';
import {FONT_FAMILIES, MAX_FONT_SCALES, TEXT_STYLES} from '~theme/typography';

/** `color` is a palette key. `tone`, if set, selects that tone's text colour instead. */
export function AppText({
  variant = 'body',
  weight,
  color = 'text',
  tone,
  align,
  style,
  ...textProps
}) {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALES[variant]}
      style={[
        TEXT_STYLES[variant],
        {
          color: tone ? palette.tones[tone].text : palette[color],
          textAlign: align,
        },
        weight && {fontFamily: FONT_FAMILIES[weight]},
        style,
      ]}
      {...textProps}
    />
  );
}
