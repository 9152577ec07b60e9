// How each of the catalog's entries gets to the engine: as a copy, by name only, or packed by the
// engine itself.
import { UserError } from '../errors.js';
import { MAX_SCENE_BYTES, MIB } from '../limits.js';
import { decodeText } from '../projects/project-files.js';
import { extensionOf } from '../projects/res-paths.js';
import { isMedia } from './import-options.js';
import { adaptText, isEngineText } from './pack-copies.js';
import { readGameFacts } from './game-facts.js';

const LARGE_BYTES = MIB / 4;
const GROUP_BYTES = 4 * MIB;

// Working files of art and sound tools, which no game reads.
const SOURCE_ART = new Set([
  'psd',
  'kra',
  'xcf',
  'blend1',
  'blend2',
  'aup3',
  'flp',
  'unwrap_cache',
]);

const isLarge = ({ path, sizeBytes }) =>
  sizeBytes > LARGE_BYTES && (sizeBytes > MAX_SCENE_BYTES || !isEngineText(path));

const isNameOnly = (entry) => isMedia(entry.path) || isLarge(entry);

export const versionOf = ({ sizeBytes, modifiedAt }) => `${sizeBytes}-${modifiedAt}`;

/** Differs whenever the pack's copy would. */
export const stampOf = (entry) => (isNameOnly(entry) ? '' : versionOf(entry));

/** Splits entries into groups whose copies fit in a phone's memory together. */
export function groupBySize(entries) {
  const groups = [[]];
  let bytes = 0;
  for (const entry of entries) {
    if (bytes >= GROUP_BYTES) {
      groups.push([]);
      bytes = 0;
    }
    groups.at(-1).push(entry);
    if (!isNameOnly(entry)) bytes += entry.sizeBytes;
  }
  return groups;
}

/** `{ data, facts }`: what the pack holds for a file, and what the file tells of the game. */
export async function readCopy(files, entry, options) {
  const { path } = entry;
  if (isNameOnly(entry)) return { data: '', facts: null };
  const bytes = await files.readBytes(path);
  if (!isEngineText(path)) return { data: bytes, facts: null };
  try {
    const text = decodeText(bytes, path);
    const copy = adaptText(path, text, options);
    return { data: copy === text ? bytes : copy, facts: readGameFacts(path, text) };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    // The engine names a file that is not UTF-8, should the game use it.
    return { data: bytes, facts: null };
  }
}

/** The entries that are in the packs by name only, but whose bytes the game may ask for. */
export function findLargeFiles(entries, { catalog, gameFacts }) {
  const readByScripts = new Set(gameFacts.flatMap(({ reads }) => reads));
  const isModelData = (path) => path.endsWith('.bin') && catalog.get(path.replace(/bin$/, 'gltf'));
  const isData = ({ path }) =>
    !isMedia(path) && !SOURCE_ART.has(extensionOf(path)) && !isModelData(path);
  return entries.filter((entry) =>
    readByScripts.has(entry.path) ? isNameOnly(entry) : isLarge(entry) && isData(entry),
  );
}
