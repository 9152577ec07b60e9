import { resolvePath } from '../projects/res-paths.js';
import { changedSections, insertSections, mapSections, removeSections } from './document.js';
import { copySection, mapSection, newSection, setAttrs } from './section.js';
import { newIdSuffix } from './uid.js';
import { isReference, mapVariant, variant } from './variant.js';

const REFERENCE_TYPES = new Map([
  ['ext_resource', 'ExtResource'],
  ['sub_resource', 'SubResource'],
]);

const tables = new WeakMap();
const references = new WeakMap();

/** A document's resource sections by id: `{ ExtResource: Map, SubResource: Map }`. */
export function resourcesOf(document) {
  let table = tables.get(document);
  if (!table) {
    table = { ExtResource: new Map(), SubResource: new Map() };
    for (const section of document.sections) {
      // The engine takes no resource that comes after a node.
      if (section.tag === 'node') break;
      table[REFERENCE_TYPES.get(section.tag)]?.set(section.attrs.id, section);
    }
    tables.set(document, table);
  }
  return table;
}

/** The `[ext_resource]` section with this id. Its `attrs` hold `type`, `path` and maybe `uid`. */
export const externalOf = (document, id) => resourcesOf(document).ExtResource.get(id);

export const subResourceOf = (document, id) => resourcesOf(document).SubResource.get(id);

/** What an `[ext_resource]` of the file `from` points at, with a relative path made whole. */
export const externalTarget = ({ attrs: { type, uid, path } }, from) => ({
  type,
  uid,
  path: resolvePath(from, path),
});

function freeId(taken, prefix) {
  for (;;) {
    const id = `${prefix}_${newIdSuffix()}`;
    if (!taken.has(id)) return id;
  }
}

/** `{ document, value }`, where `value` refers to the file. An entry for it is used again. */
export function addExternal(document, { type, path, uid }) {
  const externals = resourcesOf(document).ExtResource;
  for (const [id, { attrs }] of externals) {
    const same = uid && attrs.uid ? attrs.uid === uid : attrs.path === path;
    if (same) return { document, value: variant('ExtResource', id) };
  }
  const id = freeId(externals, externals.size + 1);
  const section = newSection(document, 'ext_resource', { type, uid: uid || undefined, path, id });
  return { document: insertSections(document, [section]), value: variant('ExtResource', id) };
}

function insertSubResource(document, unnamed) {
  const id = freeId(resourcesOf(document).SubResource, unnamed.attrs.type);
  const section = setAttrs(unnamed, { id });
  const value = variant('SubResource', id);
  return { document: insertSections(document, [section]), value, section };
}

/** `{ document, value, section }` for a new, empty built-in resource. */
export const addSubResource = (document, type) =>
  insertSubResource(document, newSection(document, 'sub_resource', { type }));

/** The ExtResource and SubResource values anywhere in a section. */
export function referencesOf(section) {
  let found = references.get(section);
  if (!found) {
    references.set(section, (found = []));
    mapSection(section, 'Resource', (value) => {
      if (isReference(value)) found.push(value);
      return value;
    });
  }
  return found;
}

const targetsOf = (table, section) =>
  referencesOf(section).flatMap(({ type, value }) => table[type].get(value) ?? []);

/** Removes the resources that an edit left unused. Those that were unused before it stay. */
function dropUnusedResources(before, after, changed = changedSections(before, after)) {
  const table = resourcesOf(after);
  const survivors = new Set(changed.after.map((section) => section.props));
  const doubtful = new Set(
    changed.before
      .filter((section) => section.attrs.instance || !survivors.has(section.props))
      .flatMap((section) => targetsOf(table, section)),
  );
  const old = resourcesOf(before);
  for (const section of changed.after) {
    if (section.tag === 'node') break;
    if (old[REFERENCE_TYPES.get(section.tag)]?.has(section.attrs.id) === false)
      doubtful.add(section);
  }
  for (const sections of [changed.after, after.sections]) {
    for (let i = 0; i < sections.length && doubtful.size > 0; i++) {
      for (const { type, value } of referencesOf(sections[i])) {
        doubtful.delete(table[type].get(value));
      }
    }
  }
  if (doubtful.size === 0) return after;
  const rest = removeSections(after, (section) => doubtful.has(section));
  return dropUnusedResources(after, rest);
}

/** Puts each built-in resource after those that it uses, which is how the engine needs them. */
function orderSubResources(document) {
  const table = resourcesOf(document);
  const seen = new Set();
  const ordered = [];
  const place = (section) => {
    if (section.tag !== 'sub_resource' || seen.has(section)) return;
    seen.add(section);
    targetsOf(table, section).forEach(place);
    ordered.push(section);
  };
  document.sections.forEach(place);
  let next = 0;
  return mapSections(document, (old) => (old.tag === 'sub_resource' ? ordered[next++] : old));
}

/** The last step of any edit that may assign, clear or delete a resource. */
export function settleResources(before, after) {
  if (before === after) return after;
  const changed = changedSections(before, after);
  const kept = dropUnusedResources(before, after, changed);
  return changed.after.some(({ tag }) => tag === 'sub_resource') ? orderSubResources(kept) : kept;
}

/**
 * Carries values and sections from the file `sourcePath` into `target`, with the resources that
 * they use. Each built-in resource is copied once, through `adjust`, unless `shares` says that the
 * target has it. Read the result from `document` afterwards.
 */
export function createResourceCopier(source, sourcePath, target, { shares, adjust } = {}) {
  const copies = new Map();
  const copier = {
    document: target,
    value: (value) => mapVariant(value, carry),
    section: (section) => mapSection(copySection(target, section), 'Resource', carry),
  };

  function carry(value) {
    const section = isReference(value) && resourcesOf(source)[value.type].get(value.value);
    if (!section || shares?.(value)) return value;
    if (!copies.has(section)) {
      // Marked first, so that a resource that names itself ends.
      copies.set(section, value);
      const copy = value.type === 'SubResource' && copier.section(section);
      const added = copy
        ? insertSubResource(copier.document, adjust?.(copy) ?? copy)
        : addExternal(copier.document, externalTarget(section, sourcePath));
      copier.document = added.document;
      copies.set(section, added.value);
    }
    return copies.get(section);
  }

  return copier;
}
