import { getProp } from '../formats/section.js';
import { rewriteNodeReferences } from '../script/node-references.js';
import { fileOf, withText } from '../workspace/document-text.js';
import { followPath, sectionPath } from './node-paths.js';

/** For each script of the relocated scenes, where it runs: `[{ relocation, from }]`. */
function scriptHolders(relocations) {
  const holders = new Map();
  for (const relocation of relocations) {
    for (const section of relocation.tree.document.sections) {
      const script = section.tag === 'node' && getProp(section, 'script');
      const path = script && relocation.tree.resourcePath(script);
      if (!path || !(path.endsWith('.gd') || path.includes('::'))) continue;
      if (!holders.has(path)) holders.set(path, []);
      holders.get(path).push({ relocation, from: sectionPath(section) });
    }
  }
  return holders;
}

/** A path changes only if it named a node, and all that run the script need the same new one. */
function agreedPath(holders, text) {
  const names = ({ relocation, from }) =>
    /^\/|%/.test(text) || relocation.tree.nodeAt(followPath(from, text));
  const wishes = new Set(holders.filter(names).map((h) => h.relocation.mapNodePath(text, h.from)));
  return wishes.size === 1 ? [...wishes][0] : undefined;
}

/**
 * The scripts that look up a node by its old path: `{ paths, apply }`, or null. Applying joins the
 * last undo step of `scenePath`.
 */
export async function offerScriptRepairs({ catalog, documents }, scenePath, relocations) {
  const edited = documents.get(scenePath);
  const holders = [...scriptHolders(relocations)].filter(([path]) => catalog.get(fileOf(path)));
  // A script that cannot be opened says so when it is opened or run.
  await Promise.allSettled(holders.map(([path]) => documents.load(path)));
  const repairs = () =>
    holders.flatMap(([path, places]) => {
      const text = documents.text(path) ?? '';
      const repaired = rewriteNodeReferences(text, (nodePath) => agreedPath(places, nodePath));
      return repaired === text ? [] : [[path, repaired]];
    });

  function apply() {
    const changes = {};
    for (const [path, text] of repairs()) {
      changes[fileOf(path)] = withText(changes[fileOf(path)] ?? documents.get(path), path, text);
    }
    const amends = documents.get(scenePath) === edited ? scenePath : undefined;
    documents.commit({ label: 'Update scripts', changes, amends });
  }

  const paths = repairs().map(([path]) => path);
  return paths.length > 0 ? { paths, apply } : null;
}
