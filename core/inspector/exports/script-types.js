import { kindOf } from '../../files/kinds.js';
import { PROJECT_FILE } from '../../projects/res-paths.js';
import { autoloadsOf } from '../../script/project-names.js';
import { classOfFile } from '../file-types.js';
import { exportsOf } from './exports.js';
import { createScope } from './scope.js';

/** What the project's scripts declare, read from their text as it is now and never by running it. */
export function createScriptTypes(workspace, sources) {
  const { catalog, classes, documents } = workspace;
  // One script's answer may rest on many others, so all answers go when any text that was read does.
  let texts = new Map();
  let scopes = new Map();
  let scripts = new Map();
  let seen = {};

  function forgetIfStale() {
    const { revision } = documents.store.getState();
    const files = catalog.store.getState();
    if (revision === seen.revision && files === seen.files) return;
    const settings = documents.get(PROJECT_FILE);
    const isEdited = ([path, text]) => documents.text(path) !== text;
    if (files !== seen.files || settings !== seen.settings || [...texts].some(isEdited)) {
      [texts, scopes, scripts] = [new Map(), new Map(), new Map()];
    }
    seen = { revision, files, settings };
  }

  function scopeAt(path) {
    if (!path || (kindOf(path) !== 'script' && !path.includes('::'))) return undefined;
    if (!texts.has(path)) {
      const text = sources.documentAt(path) && documents.text(path);
      texts.set(path, text);
      if (text === undefined) return undefined;
      scopes.set(path, createScope(project, path, workspace.scripts.declarations.at(path)));
    }
    return scopes.get(path);
  }

  const project = {
    classes,
    scopeAt,
    scopeNamed(name) {
      const globals = [...catalog.scriptClasses(), ...autoloadsOf(workspace)];
      return scopeAt(globals.find((item) => item.name === name)?.path);
    },
    resourceAt(target) {
      const path = catalog.resolve({ path: target }) ?? target;
      const scriptClass = kindOf(path) === 'resource' ? catalog.get(path)?.scriptClass : undefined;
      return { path, scriptClass, native: classOfFile(workspace, path) ?? 'Resource' };
    },
  };

  function describe(path) {
    const lineage = [];
    for (let scope = scopeAt(path); scope; scope = scope.parent()) lineage.push(scope);
    if (lineage.length === 0) return null;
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
