// Godot's transforms as plain arrays in file order. A Transform2D is laid out like gl-matrix's
// mat2d. A Basis is three rows, and a Transform3D is a Basis followed by its origin.
import { mat3, vec3 } from 'gl-matrix';

export const IDENTITY_2D = [1, 0, 0, 1, 0, 0];
export const IDENTITY_3D = [1, 0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0];

/** Indexed by the value of `Node3D.rotation_order`. */
const EULER_ORDERS = ['XYZ', 'XZY', 'YXZ', 'YZX', 'ZXY', 'ZYX'];
const YXZ = 2;
const AXES = [0, 1, 2];

const axesOf = (order) => [...EULER_ORDERS[order]].map((letter) => 'XYZ'.indexOf(letter));

/** Drops the noise that arithmetic on 32-bit values leaves, so that a file gets 20, not 19.999998. */
export function tidy(number) {
  const round = Math.round(number * 1000) / 1000;
  const isNoise = Math.abs(number - round) <= Math.max(1e-6, Math.abs(number) * 4e-7);
  return (isNoise ? round : Number(number.toPrecision(8))) + 0;
}

/** The angle that points the same way and lies within half a turn of `near`. */
export function wrapAngle(angle, near = 0) {
  const turns = (angle - near) / (2 * Math.PI);
  return Math.abs(turns) <= 0.5 ? angle : angle - 2 * Math.PI * Math.round(turns);
}

export function compose2D({ position = [0, 0], rotation = 0, scale = [1, 1], skew = 0 }) {
  return [
    Math.cos(rotation) * scale[0],
    Math.sin(rotation) * scale[0],
    -Math.sin(rotation + skew) * scale[1],
    Math.cos(rotation + skew) * scale[1],
    position[0],
    position[1],
  ];
}

/** Godot puts a mirror into the Y scale; `flipX` keeps it in X, for a node that has it there. */
export function decompose2D([xx, xy, yx, yy, x, y], { flipX = false } = {}) {
  const signX = flipX ? -1 : 1;
  const signY = xx * yy - xy * yx < 0 ? -signX : signX;
  const rotation = Math.atan2(xy * signX, xx * signX);
  return {
    position: [x, y],
    rotation,
    scale: [Math.hypot(xx, xy) * signX, Math.hypot(yx, yy) * signY],
    skew: yx || yy ? wrapAngle(Math.atan2(-yx * signY, yy * signY) - rotation) : 0,
  };
}

export const columnOf = (basis, axis) => [basis[axis], basis[axis + 3], basis[axis + 6]];

export const originOf = (transform) => transform.slice(transform.length === 6 ? 4 : 9);

// gl-matrix reads rows as columns, which swaps the operands.
export const multiplyBases = (a, b) => mat3.multiply([], b, a);

export const scaleBasis = (basis, scale) => basis.slice(0, 9).map((n, i) => n * scale[i % 3]);

export const applyBasis = (b, [x, y, z]) => [
  b[0] * x + b[1] * y + b[2] * z,
  b[3] * x + b[4] * y + b[5] * z,
  b[6] * x + b[7] * y + b[8] * z,
];

export function apply3D(transform, point) {
  const turned = applyBasis(transform, point);
  return [turned[0] + transform[9], turned[1] + transform[10], turned[2] + transform[11]];
}

export const multiply3D = (a, b) => [...multiplyBases(a, b), ...apply3D(a, originOf(b))];

/** Null where a scale of zero leaves no way back. */
export function invert3D(transform) {
  const basis = mat3.invert([], transform);
  return basis && [...basis, ...vec3.negate([], applyBasis(basis, originOf(transform)))];
}

/** A turn about a unit vector. */
export function basisAround([x, y, z], angle) {
  const sin = Math.sin(angle / 2);
  return mat3.fromQuat([], [-x * sin, -y * sin, -z * sin, Math.cos(angle / 2)]);
}

/** `rotation` is Euler angles in radians. */
export function composeBasis({ rotation = [0, 0, 0], scale = [1, 1, 1] }, order = YXZ) {
  const turns = axesOf(order).map((i) => basisAround(columnOf(IDENTITY_3D, i), rotation[i]));
  return scaleBasis(turns.reduce(multiplyBases), scale);
}

/** The nearest pure rotation: no scale, shear or mirror. */
export function rotationOf(basis) {
  const sign = mat3.determinant(basis) < 0 ? -1 : 1;
  const columns = AXES.map((i) => vec3.scale([], columnOf(basis, i), sign));
  // An axis scaled to nothing still has a direction: the one that the other two leave.
  const [first, second] = columns.map((column, i) =>
    vec3.length(column) ? column : vec3.cross([], columns[(i + 1) % 3], columns[(i + 2) % 3]),
  );
  const x = vec3.normalize([], first);
  const z = vec3.normalize([], vec3.cross([], x, second));
  if (!vec3.length(z)) return IDENTITY_3D.slice(0, 9);
  const y = vec3.cross([], z, x);
  return AXES.flatMap((row) => [x[row], y[row], z[row]]);
}

function eulerOf(turn, order) {
  const [i, j, k] = axesOf(order);
  const at = (row, column) => turn[row * 3 + column];
  const parity = (j - i + 3) % 3 === 1 ? 1 : -1;
  const angles = [0, 0, 0];
  const cosine = Math.hypot(at(i, i), at(i, j));
  if (at(j, j) > 1 - 1e-12) {
    // A turn about the middle axis alone reads as one angle, also past a quarter turn.
    angles[j] = Math.atan2(parity * at(i, k), at(i, i));
  } else if (cosine < 1e-6) {
    angles[i] = Math.atan2(parity * at(k, j), at(j, j));
    angles[j] = Math.atan2(parity * at(i, k), 0);
  } else {
    angles[i] = Math.atan2(-parity * at(j, k), at(k, k));
    angles[j] = Math.atan2(parity * at(i, k), cosine);
    angles[k] = Math.atan2(-parity * at(i, j), at(i, i));
  }
  return angles.map((angle) => angle + 0);
}

export function decomposeBasis(basis, order = YXZ) {
  const sign = mat3.determinant(basis) < 0 ? -1 : 1;
  return {
    rotation: eulerOf(rotationOf(basis), order),
    scale: AXES.map((i) => sign * vec3.length(columnOf(basis, i))),
  };
}
