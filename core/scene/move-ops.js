import { globalTransform, placeChanges, placementOf } from '../view/transforms.js';
import { topmost } from './edit-rules.js';
import { planMakeRoot, planMove, planRename } from './move-plans.js';
import { changeType } from './node-edits.js';
import { createNamer } from './node-names.js';
import { createProjectRepair } from './repair-project.js';
import { offerScriptRepairs } from './repair-scripts.js';
import { shownChildren } from './rows.js';

/**
 * The scene operations that change node paths. Each resolves, once the edit is made, to
 * `{ scriptRepairs() }`, which looks for scripts that still use the old paths.
 */
export function createMoveOps(workspace, { fresh, commit, inOneStep }) {
  const { classes, documents } = workspace;
  const prepareRepair = createProjectRepair(workspace);

  async function relocate(label, nodes, plan, then) {
    const { path } = nodes[0].tree;
    const repair = await prepareRepair(path);
    const current = nodes.map(fresh);
    const { relocation, outerMoves, arrange } = plan(...current);
    const { changes, remarks, relocations } = repair(relocation, outerMoves);
    changes[path] = arrange(changes[path]);
    inOneStep(label, () => {
      documents.commit({ changes, selection: current.map((node) => node.id) });
      then?.(current);
    });
    remarks.forEach((remark) => workspace.notify(remark));
    return { scriptRepairs: () => offerScriptRepairs(workspace, path, relocations) };
  }

  /** `before` are the nodes as they were under their old parents. */
  function keepTransforms(before) {
    const { valueOf, set } = workspace.properties;
    const changes = before.flatMap((old) => {
      const node = fresh(old);
      const laidOut =
        placementOf(node, valueOf) === 'control' && classes.inherits(node.parent.type, 'Container');
      if (node.parentId === old.parentId || laidOut) return [];
      const global = globalTransform(old, valueOf);
      return placeChanges(node, global, node.parent, valueOf).map((change) => ({
        node,
        ...change,
      }));
    });
    if (changes.length > 0) set(changes, {});
  }

  /** Reorders or reparents. `place` is `{ parent, before }`. */
  async function move(nodes, { parent, before }) {
    const tops = topmost(nodes.map(fresh));
    const plan = (...now) =>
      planMove(now, { parent: fresh(parent), before: before && fresh(before) });
    if (tops.some((top) => top.parentId !== parent.id)) {
      return relocate('Reparent', tops, plan, keepTransforms);
    }
    const { tree } = tops[0];
    return commit('Reorder', tree, { document: plan(...tops).arrange(tree.document) });
  }

  return {
    move,
    /** Reads ahead the files that a rename or move will repair, while the user types or drags. */
    prepareMove: (node) => prepareRepair(node.tree.path),
    rename: (node, name) => relocate('Rename', [node], (now) => planRename(now, name)),
    makeRoot: (node) => relocate('Make Root', [node], planMakeRoot),

    /** A node that is still named after its class takes the new class's name. */
    async changeType(node, { type, script }) {
      function retype() {
        commit('Change Type', fresh(node).tree, changeType(classes, fresh(node), type));
        if (script) workspace.sceneOps.setScript([node], script);
      }
      if (node.name.replace(/\d+$/, '') !== node.type || node.foreign)
        return inOneStep('Change Type', retype);
      const nameOf = ({ parent }) => (parent ? createNamer(parent)(type) : type);
      return relocate('Change Type', [node], (now) => planRename(now, nameOf(now)), retype);
    },

    /** Moves each node past its neighbour: up for -1, down for 1. */
    shift(nodes, step) {
      const tops = topmost(nodes.map(fresh));
      const ids = tops.map((top) => top.id);
      inOneStep(step < 0 ? 'Move Up' : 'Move Down', () => {
        for (const top of step < 0 ? tops : tops.reverse()) {
          const node = fresh(top);
          const { parent, tree } = node;
          const siblings = parent ? shownChildren(parent) : [];
          const at = siblings.indexOf(node) + step;
          if (!siblings[at] || ids.includes(siblings[at].id)) continue;
          const { arrange } = planMove([node], {
            parent,
            before: siblings[step < 0 ? at : at + 1],
          });
          commit('Reorder', tree, { document: arrange(tree.document) });
        }
      });
    },
  };
}
