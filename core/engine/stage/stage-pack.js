import { versionSettings } from '../../classes/version-defaults.js';
import { getSetting, settingsOf } from '../../formats/settings.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { prepareEngineFolders, writeBridgePack } from '../bridge-pack.js';
import { BRIDGE_ROOT, engineCacheOf } from '../engine-paths.js';

const EMPTY_THEME = `${BRIDGE_ROOT}/stage/theme.tres`;
// Settings that change the picture or a node's defaults, each with the values that may be passed on.
const LOOKS = {
  'physics/3d/physics_engine': ['Jolt Physics'],
  'rendering/lights_and_shadows/use_physical_light_units': [true],
  'rendering/textures/default_filters/anisotropic_filtering_level': [0, 1, 2, 3, 4],
};

const SETTINGS = {
  'gui/theme/custom': EMPTY_THEME,
  'display/window/energy_saving/keep_screen_on': false,
};

/** The project's settings that the engine reads only as it starts. Recovery has no autoloads. */
export function bootSettings({ documents, trusted }) {
  const project = documents.get(PROJECT_FILE);
  const standIns = (trusted ? settingsOf(project, 'autoload') : [])
    .filter(([, { value }]) => String(value).startsWith('*'))
    .map(([name]) => [`autoload/${name}`, `*${BRIDGE_ROOT}/stage/absent_autoload.gd`]);
  const looks = Object.keys(LOOKS)
    .map((key) => [key, getSetting(project, key)?.value])
    .filter(([key, value]) => LOOKS[key].includes(value));
  return { ...Object.fromEntries([...looks, ...standIns]), ...versionSettings({ documents }) };
}

/**
 * Writes the pack that the stage starts from, which holds no file of the project, and gives
 * `{ packPath, userFolder }`.
 */
export async function writeStagePack(workspace) {
  const { project, services, trusted } = workspace;
  const folders = await prepareEngineFolders(workspace);
  const packPath = `${engineCacheOf(project.id)}/stage.pck`;
  await writeBridgePack(services, packPath, {
    parts: ['stage/stage.gd', 'classes/classes.gd', ...(trusted ? ['check/check.gd'] : [])],
    config: { ...folders, trusted, editorHint: true },
    settings: { ...SETTINGS, ...bootSettings(workspace) },
    extraFiles: { [EMPTY_THEME]: '[gd_resource type="Theme" format=3]\n\n[resource]\n' },
  });
  return { packPath, userFolder: folders.userFolder };
}
