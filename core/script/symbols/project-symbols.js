import { createStore } from 'zustand/vanilla';
import { UserError } from '../../errors.js';
import { isTextResource, kindOf } from '../../files/kinds.js';
import { PROJECT_FILE, resolvePath } from '../../projects/res-paths.js';
import { relativePath } from '../../scene/node-paths.js';
import { descendants } from '../../scene/scene-tree.js';
import { fileOf } from '../../workspace/document-text.js';
import { readDeclarations } from '../declarations.js';
import { actionNames, autoloadsOf } from '../project-names.js';
import { symbol } from './members.js';

/** The nodes that a script reaches with `$` and `%`, by path, if the scene has a node with it. */
function nodesAroundScript(tree, scriptPath) {
  const nodes = descendants(tree?.root, (node) => node.shown);
  const own = nodes.find((node) => node.scriptPath === scriptPath);
  if (!own) return null;
  if (own.base?.scriptPath === scriptPath) return nodesAroundScript(own.base.tree, scriptPath);
  const isUnique = (node) =>
    node.ownerPath === own.ownerPath && node.stored('unique_name_in_owner')?.value.value;
  const below = descendants(own).slice(1);
  return new Map([
    ...below.map((node) => [relativePath(own.path, node.path), node]),
    ...nodes.filter(isUnique).map((node) => [`%${node.name}`, node]),
  ]);
}

/**
 * What completion knows of the project. Every answer is immediate: a file that has not been read
 * counts as empty and is fetched meanwhile, and `store` changes when it arrives.
 */
export function createProjectSymbols(workspace, declarations) {
  const { catalog, classes, documents, scenes } = workspace;
  const store = createStore(() => ({ arrivals: 0 }));
  const memos = new Map();
  const pending = new Set();

  function memo(key, sources, compute) {
    const known = memos.get(key);
    if (known?.sources.every((source, index) => source === sources[index])) return known.value;
    memos.set(key, { sources, value: compute(known?.value) });
    return memos.get(key).value;
  }

  /** Like `memo`, giving the previous value until `load` is done. */
  function fetched(key, sources, load) {
    const start = (previous) => {
      const slot = { value: previous?.value };
      const loading = load()
        .then((value) => (slot.value = value))
        // A missing or unreadable file has nothing to offer, and says why when it is opened.
        .catch((error) => error instanceof UserError || workspace.notify(error.message))
        .then(() => {
          pending.delete(loading);
          store.setState(({ arrivals }) => ({ arrivals: arrivals + 1 }));
        });
      pending.add(loading);
      return slot;
    };
    return memo(key, sources, start).value;
  }

  const entries = () => catalog.store.getState().entries;
  const settings = () => documents.get(PROJECT_FILE);
  const resolve = (from, target) => catalog.resolve({ path: resolvePath(fileOf(from), target) });

  function declarationsOf(path) {
    if (documents.get(path)) return declarations.at(path);
    const read = async () => readDeclarations(await workspace.files.readText(path));
    return fetched(`saved ${path}`, [catalog.get(path)], read);
  }

  function treeOf(path) {
    if (!path || !isTextResource(path)) return null;
    fetched(`scene ${path}`, [catalog.get(path)], () => scenes.load(path));
    return scenes.tree(path);
  }

  async function findSceneOf(scriptPath) {
    const users =
      fileOf(scriptPath) === scriptPath ? await catalog.usedBy(scriptPath) : [fileOf(scriptPath)];
    for (const path of users.filter((user) => kindOf(user) === 'scene' && isTextResource(user))) {
      if (nodesAroundScript(await scenes.load(path), scriptPath)) return path;
    }
    return null;
  }

  function nodesAround(path) {
    const within = (key, tree) =>
      memo(`${key} ${path}`, [tree], () => nodesAroundScript(tree, path));
    const usualScene = () =>
      treeOf(fetched(`scene of ${path}`, [entries()], () => findSceneOf(path)));
    return (
      within('shown', scenes.store.getState().tree) ?? within('usual', usualScene()) ?? new Map()
    );
  }

  const globals = () =>
    memo('globals', [settings(), entries()], () => [
      ...autoloadsOf(workspace).map(({ name, path }) =>
        symbol(name, 'variable', path && { isGlobal: true, path }),
      ),
      ...catalog
        .scriptClasses()
        .map(({ name, path }) => symbol(name, 'type', { isGlobal: true, path })),
    ]);

  const actionSymbols = () =>
    memo('actions', [settings()], () =>
      actionNames(workspace).map((name) => symbol(name, 'action')),
    );

  const fileSymbols = () =>
    memo('files', [entries()], () =>
      [...entries().values()]
        .filter(({ kind, ignored }) => kind !== 'sidecar' && !ignored)
        .map(({ path }) => symbol(path, 'file')),
    );

  function nodeSymbols(path) {
    const nodes = nodesAround(path);
    const toSymbol = ([name, node]) => symbol(name, 'node', { typeName: node.type });
    return memo(`nodes ${path}`, [nodes], () => Array.from(nodes, toSymbol));
  }

  return {
    store,
    classes,
    resolvePath: resolve,
    declarationsOf,
    treeOf,
    nodesAround,
    globals,
    actionSymbols,
    fileSymbols,
    nodeSymbols,

    /** For each autoloaded scene, the script of its root, or '' where it has none. */
    autoloadScripts: () =>
      Object.fromEntries(
        globals()
          .filter(({ path }) => path && kindOf(path) === 'scene')
          .map(({ name, path }) => [name, treeOf(path)?.root?.scriptPath ?? '']),
      ),

    /** Asks a question again until every file that it needs has been read. */
    async whenRead(ask) {
      for (let answer = ask(); ; answer = ask()) {
        if (pending.size === 0) return answer;
        await Promise.all(pending);
      }
    },
  };
}
