import { classLook } from '../classes/class-look.js';
import { UserError } from '../errors.js';
import { thumbnailUri } from '../files/choices.js';
import { kindOf } from '../files/kinds.js';
import { mapSections, parseDocument, printDocument, replaceSection } from '../formats/document.js';
import { addExternal, settleResources } from '../formats/resources.js';
import { mapSection, setAttrs, setProp } from '../formats/section.js';
import { newUid } from '../formats/uid.js';
import { variant } from '../formats/variant.js';
import { extensionOf, fileName } from '../projects/res-paths.js';
import { classChoices } from '../scene/choices.js';
import { scriptMisfit } from '../script/base-class.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import { classFits, classOfFile, externalFor, fileFits } from './file-types.js';
import { isBuiltIn, link, newResource, withReferences } from './links.js';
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

async function loadResource(workspace, value) {
  const read = () => resourceSubject(workspace, value.value);
  // Its class name waits for its script too.
  await workspace.properties.sources.whenLoaded(() => read()?.className);
  const subject = read();
  if (!subject) throw new UserError(`${fileName(value.value)} could not be read.`);
  return subject;
}

const propsOf = (subject) => subject.keys().map((key) => [key, subject.stored(key)]);

/** A built-in copy of a resource. As in Godot, the resources inside it stay shared. */
export async function copyOfResource(workspace, value) {
  const subject = await loadResource(workspace, value);
  return newResource(subject.type, propsOf(subject));
}

function resourceText(workspace, subject, path) {
  const { type, className } = subject;
  let document = parseDocument('[gd_resource type="Resource" format=3]\n\n[resource]\n', path);
  const attrs = { type, script_class: className === type ? undefined : className, uid: newUid() };
  document = replaceSection(document, setAttrs(document.sections[0], attrs));
  // One value for all, so that a resource that two properties share is copied once.
  const whole = withReferences(workspace, path, document, {
    type: 'Object',
    value: propsOf(subject),
  });
  const main = whole.document.sections.find(({ tag }) => tag === 'resource');
  const filled = whole.value.value.reduce(
    (section, [key, item]) => setProp(section, key, item),
    main,
  );
  return printDocument(settleResources(document, replaceSection(whole.document, filled)));
}

/**
 * Writes a resource to a new .tres file. If it was built into the file `from`, all there that used
 * it now use the new file, and the answer is true.
 */
export async function saveResourceAs(workspace, value, path, from) {
  const { documents } = workspace;
  await documents.create(path, resourceText(workspace, await loadResource(workspace, value), path));
  const [file, id] = splitBuiltIn(value.value);
  if (!id || file !== from) return false;
  const before = documents.get(file);
  const added = addExternal(before, externalFor(workspace, path));
  const swap = (part) => (part.type === 'SubResource' && part.value === id ? added.value : part);
  const after = mapSections(added.document, (section) => mapSection(section, 'SubResource', swap));
  documents.commit({
    label: 'Save resource as file',
    changes: { [file]: settleResources(before, after) },
  });
  return true;
}
