import { fileName } from '../projects/res-paths.js';
import { classLineage } from '../scene/choices.js';
import { fileOf } from '../workspace/document-text.js';
import { readScriptHeader } from './header.js';

/** The engine class under a GDScript, with unsaved edits counted. Undefined where nothing tells. */
function engineBaseOf(workspace, path) {
  const { catalog, classes, documents } = workspace;
  if (fileOf(path) === path && !path.endsWith('.gd')) return undefined;
  const header = readScriptHeader(documents.text(path) ?? '');
  const base = (!header.extendsPath && header.extends) || catalog.scriptBaseOf(path);
  return classLineage(workspace, base).find(classes.has);
}

/** Why the engine would refuse the script on an object of the class `type`, if it would. */
export function scriptMisfit(workspace, path, type) {
  const { classes } = workspace;
  const base = engineBaseOf(workspace, path);
  if (!base || !classes.has(type) || classes.inherits(type, base)) return undefined;
  return `${fileName(path)} extends ${base}, so it does not fit the type ${type}.`;
}
