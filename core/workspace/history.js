// Pure steps on a Map from path to entry. An entry is `{ document, focus, past, future, … }`,
// and a step is `{ document, focus, transaction }`: what the entry was on its other side.
// The steps of one edit share one transaction, `{ label, paths, mergeKey, at }`.
import { UserError } from '../errors.js';
import { HISTORY_STEPS } from '../limits.js';
import { fileName } from '../projects/res-paths.js';

const stepOf = ({ document, focus }, transaction) => ({ document, focus, transaction });

const linkedBy = (entry, { paths }) =>
  paths.length > 1 ? [...new Set([...entry.linked, ...paths])] : entry.linked;

/** The entry after an edit. Another edit of the same transaction joins its step. */
export function recorded(entry, document, transaction) {
  const joins = entry.past.at(-1)?.transaction === transaction;
  const past = joins
    ? entry.past
    : [...entry.past.slice(1 - HISTORY_STEPS), stepOf(entry, transaction)];
  return { ...entry, document, past, future: [], linked: linkedBy(entry, transaction) };
}

function refusal({ label }, path, reachable, from) {
  const verb = from === 'past' ? 'undone' : 'redone';
  const advice = reachable ? ` That one must be ${verb} first.` : '';
  const reason = `it also changed ${fileName(path)}, which has a later edit`;
  return new UserError(`“${label}” cannot be ${verb}: ${reason}.${advice}`);
}

/** Undoes (from `past`) or redoes (from `future`) a step, in all the files that it changed. */
export function stepped(entries, path, from) {
  const to = from === 'past' ? 'future' : 'past';
  const transaction = entries.get(path)?.[from].at(-1)?.transaction;
  if (!transaction) return entries;
  const next = new Map(entries);
  for (const other of transaction.paths) {
    const entry = entries.get(other);
    // A deleted file has nothing to take back.
    if (!entry) continue;
    const step = entry[from].at(-1);
    if (step?.transaction !== transaction) {
      const reachable = entry[from].some((earlier) => earlier.transaction === transaction);
      throw refusal(transaction, other, reachable, from);
    }
    next.set(other, {
      ...entry,
      document: step.document,
      focus: step.focus,
      linked: linkedBy(entry, transaction),
      [from]: entry[from].slice(0, -1),
      [to]: [...entry[to], stepOf(entry, transaction)],
    });
  }
  return next;
}

/** The entries after files moved: each under its new path, each of its documents rewritten. */
export function remapped(entries, mapPath, mapDocument) {
  const once = (cache, key, make) => cache.get(key) ?? cache.set(key, make(key)).get(key);
  const transactions = new Map();
  const next = new Map();
  for (const [path, entry] of entries) {
    const documents = new Map();
    const rewrite = (document) =>
      document && once(documents, document, (d) => mapDocument(d, path));
    const mapStep = ({ document, focus, transaction }) => ({
      document: rewrite(document),
      focus,
      transaction: once(transactions, transaction, (t) => ({ ...t, paths: t.paths.map(mapPath) })),
    });
    next.set(mapPath(path), {
      ...entry,
      document: rewrite(entry.document),
      saved: rewrite(entry.saved),
      past: entry.past.map(mapStep),
      future: entry.future.map(mapStep),
      linked: entry.linked.map(mapPath),
    });
  }
  return next;
}
