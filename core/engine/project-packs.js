// A project reaches the engine as two packs: a base that outlives the app, and what has changed
// since. Media are in them by name only, and the engine packs large files itself.
import { z } from 'zod';
import { createStored } from '../app/stored.js';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { MAX_SCENE_BYTES, MIB } from '../limits.js';
import { decodeText } from '../projects/project-files.js';
import { extensionOf, PROJECT_FILE } from '../projects/res-paths.js';
import { CLASS_CACHE_FILE, prepareEngineFolders, printClassCache } from './bridge-pack.js';
import { engineCacheOf } from './engine-paths.js';
import { isMedia } from './import-options.js';
import { adaptText, isEngineText } from './pack-copies.js';
import { encodePack } from './pck.js';
import { readScriptFacts, scriptFactsSchema } from './script-facts.js';

// Raise this with any change to the pack's copies, so that kept packs are made again.
const COPIES_VERSION = 1;
const LARGE_BYTES = MIB / 4;
const NEW_BASE_AFTER_CHANGES = 50;
const READS_AT_ONCE = 16;
const NAME_ONLY = 'name';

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

const indexSchema = z.object({
  userFolder: z.string(),
  files: z.array(z.tuple([z.string(), z.string(), scriptFactsSchema.nullable()])),
});

const isLarge = ({ path, sizeBytes }) =>
  sizeBytes > LARGE_BYTES && (sizeBytes > MAX_SCENE_BYTES || !isEngineText(path));

const versionOf = ({ sizeBytes, modifiedAt }) => `${sizeBytes}-${modifiedAt}`;

const stampOf = (entry) => (isMedia(entry.path) || isLarge(entry) ? NAME_ONLY : versionOf(entry));

/** A Mac stores accents decomposed, while scenes name them composed. */
const composed = (path) => (/[^ -~]/.test(path) ? path.normalize('NFC') : path);

function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (Math.imul(hash, 31) + text.charCodeAt(at)) | 0;
  return (hash >>> 0).toString(36);
}

