const MARGIN = 10;
const POINTS_DRAWN = 150;

/** `{ kind, points: [{ at, in, out }] }` or `{ kind, stops }`, as plain numbers to draw. */
export function pictureOf(kind, items) {
  if (kind === 'gradient') {
    const stops = items.map((item) => ({ at: item['/offset'].value, color: item['/color'].value }));
    return { kind, stops: stops.sort((a, b) => a.at - b.at) };
  }
  // Space is seen from above.
  const flat = (vector) => (vector ? [vector.value[0], vector.value.at(-1)] : [0, 0]);
  const stride = Math.ceil(items.length / POINTS_DRAWN);
  const drawn = items.filter((_, i) => i % stride === 0 || i === items.length - 1);
  const places = drawn.map((item) => flat(item['/position']));
  function point(item, i) {
    if (kind !== 'curve') return { at: places[i], in: flat(item['/in']), out: flat(item['/out']) };
    const [x, y] = places[i];
    const handle = (neighbour, slope) => {
      const reach = ((neighbour?.[0] ?? x) - x) / 3;
      return [reach, -reach * slope.value];
    };
    return {
      at: [x, -y],
      in: handle(places[i - 1], item['/left_tangent']),
      out: handle(places[i + 1], item['/right_tangent']),
    };
  }
  return { kind, points: drawn.map(point) };
}

/** A picture's points fitted into a box: an SVG `path` through them, and their `dots`. */
export function sketchOf({ kind, points: all }, { width, height }) {
  const points = all.filter((point) =>
    [point.at, point.in, point.out].flat().every(Number.isFinite),
  );
  const spans = [0, 1].map((axis) => {
    const places = points.map(({ at }) => at[axis]);
    return [Math.min(...places), Math.max(...places)];
  });
  const room = [width, height];
  const fits = spans.map(([low, high], axis) => (room[axis] - 2 * MARGIN) / (high - low || 1e-6));
  // A curve's axes have units of their own, while a shape keeps its proportions.
  const scales = kind === 'curve' ? fits : fits.map(() => Math.min(...fits));
  const place = ({ at }, offset = [0, 0]) =>
    spans.map(
      ([low, high], axis) =>
        room[axis] / 2 + (at[axis] + offset[axis] - (low + high) / 2) * scales[axis],
    );
  const steps = points.map((point, i) => {
    const previous = points[i - 1];
    return previous
      ? `C${place(previous, previous.out)} ${place(point, point.in)} ${place(point)}`
      : `M${place(point)}`;
  });
  return {
    path: `M0,0${steps.join('')}${kind === 'polygon' ? 'Z' : ''}`,
    dots: points.map((point) => place(point)),
  };
}
