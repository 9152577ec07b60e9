// The dialogs that make nodes, scenes and scripts. Each takes `{ workspace, dialogs }`.
import { z } from 'zod';
import FilePicker from '../../components/FilePicker';
import { pickFromTree } from '../../components/pick-from-tree';
import SaveAsDialog from '../../components/SaveAsDialog';
import { definePref } from '../../core/app/prefs';
import { fileChoices, saveAsOptions } from '../../core/files/choices';
import { snakeCase } from '../../core/inspector/values/words';
import { folderOf, ROOT } from '../../core/projects/res-paths';
import { classChoices } from '../../core/scene/choices';
import { requireSavable } from '../../core/scene/edit-rules';
import { commonTypes } from '../../core/scene/new-nodes';
import { newSceneText, USUAL_ROOTS } from '../../core/scene/new-scene';
import { nodeNameFor } from '../../core/scene/node-names';
import { scriptMisfit } from '../../core/script/base-class';

const RECENT_TYPES = definePref('recentNodeTypes', z.array(z.string()), []);
const RECENT_COUNT = 6;

/** Offers `leading` types, then the recent ones, then `common` ones, then all of them. */
export async function pickType({ workspace, dialogs }, title, { leading = [], common = [] } = {}) {
  const { prefs } = workspace.services;
  const recent = prefs.get(RECENT_TYPES);
  const titled = (subtitle) => (name) => ({ name, subtitle });
  const first = [
    ...leading,
    ...recent.map(titled('Recent')),
    ...common.map(titled('Common')),
  ].filter((item, index, all) => all.findIndex(({ name }) => name === item.name) === index);
  const choices = classChoices(workspace, 'Node', first);
  const item = await pickFromTree(dialogs, { title, searchLabel: 'Search types', ...choices });
  if (item) prefs.set(RECENT_TYPES, [...new Set([item.name, ...recent])].slice(0, RECENT_COUNT));
  return item;
}

const pickFile = ({ workspace, dialogs }, title, options) =>
  dialogs.show((close) => (
    <FilePicker title={title} items={fileChoices(workspace, options)} onClose={close} />
  ));

function askForPath({ workspace, dialogs }, title, name, extension) {
  const folder = folderOf(workspace.tabs.store.getState().scenePath ?? ROOT);
  const options = saveAsOptions(workspace, { folder, name: snakeCase(name), extension });
  return dialogs.show((close) => <SaveAsDialog title={title} {...options} onClose={close} />);
}

export async function addNode(ui, parent) {
  const { classes, sceneOps, scenes, tabs } = ui.workspace;
  const common = commonTypes(
    classes,
    parent ?? scenes.selectedNodes()[0],
    tabs.store.getState().mode,
  );
  const item = await pickType(ui, 'Add Node', { common });
  if (item) sceneOps.add(item, { parentId: parent?.id });
}

export async function instantiate(ui, parent) {
  const { sceneOps, tabs } = ui.workspace;
  const accept = (entry) => entry.path !== tabs.store.getState().scenePath;
  const path = await pickFile(ui, 'Instantiate', { kinds: ['scene', 'model'], accept });
  if (path) await sceneOps.addFile(path, { parentId: parent?.id });
}

export async function newScene(ui) {
  const { catalog, documents, scenes, open } = ui.workspace;
  const root = await pickType(ui, 'New Scene', { leading: USUAL_ROOTS });
  const path = root && (await askForPath(ui, 'New Scene', 'new_scene', 'tscn'));
  if (!path) return;
  const script = root.script && catalog.get(root.script);
  await documents.create(path, newSceneText({ name: nodeNameFor(path), type: root.type, script }));
  await open(path);
  scenes.select([scenes.tree(path).root.id]);
}

export async function saveBranch(ui, node) {
  requireSavable(node);
  const path = await askForPath(ui, 'Save Branch as Scene', node.name, 'tscn');
  if (path) await ui.workspace.sceneOps.saveBranch(node, path);
}

export async function attachNewScript(ui, node) {
  const { sceneOps, scripts, open } = ui.workspace;
  const path = await askForPath(ui, 'New Script', node.name, 'gd');
  if (!path) return;
  await scripts.create(path, node.scriptPath?.endsWith('.gd') ? node.scriptPath : node.type);
  sceneOps.setScript([node], path);
  await open(path);
}

export async function attachScript(ui, nodes) {
  const accept = ({ path }) => !nodes.some(({ type }) => scriptMisfit(ui.workspace, path, type));
  const path = await pickFile(ui, 'Attach Script', { kinds: ['script'], accept });
  if (path) ui.workspace.sceneOps.setScript(nodes, path);
}
