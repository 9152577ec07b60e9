import {
  insertSections,
  parseDocument,
  printDocument,
  replaceSection,
} from '../formats/document.js';
import { addExternal } from '../formats/resources.js';
import { newSection, setAttrs, setProp } from '../formats/section.js';
import { newUid } from '../formats/uid.js';
import { variant } from '../formats/variant.js';

export const SHADER_TYPES = {
  canvas_item: { label: '2D', body: 'void fragment() {\n\tCOLOR.rgb *= tint.rgb;\n}' },
  spatial: { label: '3D', body: 'void fragment() {\n\tALBEDO = tint.rgb;\n}' },
  particles: { label: 'Particles', body: 'void start() {\n\tCOLOR = tint;\n}' },
  sky: { label: 'Sky', body: 'void sky() {\n\tCOLOR = tint.rgb;\n}' },
};

export const newShaderText = (type) =>
  `shader_type ${type};\n\nuniform vec4 tint : source_color = vec4(1.0);\n\n${SHADER_TYPES[type].body}\n`;

/** An empty .tres of an engine `type`. `script` is the catalog's entry of a `class_name` script. */
export function newResourceText(type, script) {
  const blank = parseDocument('[gd_resource]\n', '', 'resource');
  const attrs = {
    type,
    script_class: script?.scriptClass,
    format: variant('int', 3),
    uid: newUid(),
  };
  let document = replaceSection(blank, setAttrs(blank.sections[0], attrs));
  let body = newSection(document, 'resource');
  if (script) {
    const added = addExternal(document, { type: 'Script', path: script.path, uid: script.uid });
    [document, body] = [added.document, setProp(body, 'script', added.value)];
  }
  return printDocument(insertSections(document, [body]));
}

/** Gives a new script or shader its UID, which lives in a file beside it. */
export async function writeUidFile({ catalog, files }, path) {
  const uid = newUid();
  await files.write(`${path}.uid`, `${uid}\n`);
  await catalog.noteWritten(`${path}.uid`);
  return uid;
}
