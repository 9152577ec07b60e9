// A page's fields as the flat list that the dock draws. A row is
//   { id, kind: 'section', label }
//   { id, kind: 'group', label, note, depth, isOpen, hasChanges, item }
//   { id, kind: 'field', field, editor, value, isChanged, isMixed, isUnset, detail, depth }
import { shallow } from 'zustand/vanilla/shallow';
import { NIL, sameVariant } from '../formats/variant.js';
import { describeEvent } from './config/input-map.js';
import { editorOf } from './editors.js';
import { withProjectHints } from './pages/object-hints.js';
import { describeResource } from './resources.js';
import { describeFrame } from './sprite-frames.js';

// What an editor shows beside the value itself, as plain data.
const DETAILS = {
  resource: ({ workspace, value }) =>
    value.type === 'Nil' ? null : describeResource(workspace, value),
  frames: ({ workspace, value }) => value.value.map((frame) => describeFrame(workspace, frame)),
  events: ({ workspace, value }) =>
    value.value.map((event) => describeEvent(workspace.classes, event)),
  file: ({ workspace, value }) => ({
    path: value.value && workspace.catalog.resolve({ path: value.value }),
  }),
  picture: ({ page, field }) => page.pictureOf(field.list),
};

export function fieldRow(workspace, page, declared, depth = 0) {
  const field = withProjectHints(
    workspace,
    declared.title ? declared : { ...declared, title: declared.label },
  );
  const [value, ...others] = field.isVirtual ? [NIL] : page.valuesOf(field);
  const editor = editorOf(field, value);
  return {
    id: field.name,
    kind: 'field',
    field,
    editor,
    value,
    depth,
    isChanged: page.isChanged(field),
    isMixed: others.some((other) => !sameVariant(other, value)),
    isUnset: !field.isVirtual && page.isUnset(field),
    detail: DETAILS[editor]?.({ workspace, page, field, value }),
  };
}

/** One level of the outline: `{ field }`, or `{ group, fields }` where that group first occurs. */
function gather(fields, groupOf) {
  const entries = [];
  const byKey = new Map();
  for (const field of fields) {
    const group = groupOf(field);
    const key = group && (group.key ?? group.name);
    if (group && !byKey.has(key)) entries.push({ group, key, fields: byKey.set(key, []).get(key) });
    if (group) byKey.get(key).push(field);
    else entries.push({ field });
  }
  return entries;
}

function matches(field, words) {
  const names = [field.name, field.label, ...field.groups.map((group) => group.name)];
  const text = names.join(' ').toLowerCase();
  return words.every((word) => text.includes(word));
}

/** `folds` maps a group's id to whether the user left it open. A filter opens every group. */
export function rowsOf(workspace, page, { query, changedOnly, folds }) {
  const words = query.toLowerCase().split(/\s+/).filter(Boolean);
  const isFiltered = words.length > 0 || changedOnly;
  // A search also finds what the object's state hides, but not what its class never has.
  const isShown = (field) =>
    (!field.isHidden || (words.length > 0 && field.shownWhen?.length !== 0)) &&
    (words.length === 0 || matches(field, words)) &&
    (!changedOnly || page.isChanged(field));

  const rows = [];
  function addRows(members, parentId, depth) {
    for (const { field, group, key, fields } of gather(members, ({ groups }) => groups[depth])) {
      if (field) {
        rows.push(fieldRow(workspace, page, field, depth));
        continue;
      }
      const id = `${parentId}>${key}`;
      const { name: label, startsOpen = false, item, note } = group;
      const isOpen = isFiltered || (folds.get(id) ?? startsOpen);
      const hasChanges = !isOpen && fields.some(page.isChanged);
      rows.push({
        id,
        kind: 'group',
        label,
        note,
        depth,
        isOpen,
        hasChanges,
        item,
        isFixed: isFiltered,
      });
      if (isOpen) addRows(fields, id, depth + 1);
    }
  }
  const sectionOf = ({ section = '' }) => ({ name: section });
  for (const { key, fields } of gather(page.fields.filter(isShown), sectionOf)) {
    if (key) rows.push({ id: `>${key}`, kind: 'section', label: key });
    addRows(fields, `>${key}`, 0);
  }
  return rows;
}

const sameData = (a, b) => a === b || JSON.stringify(a) === JSON.stringify(b);
const lookOf = ({ initial, zero, line, groups, ...rest }) => rest;

/** Whether drawing either row gives the same. */
export function sameRow(a, b) {
  const plain = ({ field, value, detail, item, ...rest }) => rest;
  return (
    shallow(plain(a), plain(b)) &&
    sameVariant(a.value, b.value) &&
    sameData(a.detail, b.detail) &&
    sameData(a.item, b.item) &&
    (a.field === b.field || sameData(lookOf(a.field), lookOf(b.field)))
  );
}
