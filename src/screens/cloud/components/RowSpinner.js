import {ActivityIndicator} from 'react-native';
import {usePalette} from '~context/PaletteContext';

export function RowSpinner() {
  return <ActivityIndicator color={usePalette().primary} aria-hidden />;
}
