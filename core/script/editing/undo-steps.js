import { isNameCharacter } from '../tokenize.js';

/**
 * Groups typing into undo steps: a word with the punctuation and space after it, a line break, or
 * a run of deletions. `keyFor` gives an edit's merge key, which is new when a step begins.
 */
export function createUndoSteps() {
  let last = null;

  function kindOf({ insert }) {
    if (insert === '') return 'deletion';
    if (insert.includes('\n')) return 'break';
    return isNameCharacter(insert.charCodeAt(insert.length - 1)) ? 'word' : 'punctuation';
  }

  return {
    /** The next edit begins a step, as after the caret was moved. */
    close() {
      last = null;
    },

    keyFor(edit) {
      const kind = kindOf(edit);
      const continues = kind === last?.kind || (kind === 'punctuation' && last?.kind === 'word');
      last = { kind, key: continues ? last.key : Symbol('typing') };
      return last.key;
    },
  };
}
