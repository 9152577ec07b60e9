import { sceneRows } from '../../core/scene/rows.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { lineDiff } from './line-diff.js';
import { openTestWorkspace } from './workspace.js';

/** The text of a scene with these sections. */
export const sceneText = (...sections) => `${['[gd_scene format=3]', ...sections].join('\n\n')}\n`;

export const nodeText = (name, parent, body = '', type = 'Node2D') =>
  `[node name="${name}" type="${type}"${parent ? ` parent="${parent}"` : ''}]\n${body}`.trim();

export const listTree = (tree) => descendants(tree.root).map(({ path, type }) => `${path} ${type}`);

/** The nodes of the dock's rows. Each must also be found at its own index. */
export function listRows({ classes }, tree, options) {
  const { nodes } = sceneRows(classes, tree, { folds: new Set(), filter: '', ...options });
  return Array.from({ length: nodes.length }, (_, row) => nodes.at(nodes.indexOf(nodes.at(row))));
}

/** Opens a scene of a project until the test ends, with shorthands for editing it. */
export async function editScene(t, source, name) {
  const workspace = await openTestWorkspace(source);
  t.after(workspace.close);
  const { documents, scenes, onDisk } = workspace;
  const tree = () => scenes.store.getState().tree;
  const show = (file) => workspace.open(`res://${file}`);
  await show(name);
  return {
    workspace,
    tree,
    show,
    ops: workspace.sceneOps,
    at: (path) => tree().nodeAt(path),
    names: (path = '.') =>
      tree()
        .nodeAt(path)
        .children.map((child) => child.name)
        .join(' '),
    diff: (file = name) => lineDiff(onDisk(`res://${file}`), documents.text(`res://${file}`)),
    undo: () => documents.undo(tree().path),
  };
}
