import { UserError } from '../errors.js';
import { MIB } from '../limits.js';
import { extensionOf, fileName } from '../projects/res-paths.js';
import { looseText, signature, viewOf } from './bytes.js';
import { glbJson, readGlbHead } from './glb.js';
import { formatProblem, HEAD_BYTES } from './media-checks.js';
import { SOUND_READERS } from './sound-details.js';

// A larger text model would hold the thread for too long, only to count its parts.
const MAX_MODEL_TEXT_BYTES = 8 * MIB;
const WINDOWS_NAMES = 3;

const figure = (number) => Math.round(number).toLocaleString('en-US');

function describeSound({ seconds, rate, channels }) {
  const whole = Math.round(seconds);
  const clock = `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
  return {
    Length: seconds < 60 ? `${seconds.toFixed(2)} s` : clock,
    'Sample rate': `${figure(rate)} Hz`,
    Channels: { 1: 'Mono', 2: 'Stereo' }[channels] ?? String(channels),
  };
}

async function describeFont(read) {
  const head = await read(0, 4096);
  const tables = new Map();
  for (let index = 0, at = 12; index < viewOf(head).getUint16(4); index++, at += 16) {
    const place = [8, 12].map((field) => viewOf(head).getUint32(at + field));
    tables.set(signature(head, at, at + 4), place);
  }
  const names = viewOf(await read(...tables.get('name')));
  function nameOf(id) {
    for (let index = 0; index < names.getUint16(2); index++) {
      const field = (number) => names.getUint16(6 + 12 * index + 2 * number);
      if (field(0) !== WINDOWS_NAMES || field(3) !== id) continue;
      const unit = (_, at) => names.getUint16(names.getUint16(4) + field(5) + 2 * at);
      return String.fromCharCode(...Array.from({ length: field(4) / 2 }, unit));
    }
    return undefined;
  }
  const glyphs = viewOf(await read(...tables.get('maxp'))).getUint16(4);
  return {
    Family: nameOf(16) ?? nameOf(1),
    Style: nameOf(17) ?? nameOf(2),
    Glyphs: figure(glyphs),
  };
}

function describeGltf(bytes) {
  const json = JSON.parse(looseText(bytes).trim());
  const { meshes = [], materials = [], animations = [], accessors } = json;
  const corners = meshes
    .flatMap((mesh) => mesh.primitives)
    .reduce((sum, part) => sum + accessors[part.indices ?? part.attributes.POSITION].count, 0);
  return {
    Meshes: figure(meshes.length),
    Triangles: figure(corners / 3),
    Materials: figure(materials.length),
    Animations: animations.map(({ name = 'Unnamed' }) => name).join(', ') || 'None',
  };
}

function describeObj(bytes) {
  const text = looseText(bytes);
  const count = (pattern) => figure(text.match(pattern)?.length ?? 0);
  return { Vertices: count(/^v /gm), Faces: count(/^f /gm) };
}

async function describe(files, { path, sizeBytes }) {
  const extension = extensionOf(path);
  const read = (offset, length) => files.readBytes(path, { offset, length });
  if (Object.hasOwn(SOUND_READERS, extension)) {
    return describeSound(await SOUND_READERS[extension](read, sizeBytes));
  }
  if (extension === 'ttf' || extension === 'otf') return describeFont(read);
  if (extension === 'glb') return describeGltf(glbJson(await readGlbHead(files, path), path));
  if (sizeBytes > MAX_MODEL_TEXT_BYTES) return {};
  if (extension === 'gltf') return describeGltf(await files.readBytes(path));
  return extension === 'obj' ? describeObj(await files.readBytes(path)) : {};
}

/**
 * `{ facts }`, what a sound, font or model holds as `{ label: text }`, or else `{ advice }` if the
 * preview cannot load the file.
 */
export async function readDetails(files, entry) {
  if (entry.kind === 'folder') return {};
  const head = await files.readBytes(entry.path, { offset: 0, length: HEAD_BYTES });
  try {
    return formatProblem(entry.path, head) ?? { facts: await describe(files, entry) };
  } catch (cause) {
    if (cause instanceof UserError) throw cause;
    const format = extensionOf(entry.path).toUpperCase();
    throw new UserError(`${fileName(entry.path)} is damaged, or is not ${format}.`, { cause });
  }
}
