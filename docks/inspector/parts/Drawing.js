import { Canvas, LinearGradient, Rect } from '@shopify/react-native-skia';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { hexOf } from '../../../core/inspector/values/colors';
import { dark, radius } from '../../../global/theme';

/** A canvas whose `children` is a function of its `{ width, height }`. */
export default function Drawing({ style, children, ...props }) {
  const [size, setSize] = useState(null);
  const measure = ({ nativeEvent: { layout } }) =>
    setSize({ width: layout.width, height: layout.height });
  return (
    <View style={[styles.frame, style]} onLayout={measure} {...props}>
      {size?.width > 0 && <Canvas style={size}>{children(size)}</Canvas>}
    </View>
  );
}

/** Fills a drawing with Colors that run to the right, or down. */
export function Ramp({ size, tints, positions, isDown }) {
  const end = isDown ? { x: 0, y: size.height } : { x: size.width, y: 0 };
  return (
    <Rect x={0} y={0} {...size}>
      <LinearGradient
        start={{ x: 0, y: 0 }}
        end={end}
        colors={tints.map(hexOf)}
        positions={positions}
      />
    </Rect>
  );
}

const styles = StyleSheet.create({
  frame: {
    overflow: 'hidden',
    borderRadius: radius.base,
    backgroundColor: dark.panel,
    pointerEvents: 'none',
  },
});
