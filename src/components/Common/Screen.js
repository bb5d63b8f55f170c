import {createStylesHook} from '~context/PaletteContext';
import {KeyboardPaddedView} from './KeyboardPaddedView';

/** The root of every screen. It pads for the keyboard on Android too, where an edge-to-edge window does not resize. */
export function Screen({children}) {
  return (
    <KeyboardPaddedView style={useStyles().screen}>
      {children}
    </KeyboardPaddedView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
}));
