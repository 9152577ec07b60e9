import { textOffset, toDisplay } from './display.js';

const REMEMBERED = 20;

/**
 * The system's Copy takes text as it is shown, with spaces for tabs. This remembers the passages
 * in which something was selected, so that pasting a part of one brings its tabs back.
 */
export function createCopiedText() {
  let passages = [];

  return {
    remember({ text, value }) {
      if (passages[0]?.text !== text)
        passages = [{ text, value }, ...passages.slice(0, REMEMBERED)];
    },

    restoreTabs(pasted) {
      if (!pasted.includes(toDisplay('\t'))) return pasted;
      for (const { text, value } of passages) {
        const at = value.indexOf(pasted);
        if (at < 0) continue;
        const original = text.slice(textOffset(text, at), textOffset(text, at + pasted.length));
        if (toDisplay(original) === pasted) return original;
      }
      return pasted;
    },
  };
}
