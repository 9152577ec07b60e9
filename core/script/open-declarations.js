import { createSlicer } from '../slicer.js';
import { declarationSteps, readDeclarations } from './declarations.js';

/** What each loaded script declares. Completion and the inspector share one reading of a text. */
export function createOpenDeclarations(documents) {
  const known = new Map();
  const textAt = (path) => documents.text(path) ?? '';

  function at(path) {
    const text = textAt(path);
    if (known.get(path)?.text !== text) known.set(path, { text, found: readDeclarations(text) });
    return known.get(path).found;
  }

  return {
    at,
    /** As of the last reading, which may be some keys behind. */
    recent: (path) => known.get(path)?.found ?? at(path),

    /** Reads a changed script in slices, so that `at` finds it done. */
    async readAhead(path) {
      const text = textAt(path);
      if (known.get(path)?.text === text) return;
      const found = await createSlicer().finish(declarationSteps(text));
      if (textAt(path) === text) known.set(path, { text, found });
    },
  };
}
