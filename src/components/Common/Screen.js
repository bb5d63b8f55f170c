import {KeyboardAvoidingView} from 'react-native';
import {createStylesHook} from '~context/PaletteContext';

/** The root of every screen. It pads for the keyboard on Android too, where an edge-to-edge window does not resize. */
export function Screen({children}) {
  return (
    <KeyboardAvoidingView behavior="padding" style={useStyles().screen}>
      {children}
    </KeyboardAvoidingView>
  );
}

const useStyles = createStylesHook(palette => ({
  screen: {flex: 1, backgroundColor: palette.background},
}));
