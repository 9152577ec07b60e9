import { replaceSection } from '../../formats/document.js';
import { setProp } from '../../formats/section.js';
import { getSetting, setSetting, settingsOf } from '../../formats/settings.js';
import { Subject } from '../subject.js';

/** The settings of project.godot or of an .import file. `fields` and `lists` are those on offer. */
export class ConfigSubject extends Subject {
  constructor(workspace, path, fields, lists = []) {
    super(workspace, path, workspace.documents.get(path), null, null);
    this.fields = fields;
    this.lists = lists;
    this.byName = new Map(fields.map((field) => [field.name, field]));
  }

  declared(key) {
    return this.byName.get(key);
  }

  own(key) {
    return getSetting(this.document, key);
  }
}

/** Makes a section hold these `[name, value]` in this order, touching only the lines that differ. */
function withSettings(start, tag, pairs) {
  const names = pairs.map(([name]) => name.value);
  const keysIn = (document) => settingsOf(document, tag).map(([key]) => key);
  let document = pairs.reduce(
    (next, [, value], i) => setSetting(next, `${tag}/${names[i]}`, value),
    start,
  );
  for (const key of keysIn(start)) {
    if (!names.includes(key)) document = setSetting(document, `${tag}/${key}`, undefined);
  }
  names.forEach((name, index) => {
    const before = keysIn(document)[index];
    if (before === name) return;
    const section = document.sections.findLast((other) => other.tag === tag);
    const moved = setProp(setProp(section, name, undefined), name, pairs[index][1], { before });
    document = replaceSection(document, moved);
  });
  return document;
}

/** Sets a setting. A key that ends in a slash stands for a whole section, given as a Dictionary. */
export const storeSetting = (document, key, value) =>
  key.endsWith('/')
    ? withSettings(document, key.slice(0, -1), value.value)
    : setSetting(document, key, value);
