// The names that a project's settings give to its scripts.
import { settingsOf } from '../formats/settings.js';
import { PROJECT_FILE, resolvePath } from '../projects/res-paths.js';

/** `{ name, path }` for each autoload. The path is null where its file is missing. */
export const autoloadsOf = ({ catalog, documents }) =>
  settingsOf(documents.get(PROJECT_FILE), 'autoload').map(([name, { value }]) => ({
    name,
    path: catalog.resolve({ path: resolvePath(PROJECT_FILE, String(value).replace(/^\*/, '')) }),
  }));

/** The project's input actions, then the built-in ones. */
export function actionNames({ classes, documents }) {
  const own = settingsOf(documents.get(PROJECT_FILE), 'input').map(([name]) => name);
  const builtIn = classes.settings().flatMap(({ name }) => /^input\/(\w+)$/.exec(name)?.[1] ?? []);
  return [...new Set([...own, ...builtIn])];
}
