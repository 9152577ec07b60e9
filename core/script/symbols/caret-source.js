import { createStatementReader } from '../statements.js';
import { START_STATE } from '../tokenize.js';
import { MAX_STATEMENT_LINES, readSurroundings } from './locals.js';
import { createResolver } from './resolver.js';

const MAX_STATEMENT_LENGTH = 4000;

/**
 * What is needed to reason about the code before `offset` in an editor: `{ resolver, scope,
 * statement, start, inFunction }`. The statement ends at the offset, and its tokens count from `start`.
 */
export function sourceBefore({ buffer, path, project, declarations }, offset) {
  const lineIndex = buffer.lineAt(offset);
  let first = lineIndex;
  while (buffer.line(first).before !== START_STATE && lineIndex - first < MAX_STATEMENT_LINES)
    first--;
  const start = buffer.startOf(buffer.line(first).before === START_STATE ? first : lineIndex);
  const text = offset - start > MAX_STATEMENT_LENGTH ? '' : buffer.text.slice(start, offset);
  const statement = createStatementReader(text).read() ?? { tokens: [], words: [] };

  const { locals, classNames, inFunction } = readSurroundings(buffer, lineIndex);
  let owner = { declared: declarations(), path };
  for (const name of classNames) {
    const declared = owner.declared.classes.find((inner) => inner.name === name);
    if (declared) owner = { declared, path, outer: owner };
  }
  return {
    resolver: createResolver(project),
    scope: { owner, locals },
    statement,
    start,
    inFunction,
  };
}
