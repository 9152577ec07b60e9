import { z } from 'zod';
import { FormatError, UserError } from '../errors.js';
import { parseDocument, printDocument } from '../formats/document.js';
import { getSetting, setSetting } from '../formats/settings.js';
import { variant } from '../formats/variant.js';
import { MAX_SCENE_BYTES, MIB } from '../limits.js';
import { listedName } from './names.js';
import { createProjectFiles } from './project-files.js';
import { fileName, PROJECT_FILE, resolvePath, ROOT } from './res-paths.js';

export const PROJECT_FILE_NAME = fileName(PROJECT_FILE);
export const NAME_KEY = 'application/config/name';
export const MAIN_SCENE_KEY = 'application/run/main_scene';
export const RENDERER_KEY = 'rendering/renderer/rendering_method';
export const COMPATIBILITY = 'gl_compatibility';

const GODOT_4_CONFIG_VERSION = 5;
const USUAL_ICONS = ['res://icon.svg', 'res://icon.png'];
const MAX_ICON_BYTES = 2 * MIB;
const RENDERER_NAMES = {
  [COMPATIBILITY]: 'Compatibility',
  mobile: 'Mobile',
  forward_plus: 'Forward+',
};

// A setting that is absent, or of the wrong type, has the value that Godot would give it.
const settingsSchema = z.object({
  configVersion: z.number().catch(GODOT_4_CONFIG_VERSION),
  name: z.string().trim().catch(''),
  mainScenePath: z.string().min(1).nullable().catch(null),
  renderer: z.enum(Object.keys(RENDERER_NAMES)).catch('forward_plus'),
  icon: z.string().catch(''),
  features: z.array(z.string()).catch([]),
});

export const rendererName = (renderer) => RENDERER_NAMES[renderer];

async function readDocument(projectFiles) {
  const facts = await projectFiles.stat(PROJECT_FILE);
  if (!facts || facts.isFolder) throw new UserError('No project file found.');
  if (facts.size > MAX_SCENE_BYTES) {
    throw new UserError(`${PROJECT_FILE_NAME} is over the limit of ${MAX_SCENE_BYTES / MIB} MiB.`);
  }
  const document = parseDocument(await projectFiles.readText(PROJECT_FILE), PROJECT_FILE);
  if (document.error) throw document.error;
  return document;
}

/** Finding a file by its UID takes a scan of the project, so there Godot's usual names are tried. */
async function findIcon(projectFiles, named) {
  const paths = named.startsWith(ROOT) ? [resolvePath(PROJECT_FILE, named)] : USUAL_ICONS;
  const facts = await Promise.allSettled(paths.map(projectFiles.stat));
  const path = paths.find((_, at) => facts[at].value?.size <= MAX_ICON_BYTES);
  return path ? projectFiles.appPath(path) : null;
}

/**
 * What a folder's project file says, with `write({ key: text })` to change it. A damaged one gives
 * `{ problem, canOpen }`: a fault in its text can be mended in the editor, so that still opens.
 */
export async function readProjectSettings(files, folderPath) {
  const projectFiles = createProjectFiles(files, folderPath);
  try {
    let document = await readDocument(projectFiles);
    const read = (key) => getSetting(document, key)?.value;
    const settings = settingsSchema.parse({
      configVersion: read('config_version'),
      name: read(NAME_KEY),
      mainScenePath: read(MAIN_SCENE_KEY),
      renderer: read(RENDERER_KEY),
      icon: read('application/config/icon'),
      features: read('application/config/features'),
    });
    if (settings.configVersion < GODOT_4_CONFIG_VERSION) {
      throw new UserError('This is a Godot 3 project. Convert it with Godot 4 on a desktop first.');
    }
    return {
      ...settings,
      iconPath: await findIcon(projectFiles, settings.icon),
      problem: null,
      canOpen: true,
      has: (key) => read(key) !== undefined,
      async write(texts) {
        for (const [key, text] of Object.entries(texts)) {
          document = setSetting(document, key, variant('String', text));
        }
        await projectFiles.write(PROJECT_FILE, printDocument(document));
      },
    };
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { problem: error.message, canOpen: error instanceof FormatError };
  }
}

/** The fields of a listed project that come from its folder. */
export async function summarize(files, folderPath) {
  const settings = await readProjectSettings(files, folderPath);
  return {
    name: listedName(settings.name, fileName(folderPath)),
    mainScenePath: settings.mainScenePath ?? null,
    renderer: settings.renderer ?? null,
    iconPath: settings.iconPath ?? null,
    problem: settings.problem,
    canOpen: settings.canOpen,
  };
}
