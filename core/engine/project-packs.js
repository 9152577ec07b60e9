// A project reaches the engine in two layers of packs: a base that outlives the app, and what has changed
// since. Play and the trusted stage share them.
import { z } from 'zod';
import { createStoredFile } from '../app/stored-file.js';
import { versionDefaults } from '../classes/version-defaults.js';
import { composed } from '../files/composed.js';
import { createInTurn } from '../in-turn.js';
import { PROJECT_FILE } from '../projects/res-paths.js';
import { createSlicer } from '../slicer.js';
import { CLASS_CACHE_FILE, prepareEngineFolders, printClassCache } from './bridge-pack.js';
import { engineCacheOf } from './engine-paths.js';
import { findLargeFiles, groupBySize, readCopy, stampOf, versionOf } from './pack-entries.js';
import { encodePack } from './pck.js';
import { gameFactsSchema } from './game-facts.js';

// Raise this with any change to the pack's copies, so that kept packs are made again.
const COPIES_VERSION = 3;
const NEW_BASE_AFTER_CHANGES = 50;

const indexSchema = z.object({
  madeFor: z.string(),
  baseCount: z.int().positive(),
  files: z.array(z.tuple([z.string(), z.string(), gameFactsSchema.nullable()])),
});

const keyOf = ({ userFolder, defaults }) => JSON.stringify([userFolder, ...defaults]);

function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = Math.imul(hash ^ text.charCodeAt(at), 16777619);
  return (hash >>> 0).toString(36);
}

