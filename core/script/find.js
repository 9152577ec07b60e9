import { UserError } from '../errors.js';
import { isTextResource } from '../files/kinds.js';
import { MAX_SCRIPT_BYTES } from '../limits.js';
import { createSlicer } from '../slicer.js';
import { mapOffset } from './editing/line-commands.js';
import { caretAt } from './editing/typing.js';
import { isNameCharacter, lineEndAt } from './tokenize.js';

export const MAX_RESULTS = 500;
const SEARCHED_KINDS = ['script', 'shader', 'text'];
const CONTEXT_BEFORE = 30;
const EXCERPT_LENGTH = 140;

/** Where `query` stands in `text`, as `[{ start, end }]`. It is plain text, never a pattern. */
export function findMatches(text, { query, matchCase, wholeWord }, limit = Infinity) {
  if (query === '') return [];
  const pattern = new RegExp(query.replace(/[\\^$.*+?()[\]{}|]/g, '\\$&'), matchCase ? 'g' : 'gi');
  const isInWord = (offset) => isNameCharacter(text.charCodeAt(offset));
  const matches = [];
  for (
    let found = pattern.exec(text);
    found && matches.length < limit;
    found = pattern.exec(text)
  ) {
    const [start, end] = [found.index, pattern.lastIndex];
    if (!wholeWord || !(isInWord(start - 1) || isInWord(end))) matches.push({ start, end });
  }
  return matches;
}

/** The match after (1) or before (-1) the selection, or the first from its start on (0). It wraps. */
export function nextMatch(matches, { start, end }, direction) {
  if (direction < 0) return matches.findLast((match) => match.start < start) ?? matches.at(-1);
  return matches.find((match) => match.start >= (direction > 0 ? end : start)) ?? matches[0];
}

/** An editor command that puts `insert` in the place of each match. */
export function replaceMatches(_editor, matches, insert) {
  if (matches.length === 0) return null;
  const edits = matches.map(({ start, end }) => ({ from: start, to: end, insert }));
  return { edits, selection: caretAt(mapOffset(matches[0].end, edits.slice(0, 1))) };
}

/** One result for each line that holds a match. */
function resultsIn(path, text, search) {
  const results = [];
  let [line, lineStart] = [1, 0];
  for (const { start } of findMatches(text, search)) {
    for (let end = lineEndAt(text, lineStart); end < start; end = lineEndAt(text, lineStart)) {
      [line, lineStart] = [line + 1, end + 1];
    }
    if (results.at(-1)?.line === line) continue;
    const from = Math.max(lineStart, start - CONTEXT_BEFORE);
    const excerpt = text.slice(from, Math.min(lineEndAt(text, from), from + EXCERPT_LENGTH)).trim();
    results.push({ path, line, excerpt: from > lineStart ? `…${excerpt}` : excerpt });
    if (results.length === MAX_RESULTS) break;
  }
  return results;
}

/**
 * Searches the project's text files, scripts first and unsaved edits included. Gives
 * `{ results: [{ path, line, excerpt }], skipped }`: `skipped` counts files too large or not UTF-8.
 */
export async function searchProject({ catalog, documents, files }, search, signal) {
  await catalog.whenReady();
  const entries = [...catalog.store.getState().entries.values()];
  const searched = [
    ...SEARCHED_KINDS.flatMap((kind) => entries.filter((entry) => entry.kind === kind)),
    ...entries.filter(({ path }) => isTextResource(path)),
  ];
  const byPath = new Map();
  let [count, skipped] = [0, 0];

  async function read({ path, sizeBytes }) {
    if (sizeBytes > MAX_SCRIPT_BYTES) return null;
    try {
      return documents.text(path) ?? (await files.readText(path));
    } catch (error) {
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  await createSlicer().eachAsync(searched, async (entry) => {
    if (signal?.aborted || count >= MAX_RESULTS) return;
    const text = await read(entry);
    if (text === null) skipped++;
    byPath.set(entry.path, resultsIn(entry.path, text ?? '', search));
    count += byPath.get(entry.path).length;
  });
  const results = searched.flatMap(({ path }) => byPath.get(path) ?? []);
  return { results: results.slice(0, MAX_RESULTS), skipped };
}
