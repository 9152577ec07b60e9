import { Circle, Path } from '@shopify/react-native-skia';
import { StyleSheet } from 'react-native';
import { sketchOf } from '../../../core/inspector/pages/pictures';
import { overlay, sizes, space } from '../../../global/theme';
import Drawing, { Ramp } from '../parts/Drawing';

function Sketch({ picture, size }) {
  const { path, dots } = sketchOf(picture, size);
  return (
    <>
      <Path path={path} style="stroke" strokeWidth={2} color={overlay.path} />
      {dots.map(([x, y], index) => (
        <Circle
          key={index}
          cx={x}
          cy={y}
          r={index ? 3 : 4.5}
          color={index ? overlay.handle : overlay.selection}
        />
      ))}
    </>
  );
}

/** A gradient, or a list of points with its first one marked, drawn above its items. */
export default function PictureEditor({ row: { detail } }) {
  const { stops, points } = detail;
  if ((stops ?? points).length === 0) return null;
  // A gradient needs two colours, so the last is given twice.
  const ends = stops && [...stops, stops.at(-1)];
  return (
    <Drawing role="img" aria-label="Preview" style={stops ? styles.bar : styles.sketch}>
      {(size) =>
        stops ? (
          <Ramp
            size={size}
            tints={ends.map(({ color }) => color)}
            positions={ends.map(({ at }) => at)}
          />
        ) : (
          <Sketch picture={detail} size={size} />
        )
      }
    </Drawing>
  );
}

const styles = StyleSheet.create({
  bar: { height: sizes.target, marginVertical: space.xs },
  sketch: { height: 2 * sizes.target, marginVertical: space.xs },
});
