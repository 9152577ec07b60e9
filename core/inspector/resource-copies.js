import { UserError } from '../errors.js';
import { mapSections, parseDocument, printDocument, replaceSection } from '../formats/document.js';
import { addExternal, settleResources } from '../formats/resources.js';
import { mapSection, setAttrs, setProp } from '../formats/section.js';
import { newUid } from '../formats/uid.js';
import { fileName } from '../projects/res-paths.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import { externalFor } from './file-types.js';
import { newResource, withReferences } from './links.js';
import { resourceSubject } from './subject.js';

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
