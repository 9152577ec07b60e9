// Settings of project.godot and .import files are named `section/key`, as in `params/loop`.
import { insertSections, removeSections, replaceSection } from './document.js';
import { getProp, newSection, propValue, setProp } from './section.js';

function locate(document, name) {
  const slash = name.indexOf('/');
  const tag = name.slice(0, Math.max(slash, 0));
  const key = name.slice(slash + 1);
  const sections = document.sections.filter((section) => section.tag === tag);
  const section = sections.findLast((s) => getProp(s, key) !== undefined) ?? sections.at(-1);
  return { tag, key, section };
}

/** The Variant, or undefined where the file does not set it or is damaged. */
export function getSetting(document, name) {
  if (!document.sections) return undefined;
  const { section, key } = locate(document, name);
  return section && getProp(section, key);
}

/** `[key, Variant]` for each setting of one section, in the file's order. */
export const settingsOf = (document, tag) =>
  (document.sections ?? [])
    .filter((section) => section.tag === tag)
    .flatMap((section) => section.props.map((prop) => [prop.key, propValue(section, prop)]));

/** Sets a setting, or removes it for `undefined`. Sections come and go with their settings. */
export function setSetting(document, name, value) {
  if (document.error) throw document.error;
  const { tag, key, section } = locate(document, name);
  if (!section) {
    if (value === undefined) return document;
    const later = document.sections.findIndex((other) => other.tag > tag);
    const added = setProp(newSection(document, tag), key, value);
    return insertSections(document, [added], later < 0 ? document.sections.length : later);
  }
  const next = setProp(section, key, value);
  const emptied = tag !== '' && next !== section && next.props.length === 0;
  return emptied && next.head === section.head
    ? removeSections(document, (other) => other === section)
    : replaceSection(document, next);
}
