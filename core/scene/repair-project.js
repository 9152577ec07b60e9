import { refuse } from '../errors.js';
import { formatOf } from '../formats/document.js';
import { settleResources } from '../formats/resources.js';
import { kindOf } from '../files/kinds.js';
import { fileName } from '../projects/res-paths.js';
import { isUnder, joinNodePath, sectionPath } from './node-paths.js';
import { pathsIn } from './node-sections.js';
import { createRelocation } from './relocation.js';
import { repairNodes } from './repair-nodes.js';
import { repairResources, trackFilesOf } from './repair-resources.js';

const isTextScene = (path) => kindOf(path) === 'scene' && formatOf(path) === 'resource';

/** What a scene does with the instance at `path` that its new root, `heir`, could not take over. */
function lossAt(classes, tree, path, heir) {
  if (heir?.section) return `changes ${heir.path}`;
  const { name, section } = tree.nodeAt(path);
  const isLost = ({ key }) => !key.startsWith('metadata/') && !classes.propertyOf(heir?.type, key);
  const prop = section?.props.find((one) => one.key === 'script' || isLost(one));
  if (prop) return `sets ${prop.key} on ${name}`;
  const link = tree.index.connections.find((other) => pathsIn(other).includes(path));
  return link && `connects ${link.attrs.signal} with ${name}`;
}

function refuseClashes(classes, { tree, moves }) {
  for (const [from, to] of moves) {
    const there = from !== to && tree.nodeAt(to);
    if (!there) continue;
    const clash = isUnder(from, to)
      ? lossAt(classes, tree, to, tree.nodeAt(from))
      : there.section &&
        (!there.foreign || tree.nodeAt(from)?.section) &&
        `has a node of its own at ${to}`;
    refuse(clash && `${fileName(tree.path)} uses this scene and ${clash}. Change that first.`);
  }
}

/** Carries renames and moves of nodes to every file that names those nodes. */
export function createProjectRepair({ catalog, classes, documents, scenes }) {
  let cache = null;

  async function savedUsers(path) {
    const files = catalog.store.getState();
    if (cache?.files !== files) cache = { files, users: new Map() };
    const { users } = cache;
    if (!users.has(path)) users.set(path, await catalog.savedReferrers([path]));
    return users.get(path);
  }

  /** Loads the scenes that may hold this one, and the animation files that they use. */
  async function gather(scenePath) {
    const paths = new Set([scenePath, ...documents.dirtyPaths().filter(isTextScene)]);
    for (const path of paths)
      (await savedUsers(path)).filter(isTextScene).forEach((user) => paths.add(user));
    await Promise.allSettled([...paths].map((path) => scenes.load(path)));

    const trackUsers = new Map();
    const { locate } =
      scenes.tree(scenePath) ?? refuse(`${fileName(scenePath)} is no longer open.`);
    const files = new Set(paths);
    for (const path of files) {
      const document = documents.get(path);
      for (const file of document?.sections
        ? trackFilesOf({ document, path }, locate).values()
        : []) {
        await Promise.allSettled([documents.load(file)]);
        trackUsers.set(file, await savedUsers(file));
        files.add(file);
      }
    }
    return { paths, trackUsers };
  }

  /**
   * Gives `repair(relocation, outerMoves)` for one scene, whose result is `{ changes, remarks,
   * relocations }`. `outerMoves` are the moves as the scenes that hold this one see them.
   */
  return async function prepare(scenePath) {
    const { paths, trackUsers } = await gather(scenePath);

    function usedOutside(file, scene, seen = new Set([scene])) {
      if (seen.has(file)) return false;
      seen.add(file);
      return trackUsers.get(file)?.some((user) => usedOutside(user, scene, seen)) ?? true;
    }

    return function repair(own, outerMoves = own.moves) {
      const known = new Map([[own.tree, [...outerMoves]]]);
      function movesIn(tree) {
        if (!tree || known.has(tree)) return known.get(tree) ?? [];
        const reached = [...tree.instances.values()].some((to) => movesIn(to.tree).length > 0);
        const moves = (reached ? tree.document.sections : []).flatMap((section) => {
          const inner = movesIn(tree.instances.get(section.attrs.instance?.value)?.tree);
          return inner.map((pair) => pair.map((path) => joinNodePath(sectionPath(section), path)));
        });
        return known.set(tree, moves).get(tree);
      }

      const outer = [...paths]
        .map(scenes.tree)
        .filter((tree) => tree !== own.tree && movesIn(tree).length > 0)
        .map((tree) => createRelocation(tree, new Map(movesIn(tree))));
      outer.forEach((relocation) => refuseClashes(classes, relocation));

      const relocations = [own, ...outer];
      const changes = {};
      const remarks = [...paths]
        .filter((path) => !scenes.tree(path))
        .map((path) => `${fileName(path)} cannot be read, so it keeps the old paths.`);
      for (const relocation of relocations) {
        const { path, document } = relocation.tree;
        const isShared = (file) => usedOutside(file, path);
        const resources = repairResources(classes, relocation, {
          documentOf: documents.get,
          isShared,
        });
        const settled = settleResources(document, resources.changes[path]);
        Object.assign(changes, resources.changes, {
          [path]: repairNodes(classes, relocation, settled),
        });
        for (const file of resources.left) {
          remarks.push(
            `${fileName(file)} is used elsewhere too, so its tracks keep the old paths.`,
          );
        }
      }
      return { changes, remarks, relocations };
    };
  };
}