function createProjectPacks(workspace) {
  const { catalog, project, services } = workspace;
  const { files } = services;
  const folder = `${engineCacheOf(project.id)}/packs`;
  const indexPath = `${folder}/base.json`;
  const basePath = (number) => `${folder}/base-${number}.pck`;
  const basePaths = () => Array.from({ length: baseCount }, (_, number) => basePath(number));
  const storedIndex = createStoredFile(files, {
    path: indexPath,
    version: COPIES_VERSION,
    schema: indexSchema,
  });
  const slicer = createSlicer();
  // By path, `{ stamp, facts, entry }` of each file in the two layers together.
  let packed = null;
  // By path, the data that differs from the base; null for a file that is gone.
  const changes = new Map();
  let baseCount = 0;
  let madeFor = null;
  let written = null;
  let names = null;
  let lastInUse = [];
  let generation = Date.now();

  async function readInto(copies, entries, options) {
    const read = [];
    await slicer.eachAsync(entries, async (entry) => {
      read.push({ entry, ...(await readCopy(workspace.files, entry, options)) });
    });
    for (const { entry, data, facts } of read) {
      copies.set(entry.path, data).set(composed(entry.path), data);
      packed.set(entry.path, { stamp: stampOf(entry), facts, entry });
    }
  }

  function isStale(entry) {
    const known = packed.get(entry.path);
    if (known?.entry === entry) return false;
    if (known?.stamp !== stampOf(entry)) return true;
    // The catalog makes a new entry for each save, even where the disk's clock is too coarse to tell.
    if (known.entry && known.stamp) return true;
    known.entry = entry;
    return false;
  }

  // A phone empties its cache when it likes.
  const hasBase = async () =>
    (await Promise.all(basePaths().map((path) => files.stat(path)))).every(Boolean);

  async function reuseBase(entries) {
    const index = await storedIndex.read();
    if (index?.madeFor !== madeFor) return false;
    baseCount = index.baseCount;
    packed = new Map(index.files.map(([path, stamp, facts]) => [path, { stamp, facts }]));
    return entries.filter(isStale).length <= NEW_BASE_AFTER_CHANGES && hasBase();
  }

  async function prepareBase(entries, options) {
    if (packed && madeFor === keyOf(options) && (await hasBase())) return;
    madeFor = keyOf(options);
    changes.clear();
    written = null;
    if (await reuseBase(entries)) return;
    packed = new Map();
    baseCount = 0;
    await files.remove(indexPath);
    for (const group of groupBySize(entries)) {
      const copies = new Map();
      await readInto(copies, group, options);
      await files.write(basePath(baseCount++), encodePack(copies));
    }
    const listed = Array.from(packed, ([path, { stamp, facts }]) => [path, stamp, facts]);
    await storedIndex.keep({ madeFor, baseCount, files: listed });
  }

  function noteRemovals(entries) {
    const present = new Set(entries.map(({ path }) => path));
    for (const path of [...packed.keys()].filter((known) => !present.has(known))) {
      packed.delete(path);
      changes.set(path, null);
      if (!present.has(composed(path))) changes.set(composed(path), null);
    }
  }

  async function prepareChanges(entries, options) {
    const stale = entries.filter(isStale);
    await readInto(changes, stale, options);
    const hasRemovals = packed.size > entries.length;
    if (hasRemovals) noteRemovals(entries);
    const classes = catalog.scriptClasses();
    const isCurrent = stale.length === 0 && !hasRemovals && classes === written?.classes;
    if (isCurrent && (await files.stat(written.path))) return;
    // A running engine reads from the last one, so each gets a name of its own.
    const path = `${folder}/changes-${++generation}.pck`;
    await files.write(path, encodePack([...changes, [CLASS_CACHE_FILE, printClassCache(classes)]]));
    written = { path, classes };
  }

  async function removeOldPacks(inUse) {
    const kept = new Set([indexPath, ...inUse, ...lastInUse]);
    const paths = (await files.list(folder)).map(({ name }) => `${folder}/${name}`);
    const old = paths.filter((path) => !kept.has(path.replace(/\.tmp$/, '')));
    await Promise.all(old.map((path) => files.remove(path)));
    lastInUse = inUse;
  }

  /** The catalog keeps its resolver for as long as no file comes, goes or gets another UID. */
  function namesOf(entries) {
    if (names?.resolver === catalog.resolver()) return names;
    names = { resolver: catalog.resolver(), uids: {}, spellings: {} };
    for (const { path, uid } of entries) {
      if (uid) names.uids[uid] = catalog.resolve({ uid });
      if (composed(path) !== path) names.spellings[composed(path)] = path;
    }
    return names;
  }

  const describeContent = ({ uids, spellings }, large) => ({
    packs: [...basePaths(), written.path].map((path) => files.enginePath(path)),
    largeFiles: large.map(({ path, pack }) => ({
      path: composed(path),
      file: workspace.files.enginePath(path),
      pack: files.enginePath(pack),
    })),
    uids,
    spellings,
  });

  async function update() {
    const [folders] = await Promise.all([prepareEngineFolders(workspace), catalog.whenReady()]);
    const options = { ...folders, defaults: versionDefaults(workspace) };
    const entries = [...catalog.store.getState().entries.values()].filter(
      ({ path, ignored }) => !ignored && path !== PROJECT_FILE,
    );
    const named = namesOf(entries);
    try {
      await prepareBase(entries, options);
      await prepareChanges(entries, options);
    } catch (error) {
      // What is noted as packed may not be on disk, so the next try starts from the stored index.
      packed = null;
      throw error;
    }
    const gameFacts = entries
      .filter(({ path }) => packed.get(path).facts)
      .map(({ path }) => ({ path, ...packed.get(path).facts }));
    const large = findLargeFiles(entries, { catalog, gameFacts }).map((entry) => ({
      path: entry.path,
      pack: `${folder}/large-${hashOf(entry.path)}-${versionOf(entry)}.pck`,
    }));
    await removeOldPacks([...basePaths(), written.path, ...large.map(({ pack }) => pack)]);
    return { content: describeContent(named, large), gameFacts };
  }

  const inTurn = createInTurn();
  return () => inTurn(update);
}

const packsByWorkspace = new WeakMap();

/** Brings the project's packs up to date, and gives `{ content, gameFacts }`. */
export function updatePacks(workspace) {
  if (!packsByWorkspace.has(workspace)) {
    packsByWorkspace.set(workspace, createProjectPacks(workspace));
  }
  return packsByWorkspace.get(workspace)();
}

/** What bridge/content.gd needs to put the project's files under res://. */
export const packProject = async (workspace) => (await updatePacks(workspace)).content;
