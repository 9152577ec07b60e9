import { USAGE } from '../classes/description.js';
import { UserError } from '../errors.js';
import { printVariant } from '../formats/print-variant.js';
import { checkValue, readPasted } from './check.js';
import { newImportText } from './config/import-fields.js';
import { link } from './links.js';
import { METADATA } from './pages/object-fields.js';
import { refusalOf } from './refusal.js';
import { copyOfResource, saveResourceAs } from './resource-copies.js';
import { followRenames } from './sprite-frames.js';
import { moved, without } from './values/arrays.js';
import { TEXT_TYPES } from './values/convert.js';
import { isIdentifier } from './values/words.js';
import { changesOf } from './write.js';

/**
 * The inspector's edits, on the fields of the page on show, by name. A `change` is a Variant, or a
 * function of each edited object's own value, so that setting X on several nodes keeps each Y.
 */
export function createCommands(workspace, view) {
  const { documents, services } = workspace;

  function fieldOf(name, page = view.page()) {
    const field = page?.fields.find((other) => other.name === name);
    if (!field) throw new UserError('That property is no longer on show.');
    return field;
  }

  const valueOf = (name, page = view.page()) => page.valuesOf(fieldOf(name, page))[0];

  function plan(name, change, page = view.page()) {
    const field = fieldOf(name, page);
    if (field.usage & USAGE.readOnly) throw new UserError(`${field.label} is read-only.`);
    const next = typeof change === 'function' ? change : () => change;
    const edits = page.edits(field, (old, subject) =>
      checkValue(workspace, field, next(old, subject), old),
    );
    const changes = changesOf([...edits, ...followRenames(workspace, edits)]);
    return { label: `Set ${field.title ?? field.label}`, changes };
  }

  const set = (name, change, page) => documents.commit(plan(name, change, page));
  const commit = (label, edits) => documents.commit({ label, changes: changesOf(edits) });

  function metadataEdits(name, value) {
    const { subjects } = view.page();
    const key = METADATA + name;
    if (!isIdentifier(name) || !/^[a-z]\w*$/i.test(name)) {
      throw new UserError('Start with a letter, and use only letters, digits and _.');
    }
    if (subjects.some((subject) => subject.stored(key))) throw new UserError(`“${name}” is taken.`);
    return subjects.map((subject) => ({ subject, key, value }));
  }

  return {
    valueOf,
    set,
    /** Like `set`, but gives the reason for a refusal in place of throwing it. */
    trySet: (name, change) => refusalOf(() => set(name, change)),
    /** Why `set` would refuse what `read` gives, if it would. */
    problemOf: (name, read) => refusalOf(() => plan(name, read())),

    revert(name) {
      const field = fieldOf(name);
      commit(
        `Revert ${field.label}`,
        view.page().edits(field, () => undefined),
      );
    },

    async copy(name) {
      const value = valueOf(name);
      const isText = TEXT_TYPES.has(fieldOf(name).type);
      await services.clipboard.write(isText ? value.value : printVariant(value));
    },

    paste: async (name) => set(name, readPasted(fieldOf(name), await services.clipboard.read())),

    /** `seed` is the name or path that the list asks for, if it asks. */
    addItem(list, seed) {
      let placeOfNew;
      const edits = view.page().itemEdits(list, (items, create) => {
        const added = create(seed);
        const next = [...items, added];
        // A list that is kept in order is sorted after this.
        placeOfNew = () => next.lastIndexOf(added);
        return next;
      });
      commit('Add item', edits);
      const index = placeOfNew();
      view.turnTo(index);
      for (const { id, item } of view.store.getState().rows.values()) {
        if (item?.list === list && item.index === index) view.setOpen(id, true);
      }
    },
    itemProblem: (list, seed) =>
      refusalOf(() => view.page().itemEdits(list, (items, create) => [...items, create(seed)])),
    removeItem: ({ list, index }) =>
      commit(
        'Remove item',
        view.page().itemEdits(list, (items) => without(items, index)),
      ),
    moveItem: ({ list, index }, distance) =>
      commit(
        'Move item',
        view.page().itemEdits(list, (items) => moved(items, index, distance)),
      ),

    addMetadata: (name, value) => commit('Add metadata', metadataEdits(name, value)),
    metadataProblem: (name) => refusalOf(() => metadataEdits(name)),

    /** Gives a field its own copy of its resource. With no name, the resource on show. */
    async makeUnique(own) {
      const { page, name } = own ? { page: view.page(), name: own } : view.origin();
      const copy = await copyOfResource(workspace, valueOf(name, page));
      set(name, copy, own ? view.page() : view.origin().page);
    },

    async saveAs(name, path) {
      const isSwapped = await saveResourceAs(workspace, valueOf(name), path, view.page().path);
      if (!isSwapped) set(name, link(path));
    },

    addImportFile: (path) => documents.create(`${path}.import`, newImportText(workspace, path)),
  };
}
