import { UserError } from '../errors.js';
import { joinBytes, toBytes, uint32, viewOf } from './bytes.js';

const MAGIC = 0x46546c67; // glTF
const JSON_AT = 20;

export const isGlb = (bytes) =>
  bytes.length >= JSON_AT && viewOf(bytes).getUint32(0, true) === MAGIC;

/** Where the JSON of a .glb file ends. The first 20 bytes are enough to tell. */
function glbJsonEnd(bytes, path) {
  if (!isGlb(bytes)) {
    throw new UserError(`${path} is damaged, or is not a glTF model.`);
  }
  return JSON_AT + viewOf(bytes).getUint32(12, true);
}

export const glbJson = (bytes, path) => bytes.subarray(JSON_AT, glbJsonEnd(bytes, path));

export function withGlbJson(bytes, path, text) {
  const json = toBytes(`${text}   `);
  const padded = json.subarray(0, json.length & ~3);
  const rest = bytes.subarray(glbJsonEnd(bytes, path));
  const sizes = [JSON_AT + padded.length + rest.length, padded.length].map(uint32);
  return joinBytes([bytes.subarray(0, 8), ...sizes, bytes.subarray(16, JSON_AT), padded, rest]);
}

/** The start of a .glb file, up to the end of its JSON and without its meshes and pictures. */
export async function readGlbHead(files, path) {
  const header = await files.readBytes(path, { offset: 0, length: JSON_AT });
  return files.readBytes(path, { offset: 0, length: glbJsonEnd(header, path) });
}
