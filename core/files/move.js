import { folded } from '../adapters/app-paths.js';
import { UserError } from '../errors.js';
import { documentFromText, printDocument } from '../formats/document.js';
import { getSetting, setSetting } from '../formats/settings.js';
import { variant } from '../formats/variant.js';
import { extensionOf, fileName, folderOf, isWithin, PROJECT_FILE } from '../projects/res-paths.js';
import { createSlicer } from '../slicer.js';
import { checkSources, createPathMap, filesOf, withSidecars } from './groups.js';
import { checkedPath, clashOf } from './names.js';
import { canRefer, rewriteReferences } from './references.js';
import { createDocumentRewriter } from './rewrite-document.js';

// Godot loads this file with no setting that names it, so moving it needs one.
const BUS_LAYOUT = 'res://default_bus_layout.tres';
const BUS_LAYOUT_SETTING = 'audio/buses/default_bus_layout';

async function checkMoves(catalog, pairs) {
  const sources = pairs.map(([from]) => from);
  checkSources(catalog, sources, 'moved or renamed');
  const taken = new Set();
  for (const [from, to] of pairs) {
    const [folder, name] = [folderOf(to), fileName(to)];
    if (isWithin(folder, from)) throw new UserError(`${name} cannot be put inside itself.`);
    if (!catalog.item(folder)) throw new UserError(`${folder} is no longer there.`);
    // A name that came from outside may move as it is, even if we would not give it.
    if (name !== fileName(from)) checkedPath(catalog, folder, name, from);
    else if (clashOf(catalog, folder, name) || taken.has(folded(to))) {
      throw new UserError(`${folder} would have two items named ${name}. Rename one first.`);
    }
    taken.add(folded(to));
    if (catalog.item(folder).ignored && !catalog.item(from).ignored) {
      const [user] = await catalog.usedBy(sources);
      if (user) throw new UserError(`Godot ignores ${folder}, and ${user} needs what would move.`);
    }
  }
}

/** Godot makes `texts.fr.translation` beside `texts.csv`, and the project names those. */
async function translationPairs(catalog, [from, to]) {
  if (extensionOf(from) !== 'csv' || extensionOf(to) !== 'csv') return [];
  const [stem, newStem] = [from, to].map((path) => path.slice(0, -'csv'.length));
  return (await catalog.savedReferences(`${from}.import`))
    .filter(({ path }) => path?.startsWith(stem) && extensionOf(path) === 'translation')
    .map(({ path }) => [path, newStem + path.slice(stem.length)]);
}

function withBusLayout(settings, mapPath) {
  const path = mapPath(BUS_LAYOUT);
  if (path === BUS_LAYOUT || getSetting(settings, BUS_LAYOUT_SETTING)) return settings;
  return setSetting(settings, BUS_LAYOUT_SETTING, variant('String', path));
}

/** Everything that moving `pairs` changes: on disk, in open documents and in paths. */
async function planMove({ catalog, files }, pairs) {
  const generated = await Promise.all(pairs.map((pair) => translationPairs(catalog, pair)));
  const all = [...new Map([...generated.flat(), ...withSidecars(catalog, pairs)])];
  const mapPath = createPathMap(all);
  const resolve = catalog.resolver();

  function redirect(reference) {
    const found = resolve(reference) ?? reference.path;
    const path = found && mapPath(found);
    return path === found ? reference : { ...reference, path };
  }

  const rewrite = createDocumentRewriter(redirect);
  function mapDocument(document, path) {
    const next = rewrite(document, path, mapPath(path));
    return path === PROJECT_FILE ? withBusLayout(next, mapPath) : next;
  }

  const sources = all.map(([from]) => from);
  // A moved file may name its neighbours by relative paths, even if nothing names it.
  const candidates = new Set([
    PROJECT_FILE,
    ...(await catalog.savedReferrers(sources)),
    ...sources.flatMap((path) => filesOf(catalog, path)).map((entry) => entry.path),
  ]);
  const writes = [];
  await createSlicer().eachAsync([...candidates].filter(canRefer), async (path) => {
    const isSettings = path === PROJECT_FILE;
    if (!isSettings && (await catalog.savedReferences(path)).length === 0) return;
    const old = await (isSettings ? files.readText(path) : files.readBytes(path));
    const data = isSettings
      ? printDocument(mapDocument(documentFromText(old, path), path))
      : rewriteReferences(path, old, redirect, mapPath(path));
    if (data !== old) writes.push({ path, data });
  });
  return { writes, moves: all.filter(([from]) => catalog.item(from)), mapPath, mapDocument };
}

/** Moves that clear the way of sidecars whose own file is long gone. */
export const strayMoves = (catalog, change, moves) =>
  moves
    .filter(([, to]) => catalog.get(to)?.kind === 'sidecar')
    .map(([, to]) => [to, change.scratch()]);

/** Moves files and folders, `[from, to]`, and makes all that names them follow. */
export async function moveFiles(workspace, change, pairs) {
  const { catalog, documents, journal, sceneOps, tabs } = workspace;
  await checkMoves(catalog, pairs);
  // No save may come between reading the files and rewriting them.
  await documents.inTurn(async () => {
    const { writes, moves, mapPath, mapDocument } = await planMove(workspace, pairs);
    await change.apply({ writes, moves: [...strayMoves(catalog, change, moves), ...moves] });
    try {
      await catalog.refresh(writes.map(({ path }) => mapPath(path)));
    } finally {
      documents.remap(mapPath, mapDocument);
      tabs.remap(mapPath);
      sceneOps.remap(mapPath, mapDocument);
    }
  });
  await documents.checkDisk();
  await journal.flush();
}
