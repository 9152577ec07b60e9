import { kindOf } from '../../files/kinds.js';
import { PROJECT_FILE, resolvePath } from '../../projects/res-paths.js';
import { fileOf } from '../../workspace/document-text.js';
import { classNameOfFile } from '../file-types.js';
import { exportsOf } from './exports.js';
import { createScopes } from './scope.js';

/** What the project's scripts declare, read from their text as it is now and never by running it. */
export function createScriptTypes(workspace, sources) {
  const { catalog, classes, documents } = workspace;
  // One script's answer may rest on many others, so all answers go when any text that was read does.
  let texts = new Map();
  let scopeOf = null;
  let scripts = new Map();
  let seen = {};

  function forgetIfStale() {
    const { revision } = documents.store.getState();
    const files = catalog.store.getState();
    if (revision === seen.revision && files === seen.files) return;
    const settings = documents.get(PROJECT_FILE);
    const isEdited = ([path, text]) => documents.text(path) !== text;
    if (files !== seen.files || settings !== seen.settings || [...texts].some(isEdited)) {
      [texts, scripts] = [new Map(), new Map()];
      // An autoloaded scene is no constant, so no scene needs reading.
      scopeOf = createScopes({
        ...workspace.scripts.symbols,
        declarationsOf,
        resourceAt,
        treeOf: () => null,
      });
    }
    seen = { revision, files, settings };
  }

  function declarationsOf(path) {
    if (kindOf(path) !== 'script' && fileOf(path) === path) return undefined;
    const text = sources.documentAt(path) && documents.text(path);
    texts.set(path, text);
    return text === undefined ? undefined : workspace.scripts.declarations.at(path);
  }

  function resourceAt(from, target) {
    const written = resolvePath(fileOf(from), target);
    const path = catalog.resolve({ path: written }) ?? written;
    return { path, className: classNameOfFile(workspace, path) ?? 'Resource' };
  }

  function describe(path) {
    const declared = declarationsOf(path);
    if (!declared) return null;
    const lineage = [];
    for (let scope = scopeOf({ declared, path }); scope; scope = scope.parent())
      lineage.push(scope);
    const exports = lineage.flatMap((scope) => exportsOf(classes, scope));
    return { path, lineage, properties: new Map(exports.map((item) => [item.name, item])) };
  }

  return {
    /**
     * `{ path, lineage, properties }`: the scopes of the script and of those that it extends, and
     * their exports by name. Null while the script is being loaded, or if it cannot be.
     */
    at(path) {
      forgetIfStale();
      if (!scripts.has(path)) scripts.set(path, describe(path));
      return scripts.get(path);
    },
  };
}
