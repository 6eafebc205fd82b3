import { createContext, useContext, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { TapShield } from '../TapShield';
import { LayerFrame } from './LayerFrame';

const StackContext = createContext(null);
const AncestorsContext = createContext([]);
const CoveredContext = createContext(false);

/** Whether a sheet, a question or the crop lies over the app. */
export const useIsCovered = () => useContext(CoveredContext);

/**
 * `show({id, label, onClose, children})` puts a layer on top, or redraws the one with that `id`.
 * `hide(id)` removes it, with every layer that was opened from inside it.
 */
export function useLayers() {
  const setLayers = useContext(StackContext);
  const ancestors = useContext(AncestorsContext);
  return useMemo(
    () => ({
      show: (layer) => setLayers((layers) => withLayer(layers, { ...layer, ancestors })),
      hide: (id) => setLayers((layers) => withoutLayer(layers, id)),
    }),
    [setLayers, ancestors],
  );
}

const withLayer = (layers, layer) =>
  layers.some(({ id }) => id === layer.id)
    ? layers.map((other) => (other.id === layer.id ? layer : other))
    : [...layers, layer];

const withoutLayer = (layers, id) =>
  layers.filter((layer) => layer.id !== id && !layer.ancestors.includes(id));

/** Draws sheets, questions and the crop over the app, side by side and the latest on top. */
export function LayerHost({ children }) {
  const [layers, setLayers] = useState([]);
  const covered = layers.length > 0;
  return (
    <StackContext value={setLayers}>
      {/* Not aria-hidden, which on the web also stops a page being painted. */}
      <View
        collapsable={false}
        accessibilityElementsHidden={covered}
        importantForAccessibility={covered ? 'no-hide-descendants' : 'auto'}
        style={styles.app}
      >
        <CoveredContext value={covered}>{children}</CoveredContext>
      </View>
      {layers.map((layer) => (
        <Shown key={layer.id} {...layer} onTop={layer === layers.at(-1)} />
      ))}
    </StackContext>
  );
}

function Shown({ id, ancestors, children, ...frame }) {
  const lineage = useMemo(() => [...ancestors, id], [ancestors, id]);
  return (
    <LayerFrame {...frame}>
      <AncestorsContext value={lineage}>{children}</AncestorsContext>
      <TapShield />
    </LayerFrame>
  );
}

const styles = StyleSheet.create({ app: { flex: 1 } });
