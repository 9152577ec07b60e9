import { Cursor } from './cursor.js';
import { readVariant } from './parse-variant.js';
import { numberPrinter, printVariant } from './print-variant.js';
import { partsOf, sameShape, sameVariant } from './variant.js';

// A comment or a number, inside a constructor's brackets.
const ARGUMENT = /;.*|[-\w.+]+/g;

function patchNumbers(text, old, next) {
  const print = numberPrinter(next.type);
  const open = text.indexOf('(');
  let index = -1;
  const patchOne = (written) => {
    if (written[0] === ';') return written;
    index++;
    return Object.is(old.value[index], next.value[index]) ? written : print(next.value[index]);
  };
  return text.slice(0, open) + text.slice(open).replace(ARGUMENT, patchOne);
}

/** The text of the items that a longer or shorter container still starts and ends with. */
function keptEnds(source, spans, parts) {
  const known = new Map();
  const keep = (span, part) =>
    sameVariant(span.value, part) && known.set(part, source.slice(span.start, span.end));
  const shared = Math.min(spans.length, parts.length);
  let front = 0;
  while (front < shared && keep(spans[front], parts[front])) front++;
  let back = 1;
  while (back <= shared - front && keep(spans.at(-back), parts.at(-back))) back++;
  return known;
}

function patchSpan(source, span, next, eol) {
  const { value: old, start, end } = span;
  const text = source.slice(start, end);
  if (sameVariant(old, next)) return text;
  if (!sameShape(old, next)) return printVariant(next, { eol });

  const parts = partsOf(next);
  if (!parts) {
    const quoted = text.includes('"');
    const numbers = !quoted && text.includes('(') && old.value?.length > 0;
    return numbers && old.value.length === next.value.length
      ? patchNumbers(text, old, next)
      : printVariant(next, { eol, base64: quoted });
  }

  const spans = old.elementType || old.keyType ? span.parts.at(-1).parts : span.parts;
  if (spans.length !== parts.length) {
    return printVariant(next, { eol, known: keptEnds(source, spans, parts) });
  }
  let patched = '';
  let at = start;
  spans.forEach((inner, index) => {
    patched += source.slice(at, inner.start) + patchSpan(source, inner, parts[index], eol);
    at = inner.end;
  });
  return patched + source.slice(at, end);
}

/** The text of `next`, keeping all of `text` that still says the same. */
export function patchVariant(text, next, eol) {
  const spans = [];
  readVariant(new Cursor(text, { eol }), spans);
  return patchSpan(text, spans[0], next, eol);
}
