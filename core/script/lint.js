import { createSlicer } from '../slicer.js';
import { isStringToken } from './strings.js';
import { isInString, START_STATE } from './tokenize.js';

const MAX_PROBLEMS = 20;
const LINES_PER_STEP = 50;
const PAIRS = { '(': ')', '[': ']', '{': '}' };
const NAMES = { '\t': 'tabs', ' ': 'spaces' };

/** Follows the indentation from statement to statement, and says what is wrong with each. */
function createIndentCheck() {
  const levels = [0];
  let character = null;

  return function check(margin, opensBlock) {
    character ??= margin[0];
    if (margin.includes(character === '\t' ? ' ' : '\t')) {
      const other = NAMES[character === '\t' ? ' ' : '\t'];
      return `This line is indented with ${other}, but the file uses ${NAMES[character]}.`;
    }
    if (margin.length > levels[levels.length - 1]) {
      levels.push(margin.length);
      return opensBlock ? null : 'Unexpected indentation: the line above opens no block with ":".';
    }
    while (margin.length < levels[levels.length - 1]) levels.pop();
    if (margin.length > levels[levels.length - 1]) {
      levels.push(margin.length);
      return 'This indentation matches no block above it.';
    }
    return opensBlock ? 'Expected an indented block after ":".' : null;
  };
}

function describeCharacter(character) {
  const code = character.charCodeAt(0).toString(16).toUpperCase().padStart(4, '0');
  return /[!-~\u2010-\u2027]/.test(character) ? `"${character}"` : `U+${code}`;
}

/**
 * The faults that show in a GDScript buffer's tokens alone: strings, brackets, indentation and
 * stray characters, as `[{ line, message }]`. Nothing of the project reaches the engine for this.
 * It works in slices, and the answer means nothing if the buffer was edited meanwhile.
 */
export const lint = (buffer) => createSlicer().finish(lintSteps(buffer));

export function* lintSteps(buffer) {
  const problems = [];
  const checkIndent = createIndentCheck();
  const brackets = [];
  let stringLine = 0;
  let blockLine = 0;

  for (let line = 1; line <= buffer.lineCount(); line++) {
    const { text, tokens, before } = buffer.line(line - 1);
    if (line % LINES_PER_STEP === 0) yield;
    if (tokens.length === 0 || tokens[0].kind === 'comment') continue;
    if (before === START_STATE) {
      const message = checkIndent(text.slice(0, tokens[0].start), blockLine > 0);
      if (message) problems.push({ line, message });
    }
    for (const token of tokens) {
      const { kind } = token;
      const character = text[token.start];
      if (kind === 'open') brackets.push({ line, character });
      else if (kind === 'close' && PAIRS[brackets.pop()?.character] !== character) {
        problems.push({ line, message: `"${character}" has no opening bracket of its kind.` });
      } else if (kind === 'invalid') {
        problems.push({ line, message: `Unexpected character ${describeCharacter(character)}.` });
      }
    }
    const last = tokens.findLast((token) => token.kind !== 'comment');
    blockLine = last.kind === 'punctuation' && text[last.start] === ':' ? line : 0;
    if (isStringToken(last) && (last.start > 0 || !isInString(before))) stringLine = line;
    if (problems.length >= MAX_PROBLEMS) return problems.slice(0, MAX_PROBLEMS);
  }

  if (isInString(buffer.line(buffer.lineCount() - 1).after)) {
    // One missing quote turns every later string inside out, so the first suspect is reported alone.
    return [
      { line: firstOpenString(buffer) ?? stringLine, message: 'This string is never closed.' },
    ];
  }
  for (const { line, character } of brackets.slice(0, MAX_PROBLEMS)) {
    problems.push({ line, message: `"${character}" is never closed.` });
  }
  if (blockLine && brackets.length === 0) {
    problems.push({ line: blockLine, message: 'Expected an indented block after ":".' });
  }
  return problems.sort((a, b) => a.line - b.line);
}

/** The first line that ends inside a string with single quote marks, which is legal but rare. */
function firstOpenString(buffer) {
  for (let index = 0; index < buffer.lineCount(); index++) {
    const { text, before, after } = buffer.line(index);
    if (isInString(after) && !isInString(before) && !/"""|'''/.test(text)) return index + 1;
  }
  return null;
}
