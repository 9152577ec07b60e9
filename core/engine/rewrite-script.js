import { isStringToken, splitLiteral, stringValue, withStringValue } from '../script/strings.js';
import { tokenize } from '../script/tokenize.js';

const USER_ROOT = 'user://';
const RUNTIME = 'GameEditorRuntime';
const MAY_CHANGE = /while|user:\/\/|get_user_data_dir|is_editor_hint/;

// Calls that the bridge answers in the engine's place.
const TAKEN_OVER = new Map([
  ['get_user_data_dir', 'OS'],
  ['is_editor_hint', 'Engine'],
]);

/** A `user://` path as it lies in the project's own folder; any other text as it is. */
export const redirectUserPath = (text, userFolder) =>
  text.startsWith(USER_ROOT) ? `${userFolder}/${text.slice(USER_ROOT.length)}` : text;

/**
 * The pack's copy of a script, with the same line numbers. Its loops can be stopped, its saves stay
 * in `userFolder`, and the bridge says whether it runs in the editor.
 */
export function rewriteScript(text, { userFolder }) {
  if (!MAY_CHANGE.test(text)) return text;
  const tokens = tokenize(text).filter(({ kind }) => kind !== 'comment');
  const word = (index) => (tokens[index] ? text.slice(tokens[index].start, tokens[index].end) : '');
  const edits = new Map();

  function conditionEnd(from) {
    let depth = 0;
    for (let index = from; index < tokens.length; index++) {
      const { kind, start } = tokens[index];
      const previous = tokens[index - 1];
      const startsLine =
        previous.kind !== 'continuation' && text.slice(previous.end, start).includes('\n');
      if (depth === 0 && startsLine) break;
      if (depth === 0 && word(index) === ':') return index;
      depth += Number(kind === 'open') - Number(kind === 'close');
    }
    return -1;
  }

  function addStopCheck(index) {
    const colon = conditionEnd(index + 1);
    // A broken loop stays as it is, so that the engine's error is about what the user wrote.
    if (colon <= index + 1) return;
    edits.set(index, `while ${RUNTIME}.running and (`);
    edits.set(colon, '):');
  }

  function redirectLiteral(index) {
    const literal = word(index);
    if (!literal.includes(USER_ROOT) || literal.includes('\n')) return;
    const value = stringValue(literal);
    if (value.startsWith(USER_ROOT) && splitLiteral(literal).closed) {
      edits.set(index, withStringValue(literal, redirectUserPath(value, userFolder)));
    }
  }

  const isTakenOver = (index) =>
    word(index - 1) === '.' &&
    TAKEN_OVER.get(word(index)) === word(index - 2) &&
    word(index - 3) !== '.';

  tokens.forEach((token, index) => {
    if (token.kind === 'keyword' && word(index) === 'while') addStopCheck(index);
    else if (isStringToken(token)) redirectLiteral(index);
    else if (token.kind === 'name' && isTakenOver(index)) edits.set(index - 2, RUNTIME);
  });

  let rewritten = '';
  let done = 0;
  for (const [index, replacement] of [...edits].sort(([a], [b]) => a - b)) {
    rewritten += text.slice(done, tokens[index].start) + replacement;
    done = tokens[index].end;
  }
  return rewritten + text.slice(done);
}
