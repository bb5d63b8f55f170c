import {View} from 'react-native';
import {usePalette} from '~context/PaletteContext';

export function ToneDot({tone, size = 6}) {
  const backgroundColor = usePalette().tones[tone].dot;
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: size / 2,
        backgroundColor,
      }}
    />
  );
}
