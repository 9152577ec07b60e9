import { KEYWORDS } from './keywords.js';
import { createStatementReader } from './statements.js';
import { isStringToken, quoteString, stringValue, withStringValue } from './strings.js';

const LOOKUPS = new Set(['get_node', 'get_node_or_null', 'has_node']);
const QUOTED_SEGMENT = /"(?:[^"\\]|\\.)*"|'(?:[^'\\]|\\.)*'/g;

/** The node path in the text of a `node` token: `$"A b"/C` gives `A b/C`, and `%A` gives `%A`. */
export const nodePathOf = (source) =>
  source.replace(/^\$/, '').replace(QUOTED_SEGMENT, (segment) => stringValue(segment));

/** `$Path` or `%Name`, quoted where the path needs it or where the source it replaces was. */
export function printNodeReference(path, like = '') {
  const knownSegments = like.replace(/^\$/, '').split('/');
  const isPlain = (segment) =>
    (/^%?[A-Za-z_]\w*$/.test(segment) && !KEYWORDS.has(segment.replace('%', ''))) ||
    (segment !== '' && knownSegments.includes(segment));
  const sigil = path[0] === '%' && like[0] !== '$' ? '%' : '$';
  const rest = sigil === '%' ? path.slice(1) : path;
  const quote = /["']/.exec(like)?.[0];
  const isBare = !quote && path.replace(/^\//, '').split('/').every(isPlain);
  return sigil + (isBare ? rest : quoteString(rest, quote));
}

/** Whether the string at `index` is the argument of a node lookup on the script's own node. */
export function isLookupArgument(words, index) {
  const open = words[index - 2] === 'NodePath' ? index - 3 : index - 1;
  if (words[open] !== '(' || !LOOKUPS.has(words[open - 1])) return false;
  return words[open - 2] !== '.' || (words[open - 3] === 'self' && words[open - 4] !== '.');
}

// In `get_node("A/" + name)` and `get_node("A/Slot%d" % i)` the whole names at the front are a path.
function rewriteLiteral(literal, following, rewrite) {
  const value = stringValue(literal);
  let length = value.length;
  if (following === '+') length = value.lastIndexOf('/');
  else if (following === '%') length = value.lastIndexOf('/', value.indexOf('%'));
  else if (following === '.') return literal;
  if (length <= 0) return literal;
  const next = rewrite(value.slice(0, length)) + value.slice(length);
  return next === value ? literal : withStringValue(literal, next);
}

function rewriteToken({ tokens, words }, index, rewrite) {
  const source = words[index];
  if (tokens[index].kind === 'node' && source.length > 1) {
    const path = nodePathOf(source);
    const next = rewrite(path);
    return next === path ? source : printNodeReference(next, source);
  }
  const isPath = isStringToken(tokens[index]) && isLookupArgument(words, index);
  return isPath ? rewriteLiteral(source, words[index + 1], rewrite) : source;
}

/**
 * Passes every node path that a script looks up from its own node through `mapPath`, which returns
 * the new path, or nothing to leave it. Comments and other strings stay as they are.
 */
export function rewriteNodeReferences(text, mapPath) {
  if (!/[$%]|(?:get|has)_node/.test(text)) return text;
  const rewrite = (path) => mapPath(path) ?? path;
  const reader = createStatementReader(text);
  let result = '';
  let copied = 0;
  // An inner class has a `self` of its own.
  let inInnerClass = false;

  for (let statement = reader.read(); statement; statement = reader.read()) {
    if (statement.indent === '') {
      inInnerClass = statement.tokens[statement.words.indexOf('class')]?.kind === 'keyword';
    }
    if (inInnerClass) continue;
    for (let index = 0; index < statement.tokens.length; index++) {
      const source = rewriteToken(statement, index, rewrite);
      if (source === statement.words[index]) continue;
      result += text.slice(copied, statement.tokens[index].start) + source;
      copied = statement.tokens[index].end;
    }
  }
  return result + text.slice(copied);
}
