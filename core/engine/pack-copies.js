import { documentFromText, formatOf, mapSections, printDocument } from '../formats/document.js';
import { mapSection } from '../formats/section.js';
import { extensionOf } from '../projects/res-paths.js';
import { downgradeDocument, VERSIONED_FORMS } from './downgrade.js';
import { redirectUserPath, rewriteScript } from './rewrite-script.js';

const ENGINE_TEXT = new Set(['gd', 'gdshader', 'gdshaderinc', 'po']);
const SCRIPT_SOURCE = 'script/source';

/** Whether the engine itself parses this file as text. Other files are packed byte for byte. */
export const isEngineText = (path) =>
  formatOf(path) !== 'text' || ENGINE_TEXT.has(extensionOf(path));

function adaptSection(section, options) {
  const isScript = section.attrs.type === 'GDScript' || section.tag === 'resource';
  return mapSection(section, isScript ? '"' : 'user://', (part, key) => {
    if (part.type !== 'String' && part.type !== 'StringName') return part;
    const value =
      key === SCRIPT_SOURCE
        ? rewriteScript(part.value, options)
        : redirectUserPath(part.value, options.userFolder);
    return value === part.value ? part : { ...part, value };
  });
}

/** The pack's copy of a script, scene, resource or settings file, for `{ userFolder, defaults }`. */
export function adaptText(path, source, options) {
  const text = source.replace(/^\uFEFF/, '').replaceAll('\r\n', '\n');
  if (extensionOf(path) === 'gd') return rewriteScript(text, options);
  const mayChange =
    text.includes('user://') || text.includes(SCRIPT_SOURCE) || VERSIONED_FORMS.test(text);
  if (!mayChange) return text;
  const document = documentFromText(text, path);
  // The engine reports a damaged file itself, and only if the game uses it.
  if (!document.sections) return text;
  const older = downgradeDocument(document, options.defaults);
  return printDocument(mapSections(older, (section) => adaptSection(section, options)));
}
