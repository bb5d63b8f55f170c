import {useIsFocused} from '@react-navigation/native';
import {useContext, useId, useLayoutEffect} from 'react';
import {Keyboard} from 'react-native';
import {OverlayContext} from './OverlayProvider';

function RegisteredLayer({placement, label, onDismiss, children}) {
  const {showLayer, closeLayer} = useContext(OverlayContext);
  const id = useId();

  useLayoutEffect(() => {
    showLayer({id, placement, label, onDismiss, children, isClosing: false});
  });

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => closeLayer(id);
  }, [closeLayer, id]);

  return null;
}

/**
 * Shows `children` above the app while it is mounted and its screen is focused.
 * `placement` is 'bottom' or 'center'.
 * The children render under OverlayProvider, so they see the root navigator and not the screen's,
 * and they stay mounted during the exit animation.
 */
export function Overlay(overlayProps) {
  return useIsFocused() ? <RegisteredLayer {...overlayProps} /> : null;
}
