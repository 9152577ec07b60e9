// A shape is a list of flat faces, `{ color, points }`, with the points counter-clockwise.
import { mat4, quat, vec3 } from 'gl-matrix';

/** The quaternion for turns about x, y and z, in degrees. */
export const rotationOf = (turn) => quat.fromEuler([], ...turn);

export function place(shape, { at = [0, 0, 0], turn = [0, 0, 0], size = 1 }) {
  const scale = Array.isArray(size) ? size : [size, size, size];
  const matrix = mat4.fromRotationTranslationScale([], rotationOf(turn), at, scale);
  return shape.map(({ color, points }) => ({
    color,
    points: points.map((point) => vec3.transformMat4([], point, matrix)),
  }));
}

/**
 * Spins a profile of `[radius, y]`, listed from the bottom up, around the y axis.
 * `rough` pushes its points in and out by up to that share of the radius.
 */
export function lathe(color, profile, { sides = 8, rough = 0, ...placement } = {}) {
  const pointAt = ([radius, y], side) => {
    const angle = (2 * Math.PI * (side + 0.5)) / sides;
    const reach = radius * (1 + rough * Math.sin((side % sides) ** 2 * 2.4 + y * 7));
    return [reach * Math.sin(angle), y, reach * Math.cos(angle)];
  };
  // A ring of radius 0 is a tip, which makes its faces triangles.
  const edge = (ring, from, to) => (ring[0] ? [from, to] : [from]).map((n) => pointAt(ring, n));
  const faces = profile.slice(1).flatMap((upper, index) =>
    Array.from({ length: sides }, (_, side) => ({
      color,
      points: [...edge(profile[index], side, side + 1), ...edge(upper, side + 1, side)],
    })),
  );
  return place(faces, placement);
}

/** Radius 1, around the origin. */
export function ball(color, { rings = 5, ...options }) {
  const profile = Array.from({ length: rings + 1 }, (_, ring) => {
    const angle = (Math.PI * ring) / rings;
    return [ring % rings ? Math.sin(angle) : 0, -Math.cos(angle)];
  });
  return lathe(color, profile, options);
}

/** Radius 1 and height 1, standing on the origin. `taper` is the radius at the top. */
export function post(color, { taper = 1, ...options }) {
  const top = taper ? [[taper, 1]] : [];
  return lathe(color, [[0, 0], [1, 0], ...top, [0, 1]], options);
}

export const cone = (color, options) => post(color, { ...options, taper: 0 });

/** A cube of side 1, standing on the origin. */
export const box = (color, placement) =>
  place(post(color, { sides: 4, size: [Math.SQRT1_2, 1, Math.SQRT1_2] }), placement);

/** Builds a shape for the left (1) and again for the right (-1). */
export const pair = (build) => [1, -1].flatMap(build);

/** Spreads `count` shapes evenly around the y axis. */
export const around = (count, build) =>
  Array.from({ length: count }, (_, index) =>
    place(build(index), { turn: [0, (360 * index) / count, 0] }),
  ).flat();
