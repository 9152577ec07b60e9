import { isStringToken, stringValue } from '../strings.js';
import { sourceBefore } from './caret-source.js';
import { chainStart, readChain } from './expressions.js';
import { signatureOf } from './signatures.js';

/**
 * Where the name or the file path at `offset` leads: `{ path, line? }` in the project,
 * `{ description }` for a part of the engine, or null.
 */
export function definitionAt(editor, offset) {
  const { buffer, path, project } = editor;
  const lineIndex = buffer.lineAt(offset);
  const { text, tokens } = buffer.line(lineIndex);
  const column = offset - buffer.startOf(lineIndex);
  const token = tokens.find(
    (candidate) =>
      candidate.start <= column &&
      column <= candidate.end &&
      (candidate.kind === 'name' || isStringToken(candidate)),
  );
  if (!token) return null;

  const source = sourceBefore(editor, buffer.startOf(lineIndex) + token.end);
  const { words } = source.statement;
  if (token.kind !== 'name') {
    const isWhole = isStringToken(source.statement.tokens[words.length - 1]);
    const target = isWhole && project.resolvePath(path, stringValue(words[words.length - 1]));
    return target ? { path: target } : null;
  }

  const from = chainStart(source.statement, words.length);
  if (from === words.length - 1) {
    source.scope.locals = source.scope.locals.filter((local) => !local.isNarrowed);
  }
  const { symbol } = readChain(source, from, words.length);
  if (!symbol) return null;
  if (symbol.path || symbol.line) return { path: symbol.path ?? path, line: symbol.line };
  const name = text.slice(token.start, token.end);
  const type = symbol.typeName ? `: ${symbol.typeName}` : '';
  return { description: name + (symbol.params ? signatureOf(symbol) : type) };
}
