// Any document can be read and edited as text. So can a script or shader built into one, under
// the path `res://file.tscn::<id>`.
import { UserError } from '../errors.js';
import { documentFromText, printDocument, replaceSection } from '../formats/document.js';
import { subResourceOf } from '../formats/resources.js';
import { getProp, sectionText, setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';

/** `[file, id]`, where the id is '' for a whole file. */
export function splitBuiltIn(path) {
  const [file, id = ''] = path.split('::');
  return [file, id];
}

export const fileOf = (path) => splitBuiltIn(path)[0];

const sourceKey = (section) => (section.attrs.type === 'GDScript' ? 'script/source' : 'code');

/** Undefined once a built-in script is gone from its scene. */
export function textOf(document, id) {
  if (!id) return printDocument(document);
  const section = document.sections && subResourceOf(document, id);
  return section && (getProp(section, sourceKey(section))?.value ?? '');
}

const placeOf = ({ tag, attrs }) => `${tag} ${attrs.id} ${attrs.parent} ${attrs.name}`;

/** Parses new text for a file. Its nodes keep their ids, so selections and folds hold. */
export function reparsed(previous, text, path) {
  const next = documentFromText(text, path);
  if (!previous?.sections || !next.sections) return next;
  const known = new Map(previous.sections.map((section) => [placeOf(section), section]));
  const sections = next.sections.map((section) => {
    const old = known.get(placeOf(section));
    if (!known.delete(placeOf(section))) return section;
    return sectionText(old) === sectionText(section) ? old : { ...section, id: old.id };
  });
  return { ...next, sections };
}

export function withText(document, path, text) {
  const [file, id] = splitBuiltIn(path);
  const old = textOf(document, id);
  if (old === undefined) throw new UserError('This built-in script is no longer in its scene.');
  if (old === text) return document;
  if (!id) return reparsed(document, text, file);
  const section = subResourceOf(document, id);
  return replaceSection(document, setProp(section, sourceKey(section), variant('String', text)));
}
