// Siblings follow the order of their sections, after those that an instance brings, unless an
// `index` attribute says otherwise. A place in the tree is `{ parent, before }`.
import { insertSections, mapSections } from '../formats/document.js';
import { setAttrs } from '../formats/section.js';
import { endOfNearestBranch } from './node-sections.js';

const usesIndexes = (parent) =>
  !parent.childSections &&
  parent.children.some((child) => child.anchor || child.section.attrs.index !== undefined);

/** Section ids in the order of the tree, with null for each node that an instance brings. */
const slotsOf = (nodes) =>
  nodes.filter((node) => !node.orphan).map((node) => (node.foreign ? null : node.section.id));

function withIndexes(document, slots) {
  const places = new Map(slots.flatMap((id, place) => (id ? [[id, place]] : [])));
  // The engine moves each node as it makes it, so an index counts only the siblings made by then.
  const unmade = [...places.values()];
  return mapSections(document, (section) => {
    const place = places.get(section.id);
    if (place === undefined) return section;
    const skipped = unmade.indexOf(place);
    unmade.splice(skipped, 1);
    const isLast = place - skipped === slots.length - unmade.length - 1;
    if (isLast && section.attrs.index === undefined) return section;
    return setAttrs(section, { index: String(place - skipped) });
  });
}

/** Keeps the order of the children that stay, once the sections of the `gone` nodes are out. */
export function closeRanks(document, gone) {
  const parents = [...new Set([...gone].map((node) => node.parent))].filter(usesIndexes);
  const staying = (parent) => parent.children.filter((child) => !gone.has(child));
  return parents.reduce((next, parent) => withIndexes(next, slotsOf(staying(parent))), document);
}

/** Inserts branches, each a list of sections with its top first. `gone` nodes are already out. */
export function insertBranches(document, { parent, before }, branches, gone = new Set()) {
  const stays = (node) => !gone.has(node);
  const at = before ? parent.children.indexOf(before) : Infinity;
  const later = before ? parent.children.slice(at).filter(stays) : [];
  const nextId = later.find((node) => !node.foreign)?.section.id;
  const index = nextId
    ? document.sections.findIndex((section) => section.id === nextId)
    : endOfNearestBranch(document, parent);
  const inserted = insertSections(document, branches.flat(), index);
  if (!usesIndexes(parent)) return inserted;
  const earlier = parent.children.slice(0, at).filter(stays);
  const tops = branches.map(([top]) => top.id);
  return withIndexes(inserted, [...slotsOf(earlier), ...tops, ...slotsOf(later)]);
}
