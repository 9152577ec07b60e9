import { classLook } from '../classes/class-look.js';
import { UserError } from '../errors.js';
import { isBinaryResource } from '../files/kinds.js';
import { formatOf } from '../formats/document.js';
import { MAX_SCRIPT_BYTES, MIB } from '../limits.js';
import { extensionOf, fileName } from '../projects/res-paths.js';
import { fileOf, splitBuiltIn } from './document-text.js';

const MODES = { node2d: '2d', control: '2d', node3d: '3d' };

/** The view that draws a node, if either does. */
export const ownModeOf = (classes, node) => MODES[classLook(classes, node.type).family];

/** '2d' or '3d'. A plain root with both a world and an interface under it is a 3D scene. */
function modeOf(classes, node) {
  const own = ownModeOf(classes, node);
  if (own) return own;
  const below = node.children.map((child) => modeOf(classes, child));
  return below.includes('3d') ? '3d' : '2d';
}

async function openText({ documents, files, tabs }, path, line) {
  const builtIn = splitBuiltIn(path)[1];
  if (!builtIn && (await files.stat(path))?.size > MAX_SCRIPT_BYTES) {
    const limit = `the script editor's limit of ${MAX_SCRIPT_BYTES / MIB} MiB`;
    throw new UserError(`${fileName(path)} is over ${limit}.`);
  }
  await documents.load(path);
  if (line) tabs.setView(path, { reveal: { line } });
  tabs.showText(path);
}

async function openScene({ classes, scenes, tabs }, path) {
  const root = (await scenes.load(path))?.root;
  tabs.showScene(path);
  tabs.setMode(root ? modeOf(classes, root) : '2d');
}

/** With no script open, Script opens that of the selected node, or else of the scene's root. */
export async function showMode(workspace, mode) {
  const { catalog, scenes, tabs } = workspace;
  const nodes = [...scenes.selectedNodes(), scenes.store.getState().tree?.root];
  const script = nodes
    .map((node) => node?.scriptPath)
    .find((path) => path && catalog.get(fileOf(path)));
  tabs.setMode(mode);
  if (mode === 'script' && script && !tabs.store.getState().textPath)
    await openFile(workspace, script);
}

/** Closes a scene's tabs. The scene that comes forward gets the view that suits it. */
export async function closeScene(workspace, path) {
  workspace.tabs.close(path);
  const { scenePath, mode } = workspace.tabs.store.getState();
  if (scenePath && mode !== 'script') await openScene(workspace, scenePath);
}

/** Shows a file where it belongs: a scene tab, the inspector or the script editor. */
export async function openFile(workspace, path, { line, asText } = {}) {
  const [file, builtIn] = splitBuiltIn(path);
  if (isBinaryResource(file)) {
    const advice = 'Save it as .tscn or .tres in Godot to edit it here';
    throw new UserError(`${fileName(file)} is a binary file. ${advice}.`);
  }
  if (asText || line || builtIn || formatOf(path) === 'text')
    return openText(workspace, path, line);
  if (['tscn', 'escn'].includes(extensionOf(path))) return openScene(workspace, path);

  const { error } = await workspace.documents.load(path);
  if (!error) return workspace.tabs.inspect(path);
  workspace.notify(error.message);
  return openText(workspace, path, error.line);
}
