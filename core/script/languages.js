import { subResourceOf } from '../formats/resources.js';
import { extensionOf } from '../projects/res-paths.js';
import { splitBuiltIn } from '../workspace/document-text.js';
import { createSimpleScanner } from './simple-scanner.js';
import { scanLine, START_STATE } from './tokenize.js';

const SHADER_KEYWORDS = `shader_type render_mode stencil_mode uniform group_uniforms varying const
  struct in out inout flat smooth lowp mediump highp instance global if else for while do switch
  case default break continue return discard true false`;
const SHADER_TYPE = /^(void|bool|u?int|float|[biu]?vec[234]|mat[234]|[iu]?sampler\w+)$/;

// A language is `{ scan, comment: what starts a line comment, isType? }`.
export const GDSCRIPT = { scan: scanLine, comment: '#' };

export const SHADER = {
  comment: '//',
  isType: (name) => SHADER_TYPE.test(name),
  scan: createSimpleScanner({
    comment: /\/\/.*|\/\*.*?(?:\*\/|$)/,
    directive: /#\w+/,
    keywords: new Set(SHADER_KEYWORDS.split(/\s+/)),
  }),
};

const DATA = {
  comment: ';',
  scan: createSimpleScanner({
    comment: /^\s*;.*/,
    directive: /^(?:<{7}|={7}|>{7}).*/,
    keywords: new Set(['true', 'false', 'null']),
  }),
};

export const PLAIN = { scan: () => START_STATE, comment: '#' };

const BY_EXTENSION = new Map([
  ['gd', GDSCRIPT],
  ...['gdshader', 'gdshaderinc', 'glsl'].map((extension) => [extension, SHADER]),
  ...['tscn', 'tres', 'godot', 'import', 'cfg', 'json'].map((extension) => [extension, DATA]),
]);

/** The language of a loaded file, or of a script or shader that is built into one. */
export function languageOf(path, document) {
  const [, builtInId] = splitBuiltIn(path);
  if (!builtInId) return BY_EXTENSION.get(extensionOf(path)) ?? PLAIN;
  return subResourceOf(document, builtInId).attrs.type === 'GDScript' ? GDSCRIPT : SHADER;
}