function createProjectPacks(workspace) {
  const { files } = workspace.services;
  const folder = `${engineCacheOf(workspace.project.id)}/packs`;
  const [basePath, indexPath] = [`${folder}/base.pck`, `${folder}/base.json`];
  const storedIndex = createStored(
    {
      getItem: async (path) =>
        (await files.stat(path)) ? decodeText(await files.readBytes(path), path) : null,
      setItem: files.write,
    },
    { key: indexPath, version: COPIES_VERSION, schema: indexSchema },
  );
  // `packed`: path -> `{ stamp, facts }` for both packs together. `changes`: path -> bytes | null.
  let packed = null;
  const changes = new Map();
  let latest = { path: null, classCache: null, inUse: [] };
  let generation = Date.now();

  async function readCopy({ path }, stamp, options) {
    if (stamp === NAME_ONLY) return { data: '', facts: null };
    const bytes = await workspace.files.readBytes(path);
    if (!isEngineText(path)) return { data: bytes, facts: null };
    let text;
    try {
      text = decodeText(bytes, path);
    } catch (error) {
      if (!(error instanceof UserError)) throw error;
      // The engine names a file that is not UTF-8, should the game use it.
      return { data: bytes, facts: null };
    }
    const copy = adaptText(path, text, options);
    const facts = extensionOf(path) === 'gd' ? readScriptFacts(text) : null;
    return { data: copy === text ? bytes : copy, facts };
  }

  /** Reads `entries` into `copies`, and notes them as packed. */
  async function readInto(copies, entries, options) {
    const waiting = entries.slice();
    async function work() {
      for (let entry = waiting.pop(); entry; entry = waiting.pop()) {
        const stamp = stampOf(entry);
        const { data, facts } = await readCopy(entry, stamp, options);
        copies.set(entry.path, data).set(composed(entry.path), data);
        packed.set(entry.path, { stamp, facts });
      }
    }
    const results = await Promise.allSettled(Array.from({ length: READS_AT_ONCE }, work));
    const failure = results.find(({ status }) => status === 'rejected');
    if (failure) throw failure.reason;
  }

  const staleAmong = (entries) =>
    entries.filter((entry) => packed.get(entry.path)?.stamp !== stampOf(entry));

  async function prepareBase(entries, options) {
    const exists = await files.stat(basePath);
    if (exists && packed) return;
    changes.clear();
    latest.path = null;
    const index = exists && (await storedIndex.read());
    if (index?.userFolder === options.userFolder) {
      packed = new Map(index.files.map(([path, stamp, facts]) => [path, { stamp, facts }]));
      if (staleAmong(entries).length <= NEW_BASE_AFTER_CHANGES) return;
    }
    packed = new Map();
    const copies = new Map();
    await Promise.all([readInto(copies, entries, options), files.remove(indexPath)]);
    await files.write(basePath, encodePack(copies));
    const listed = Array.from(packed, ([path, { stamp, facts }]) => [path, stamp, facts]);
    await storedIndex.write({ userFolder: options.userFolder, files: listed });
  }

  async function prepareChanges(entries, options) {
    const stale = staleAmong(entries);
    await readInto(changes, stale, options);
    const hasRemovals = packed.size > entries.length;
    if (hasRemovals) {
      const present = new Set(entries.map(({ path }) => path));
      for (const path of [...packed.keys()].filter((known) => !present.has(known))) {
        packed.delete(path);
        changes.set(path, null);
        if (!present.has(composed(path))) changes.set(composed(path), null);
      }
    }
    const classCache = printClassCache(workspace.catalog.scriptClasses());
    const isCurrent = stale.length === 0 && !hasRemovals && classCache === latest.classCache;
    if (isCurrent && latest.path && (await files.stat(latest.path))) return;
    // A running engine reads from the last one, so each gets a name of its own.
    const path = `${folder}/changes-${++generation}.pck`;
    await files.write(path, encodePack([...changes, [CLASS_CACHE_FILE, classCache]]));
    latest = { ...latest, path, classCache };
  }

  async function removeOldPacks(inUse) {
    const kept = new Set([indexPath, ...inUse, ...latest.inUse]);
    const old = (await files.list(folder))
      .map(({ name }) => `${folder}/${name}`)
      .filter((path) => !kept.has(path.replace(/\.tmp$/, '')));
    await Promise.all(old.map((path) => files.remove(path)));
    latest.inUse = inUse;
  }

  function findLargeFiles(entries, scriptFacts) {
    const readByScripts = new Set(scriptFacts.flatMap(({ reads }) => reads));
    const isModelData = (path) => path.endsWith('.bin') && packed.has(path.replace(/bin$/, 'gltf'));
    const isWanted = ({ path }) =>
      !isMedia(path) && !SOURCE_ART.has(extensionOf(path)) && !isModelData(path);
    return entries
      .filter((entry) =>
        readByScripts.has(entry.path)
          ? stampOf(entry) === NAME_ONLY
          : isLarge(entry) && isWanted(entry),
      )
      .map((entry) => ({
        path: entry.path,
        pack: `${folder}/large-${hashOf(entry.path)}-${versionOf(entry)}.pck`,
      }));
  }

  async function update() {
    const [options] = await Promise.all([
      prepareEngineFolders(workspace),
      workspace.catalog.whenReady(),
    ]);
    const entries = packableEntries(workspace.catalog);
    try {
      await prepareBase(entries, options);
      await prepareChanges(entries, options);
    } catch (error) {
      // What is noted as packed may not be on disk, so the next try starts from the stored index.
      packed = null;
      throw error;
    }
    const scriptFacts = [...packed.values()].map(({ facts }) => facts).filter(Boolean);
    const large = findLargeFiles(entries, scriptFacts);
    await removeOldPacks([basePath, latest.path, ...large.map(({ pack }) => pack)]);
    const content = {
      packs: [basePath, latest.path].map((path) => files.enginePath(path)),
      largeFiles: large.map(({ path, pack }) => ({
        path: composed(path),
        file: workspace.files.enginePath(path),
        pack: files.enginePath(pack),
      })),
      uids: {},
      spellings: {},
    };
    for (const { path, uid } of entries) {
      if (uid) content.uids[uid] = workspace.catalog.resolve({ uid, path });
      if (composed(path) !== path) content.spellings[composed(path)] = path;
    }
    return { content, scriptFacts };
  }

  const inTurn = createInTurn();
  return () => inTurn(update);
}

const packableEntries = (catalog) =>
  [...catalog.store.getState().entries.values()].filter(
    ({ path, kind, ignored }) => kind !== 'folder' && !ignored && path !== PROJECT_FILE,
  );

const packsByWorkspace = new WeakMap();

/** Brings the project's packs up to date, and gives `{ content, scriptFacts }`. */
export function updatePacks(workspace) {
  if (!packsByWorkspace.has(workspace))
    packsByWorkspace.set(workspace, createProjectPacks(workspace));
  return packsByWorkspace.get(workspace)();
}

/** What bridge/content.gd needs to put the project's files under res://. */
export const packProject = async (workspace) => (await updatePacks(workspace)).content;
