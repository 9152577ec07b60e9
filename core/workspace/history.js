// Pure steps on a Map from path to entry. An entry is `{ document, focus, past, future, … }`,
// and a step is `{ document, focus, transaction }`: what the entry was on its other side.
// The steps of one edit share one transaction, `{ label, paths, mergeKey, at }`.
import { UserError } from '../errors.js';
import { HISTORY_STEPS } from '../limits.js';
import { fileName } from '../projects/res-paths.js';

const stepOf = ({ document, focus }, transaction) => ({ document, focus, transaction });

/** The entry, noting that it has an unsaved part in a transaction. */
export const sharing = (entry, transaction) =>
  transaction.paths.length > 1 && !entry.shared.includes(transaction)
    ? { ...entry, shared: [...entry.shared, transaction] }
    : entry;

/** Stepping over an unsaved transaction leaves nothing of it to save; over a saved one, all of it. */
const sharedAfterStep = (entry, transaction) =>
  entry.shared.includes(transaction)
    ? entry.shared.filter((other) => other !== transaction)
    : sharing(entry, transaction).shared;

/** The entry after an edit. Another edit of the same transaction joins its step. */
export function recorded(entry, document, transaction) {
  const joins = entry.past.at(-1)?.transaction === transaction;
  const past = joins
    ? entry.past
    : [...entry.past.slice(1 - HISTORY_STEPS), stepOf(entry, transaction)];
  return { ...sharing(entry, transaction), document, past, future: [] };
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
      shared: sharedAfterStep(entry, transaction),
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
  const mapTransaction = (transaction) =>
    once(transactions, transaction, (t) => ({ ...t, paths: t.paths.map(mapPath) }));
  const next = new Map();
  for (const [path, entry] of entries) {
    const documents = new Map();
    const rewrite = (document) =>
      document && once(documents, document, (d) => mapDocument(d, path));
    const mapStep = ({ document, focus, transaction }) => ({
      document: rewrite(document),
      focus,
      transaction: mapTransaction(transaction),
    });
    next.set(mapPath(path), {
      ...entry,
      document: rewrite(entry.document),
      saved: rewrite(entry.saved),
      past: entry.past.map(mapStep),
      future: entry.future.map(mapStep),
      shared: entry.shared.map(mapTransaction),
    });
  }
  return next;
}
