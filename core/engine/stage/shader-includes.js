import { resolvePath } from '../../projects/res-paths.js';

const INCLUDE = /#include\s+"([^"\n]+)"/g;
const COMMENT = /"[^"\n]*"|\/\/.*|\/\*[\s\S]*?(?:\*\/|$)/g;
// The engine pairs quotes across lines, so a stray one would change where an include's path ends.
const INCLUDE_OR_STRING = /#include "[^"\n]+"|"[^"\n#]*"/g;
const HARMLESS_DIRECTIVE = /#(define|undef|if|ifdef|ifndef|elif|else|endif|pragma|error)\b/g;
const PLAIN_INCLUDE_PATH = /^res:\/\/[^"\\#*:]+\.gdshaderinc$/;

export const includesOf = (code, file) =>
  Array.from(code.matchAll(INCLUDE), ([, target]) => resolvePath(file, target));

/**
 * For Recovery: the shader with its includes as whole paths that pass `exists`, or '' if it might
 * name anything else. The engine would read the .remap file of any other path.
 */
export function confineShader(code, file, exists) {
  let isConfined = true;
  const plain = code
    .replace(COMMENT, (text) => (text[0] === '"' ? text : text.replace(/[^\n]/g, ' ')))
    .replace(INCLUDE, (_, target) => {
      const path = resolvePath(file, target);
      isConfined &&= PLAIN_INCLUDE_PATH.test(path) && exists(path);
      return `#include "${path}"`;
    });
  const rest = plain.replace(INCLUDE_OR_STRING, ' ').replace(HARMLESS_DIRECTIVE, '');
  return isConfined && !/["#]/.test(rest) ? plain : '';
}
