import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { loadGodotPackage } from './godot-thread';

/**
 * The engine's surface, in `rect`. It keeps its last place while `rect` is null and a screen
 * covers it: Android gives the engine a surface only once this view has a size.
 */
export default function EngineView({ rect, style }) {
  const [place, setPlace] = useState(rect);
  if (rect && rect !== place) setPlace(rect);
  const GodotView = loadGodotPackage()?.RTNGodotView;
  const frame = place && { left: place.x, top: place.y, width: place.width, height: place.height };

  return (
    <View
      aria-hidden
      collapsable={false}
      style={[styles.view, style, frame ?? StyleSheet.absoluteFill]}
    >
      {GodotView && <GodotView style={StyleSheet.absoluteFill} />}
      <View collapsable={false} style={styles.pane} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', overflow: 'hidden', pointerEvents: 'none' },
  // Android may clip what later appears over a bare surface. With a radius this view counts as
  // drawing on all of it.
  pane: { ...StyleSheet.absoluteFillObject, borderRadius: 1 },
});
