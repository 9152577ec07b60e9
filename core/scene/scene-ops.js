import { createStore } from 'zustand/vanilla';
import { refuse } from '../errors.js';
import { formatOf, printDocument } from '../formats/document.js';
import { addExternal } from '../formats/resources.js';
import { NIL, variant } from '../formats/variant.js';
import { externalFor } from '../inspector/file-types.js';
import { nodeSubject } from '../inspector/subject.js';
import { withProp } from '../inspector/write.js';
import { fileName } from '../projects/res-paths.js';
import { scriptMisfit } from '../script/base-class.js';
import { globalTransform, placeChanges } from '../view/transforms.js';
import { pasteBranches } from './copy-branch.js';
import { requireBranch, requireOwn, requireSavable, topmost } from './edit-rules.js';
import { branchAsScene, makeLocal, replaceByInstance } from './instance-edits.js';
import { createMoveOps } from './move-ops.js';
import { nodeForFile, startingProps } from './new-nodes.js';
import { addNode, deleteNodes, setEditableChildren, setGroups } from './node-edits.js';
import { nodeNameFor } from './node-names.js';
import { editNodeSection } from './node-sections.js';
import { SceneTree } from './scene-tree.js';
import { UNIQUE_KEY, uniqueNameProblem } from './unique-names.js';

export const LOCK_KEY = 'metadata/_edit_lock_';
export const GROUP_KEY = 'metadata/_edit_group_';

