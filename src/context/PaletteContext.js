import {createContext, useContext, useSyncExternalStore} from 'react';
import {StyleSheet} from 'react-native';
import {useSelector} from 'react-redux';
import {selectSettings} from '~redux/slices/settingsSlice';
import {PALETTES} from '~theme/palettes';
import {useServices} from './ServicesContext';

const PaletteContext = createContext(PALETTES.light);

export function PaletteProvider({children}) {
  const {device} = useServices();
  const deviceColorScheme = useSyncExternalStore(
    device.subscribeToColorScheme,
    device.getColorScheme,
  );
  const appearance = useSelector(state => selectSettings(state).appearance);
  const colorScheme = appearance === 'system' ? deviceColorScheme : appearance;
  return (
    <PaletteContext value={PALETTES[colorScheme]}>{children}</PaletteContext>
  );
}

export function usePalette() {
  return useContext(PaletteContext);
}

/** Returns a hook that gives the styles `buildStyles(palette)` for the current palette. */
export function createStylesHook(buildStyles) {
  const stylesByColorScheme = {
    light: StyleSheet.create(buildStyles(PALETTES.light)),
    dark: StyleSheet.create(buildStyles(PALETTES.dark)),
  };
  return function useStyles() {
    return stylesByColorScheme[usePalette().colorScheme];
  };
}
