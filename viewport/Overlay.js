import { Canvas, Path } from '@shopify/react-native-skia';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Label from '../components/Label';
import { dark, overlay, radius, space } from '../global/theme';

const HANDLE_COLORS = { ...overlay.axes, free: overlay.gizmoFree, active: overlay.gizmoActive };

const stroke = (role, color, strokeWidth, opacity = 1) => ({
  role,
  paint: { color, strokeWidth, opacity, style: 'stroke', strokeJoin: 'round', strokeCap: 'round' },
});
const fill = (role, color) => ({ role, paint: { color } });

// Back to front. Each role is one path.
const LAYERS = [
  stroke('grid', overlay.grid, 1),
  stroke('gridMajor', overlay.gridMajor, 1),
  ...Object.entries(overlay.axes).map(([axis, color]) => stroke(`axis ${axis}`, color, 1, 0.7)),
  stroke('window', overlay.window, 1.5),
  fill('collisionFill', overlay.collisionFill),
  stroke('faintCollision', overlay.collision, 1, 0.4),
  stroke('collision', overlay.collision, 1.25),
  stroke('halo', overlay.halo, 3.5),
  ...['path', 'camera', 'light', 'marker', 'placeholder', 'selection'].map((role) =>
    stroke(role, overlay[role], 1.5),
  ),
  fill('glass', dark.glass),
  ...Object.entries(HANDLE_COLORS).flatMap(([name, color]) => [
    stroke(`gizmo ${name}`, color, 2.5),
    stroke(`knob ${name}`, overlay.halo, 2.5),
    fill(`knob ${name}`, color),
  ]),
];

/** Its props are the paths by role, so a change that moves no line does not repaint the canvas. */
const Drawing = memo(function Drawing(paths) {
  return (
    <Canvas style={styles.layer}>
      {LAYERS.map(
        ({ role, paint }, index) =>
          paths[role] && <Path key={index} path={paths[role]} {...paint} />,
      )}
    </Canvas>
  );
});

/** The grid, shapes, markers, outlines and handles, over the engine's picture. */
export default function Overlay({ viewport }) {
  useStore(viewport.store);
  const { paths, labels } = viewport.draw();
  return (
    <View style={styles.layer}>
      <Drawing {...paths} />
      {labels.map(({ key, text, place }) => (
        <Label key={key} style={[styles.label, place]}>
          {text}
        </Label>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, pointerEvents: 'none' },
  label: {
    position: 'absolute',
    margin: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.small,
    backgroundColor: dark.glass,
    color: dark.warning,
    fontSize: 12,
  },
});
