// The dialogs around edits of existing nodes. Each takes `{ workspace, dialogs }`.
import { pickFromTree } from '../../components/pick-from-tree';
import { countOf, nameSome } from '../../core/amounts';
import { fileName } from '../../core/projects/res-paths';
import { nodeChoices } from '../../core/scene/choices';
import { requireBranch, requireOwn, requirePlain } from '../../core/scene/edit-rules';
import { editedChildren } from '../../core/scene/node-edits';
import { nodeNameProblem } from '../../core/scene/node-names';
import { isUnder } from '../../core/scene/node-paths';
import { pickType } from './creating';

export const describeNodes = (nodes) =>
  nodes.length === 1 ? nodes[0].name : countOf(nodes.length, 'node');

export const prepareMove = ({ workspace, dialogs }, node) =>
  dialogs.attempt(() => workspace.sceneOps.prepareMove(node));

/** Follows an edit that may have changed node paths. */
export async function offerScripts({ dialogs }, edit) {
  const repairs = await (await edit)?.scriptRepairs();
  if (!repairs) return;
  const agreed = await dialogs.confirm({
    title: 'Update scripts?',
    message: `The old node path is still used in ${nameSome(repairs.paths.map(fileName))}.`,
    cancelLabel: 'Leave',
    confirmLabel: 'Update',
  });
  if (agreed) repairs.apply();
}

export async function rename(ui, node) {
  requireOwn(node, 'renamed');
  prepareMove(ui, node);
  const name = await ui.dialogs.prompt({
    title: 'Rename Node',
    value: node.name,
    confirmLabel: 'Rename',
    validate: (text) => nodeNameProblem(text, node),
  });
  if (name) await offerScripts(ui, ui.workspace.sceneOps.rename(node, name));
}

export async function changeType(ui, node) {
  requirePlain(node, 'given another type');
  const item = await pickType(ui, 'Change Type');
  if (item) await offerScripts(ui, ui.workspace.sceneOps.changeType(node, item));
}

export async function reparent(ui, nodes) {
  nodes.forEach((node) => requireBranch(node, 'moved'));
  const accept = (parent) =>
    parent.editable && !nodes.some((node) => isUnder(parent.path, node.path));
  const choices = nodeChoices(ui.workspace, nodes[0].tree, { accept, current: nodes[0].parent });
  prepareMove(ui, nodes[0]);
  const title = `New parent for ${describeNodes(nodes)}`;
  const item = await pickFromTree(ui.dialogs, { title, searchLabel: 'Search nodes', ...choices });
  if (item) await offerScripts(ui, ui.workspace.sceneOps.move(nodes, { parent: item.node }));
}

export async function setEditableChildren({ workspace, dialogs }, node, editable) {
  const edited = editable ? [] : editedChildren(node);
  const agreed =
    edited.length === 0 ||
    (await dialogs.confirm({
      title: 'Revert the children?',
      message: `What you changed or added in ${nameSome(edited.map((child) => child.name))} goes.`,
      confirmLabel: 'Revert',
      destructive: true,
    }));
  if (agreed) workspace.sceneOps.setEditableChildren(node, editable);
}

export const showWarnings = ({ dialogs }, node, warnings) =>
  dialogs.alert({ title: node.name, tone: 'warning', message: warnings.join('\n\n') });
