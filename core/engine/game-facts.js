import { z } from 'zod';
import { formatOf } from '../formats/document.js';
import { findNewerProperties } from './newer-properties.js';

const USES_INPUT = /action|get_axis|get_vector/i;
const READS_FILES = /FileAccess|_from_file|load_\w+_font|\.load\(/;
const COMMENT_LINE = /^[ \t]*#.*/gm;
const NAME_LITERAL = /["']([\w][\w .+-]{0,63})["']/g;
const NAME_ARGUMENT = String.raw`\s*&?["']([^"'\n]+)["'][^,()]*`;
const VECTOR_CALL = new RegExp(`get_vector\\(${Array(4).fill(NAME_ARGUMENT).join(',')}`, 'g');

const texts = z.array(z.string());

/**
 * `names` may be input actions, `vectors` are the four actions of each `get_vector`, `keys` are the
 * KEY_ constants without their prefix, and `reads` are files that it may open as bytes.
 * `newer` are a scene's properties that older engines lack.
 */
export const gameFactsSchema = z.object({
  names: texts,
  vectors: z.array(texts),
  keys: texts,
  reads: texts,
  newer: z.array(texts),
});

const captures = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), (match) => match[1])),
];

function codeIn(path, text) {
  if (path.endsWith('.gd')) return text;
  const builtIn = text.split('script/source = "').slice(1);
  return builtIn.map((rest) => rest.split('\n"\n')[0].replaceAll('\\"', '"')).join('\n');
}

/** What a run needs to know of a script, scene or resource; null for most of them. */
export function readGameFacts(path, text) {
  const code = codeIn(path, text).replace(COMMENT_LINE, '');
  const usesInput = USES_INPUT.test(code);
  const facts = {
    names: usesInput ? captures(code, NAME_LITERAL) : [],
    vectors: usesInput ? Array.from(code.matchAll(VECTOR_CALL), (match) => match.slice(1)) : [],
    keys: code.includes('KEY_') ? captures(code, /[^\w"']KEY_(?!NONE)([A-Z\d]+)\b/g) : [],
    reads: READS_FILES.test(code) ? captures(code, /["'](res:\/\/[^"'\n]+)["']/g) : [],
    newer: formatOf(path) === 'resource' ? findNewerProperties(text) : [],
  };
  return Object.values(facts).some((found) => found.length > 0) ? facts : null;
}
