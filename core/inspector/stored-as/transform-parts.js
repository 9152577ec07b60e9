import { mat3, quat } from 'gl-matrix';
import { variant } from '../../formats/variant.js';
import {
  compose2D,
  composeBasis,
  decompose2D,
  decomposeBasis,
  originOf,
  rotationOf,
  scaleBasis,
  tidy,
} from '../../view/matrices.js';

const REMEMBERED = 64;

// Many rotations and scales give one matrix. The ones that were entered are shown again, so that
// 120° does not come back as 60° with two half turns.
const entered = new Map();
const keyOf = (basis, order) => `${order} ${basis.map(Math.fround)}`;

const basisOf = (numbers) => numbers.slice(0, numbers.length === 6 ? 4 : 9);

/** `{ position, rotation, scale }` of a Transform2D (with `skew`), a Basis or a Transform3D. */
export function partsOfTransform(numbers, order) {
  const found = numbers.length === 6 ? decompose2D(numbers) : decomposeBasis(numbers, order);
  const clean = (part) => (Array.isArray(part) ? part.map(tidy) : tidy(part ?? 0));
  return {
    rotation: clean(found.rotation),
    scale: clean(found.scale),
    skew: clean(found.skew),
    ...entered.get(keyOf(basisOf(numbers), order)),
    position: originOf(numbers),
  };
}

/** The transform's numbers with one of its parts changed. A move keeps the others' digits. */
export function withTransformPart(numbers, name, value, order) {
  if (name === 'position') return [...basisOf(numbers), ...value];
  const parts = { ...partsOfTransform(numbers, order), [name]: value };
  const basis = basisOf(numbers.length === 6 ? compose2D(parts) : composeBasis(parts, order)).map(
    tidy,
  );
  entered.set(keyOf(basis, order), parts);
  if (entered.size > REMEMBERED) entered.delete(entered.keys().next().value);
  return [...basis, ...parts.position];
}

// gl-matrix holds a matrix by columns and Godot by rows.
const quaternionOf = (basis) => quat.fromMat3([], mat3.transpose([], rotationOf(basis))).map(tidy);

const basisOfQuaternion = (parts) =>
  mat3.transpose([], mat3.fromQuat([], quat.normalize([], parts)));

const stored = (numbers) => ({ transform: variant('Transform3D', numbers) });
const orderOf = (get) => Math.min(Math.max(get('rotation_order').value, 0), 5);
const withBasis = (get, basis) => stored([...basis, ...originOf(get('transform').value)]);

const part = (name) => ({
  read: (get) => variant('Vector3', partsOfTransform(get('transform').value, orderOf(get))[name]),
  write: (get, { value }) =>
    stored(withTransformPart(get('transform').value, name, value, orderOf(get))),
});

export const NODE_3D_RULES = {
  position: {
    ...part('position'),
    read: (get) => variant('Vector3', originOf(get('transform').value)),
  },
  rotation: part('rotation'),
  scale: part('scale'),
  basis: {
    read: (get) => variant('Basis', basisOf(get('transform').value)),
    write: (get, { value }) => withBasis(get, value),
  },
  quaternion: {
    read: (get) => variant('Quaternion', quaternionOf(get('transform').value)),
    write(get, { value }) {
      const { scale } = decomposeBasis(get('transform').value);
      return withBasis(get, scaleBasis(basisOfQuaternion(value), scale).map(tidy));
    },
  },
};
