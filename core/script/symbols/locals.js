import { readBinding, readBindings } from '../declarations.js';
import { indentOf } from '../editing/typing.js';
import { createStatementReader, indexOutsideBrackets, sourceOf } from '../statements.js';
import { isInString } from '../tokenize.js';
import { symbol } from './members.js';

const MAX_LOCALS = 150;
export const MAX_STATEMENT_LINES = 24;

function statementFrom(buffer, index) {
  const last = Math.min(index + MAX_STATEMENT_LINES, buffer.lineCount() - 1);
  return createStatementReader(buffer.text.slice(buffer.startOf(index), buffer.endOf(last))).read();
}

/** The names that the head of a block gives to its body. `x is Type` tells the type of `x` there. */
function bindingsOfHead(statement, tokenCount) {
  const { tokens, words } = statement;
  const bindings = [];
  for (let index = 0; index < tokenCount; index++) {
    const word = tokens[index]?.kind === 'keyword' && words[index];
    const isNamed = tokens[index + 1]?.kind === 'name';
    if (word === 'func') bindings.push(...readBindings(statement, index + (isNamed ? 2 : 1)));
    else if (word === 'var' && isNamed) bindings.push({ name: words[index + 1] });
    else if (word === 'for' && isNamed) {
      const from = words.indexOf('in', index) + 1;
      const items = sourceOf(statement, from, indexOutsideBrackets(statement, [':'], from));
      bindings.push({ ...readBinding(statement, index + 1), initializer: `(${items})[0]` });
    } else if (word === 'is' && isNamed && tokens[index - 1]?.kind === 'name') {
      const narrowed = { name: words[index - 1], type: words[index + 1], isNarrowed: true };
      if (words[index - 2] !== '.' && words[index - 2] !== 'not') bindings.unshift(narrowed);
    }
  }
  return bindings;
}

/**
 * What is around a line, read upwards by indentation so that it holds in half-typed code:
 * `{ locals (nearest first), classNames (outermost first), inFunction }`.
 */
export function readSurroundings(buffer, lineIndex) {
  const found = { locals: [], classNames: [], inFunction: false };
  let level = indentOf(buffer.line(lineIndex).text).length + 1;

  for (let index = lineIndex; index >= 0 && level > 0; index--) {
    const { text, tokens, before } = buffer.line(index);
    const [first] = tokens;
    if (index === lineIndex - 1)
      level = Math.min(level, indentOf(buffer.line(lineIndex).text).length);
    if (!first || first.start > level || isInString(before) || level === 0) continue;
    if (first.kind === 'comment' || first.kind === 'close') continue;
    const add = ({ name, type, ...details }) =>
      found.locals.push(symbol(name, 'variable', { typeName: type, line: index + 1, ...details }));

    if (first.start < level) {
      level = first.start;
      const statement = statementFrom(buffer, index);
      if (!statement) continue;
      const { words } = statement;
      bindingsOfHead(statement, tokens.length).forEach(add);
      if (words[0] === 'set' && index < lineIndex) readBindings(statement, 1).forEach(add);
      if (words.includes('class')) found.classNames.unshift(words[words.indexOf('class') + 1]);
      else if (index < lineIndex) found.inFunction = true;
    } else if (found.locals.length < MAX_LOCALS && tokens[1]?.kind === 'name') {
      const word = text.slice(first.start, first.end);
      if (word === 'var' || word === 'const') add(readBinding(statementFrom(buffer, index), 1));
    }
  }
  return found;
}
