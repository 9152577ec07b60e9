import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { UserError } from '../../core/errors.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { listRows } from './scenes.js';

const EDITS = [
  ({ ops, a }) => ops.add({ type: 'Marker2D' }, { parentId: a.id }),
  ({ ops, a, scene }) => ops.addFile(scene, { parentId: a.id }),
  ({ ops, a, n }) => ops.rename(a, `Näme ${n % 5}`),
  ({ ops, a, b }) => ops.remove([a, b]),
  ({ ops, a, b }) => ops.duplicate([a, b]),
  ({ ops, a }) => ops.copy([a]),
  ({ ops, a }) => ops.cut([a]),
  ({ ops, a }) => ops.paste({ parentId: a.id }),
  ({ ops, a, b }) => ops.move([a], { parent: b }),
  ({ ops, a, b }) => ops.move([a], { parent: b.parent ?? b, before: b.parent && b }),
  ({ ops, a, b, n }) => ops.shift([a, b], n % 2 ? 1 : -1),
  ({ ops, a }) => !a.scriptPath && ops.changeType(a, { type: 'Node2D' }),
  ({ ops, a }) => ops.makeRoot(a),
  ({ ops, instance: i }) => ops.setEditableChildren(i, !i.tree.index.editables.has(i.path)),
  ({ ops, instance }) => ops.makeLocal(instance),
  ({ ops, a, file }) => ops.saveBranch(a, file),
  ({ ops, a }) => ops.setUnique(a, true),
  ({ ops, a, n }) => ops.setLocked([a], n % 3 > 0),
  ({ ops, a }) => ops.setGroups(a, [...a.groups, 'a group']),
];

const idOf = (node) => node.id;

export const anyEdit = fc.tuple(fc.nat(EDITS.length - 1), fc.nat(2), fc.nat(999), fc.nat(999));

/** Makes an edit in one of the scenes at `paths`, unless it is refused. `file` is a free path. */
export async function applyEdit(workspace, paths, [edit, where, first, second], file) {
  await workspace.open(paths[where % paths.length]);
  const { tree } = workspace.scenes.store.getState();
  const nodes = descendants(tree.root, (node) => node.shown);
  const [a, b] = [first, second].map((n) => nodes[n % nodes.length]);
  const rows = listRows(workspace, tree, { folds: new Set([b.id]) });
  const unfolded = descendants(tree.root, (node) => node.shown && node.parent !== b);
  assert.deepEqual(rows.map(idOf), unfolded.map(idOf));
  const instances = nodes.filter((node) => node.instancePath);
  const instance = instances[first % instances.length] ?? a;
  const scene = paths[second % paths.length];
  try {
    await EDITS[edit]({ ops: workspace.sceneOps, a, b, instance, scene, file, n: second });
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
  }
}
