import { z } from 'zod';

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
 */
export const scriptFactsSchema = z.object({
  names: texts,
  vectors: z.array(texts),
  keys: texts,
  reads: texts,
});

const captures = (text, pattern) => [
  ...new Set(Array.from(text.matchAll(pattern), (match) => match[1])),
];

/** What the pack and the touch controls need to know of a script; null for most scripts. */
export function readScriptFacts(source) {
  const usesInput = USES_INPUT.test(source);
  const readsFiles = READS_FILES.test(source);
  if (!usesInput && !readsFiles && !source.includes('KEY_')) return null;
  const text = source.replace(COMMENT_LINE, '');
  return {
    names: usesInput ? captures(text, NAME_LITERAL) : [],
    vectors: usesInput ? Array.from(text.matchAll(VECTOR_CALL), (match) => match.slice(1)) : [],
    keys: captures(text, /[^\w"']KEY_(?!NONE)([A-Z\d]+)\b/g),
    reads: readsFiles ? captures(text, /["'](res:\/\/[^"'\n]+)["']/g) : [],
  };
}
