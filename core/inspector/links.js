// A file refers to resources by ids of its own. The inspector moves values between files, so it
// works with links: `Resource` Variants whose value is a path, or `file::id` for a built-in one.
import { UserError } from '../errors.js';
import { replaceSection } from '../formats/document.js';
import {
  addExternal,
  addSubResource,
  createResourceCopier,
  externalOf,
  externalTarget,
  subResourceOf,
} from '../formats/resources.js';
import { setProp } from '../formats/section.js';
import { isReference, mapVariant, variant } from '../formats/variant.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import { externalFor } from './file-types.js';

export const link = (path) => variant('Resource', path);

export const isBuiltIn = (value) => value.type === 'Resource' && value.value.includes('::');

/** Stands for a built-in resource that is made when the value is written. `props` are pairs. */
export const newResource = (type, props = []) => variant('NewResource', { type, props });

/** A value of the file `path` with its references turned into links. */
export function withLinks({ catalog }, path, document, value) {
  return mapVariant(value, (part) => {
    if (!isReference(part)) return part;
    const external = part.type === 'ExtResource' && externalOf(document, part.value);
    if (!external) return link(`${path}::${part.value}`);
    const target = externalTarget(external, path);
    // `origin` lets a link go back as the id that it came from, even if its file is missing.
    return { ...link(catalog.resolve(target) ?? target.path), origin: external };
  });
}

/** `{ document, value }`: the value with references for its links, and what they need added. */
export function withReferences(workspace, path, start, value) {
  let document = start;
  const copiers = new Map();

  function adopt(added) {
    ({ document } = added);
    return added.value;
  }

  function make({ type, props }) {
    const values = props.map(([key, item]) => [key, mapVariant(item, refer)]);
    const added = addSubResource(document, type);
    const section = values.reduce((next, [key, item]) => setProp(next, key, item), added.section);
    return adopt({ ...added, document: replaceSection(added.document, section) });
  }

  function builtIn(file, id) {
    const source = file === path ? document : workspace.documents.get(file);
    if (!source?.sections || !subResourceOf(source, id)) {
      throw new UserError('That resource no longer exists.');
    }
    if (file === path) return variant('SubResource', id);
    if (!copiers.has(file)) copiers.set(file, createResourceCopier(source, file, document));
    const copier = Object.assign(copiers.get(file), { document });
    return adopt({ value: copier.value(variant('SubResource', id)), document: copier.document });
  }

  function refer(part) {
    if (part.type === 'NewResource') return make(part.value);
    if (part.type !== 'Resource') return part;
    const known = part.origin?.attrs.id;
    if (known && externalOf(document, known) === part.origin) return variant('ExtResource', known);
    const [file, id] = splitBuiltIn(part.value);
    return id ? builtIn(file, id) : adopt(addExternal(document, externalFor(workspace, file)));
  }

  return { value: mapVariant(value, refer), document };
}
