import { createStore } from 'zustand/vanilla';
import { shallow } from 'zustand/vanilla/shallow';
import { refuse } from '../errors.js';
import { externalOf, externalTarget, resourcesOf, settleResources } from '../formats/resources.js';
import { createSceneTrees } from './scene-trees.js';

/**
 * The scene on show. `store` is `{ tree, selection, error }`: the selection holds node ids, and
 * the error says why an open scene has no tree.
 */
export function createScenes(workspace) {
  const { documents, tabs, catalog } = workspace;
  const store = createStore(() => ({ tree: null, selection: [], error: null }));
  const trees = createSceneTrees(workspace, publish);
  const currentPath = () => tabs.store.getState().scenePath;

  function publish() {
    const path = currentPath();
    const old = store.getState();
    const tree = trees.tree(path);
    const alive = documents.selectionOf(path)?.filter((id) => tree?.node(id)) ?? [];
    const selection = shallow(alive, old.selection) ? old.selection : alive;
    const next = { tree, selection, error: documents.get(path)?.error ?? null };
    if (shallow(next, old)) return;
    store.setState(next);
    const waits = (instance) => !instance.tree && !instance.problem;
    if (tree !== old.tree && tree && [...tree.instances.values()].some(waits)) loadInstances();
  }

  function loadInstances() {
    if (!documents.get(currentPath())) return;
    trees.load(currentPath()).catch((error) => workspace.notify(error.message));
  }

  const subscriptions = [
    documents.store.subscribe(publish),
    tabs.store.subscribe((now, before) => now.scenePath !== before.scenePath && publish()),
    catalog.store.subscribe(() => {
      publish();
      loadInstances();
    }),
  ];

  return {
    store,
    ...trees,

    selectedNodes() {
      const { tree, selection } = store.getState();
      return selection.map((id) => tree.node(id));
    },

    select(ids) {
      if (tabs.store.getState().inspectedPath) tabs.inspect(null);
      if (store.getState().tree) documents.select(currentPath(), ids);
    },

    /** Commits the next document of `tree`, less its unused resources. A new cycle is refused. */
    commit(tree, document, options) {
      const changes = { [tree.path]: settleResources(tree.document, document) };
      for (const [id, external] of resourcesOf(changes[tree.path]).ExtResource) {
        if (externalOf(tree.document, id)) continue;
        refuse(trees.cycleProblem(tree.path, tree.locate(externalTarget(external, tree.path))));
      }
      documents.commit({ ...options, changes: { ...changes, ...options.changes } });
    },

    dispose: () => subscriptions.forEach((unsubscribe) => unsubscribe()),
  };
}
