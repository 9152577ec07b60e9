import fs from 'node:fs';
import { createRequire } from 'node:module';
import { PNG } from 'pngjs';

const { resolve } = createRequire(import.meta.url);

export const FONT = fs.readFileSync(
  resolve('@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf'),
);

/** Every pixel differs, and every third is clear. */
export function makePng(width, height) {
  const image = new PNG({ width, height });
  for (let at = 0; at < width * height; at++)
    image.data.set([at * 7, at * 13, 255 - at, at % 3 ? 200 : 0], at * 4);
  return PNG.sync.write(image);
}

/** Mono, 8 bits, 8,000 samples a second, and no pad byte after an odd count. */
export function makeWav(samples) {
  const words = (...numbers) => Buffer.from(Uint32Array.from(numbers).buffer);
  return Buffer.concat([
    Buffer.from('RIFF'),
    words(36 + samples),
    Buffer.from('WAVEfmt '),
    words(16, 0x10001, 8000, 8000, 0x80001),
    Buffer.from('data'),
    words(samples),
    Buffer.alloc(samples, 200),
  ]);
}

const ACCESSORS = [
  ['VEC3', [0, 0, 0, 1, 0, 0, 0, 1, 0, 0, 0, 0, 0, 1, 0, 0, 0, 1]],
  ['SCALAR', [0, 1]],
  ['VEC3', [0, 0, 0, 0, 2, 0]],
];

/** `{ json, buffer }` of a model with name hints, a skeleton that holds a sword, and two animations. */
export function makeGltf({ bufferUri, imageUri }) {
  const parts = ACCESSORS.map(([, numbers]) => Buffer.from(Float32Array.from(numbers).buffer));
  const buffer = Buffer.concat(parts);
  const move = (name, node) => ({
    name,
    samplers: [{ input: 1, output: 2 }],
    channels: [{ sampler: 0, target: { node, path: 'translation' } }],
  });
  const hinted = [
    'Wall-col',
    'Floor-colonly',
    'Crate-convcol',
    'Guide-noimp',
    'Ball-rigid',
    'Way-navmesh',
    'Cart-vehicle',
    'Level',
  ];
  const nodes = [
    { name: 'Hip', children: [1] },
    { name: 'Hand', children: [2], translation: [0, 1, 0] },
    { name: 'Sword', mesh: 0, translation: [1, 0, 0] },
    ...hinted.map((name, at) => ({ name, mesh: at + 1, translation: [at, 0, 0] })),
  ];
  const json = {
    asset: { version: '2.0' },
    scene: 0,
    scenes: [{ name: 'Level', nodes: [0, ...hinted.map((_, at) => at + 3)] }],
    nodes,
    skins: [{ joints: [0, 1] }],
    meshes: ['Sword', ...hinted].map(() => ({
      primitives: [{ attributes: { POSITION: 0 }, material: 0 }],
    })),
    materials: [{ name: 'Paint', pbrMetallicRoughness: { baseColorTexture: { index: 0 } } }],
    textures: [{ source: 0 }],
    images: [{ uri: imageUri }],
    animations: [move('wave-loop', 1), move('slide', 3)],
    buffers: [{ uri: bufferUri, byteLength: buffer.length }],
    bufferViews: parts.map(({ length }, at) => ({
      buffer: 0,
      byteOffset: Buffer.concat(parts.slice(0, at)).length,
      byteLength: length,
    })),
    accessors: ACCESSORS.map(([type, numbers], bufferView) => ({
      bufferView,
      type,
      componentType: 5126,
      count: numbers.length / (type === 'VEC3' ? 3 : 1),
    })),
  };
  return { json: JSON.stringify(json), buffer };
}
