import { createStatementReader } from './statements.js';

/** One level of a file's indentation: a tab or some spaces. A file with none gets `usual`. */
export function detectIndent(text, usual = '\t') {
  const spaces = /^ +(?=[^\s*])/m.exec(text)?.[0];
  if (!spaces) return text.includes('\n\t') ? '\t' : usual;
  // Strings, comments and bracketed lists may be laid out freely, so a block's first line decides.
  const reader = createStatementReader(text);
  for (let statement = reader.read(); statement; statement = reader.read()) {
    if (statement.indent && statement.words[0] !== '*') {
      return statement.indent[0] === '\t' ? '\t' : statement.indent;
    }
  }
  return text.includes('\n\t') ? '\t' : spaces;
}

/** The line end of a file's first line. */
export const detectLineEnd = (text) => (text[text.indexOf('\n') - 1] === '\r' ? '\r\n' : '\n');
