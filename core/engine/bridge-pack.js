import { PROJECT_FILE, ROOT } from '../projects/res-paths.js';
import { BRIDGE_ROOT, engineCacheOf, STOP_FILE, userFolderOf } from './engine-paths.js';
import { encodePack } from './pck.js';

export const CLASS_CACHE_FILE = 'res://.godot/global_script_class_cache.cfg';

const EMPTY_SCENE = `${BRIDGE_ROOT}/empty.tscn`;

const RUNTIME_CLASS = {
  name: 'GameEditorRuntime',
  base: 'Object',
  path: `${BRIDGE_ROOT}/runtime.gd`,
};

const BASE_SETTINGS = {
  'application/run/main_scene': EMPTY_SCENE,
  'application/run/disable_stdout': false,
  'application/run/disable_stderr': false,
  'application/run/print_header': false,
  'application/config/icon': '',
  'application/config/use_hidden_project_data_directory': true,
  'application/config/use_custom_user_dir': false,
  'application/config/project_settings_override': '',
  'application/config/disable_project_settings_override': true,
  'application/boot_splash/show_image': false,
  'application/boot_splash/minimum_display_time': 0,
  // The app asks for no microphone permission, and iOS ends an app that opens it without one.
  'audio/driver/enable_input': false,
  'debug/file_logging/enable_file_logging': false,
  'debug/file_logging/enable_file_logging.pc': false,
  'rendering/renderer/rendering_method': 'gl_compatibility',
  'rendering/renderer/rendering_method.mobile': 'gl_compatibility',
};

// Godot reads JSON's strings, numbers, booleans, arrays and objects as its own values.
function printSetting([key, value]) {
  const slash = key.indexOf('/');
  const name = JSON.stringify(key.slice(slash + 1));
  return `[${key.slice(0, slash)}]\n${name}=${JSON.stringify(value)}`;
}

/** The text of the global class list. `classes` is `[{ name, base, path, isTool, isAbstract }]`. */
export function printClassCache(classes) {
  const list = [RUNTIME_CLASS, ...classes].map(({ name, base, path, isTool, isAbstract }) => ({
    class: name,
    base,
    path,
    icon: '',
    language: 'GDScript',
    is_tool: Boolean(isTool),
    is_abstract: Boolean(isAbstract),
  }));
  return `list=${JSON.stringify(list)}\n`;
}

/** Makes a project's engine folders and names them as the bridge's config does. */
export async function prepareEngineFolders({ services: { files }, project, files: projectFiles }) {
  const userFolder = userFolderOf(project.id);
  const cacheFolder = `${engineCacheOf(project.id)}/media`;
  await Promise.all([files.makeFolder(userFolder), files.makeFolder(cacheFolder)]);
  return {
    projectFolder: projectFiles.enginePath(ROOT),
    userFolder: files.enginePath(userFolder),
    cacheFolder: files.enginePath(cacheFolder),
  };
}

/**
 * Writes a pack that the engine can start from, with the bridge as its first autoload.
 * - `parts`: node scripts under bridge/, such as 'play/play.gd', that become the bridge's children.
 * - `config`: JSON that GDScript reads as `GameEditorRuntime.config`.
 * - `settings`: project settings by full key, as JSON values. They win over `projectText`.
 * - `extraFiles`: `{ [res path]: text | bytes }`.
 */
export async function writeBridgePack({ files, bundled }, packPath, options = {}) {
  const { parts = [], config, settings, classes = [], extraFiles = {}, projectText = '' } = options;
  const project = [
    'config_version=5',
    `autoload/GameEditorBridge="${BRIDGE_ROOT}/bridge.gd"`,
    projectText,
    ...Object.entries({ ...BASE_SETTINGS, ...settings }).map(printSetting),
    '',
  ];
  const stopFile = files.enginePath(STOP_FILE);
  const sources = Object.entries(await bundled.readBridge());
  const pack = encodePack([
    ...sources.map(([name, text]) => [`${BRIDGE_ROOT}/${name}`, text]),
    [`${BRIDGE_ROOT}/config.json`, JSON.stringify({ ...config, parts, stopFile })],
    [EMPTY_SCENE, '[gd_scene format=3]\n\n[node name="Empty" type="Node"]\n'],
    [CLASS_CACHE_FILE, printClassCache(classes)],
    [PROJECT_FILE, project.join('\n')],
    ...Object.entries(extraFiles),
  ]);
  await files.write(packPath, pack);
}
