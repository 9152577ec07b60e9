import { colord } from 'colord';
import { vec3 } from 'gl-matrix';
import { PALETTE } from './palette.js';
import { rotationOf } from './shapes.js';

const FLOAT = 5126;
const UNSIGNED_SHORT = 5123;

const words = (...values) => Buffer.from(Uint32Array.from(values).buffer);
const padded = (bytes, fill) => Buffer.concat([bytes, Buffer.alloc(-bytes.length & 3, fill)]);
const chunk = (tag, bytes) => Buffer.concat([words(bytes.length), Buffer.from(tag), bytes]);
const toLinear = (value) => (value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4);

function materialOf(name) {
  const { r, g, b } = colord(PALETTE[name]).toRgb();
  const baseColorFactor = [r, g, b, 255].map((byte) => Number(toLinear(byte / 255).toFixed(4)));
  return { name, pbrMetallicRoughness: { baseColorFactor, metallicFactor: 0 } };
}

// Crossing the diagonals also suits a quad that is not quite flat.
function normalOf([a, b, c, d = a]) {
  return vec3.normalize([], vec3.cross([], vec3.sub([], c, a), vec3.sub([], d, b)));
}

/**
 * Writes a flat-shaded model as binary glTF. A part is `{ name, at, shape, children }`.
 * An animation is `{ name, seconds, turns, moves }`, with evenly spaced keys by part name.
 */
export function encodeGlb({ parts, animations = [] }) {
  const gltf = { asset: { version: '2.0' }, nodes: [], meshes: [], accessors: [], bufferViews: [] };
  const colors = [];
  let binary = Buffer.alloc(0);

  function addAccessor(rows, Numbers = Float32Array) {
    const bytes = Buffer.from(Numbers.from(rows.flat()).buffer);
    const view = { buffer: 0, byteOffset: binary.length, byteLength: bytes.length };
    binary = Buffer.concat([binary, padded(bytes, 0)]);
    const columns = rows[0].map((_, column) => rows.map((row) => Math.fround(row[column])));
    const accessor = {
      bufferView: gltf.bufferViews.push(view) - 1,
      componentType: Numbers === Float32Array ? FLOAT : UNSIGNED_SHORT,
      type: columns.length === 1 ? 'SCALAR' : `VEC${columns.length}`,
      count: rows.length,
      min: columns.map((column) => Math.min(...column)),
      max: columns.map((column) => Math.max(...column)),
    };
    return gltf.accessors.push(accessor) - 1;
  }

  function primitiveOf(shape, color) {
    const [positions, normals, indices] = [[], [], []];
    for (const { points } of shape.filter((face) => face.color === color)) {
      const first = positions.length;
      for (let corner = 2; corner < points.length; corner++) {
        indices.push([first], [first + corner - 1], [first + corner]);
      }
      positions.push(...points);
      normals.push(...points.map(() => normalOf(points)));
    }
    if (!colors.includes(color)) colors.push(color);
    return {
      attributes: { POSITION: addAccessor(positions), NORMAL: addAccessor(normals) },
      indices: addAccessor(indices, Uint16Array),
      material: colors.indexOf(color),
    };
  }

  function addPart({ name, at, shape, children }) {
    const used = [...new Set(shape.map((face) => face.color))];
    const primitives = used.map((color) => primitiveOf(shape, color));
    const mesh = gltf.meshes.push({ name, primitives }) - 1;
    return gltf.nodes.push({ name, translation: at, mesh, children: children?.map(addPart) }) - 1;
  }

  function animationOf({ name, seconds, turns, moves = {} }) {
    const tracks = [
      ...Object.entries(turns).map(([part, keys]) => [part, 'rotation', keys.map(rotationOf)]),
      ...Object.entries(moves).map(([part, keys]) => [part, 'translation', keys]),
    ];
    return {
      name,
      channels: tracks.map(([part, path], sampler) => ({
        sampler,
        target: { node: gltf.nodes.findIndex((node) => node.name === part), path },
      })),
      samplers: tracks.map(([, , keys]) => ({
        input: addAccessor(keys.map((_, index) => [(seconds * index) / (keys.length - 1)])),
        output: addAccessor(keys),
      })),
    };
  }

  gltf.scene = 0;
  gltf.scenes = [{ nodes: parts.map(addPart) }];
  if (animations.length) gltf.animations = animations.map(animationOf);
  gltf.materials = colors.map(materialOf);
  gltf.buffers = [{ byteLength: binary.length }];

  const json = padded(Buffer.from(JSON.stringify(gltf)), ' ');
  const body = Buffer.concat([chunk('JSON', json), chunk('BIN\0', binary)]);
  return Buffer.concat([Buffer.from('glTF'), words(2, 12 + body.length), body]);
}
