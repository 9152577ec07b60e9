import fs from 'node:fs';
import { versionDefaults } from '../../core/classes/version-defaults.js';
import { printVariant } from '../../core/formats/print-variant.js';
import { getSetting } from '../../core/formats/settings.js';
import { sameVariant } from '../../core/formats/variant.js';
import { MAIN_SCENE_KEY } from '../../core/projects/project-summary.js';
import { PROJECT_FILE } from '../../core/projects/res-paths.js';
import { errorDifferences, sceneDifferences } from './differences.js';
import { saveSideBySide } from './frames.js';
import { askReference } from './reference.js';

const SHOWN_PER_SCENE = 5;

/** The preview keeps the defaults of the project's own version, which Godot's command line does not. */
const isKeptDefault = (workspace, message) =>
  [...versionDefaults(workspace)].some(([type, values]) =>
    values.some(
      ([key, value]) =>
        !sameVariant(value, workspace.services.classes.defaultOf(type, key)) &&
        message.includes(`:${key} is ${JSON.stringify(printVariant(value))},`),
    ),
  );

async function compareScene(stage, file, theirs) {
  const ours = await stage.dump(file).catch((error) => error);
  if (ours instanceof Error) return theirs ? [ours.message] : [];
  return theirs ? sceneDifferences(ours, theirs) : ['Godot cannot load this scene.'];
}

/**
 * Holds the staged scenes and our run, `played`, against Godot's own. Gives `{ ran, errors }` of
 * Godot's run, and the `differences`.
 */
export async function compareWithGodot(workspace, { name, folder, scenes, played, frames }) {
  const mainScene = getSetting(workspace.documents.get(PROJECT_FILE), MAIN_SCENE_KEY)?.value;
  const reference = await askReference(folder, { mainScene, pictures: Boolean(frames) });
  const differences = errorDifferences(played.errors, reference.errors);
  if (played.ran !== reference.ran) {
    const message = `The game ran only in ${played.ran ? 'the preview' : 'Godot'}.`;
    differences.push({ file: mainScene, line: 0, message });
  }
  for (const file of scenes) {
    const found = await compareScene(workspace.stage, file, reference.scenes[file]);
    const real = found.filter((message) => !isKeptDefault(workspace, message));
    for (const message of real.slice(0, SHOWN_PER_SCENE)) {
      differences.push({ file, line: 0, message });
    }
  }
  if (played.frame && fs.existsSync(reference.frame)) {
    saveSideBySide(frames, name, [played.frame, fs.readFileSync(reference.frame)]);
  }
  return { ran: reference.ran, errors: reference.errors, differences };
}
