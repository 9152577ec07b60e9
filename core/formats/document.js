// A document never changes once made. It is `{ format: 'resource' | 'config', sections, … }`, or
// `{ format: 'text', text }`, with `error` when the text should have parsed and did not.
import { FormatError } from '../errors.js';
import { extensionOf } from '../projects/res-paths.js';
import { parseSections } from './parse-sections.js';
import { inheritedLead, sectionText, withLead } from './section.js';

const FORMATS = new Map([
  ['tscn', 'resource'],
  ['escn', 'resource'],
  ['tres', 'resource'],
  ['godot', 'config'],
  ['import', 'config'],
]);

const TAG_ORDER = ['ext_resource', 'sub_resource', 'resource', 'node', 'connection', 'editable'];
// Godot writes runs of these without blank lines between them.
const ONE_LINERS = new Set(['ext_resource', 'connection', 'editable']);

export const formatOf = (path) => FORMATS.get(extensionOf(path)) ?? 'text';

/** Throws a FormatError, with the file and line, for a damaged file. */
export const parseDocument = (text, path, format = formatOf(path)) =>
  format === 'text' ? { format, text } : parseSections(text, format, path);

/** Like `parseDocument`, but a damaged file becomes a text document that holds its error. */
export function documentFromText(text, path) {
  try {
    return parseDocument(text, path);
  } catch (error) {
    if (!(error instanceof FormatError)) throw error;
    return { format: 'text', text, error };
  }
}

export function printDocument(document) {
  if (document.format === 'text') return document.text;
  const { bom, sections, tail, openEnd } = document;
  const text = (bom ? '\uFEFF' : '') + sections.map(sectionText).join('') + tail;
  return openEnd && text.endsWith(openEnd) ? text.slice(0, -openEnd.length) : text;
}

export const sectionsOf = (document, tag) => document.sections.filter((s) => s.tag === tag);

/** Passes every section through `change`. Gives the same document back when none changed. */
export function mapSections(document, change) {
  const old = document.sections;
  let sections = null;
  for (let index = 0; index < old.length; index++) {
    const next = change(old[index]);
    if (next !== old[index]) (sections ??= old.slice())[index] = next;
  }
  return sections ? { ...document, sections } : document;
}

/** Puts an edited section in place of the one with its id. */
export const replaceSection = (document, section) =>
  mapSections(document, (old) => (old.id === section.id ? section : old));

function spaced(section, previous) {
  if (section.lead.trim()) return section;
  const inRun = section.tag === previous.tag && ONE_LINERS.has(section.tag);
  return withLead(section, inRun ? '' : section.lead || section.style.eol);
}

/** The index after the last section that Godot writes no later than those with this tag. */
export function endOfTag({ sections }, tag) {
  const earlier = new Set(TAG_ORDER.slice(0, TAG_ORDER.indexOf(tag) + 1));
  let index = sections.length;
  while (index > 1 && !earlier.has(sections[index - 1].tag)) index--;
  return index;
}

/** Inserts sections at `index`, by default after the last of their kind. */
export function insertSections(document, added, index) {
  if (added.length === 0) return document;
  const at = index ?? endOfTag(document, added[0].tag);
  const sections = document.sections.slice(0, at).concat(added, document.sections.slice(at));
  const end = Math.min(at + added.length, sections.length - 1);
  for (let i = at; i <= end; i++) sections[i] = spaced(sections[i], sections[i - 1]);
  return { ...document, sections };
}

/** Removes the sections that pass `test`. Comments before them stay in the file. */
export function removeSections(document, test) {
  const sections = [];
  let gone = '';
  for (const section of document.sections) {
    if (test(section)) {
      gone = inheritedLead(gone, section.lead);
    } else {
      sections.push(gone ? withLead(section, inheritedLead(gone, section.lead)) : section);
      gone = '';
    }
  }
  if (sections.length === document.sections.length) return document;
  return { ...document, sections, tail: (gone.trim() ? gone : '') + document.tail };
}

/** The stretch of sections in which two documents differ, as it is in each. */
export function changedSections(before, after) {
  const [a, b] = [before.sections, after.sections];
  const shared = Math.min(a.length, b.length);
  let front = 0;
  while (front < shared && a[front] === b[front]) front++;
  let back = 0;
  while (back < shared - front && a[a.length - 1 - back] === b[b.length - 1 - back]) back++;
  return { before: a.slice(front, a.length - back), after: b.slice(front, b.length - back) };
}
