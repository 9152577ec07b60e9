// A page's fields as the flat list that the dock draws. A row is
//   { id, kind: 'section', label }
//   { id, kind: 'group', label, depth, isOpen, hasChanges, item }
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

/** Fields gathered under their sections and groups, each where it first occurs. */
function outlineOf(fields) {
  const root = { id: '', children: [], groups: new Map() };
  function enter(parent, group) {
    const key = group.key ?? group.name;
    if (!parent.groups.has(key)) {
      const node = {
        id: `${parent.id}>${key}`,
        group,
        children: [],
        groups: new Map(),
        fields: [],
      };
      parent.groups.set(key, node);
      parent.children.push(node);
    }
    return parent.groups.get(key);
  }
  for (const field of fields) {
    let node = field.section ? enter(root, { name: field.section, isSection: true }) : root;
    for (const group of field.groups) (node = enter(node, group)).fields.push(field);
    node.children.push({ field });
  }
  return root;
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
  function visit({ id, field, group, children, fields }, depth) {
    if (field) return rows.push(fieldRow(workspace, page, field, depth));
    const { name: label, isSection, startsOpen = false, item } = group;
    const isOpen = isSection || isFiltered || (folds.get(id) ?? startsOpen);
    const hasChanges = !isOpen && fields.some(page.isChanged);
    rows.push(
      isSection
        ? { id, kind: 'section', label }
        : { id, kind: 'group', label, depth, isOpen, hasChanges, item, isFixed: isFiltered },
    );
    if (isOpen) children.forEach((child) => visit(child, isSection ? 0 : depth + 1));
  }
  outlineOf(page.fields.filter(isShown)).children.forEach((child) => visit(child, 0));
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
