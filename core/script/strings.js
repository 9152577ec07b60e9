const ESCAPES = { a: '\x07', b: '\b', f: '\f', n: '\n', r: '\r', t: '\t', v: '\v' };
const QUOTED = { '\\': '\\\\', '\n': '\\n', '\r': '\\r', '\t': '\\t' };

export const isStringToken = (token) =>
  token?.kind === 'string' || token?.kind === 'stringName' || token?.kind === 'nodePath';

/** A literal such as `&"a"` or `r'''a'''` as `{ prefix, quote, body, closed }`. */
export function splitLiteral(literal) {
  const [opening, prefix, quote] = /^([r&^]?)("""|'''|"|')/.exec(literal);
  const rest = literal.slice(opening.length);
  const closed = rest.replace(/\\[^]/g, '_').endsWith(quote);
  return { prefix, quote, body: closed ? rest.slice(0, -quote.length) : rest, closed };
}

/** The text that a string, StringName or NodePath literal stands for. */
export function stringValue(literal) {
  const { prefix, body } = splitLiteral(literal);
  if (prefix === 'r') return body;
  return body.replace(
    /\\(u[\da-fA-F]{4}|U(?:0[\da-fA-F]|10)[\da-fA-F]{4}|\r?\n|.)/g,
    (_, escape) => {
      if (escape.endsWith('\n')) return '';
      if (escape.length > 1) return String.fromCodePoint(parseInt(escape.slice(1), 16));
      return ESCAPES[escape] ?? escape;
    },
  );
}

/** Any text as a GDScript string literal. */
export function quoteString(value, quote = '"') {
  const body = value.replace(/[\\\n\r\t]/g, (character) => QUOTED[character]);
  return quote + body.replaceAll(quote[0], `\\${quote[0]}`) + quote;
}

/** `literal` with another value, in the same kind of string and the same quotes. */
export function withStringValue(literal, value) {
  const { prefix, quote } = splitLiteral(literal);
  const quoted = quoteString(value, quote);
  return (prefix === 'r' && quoted.includes('\\') ? '' : prefix) + quoted;
}
