import { formatOf } from '../../core/formats/document';
import { statusOf } from '../../core/scene/node-status';
import {
  changeType,
  describeNodes,
  offerScripts,
  rename,
  reparent,
  setEditableChildren,
  showWarnings,
} from './changing';
import { addNode, attachNewScript, attachScript, instantiate, saveBranch } from './creating';

const item = (label, icon, onPress, more) => ({ label, icon, onPress, ...more });
const toggle = (label, icon, checked, set) => item(label, icon, () => set(!checked), { checked });
const section = (name, items) => items.map((each) => each && { ...each, section: name });

function editItems(ui, nodes, one) {
  const ops = ui.workspace.sceneOps;
  const hasClip = ops.store.getState().clipboard.length > 0;
  return [
    one && item('Add Child Node', 'plus', () => addNode(ui, one)),
    one && item('Instantiate…', 'link-variant', () => instantiate(ui, one)),
    one && item('Rename', 'pencil-outline', () => rename(ui, one)),
    item('Cut', 'content-cut', () => ops.cut(nodes)),
    item('Copy', 'content-copy', () => ops.copy(nodes)),
    one &&
      item('Paste', 'content-paste', () => ops.paste({ parentId: one.id }), { disabled: !hasClip }),
    item('Duplicate', 'content-duplicate', () => ops.duplicate(nodes)),
    one && item('Change Type…', 'swap-horizontal', () => changeType(ui, one)),
    item('Delete', undefined, () => ops.remove(nodes), { destructive: true }),
  ];
}

function moveItems(ui, nodes) {
  const ops = ui.workspace.sceneOps;
  return [
    item('Move Up', 'arrow-up', () => ops.shift(nodes, -1)),
    item('Move Down', 'arrow-down', () => ops.shift(nodes, 1)),
    item('Reparent…', 'file-tree-outline', () => reparent(ui, nodes)),
  ];
}

function scriptItems(ui, nodes, one) {
  const { open, sceneOps } = ui.workspace;
  const script = one?.scriptPath;
  return [
    script && item('Open Script', 'script-text-outline', () => open(script)),
    one &&
      item(script ? 'Extend Script…' : 'New Script…', 'text-box-plus-outline', () =>
        attachNewScript(ui, one),
      ),
    !script && item('Attach Script…', 'paperclip', () => attachScript(ui, nodes)),
    nodes.some((node) => node.scriptPath) &&
      item('Detach Script', 'text-box-remove-outline', () => sceneOps.setScript(nodes, null)),
  ];
}

function sceneItems(ui, node) {
  const { open, sceneOps: ops } = ui.workspace;
  const { instancePath, parent, tree } = node;
  if (!instancePath) {
    return [
      parent &&
        item('Save Branch as Scene…', 'content-save-move-outline', () => saveBranch(ui, node)),
      parent &&
        item('Make Scene Root', 'format-vertical-align-top', () =>
          offerScripts(ui, ops.makeRoot(node)),
        ),
    ];
  }
  const isEditable = tree.index.editables.has(node.path);
  return [
    formatOf(instancePath) === 'resource' &&
      item('Open Scene', 'movie-open-outline', () => open(instancePath)),
    parent &&
      toggle('Editable Children', 'movie-open-edit-outline', isEditable, (on) =>
        setEditableChildren(ui, node, on),
      ),
    item(parent ? 'Make Local' : 'Clear Inheritance', 'link-variant-off', () =>
      ops.makeLocal(node),
    ),
  ];
}

function flagItems({ workspace, dialogs }, nodes, one, status) {
  const { sceneOps: ops, services } = workspace;
  const hideable = () => nodes.filter((node) => statusOf(workspace, node).visible !== undefined);
  async function copyPath() {
    await services.clipboard.write(status.unique ? `%${one.name}` : one.path);
    dialogs.toast('Node path copied');
  }
  return [
    status.visible !== undefined &&
      toggle('Visible', 'eye-outline', status.visible, (on) => ops.setVisible(hideable(), on)),
    toggle('Locked', 'lock-outline', status.locked, (on) => ops.setLocked(nodes, on)),
    toggle('Group Children', 'group', status.grouped, (on) => ops.setGrouped(nodes, on)),
    one?.parent &&
      toggle('Unique Name', 'percent-outline', status.unique, (on) => ops.setUnique(one, on)),
    one && item('Copy Node Path', 'slash-forward-box', copyPath),
  ];
}

/** `listItems` are the dock's own: they change the list, and not the scene. */
export function showNodeMenu(ui, nodes, listItems) {
  const one = nodes.length === 1 ? nodes[0] : undefined;
  const status = statusOf(ui.workspace, nodes[0]);
  const { warnings } = status;
  return ui.dialogs.menu({
    title: one && one.name !== one.type ? `${one.name} · ${one.type}` : describeNodes(nodes),
    items: [
      ...section('Warning', [
        one &&
          warnings.length > 0 &&
          item('What is wrong?', 'alert-outline', () => showWarnings(ui, one, warnings)),
      ]),
      ...editItems(ui, nodes, one),
      ...(nodes[0].parent ? moveItems(ui, nodes) : []),
      ...section('Script', scriptItems(ui, nodes, one)),
      ...section('Scene', one ? sceneItems(ui, one) : []),
      ...section('Node', flagItems(ui, nodes, one, status)),
      ...section('List', listItems),
    ],
  });
}
