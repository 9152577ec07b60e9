import { extensionOf, stemOf } from '../projects/res-paths.js';
import { looseText, signature, viewOf } from './bytes.js';
import { isGlb } from './glb.js';
import { wavChunk } from './sound-details.js';

export const HEAD_BYTES = 128 * 1024;

// By what to convert them to. Godot itself reads the `kept` ones on a computer.
const UNREADABLE = [
  { to: 'PNG', extensions: 'gif tif tiff psd avif ico jxl ase aseprite kra xcf procreate dng' },
  { to: 'JPEG or PNG', extensions: 'heic heif' },
  { to: 'Ogg Vorbis, WAV or MP3', extensions: 'm4a aac flac opus aif aiff caf wma amr mid midi' },
  { to: 'glTF (.glb)', extensions: 'usd usda usdc usdz stl ply 3ds max c4d vox' },
  { to: 'Ogg Theora (.ogv)', extensions: 'mp4 m4v mov webm avi mkv' },
  { to: 'glTF (.glb)', extensions: 'blend dae', kept: true },
  { to: 'HDR or PNG', extensions: 'exr', kept: true },
];

const refusal = (format, to, kept = false) => ({
  kept,
  advice: `${kept ? 'The preview' : 'Godot'} cannot load ${format}. Convert it to ${to}.`,
});

const CODEC_CHECKS = new Map(
  Object.entries({
    ogg: (head) => signature(head, 28, 36) === 'OpusHead' && refusal('Opus sound', 'Ogg Vorbis'),
    wav(head) {
      const format = wavChunk(head, 'fmt ');
      const isPlain = format && [1, 3].includes(head[format.at]) && head[format.at + 1] === 0;
      return !isPlain && refusal('this kind of WAV', '16-bit PCM WAV');
    },
    gltf: compressedMeshes,
    glb: (head) =>
      isGlb(head) ? compressedMeshes(head) : { advice: 'It is damaged.', kept: false },
  }),
);

function compressedMeshes(head) {
  const pattern = /"extensionsRequired"\s*:\s*\[[^\]]*(draco|meshopt|quantization)/;
  const used = pattern.exec(looseText(head))?.[1];
  return used && refusal(`meshes compressed with ${used}`, 'glTF without compression');
}

/** `{ advice, kept }` for a file that the preview cannot load. `head` is its first bytes. */
export function formatProblem(name, head) {
  const extension = extensionOf(name);
  const known = UNREADABLE.find(({ extensions }) => extensions.split(' ').includes(extension));
  if (known) return refusal(`.${extension} files`, known.to, known.kept);
  return CODEC_CHECKS.get(extension)?.(head) || null;
}

const PICTURES = { png: /^\x89PNG/, jpg: /^\xff\xd8\xff/, webp: /^RIFF[^]{4}WEBP/, gif: /^GIF8/ };

/** A saved picture often has another format than its name says, and Godot goes by the name. */
export function truthfulName(name, head) {
  const claimed = extensionOf(name).replace('jpeg', 'jpg');
  const formats = Object.keys(PICTURES);
  const actual = formats.find((format) => PICTURES[format].test(signature(head, 0, 12)));
  const isPicture = claimed === '' || claimed === 'jfif' || formats.includes(claimed);
  return isPicture && actual && actual !== claimed ? `${stemOf(name)}.${actual}` : name;
}

const ORIENTATION_TAG = 0x112;

/** Whether this is a camera's picture that Godot would not read, or would show on its side. */
export function needsRedrawing(name, head) {
  if (['heic', 'heif'].includes(extensionOf(name))) return true;
  const start = signature(head, 0, 128);
  if (!PICTURES.jpg.test(start) || !start.includes('Exif\0\0')) return false;
  const tiff = viewOf(head.subarray(start.indexOf('Exif\0\0') + 6));
  if (tiff.byteLength < 8) return false;
  const isLittle = tiff.getUint8(0) === 0x49;
  const short = (at) => (at + 2 <= tiff.byteLength ? tiff.getUint16(at, isLittle) : 0);
  const table = tiff.getUint32(4, isLittle);
  for (let index = 0; index < short(table); index++) {
    const at = table + 2 + 12 * index;
    if (short(at) === ORIENTATION_TAG) return short(at + 8) > 1;
  }
  return false;
}
