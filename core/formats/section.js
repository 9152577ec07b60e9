// A section is one `[header]` with the properties under it, and never changes once made:
//   { id, tag, attrs, props, style, lead, head, headAttrs, text, hasPaths }
// `id` lives in memory and survives edits. `lead` is the blank lines and comments before it.
// `head` is the header as it was written for `headAttrs`. The last two are caches.
// A property is { key, lead, label, raw, trail, decoded }, and its text is the four strings joined.
import { patchHeader, sameAttr } from './header.js';
import { parseVariant } from './parse-variant.js';
import { patchVariant } from './patch-variant.js';
import { printVariant, quote } from './print-variant.js';
import { mapVariant, sameVariant } from './variant.js';

const NEEDS_QUOTES = /[^!-~]|[=";[\]]|^#|^$/;

let lastId = 0;

export const makeSection = (tag, attrs, props, style, lead, head, text) => ({
  id: ++lastId,
  tag,
  attrs,
  props,
  style,
  lead,
  head,
  headAttrs: attrs,
  text,
  hasPaths: null,
});

export const makeProp = (key, lead, label, raw, trail) => ({
  key,
  lead,
  label,
  raw,
  trail,
  decoded: null,
});

const changed = (section, fields) => ({ ...section, text: null, hasPaths: null, ...fields });

/** An empty section in the document's own style. `insertSections` puts it in. */
export function newSection({ style }, tag, attrs = {}) {
  const head = `[${tag}]${style.eol}`;
  return setAttrs(makeSection(tag, {}, [], style, style.eol, head, null), attrs);
}

export const withLead = (section, lead) =>
  section.lead === lead ? section : changed(section, { lead });

/** What stands before an item once the one before it is gone. Comments are never dropped. */
export const inheritedLead = (gone, lead) => (gone.trim() ? gone + lead : lead || gone);

export function sectionText(section) {
  if (section.text !== null) return section.text;
  const { lead, head, attrs, headAttrs, props, style } = section;
  let text = lead + (attrs === headAttrs ? head : patchHeader(head, headAttrs, attrs, style.eol));
  for (const prop of props) text += prop.lead + prop.label + prop.raw + prop.trail;
  return (section.text = text);
}

/** Whether a property of the section may hold a NodePath. */
export const hasNodePaths = (section) =>
  (section.hasPaths ??= section.props.some(({ raw }) => raw.includes('NodePath')));

/** The value of one of `section.props`, decoded when first asked for. */
export const propValue = (section, prop) =>
  (prop.decoded ??= parseVariant(prop.raw, section.style));

// Where a key stands twice the engine takes the last.
function indexOfProp({ props }, key) {
  let index = props.length - 1;
  while (index >= 0 && props[index].key !== key) index--;
  return index;
}

export function getProp(section, key) {
  const index = indexOfProp(section, key);
  return index < 0 ? undefined : propValue(section, section.props[index]);
}

const patchProp = ({ style }, { key, lead, label, raw, trail }, value) =>
  makeProp(key, lead, label, patchVariant(raw, value, style.eol), trail);

/** Removes the properties whose key passes `test`. */
export function removeProps(section, test) {
  const props = [];
  let gone = '';
  for (const prop of section.props) {
    const lead = inheritedLead(gone, prop.lead);
    const goes = test(prop.key);
    gone = goes ? lead : '';
    if (!goes) props.push(lead === prop.lead ? prop : { ...prop, lead });
  }
  if (props.length === section.props.length) return section;
  if (!gone.trim()) return changed(section, { props });
  const last = props.pop();
  return last
    ? changed(section, { props: [...props, { ...last, trail: last.trail + gone }] })
    : changed(section, { props, head: section.head + gone });
}

/**
 * Sets a property, or removes it for `undefined`. A new one goes last, or ahead of the key
 * `before`: the engine applies them in order.
 */
export function setProp(section, key, value, { before } = {}) {
  if (value === undefined) return removeProps(section, (other) => other === key);
  const { style } = section;
  const index = indexOfProp(section, key);
  const props = section.props.slice();
  if (index >= 0) {
    if (sameVariant(propValue(section, props[index]), value)) return section;
    props[index] = patchProp(section, props[index], value);
    return changed(section, { props });
  }

  const next = indexOfProp(section, before);
  const at = next < 0 ? props.length : next;
  const isMidLine = at > 0 && !props[at - 1].trail.endsWith('\n');
  const lead = at === 0 && section.head ? style.gap : isMidLine ? style.eol : '';
  if (at === 0 && lead && props[0]?.lead === lead) props[0] = { ...props[0], lead: '' };
  const label = (NEEDS_QUOTES.test(key) ? quote(key) : key) + style.assign;
  props.splice(at, 0, makeProp(key, lead, label, printVariant(value, style), style.eol));
  return changed(section, { props });
}

/** `setAttrs` for the one change that a rename may make to every section of a scene. */
export function withParent(section, parent) {
  const next = { ...section };
  next.attrs = { ...section.attrs };
  next.attrs.parent = parent;
  next.text = null;
  return next;
}

/** Sets header attributes. One set to `undefined` is removed. */
export function setAttrs(section, changes) {
  for (const key in changes) {
    if (!sameAttr(section.attrs[key], changes[key])) {
      return changed(section, { attrs: { ...section.attrs, ...changes } });
    }
  }
  return section;
}

/**
 * Passes the values of the header and the properties through `change(value, key)`, at any depth.
 * Only properties whose text holds `hint` are decoded.
 */
export function mapSection(section, hint, change) {
  let next = section;
  for (const key in section.attrs) {
    const attr = section.attrs[key];
    if (typeof attr !== 'object' || attr.type === 'int') continue;
    const value = mapVariant(attr, (part) => change(part, key));
    if (value !== attr) next = setAttrs(next, { [key]: value });
  }
  let props = null;
  section.props.forEach((prop, index) => {
    if (!prop.raw.includes(hint)) return;
    const old = propValue(section, prop);
    const value = mapVariant(old, (part) => change(part, prop.key));
    if (!sameVariant(old, value)) {
      (props ??= section.props.slice())[index] = patchProp(section, prop, value);
    }
  });
  return props ? changed(next, { props }) : next;
}

/** A copy with an id of its own, in the line ends of the document that it is for. */
export function copySection(document, section) {
  const { eol } = document.style;
  const props = section.props.map(({ key, label, raw }) =>
    makeProp(key, '', label, raw.replaceAll(section.style.eol, eol), eol),
  );
  return changed(newSection(document, section.tag, section.attrs), { props });
}