/** Every edit of a scene's structure, each as one undo step. `store` is `{ clipboard }`. */
export function createSceneOps(workspace) {
  const { classes, documents, scenes, tabs } = workspace;
  const { inOneStep } = documents;
  const store = createStore(() => ({ clipboard: [] }));

  /** The node as it is now: dialogs and loading leave time for other edits. */
  const fresh = (node) =>
    scenes.tree(node.tree.path)?.node(node.id) ?? refuse(`${node.name} is no longer in the scene.`);

  const commit = (label, tree, { document, selection }) =>
    scenes.commit(tree, document, { label, selection });

  const refer = (document, path) => addExternal(document, externalFor(workspace, path));

  function placeUnder(parentId) {
    const { tree, selection } = scenes.store.getState();
    if (!tree) refuse('Open a scene first.');
    return { tree, parent: tree.node(parentId ?? selection[0]) ?? tree.root };
  }

  function moveTo(node, point) {
    const { valueOf, set } = workspace.properties;
    const now = globalTransform(node, valueOf);
    if (now?.length !== (point.length === 2 ? 6 : 12)) return;
    const changes = placeChanges(
      node,
      [...now.slice(0, -point.length), ...point],
      node.parent,
      valueOf,
    );
    set(
      changes.map((change) => ({ node, ...change })),
      {},
    );
  }

  /** Stores a value on each node. `blank` is what a node has where no file stores the key. */
  function storeOn(label, nodes, key, blank, valueIn) {
    const { tree } = fresh(nodes[0]);
    const { document, value } = valueIn(tree.document);
    const written = (node) => {
      const inherited = node.base?.stored(key)?.value ?? blank;
      return value.type !== 'ExtResource' && value.value === inherited.value ? undefined : value;
    };
    const write = (next, node) =>
      editNodeSection(next, node, (section) =>
        withProp(nodeSubject(workspace, node), section, key, written(node)),
      );
    commit(label, tree, { document: nodes.map(fresh).reduce(write, document) });
  }

  const setFlag =
    (label, key, usual = false) =>
    (nodes, on) =>
      storeOn(label, nodes, key, variant('bool', usual), (document) => ({
        document,
        value: variant('bool', on),
      }));

  function setScript(nodes, path) {
    const problems = path
      ? nodes.map((node) => scriptMisfit(workspace, path, fresh(node).type))
      : [];
    if (problems.some(Boolean)) refuse(problems.find(Boolean));
    storeOn(path ? 'Attach Script' : 'Detach Script', nodes, 'script', NIL, (document) =>
      path ? refer(document, path) : { document, value: NIL },
    );
  }

  const paste = (label, tops, place) =>
    commit(label, place.parent.tree, pasteBranches(tops, place));

  function copy(nodes) {
    const clipboard = topmost(nodes.map(fresh));
    clipboard.forEach((node) => requireOwn(node, 'copied'));
    store.setState({ clipboard });
  }

  const edit =
    (label, change) =>
    (node, ...rest) =>
      commit(label, fresh(node).tree, change(fresh(node), ...rest));
  const remove = (nodes) => commit('Delete', fresh(nodes[0]).tree, deleteNodes(nodes.map(fresh)));

  return {
    store,
    ...createMoveOps(workspace, { fresh, commit, inOneStep }),
    copy,
    remove,
    setScript,
    setVisible: setFlag('Visibility', 'visible', true),
    setLocked: setFlag('Lock', LOCK_KEY),
    setGrouped: setFlag('Group', GROUP_KEY),
    setGroups: edit('Groups', setGroups),
    setEditableChildren: edit('Editable Children', setEditableChildren),

    setUnique(node, on) {
      requireOwn(node, 'given a unique name');
      refuse(on && uniqueNameProblem(fresh(node), node.name));
      setFlag('Unique Name', UNIQUE_KEY)([node], on);
    },

    /** Adds an engine class, or the `class_name` of `script`, under the selected node. */
    add({ type, name = type, script }, { parentId } = {}) {
      const { tree, parent } = placeUnder(parentId);
      const { document, value } = script ? refer(tree.document, script) : tree;
      const props = [...startingProps(classes, type, parent), ['script', value]];
      commit('Add Node', tree, addNode(tree, document, { parent }, { name, type, props }));
    },

    /** Adds the node that fits a file. `position` is a point in the world, as 2 or 3 numbers. */
    async addFile(path, { parentId, position } = {}) {
      if (formatOf(path) === 'resource') await scenes.load(path);
      const { tree, parent } = placeUnder(parentId);
      refuse(documents.get(path)?.error?.message);
      const { type, key } = nodeForFile(classes, path, parent, tabs.store.getState().mode);
      const { document, value } = refer(tree.document, path);
      const node = type
        ? { type, props: [...startingProps(classes, type, parent), [key, value]] }
        : { instance: value };
      inOneStep(`Add ${fileName(path)}`, () => {
        commit(
          'Add Node',
          tree,
          addNode(tree, document, { parent }, { name: nodeNameFor(path), ...node }),
        );
        if (position) moveTo(scenes.selectedNodes()[0], position);
      });
    },

    /** After files moved, as for `documents.remap`. The clipboard holds a scene of its own. */
    remap(mapPath, mapDocument) {
      const { clipboard } = store.getState();
      if (clipboard.length === 0) return;
      const { path, document, instances, locate } = clipboard[0].tree;
      const moved = [...instances].map(([id, to]) => [
        id,
        { ...to, path: to.path && mapPath(to.path) },
      ]);
      const tree = new SceneTree(
        mapPath(path),
        mapDocument(document, path),
        new Map(moved),
        locate,
      );
      store.setState({ clipboard: clipboard.map(({ id }) => tree.node(id)) });
    },

    cut(nodes) {
      copy(nodes);
      remove(nodes);
    },

    paste({ parentId } = {}) {
      const { parent } = placeUnder(parentId);
      if (!parent) refuse('Add a root node first.');
      const { clipboard } = store.getState();
      if (clipboard.length === 0) refuse('Copy a node first.');
      paste('Paste', clipboard, { parent });
    },

    /** Copies go right after the last of the siblings that were duplicated together. */
    duplicate(nodes) {
      const tops = topmost(nodes.map(fresh));
      tops.forEach((top) => requireBranch(top, 'duplicated'));
      const { path } = tops[0].tree;
      inOneStep('Duplicate', () => {
        const copies = [...new Set(tops.map((top) => top.parent))].flatMap((above) => {
          const siblings = tops.filter((top) => top.parent === above).map(fresh);
          const { parent } = siblings[0];
          const before = parent.children[parent.children.indexOf(siblings.at(-1)) + 1];
          paste('Duplicate', siblings, { parent, before });
          return documents.selectionOf(path);
        });
        documents.select(path, copies);
      });
    },

    makeLocal(node) {
      const isText = ({ instance }) =>
        instance?.tree?.root && formatOf(instance.path) === 'resource';
      requireOwn(node, 'made local');
      if (!isText(node)) {
        const advice = 'Turn on Editable Children to change its parts';
        refuse(
          node.instance?.problem ??
            `Only an instance of a text scene can be made local. ${advice}.`,
        );
      }
      inOneStep('Make Local', () => {
        while (isText(fresh(node))) edit('Make Local', makeLocal)(node);
      });
    },

    /** Undo brings the branch back, and leaves the new file. */
    async saveBranch(node, path) {
      requireSavable(node);
      const scene = branchAsScene(fresh(node));
      await documents.create(path, printDocument(scene));
      edit('Save Branch as Scene', replaceByInstance)(node, {
        path,
        uid: scene.sections[0].attrs.uid,
      });
    },
  };
}
