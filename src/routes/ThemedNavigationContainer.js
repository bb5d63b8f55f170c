import {DefaultTheme, NavigationContainer} from '@react-navigation/native';
import {useMemo} from 'react';
import {usePalette} from '~context/PaletteContext';

/** Gives the navigators the palette's background, which shows during transitions. */
export function ThemedNavigationContainer({children}) {
  const palette = usePalette();
  const theme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: palette.colorScheme === 'dark',
      colors: {...DefaultTheme.colors, background: palette.background},
    }),
    [palette],
  );
  return <NavigationContainer theme={theme}>{children}</NavigationContainer>;
}
