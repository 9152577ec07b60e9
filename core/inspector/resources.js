import { classLook } from '../classes/class-look.js';
import { thumbnailUri } from '../files/choices.js';
import { kindOf } from '../files/kinds.js';
import { variant } from '../formats/variant.js';
import { extensionOf, fileName } from '../projects/res-paths.js';
import { classChoices } from '../scene/choices.js';
import { scriptMisfit } from '../script/base-class.js';
import { classFits, classOfFile, fileFits } from './file-types.js';
import { isBuiltIn, link, newResource } from './links.js';
import { resourceSubject } from './subject.js';

const CODE_CLASSES = ['GDScript', 'Shader', 'ShaderInclude'];

/**
 * How a link is shown: `{ title, type, icon, isMissing, isCopyable, opensElsewhere }`, and for a
 * picture its `uri`, with the `region` of it that an AtlasTexture takes.
 */
export function describeResource(workspace, value) {
  const path = value.value;
  const entry = workspace.catalog.get(path);
  const isText = isBuiltIn(value) || (entry !== undefined && extensionOf(path) === 'tres');
  const isRead = isBuiltIn(value) || entry?.resourceType === 'AtlasTexture';
  const subject = isRead ? resourceSubject(workspace, path) : undefined;
  const type = subject?.type ?? classOfFile(workspace, path);
  const atlas =
    subject?.is('AtlasTexture') && workspace.catalog.get(subject.stored('atlas')?.value);
  const name = subject?.raw('resource_name')?.value || subject?.className;
  return {
    title: isBuiltIn(value) ? (name ?? 'Resource') : fileName(path),
    type,
    icon: classLook(workspace.classes, type ?? 'Resource').icon,
    uri: thumbnailUri(workspace, atlas || entry),
    region: atlas ? subject.raw('region').value : undefined,
    isMissing: isBuiltIn(value) ? !subject : !entry && workspace.catalog.store.getState().ready,
    isCopyable: isText && !CODE_CLASSES.includes(type),
    opensElsewhere: CODE_CLASSES.includes(type) || kindOf(path) === 'scene' || type === 'JSON',
  };
}

/** Whether a resource field of the page on show can hold the file of a catalog entry. */
export function fieldTakes(workspace, field, entry) {
  const misfits = ({ type }) => scriptMisfit(workspace, entry.path, type);
  if (!fileFits(workspace, entry, field.className)) return false;
  return field.name !== 'script' || !workspace.inspector.subjects().some(misfits);
}

const USUAL_FIRST = [
  /^(Rectangle|Box)/,
  /^(Circle|Sphere)/,
  /^(Capsule|Cylinder|Plane|Quad)/,
  /^(StandardMaterial|StyleBoxFlat)/,
  /./,
];
const rankOf = ({ name }) => USUAL_FIRST.findIndex((pattern) => pattern.test(name));

// The engine can make a bare Texture2D or Mesh, but only so that scripts can extend it.
const isOnlyBase = (classes, name) =>
  name !== 'Resource' &&
  classes.names().some((other) => classes.parentOf(other) === name) &&
  classes.methodsOf(name).some(({ owner, isVirtual }) => isVirtual && owner === name);

/** The classes, the project's own too, that a field's new resource may have, for the class picker. */
export const newResourceChoices = (workspace, className) =>
  classChoices(workspace, 'Resource')
    .items.filter(
      ({ name }) => classFits(workspace, name, className) && !isOnlyBase(workspace.classes, name),
    )
    .map((item) => ({ ...item, isCode: CODE_CLASSES.includes(item.type) }))
    .sort((a, b) => rankOf(a) - rankOf(b) || (a.name < b.name ? -1 : 1));

/** A new resource of one of those classes, for `subject` to hold. Code starts with its first line. */
export function resourceOfChoice({ type, script }, subject) {
  const { mode } = subject.workspace.tabs.store.getState();
  const text = (key, line) => [[key, variant('String', `${line}\n`)]];
  if (type === 'GDScript')
    return newResource(type, text('script/source', `extends ${subject.type}`));
  if (type === 'Shader')
    return newResource(
      type,
      text('code', `shader_type ${mode === '3d' ? 'spatial' : 'canvas_item'};`),
    );
  return newResource(type, script ? [['script', link(script)]] : []);
}
