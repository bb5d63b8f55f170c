import {createContext, useContext, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {OverlayLayer} from './OverlayLayer';

export const OverlayContext = createContext(null);
const HasOverlayContext = createContext(false);

/** Returns whether a sheet or dialog is open. */
export function useHasOverlay() {
  return useContext(HasOverlayContext);
}

/**
 * Draws sheets and dialogs above `children`, in the app's own view tree. React Native's Modal is
 * not used, because iOS cannot present one modal while another is opening or closing.
 */
export function OverlayProvider({children}) {
  const [layers, setLayers] = useState([]);

  const controls = useMemo(
    () => ({
      showLayer: layer =>
        setLayers(current =>
          current.some(({id}) => id === layer.id)
            ? current.map(other => (other.id === layer.id ? layer : other))
            : [...current, layer],
        ),
      closeLayer: id =>
        setLayers(current =>
          current.map(layer =>
            layer.id === id ? {...layer, isClosing: true} : layer,
          ),
        ),
      removeLayer: id =>
        setLayers(current => current.filter(layer => layer.id !== id)),
    }),
    [],
  );

  const topLayer = layers.findLast(layer => !layer.isClosing);

  return (
    <OverlayContext value={controls}>
      <View
        style={styles.content}
        collapsable={false}
        accessibilityElementsHidden={Boolean(topLayer)}
        importantForAccessibility={topLayer ? 'no-hide-descendants' : 'auto'}>
        <HasOverlayContext value={layers.length > 0}>
          {children}
        </HasOverlayContext>
      </View>
      {layers.map(layer => (
        <OverlayLayer
          key={layer.id}
          {...layer}
          isTop={layer === topLayer}
          onClosed={controls.removeLayer}
        />
      ))}
    </OverlayContext>
  );
}

const styles = StyleSheet.create({content: {flex: 1}});
