import { settingsOf } from '../../formats/settings.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { prepareEngineFolders, writeBridgePack } from '../bridge-pack.js';
import { BRIDGE_ROOT, engineCacheOf } from '../engine-paths.js';

const EMPTY_THEME = `${BRIDGE_ROOT}/stage/theme.tres`;

const SETTINGS = {
  'gui/theme/custom': EMPTY_THEME,
  'display/window/energy_saving/keep_screen_on': false,
};

/** The autoloads that scripts can name. Recovery compiles no script, and so has none. */
export function autoloadNames({ documents, trusted }) {
  const autoloads = trusted ? settingsOf(documents.get(PROJECT_FILE), 'autoload') : [];
  return autoloads.filter(([, { value }]) => String(value).startsWith('*')).map(([name]) => name);
}

/**
 * Writes the pack that the stage starts from, which holds no file of the project, and gives
 * `{ packPath, userFolder }`.
 */
export async function writeStagePack(workspace) {
  const { project, services, trusted } = workspace;
  const folders = await prepareEngineFolders(workspace);
  const packPath = `${engineCacheOf(project.id)}/stage.pck`;
  const standIns = autoloadNames(workspace).map((name) => [
    `autoload/${name}`,
    `*${BRIDGE_ROOT}/stage/absent_autoload.gd`,
  ]);
  await writeBridgePack(services, packPath, {
    parts: ['stage/stage.gd', 'classes/classes.gd', ...(trusted ? ['check/check.gd'] : [])],
    config: { ...folders, trusted, editorHint: true },
    settings: { ...SETTINGS, ...Object.fromEntries(standIns) },
    extraFiles: { [EMPTY_THEME]: '[gd_resource type="Theme" format=3]\n\n[resource]\n' },
  });
  return { packPath, userFolder: folders.userFolder };
}
