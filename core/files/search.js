import fuzzysort from 'fuzzysort';
import { fileName, ROOT } from '../projects/res-paths.js';

export const MAX_RESULTS = 200;
const PATH_WEIGHT = 0.6;

const plain = (text) =>
  text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .toLowerCase();

const literal = (text) => text.replace(/[^\w\u0080-\uffff]/g, '\\$&');

/** A pattern for the letters of `word` in order, with anything but `stops` between them. */
const scattered = (word, stops) =>
  word
    .split('')
    .map((letter) => `[^${literal(letter)}${stops}]*${literal(letter)}`)
    .join('');

// From the likeliest to the loosest: the name is the query, starts with it, holds it, holds its
// letters; a folder holds the query; the whole path holds the letters of each word.
function patternsFor(query) {
  const words = query.split(/\s+/);
  const whole = literal(words.join(' '));
  return [
    `/${whole}(?:\\.\\w+)?`,
    `/${whole}[^/\\t]*`,
    `${whole}[^/\\t]*`,
    `/${scattered(words.join(''), '/\\t')}[^/\\t]*`,
    `${whole}[^\\t]*`,
    `\\n${words.map((word) => `(?=${scattered(word, '\\t')})`).join('')}[^\\t]*`,
  ].map((pattern) => new RegExp(`${pattern}\\t(\\d+)`, 'g'));
}

/**
 * Gives `search(query)`, the best matches among `items`, `{ path }`. Scoring every path is too slow
 * without a JIT, so patterns over one joined text make a shortlist, and only that is scored.
 */
export function createFileSearch(items) {
  const inner = ({ path }) => path.slice(ROOT.length - 1);
  let lines = null;

  function shortlist(query) {
    lines ??= plain(items.map((item, index) => `\n${inner(item)}\t${index}`).join(''));
    const found = new Set();
    const patterns = patternsFor(plain(query));
    for (const pattern of patterns) {
      // Letters strewn over folders are noise beside matching names, unless a folder was meant.
      if (pattern === patterns.at(-1) && found.size > 0 && !/[\s/]/.test(query)) break;
      for (let match; found.size < MAX_RESULTS && (match = pattern.exec(lines));) {
        found.add(items[match[1]]);
      }
    }
    return [...found];
  }

  return (typed) => {
    const query = typed.trim().replace(ROOT, '/');
    const scoreOf = (target) => fuzzysort.single(query, target)?.score ?? 0;
    return shortlist(query)
      .map((item) => ({
        item,
        score: scoreOf(fileName(item.path)) || scoreOf(inner(item)) * PATH_WEIGHT,
      }))
      .sort((a, b) => b.score - a.score)
      .map(({ item }) => item);
  };
}
