import { UserError } from '../../errors.js';
import { MAX_DEPTH } from '../../limits.js';
import { tokenize } from '../../script/tokenize.js';

// From the loosest binding to the tightest. A sign binds between the last two.
const LEVELS = ['or ||', 'and &&', '== != < > <= >=', '|', '^', '&', '<< >>', '+ -', '* / %', '**'];
const PRECEDENCE = new Map(
  LEVELS.flatMap((level, index) => level.split(' ').map((operator) => [operator, index + 1])),
);
const PREFIXES = new Map([
  ['not', PRECEDENCE.get('and')],
  ['!', PRECEDENCE.get('and')],
  ['-', PRECEDENCE.get('*')],
  ['+', PRECEDENCE.get('*')],
  ['~', PRECEDENCE.get('*')],
]);
const OPERANDS = new Set(['name', 'keyword', 'number', 'string', 'stringName', 'nodePath', 'node']);

/**
 * A GDScript expression as a tree. A leaf is a token's `{ kind, text }`; the other kinds are unary,
 * binary, cast, choice, member, index, call, array and dictionary.
 */
export function parseExpression(source) {
  const tokens = tokenize(source)
    .filter(({ kind }) => kind !== 'comment' && kind !== 'continuation')
    .map(({ kind, start, end }) => ({ kind, text: source.slice(start, end) }));
  let at = 0;
  let depth = 0;

  const take = (text) => tokens[at]?.text === text && ++at > 0;
  function fail(missing) {
    throw new UserError(tokens[at] ? `“${tokens[at].text}” is out of place.` : missing);
  }
  const expect = (text) => take(text) || fail(`A closing “${text}” is missing.`);

  function deepen() {
    if (++depth > MAX_DEPTH) throw new UserError(`It is nested more than ${MAX_DEPTH} deep.`);
  }

  function listUntil(close, readItem) {
    const items = [];
    while (!take(close)) {
      items.push(readItem());
      if (!take(',')) return expect(close) && items;
    }
    return items;
  }

  function readPair() {
    const key = read();
    if (take('=')) return [{ kind: 'stringName', text: `&"${key.text}"` }, read()];
    return expect(':') && [key, read()];
  }

  function readOperand() {
    const { kind, text } = tokens[at] ?? {};
    if (PREFIXES.has(text) && take(text)) {
      return { kind: 'unary', operator: text, operand: readAbove(PREFIXES.get(text)) };
    }
    if (take('[')) return { kind: 'array', items: listUntil(']', read) };
    if (take('{')) return { kind: 'dictionary', pairs: listUntil('}', readPair) };
    if (!take('(')) return OPERANDS.has(kind) ? tokens[at++] : fail('A number is missing.');
    const inner = read();
    return expect(')') && inner;
  }

  function readAbove(level) {
    const outer = depth;
    deepen();
    let node = readOperand();
    // Each link of a chain such as 1 + 2 + 3 makes the tree one deeper too.
    for (; ; deepen()) {
      const operator = tokens[at]?.text;
      if (take('.')) node = { kind: 'member', object: node, name: tokens[at++]?.text };
      else if (take('(')) node = { kind: 'call', callee: node, args: listUntil(')', read) };
      else if (take('[')) node = { kind: 'index', object: node, keys: listUntil(']', read) };
      else if (PRECEDENCE.get(operator) > level && take(operator)) {
        node = { kind: 'binary', operator, left: node, right: readAbove(PRECEDENCE.get(operator)) };
      } else break;
    }
    depth = outer;
    return node;
  }

  function read() {
    const operand = readAbove(0);
    if (take('as')) return { kind: 'cast', operand, type: readAbove(0) };
    if (!take('if')) return operand;
    const test = readAbove(0);
    return expect('else') && { kind: 'choice', test, yes: operand, no: read() };
  }

  const tree = read();
  return at < tokens.length ? fail() : tree;
}
