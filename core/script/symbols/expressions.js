// These take `source`, which is `{ resolver, scope, statement }`, and a range of its tokens.
import { kindOf } from '../../files/kinds.js';
import { isLookupArgument, nodePathOf } from '../node-references.js';
import { closingIndex, indexOutsideBrackets } from '../statements.js';
import { isStringToken, stringValue } from '../strings.js';

const LITERAL_TYPES = { string: 'String', stringName: 'StringName', nodePath: 'NodePath' };
const LOADED_TYPES = {
  scene: 'PackedScene',
  model: 'PackedScene',
  image: 'Texture2D',
  audio: 'AudioStream',
  font: 'Font',
  shader: 'Shader',
};
const ARITHMETIC = ['+', '-', '*', '/'];
const TESTS = ['==', '!=', '<', '>', '<=', '>=', 'and', 'or', 'not', 'is', 'in'];

/** The index of the bracket that is still open before the token at `to`, or -1. */
export function openBracketBefore({ tokens }, to) {
  for (let index = to - 1, depth = 0; index >= 0; index--) {
    if (tokens[index].kind === 'close') depth++;
    else if (tokens[index].kind === 'open' && depth-- === 0) return index;
  }
  return -1;
}

/** Where the chain such as `a.b(c)[0].d` that ends before the token at `to` begins. */
export function chainStart(statement, to) {
  const { tokens, words } = statement;
  let index = to - 1;
  while (index > 0) {
    if (tokens[index].kind === 'close') {
      index = openBracketBefore(statement, index);
      const callee = tokens[index - 1]?.kind;
      if (callee !== 'name' && callee !== 'close' && words[index - 1] !== 'preload') break;
      index--;
    } else if (words[index - 1] === '.') index -= 2;
    else break;
  }
  return Math.max(index, 0);
}

function sceneNodeType({ resolver, scope }, nodePath) {
  const found = resolver.project.nodesAround(scope.owner?.path).get(nodePath);
  return resolver.nodeType(found) ?? { engine: 'Node' };
}

/** What `preload("…")` or `get_node("…")` gives, where the call opens at `open`. */
function literalCallType(source, open) {
  const { resolver, scope, statement } = source;
  const { tokens, words } = statement;
  if (!isStringToken(tokens[open + 1]) || words[open + 2] !== ')') return null;
  const argument = stringValue(words[open + 1]);
  if (isLookupArgument(words, open + 1)) return sceneNodeType(source, argument);
  if (!['preload', 'load'].includes(words[open - 1]) || words[open - 2] === '.') return null;
  const path = resolver.project.resolvePath(scope.owner.path, argument) ?? argument;
  if (kindOf(path) !== 'script') return { engine: LOADED_TYPES[kindOf(path)] ?? 'Resource' };
  const type = resolver.scriptType(path);
  return type && { ...type, isClass: true };
}

function readFirst(source, index) {
  const { resolver, scope, statement } = source;
  const [{ kind }, word] = [statement.tokens[index], statement.words[index]];
  if (kind === 'name' || word === 'preload') {
    return { symbol: resolver.find(scope, word) };
  }
  if (kind === 'node') return { type: sceneNodeType(source, nodePathOf(word)) };
  if (word === 'self') return { type: scope.owner };
  if (word === 'super') return { type: resolver.baseOf(scope.owner) };
  if (word === '(') {
    return { type: typeOfExpression(source, index + 1, closingIndex(statement.tokens, index)) };
  }
  if (kind === 'open') return { type: { engine: word === '[' ? 'Array' : 'Dictionary' } };
  return { type: LITERAL_TYPES[kind] ? { engine: LITERAL_TYPES[kind] } : null };
}

/** `{ type, symbol }` of a chain, where `symbol` is what its last name stands for. */
export function readChain(source, from, to) {
  const { resolver, scope, statement } = source;
  const { tokens, words } = statement;
  if (from >= to) return {};
  const after = (index) =>
    (tokens[index].kind === 'open' ? closingIndex(tokens, index) : index) + 1;
  const valueOf = ({ type, symbol }) =>
    symbol?.kind === 'function' ? { engine: 'Callable' } : (type ?? resolver.typeOf(symbol, scope));

  let step = readFirst(source, from);
  for (let index = after(from); index < to; index = after(index)) {
    const type = valueOf(step);
    if (words[index] === '.' && index + 1 < to) {
      const name = words[++index];
      step = name === 'new' ? { type } : { symbol: resolver.memberOf(type, name) };
    } else if (words[index] === '(') {
      const isFunction = step.symbol?.kind === 'function';
      const made = isFunction ? resolver.typeOf(step.symbol) : type && { ...type, isClass: false };
      step = { type: literalCallType(source, index) ?? made };
    } else if (words[index] === '[') {
      const packed = /^Packed(String|Vector\d|Color)Array$/.exec(type?.engine)?.[1];
      step = { type: packed ? { engine: packed } : type?.element };
    } else break;
  }
  return { type: valueOf(step), symbol: step.symbol };
}

export function typeOfExpression(source, from = 0, to = source.statement.words.length) {
  const { resolver, scope, statement } = source;
  if (resolver.isSpent()) return null;
  const find = (stops, start = from, end = to) =>
    indexOutsideBrackets(statement, stops, start, end);
  const cast = find(['as']);
  if (cast < to) return resolver.typeNamed(statement.words.slice(cast + 1, to).join(''), scope);
  const end = find(['if']);
  if (find(TESTS, from, end) < end) return { engine: 'bool' };

  // In arithmetic the result is that of the first operand that is no plain number.
  let number = null;
  for (
    let start = statement.words[from] === 'await' ? from + 1 : from, stop;
    start < end;
    start = stop + 1
  ) {
    stop = find(ARITHMETIC, start, end);
    const { type } = readChain(source, start, stop);
    if (type && type.engine !== 'int' && type.engine !== 'float') return type;
    number ??= type;
  }
  return number ?? null;
}
