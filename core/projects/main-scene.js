import { fileChoices } from '../files/choices.js';
import { setSetting } from '../formats/settings.js';
import { variant } from '../formats/variant.js';
import { MAIN_SCENE_KEY } from './project-summary.js';
import { PROJECT_FILE } from './res-paths.js';

/** The project's scenes as picker items, with the open one first. */
export async function mainSceneChoices(workspace) {
  await workspace.catalog.whenReady();
  const current = workspace.tabs.store.getState().scenePath;
  return fileChoices(workspace, { kinds: ['scene'], current }).sort(
    (a, b) => b.selected - a.selected,
  );
}

export function setMainScene({ documents }, path) {
  const settings = setSetting(documents.get(PROJECT_FILE), MAIN_SCENE_KEY, variant('String', path));
  documents.commit({ label: 'Set main scene', changes: { [PROJECT_FILE]: settings } });
}
