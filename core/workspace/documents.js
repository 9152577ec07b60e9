import { createStore } from 'zustand/vanilla';
import { changedSections } from '../formats/document.js';
import { sectionText } from '../formats/section.js';
import { createDocumentDisk, isDirty, newEntry } from './document-disk.js';
import { fileOf, splitBuiltIn, textOf, withText } from './document-text.js';
import { recorded, remapped, sharing, stepped } from './history.js';

const MERGE_WINDOW_MS = 1000;

function sameText(a, b) {
  if (!a.sections || !b.sections) return a.text === b.text;
  const { before, after } = changedSections(a, b);
  const same = (section, index) => sectionText(section) === sectionText(after[index]);
  return before.length === after.length && before.every(same);
}

const withCaret = (focus, id, caret) => ({ ...focus, carets: { ...focus.carets, [id]: caret } });

/**
 * The open files of a project, each with its history. `store` is `{ entries, revision }`; the
 * revision counts changes to documents, and not to selections.
 */
export function createDocuments(workspace, now = Date.now) {
  const store = createStore(() => ({ entries: new Map(), revision: 0 }));
  const entries = () => store.getState().entries;
  const entryOf = (path) => (path ? entries().get(fileOf(path)) : undefined);
  let gesture = null;
  let isInStep = false;

  function publish(next, edited = true) {
    store.setState(({ revision }) => ({ entries: next, revision: revision + Number(edited) }));
  }

  /** Merges fields into one entry, or removes it when `change` gives null. */
  function update(path, change) {
    const old = entries().get(path);
    const fields = change(old);
    const next = new Map(entries());
    if (fields) next.set(path, { ...old, ...fields });
    else next.delete(path);
    publish(next, next.get(path)?.document !== old?.document);
  }

  function transactionFor(paths, { label, mergeKey, mergeWindow = MERGE_WINDOW_MS, amends }) {
    const open = gesture ?? entryOf(amends)?.past.at(-1).transaction;
    if (open) return Object.assign(open, { paths: [...new Set([...open.paths, ...paths])] });
    const entry = entryOf(paths[0]);
    const last = entry.past.at(-1)?.transaction;
    const merges =
      mergeKey !== undefined &&
      last?.mergeKey === mergeKey &&
      now() - last.at <= mergeWindow &&
      String(last.paths) === String(paths) &&
      entry.future.length === 0 &&
      isDirty(entry);
    return Object.assign(merges ? last : { label, paths, mergeKey }, { at: now() });
  }

  function apply(changes, options, refocus) {
    const paths = Object.keys(changes).filter((path) => changes[path] !== entryOf(path).document);
    if (paths.length === 0) return;
    const transaction = transactionFor(paths, options);
    const next = new Map(entries());
    for (const path of paths) next.set(path, recorded(next.get(path), changes[path], transaction));
    for (const path of transaction.paths.filter(entryOf)) {
      next.set(path, sharing(next.get(path), transaction));
    }
    const [first] = Object.keys(changes);
    next.set(first, { ...next.get(first), focus: refocus(next.get(first).focus) });
    publish(next);
  }

  /** Until it ends, all edits show at once and make one undo step. */
  function startGesture(label) {
    const own = { label, paths: [] };
    const before = entries();
    gesture = own;
    const end = (rollsBack) => {
      if (gesture !== own) return;
      gesture = null;
      const [first] = own.paths;
      if (entryOf(first)?.past.at(-1)?.transaction !== own || !rollsBack()) return;
      const next = stepped(entries(), first, 'past');
      for (const path of own.paths) {
        const { past = [], future = [] } = before.get(path) ?? {};
        next.set(path, { ...next.get(path), past, future });
      }
      publish(next);
    };
    const unchanged = ({ past, document }) => sameText(past.at(-1).document, document);
    return {
      finish: () => end(() => own.paths.map(entryOf).every(unchanged)),
      cancel: () => end(() => true),
    };
  }

  /** Makes one undo step of all that `edits` commits, or none if it throws. Calls may nest. */
  function inOneStep(label, edits) {
    if (isInStep) return edits();
    // A drag that is under way ends here, or its cancel would take these edits along.
    const { finish, cancel } = startGesture(label);
    isInStep = true;
    try {
      const result = edits();
      finish();
      return result;
    } finally {
      isInStep = false;
      cancel();
    }
  }

  function step(path, from) {
    gesture = null;
    const next = stepped(entries(), fileOf(path), from);
    if (next !== entries()) publish(next);
  }

  return {
    store,
    startGesture,
    inOneStep,
    ...createDocumentDisk(workspace, { entries, update }),

    get: (path) => entryOf(path)?.document,
    text: (path) => entryOf(path) && textOf(entryOf(path).document, splitBuiltIn(path)[1]),
    isDirty: (path) => !!entryOf(path) && isDirty(entryOf(path)),
    canUndo: (path) => entryOf(path)?.past.length > 0,
    canRedo: (path) => entryOf(path)?.future.length > 0,
    undo: (path) => step(path, 'past'),
    redo: (path) => step(path, 'future'),

    /**
     * The one door for edits. `changes` maps loaded paths to their next documents, and `selection`
     * is for the first of them. Quick edits with the same `mergeKey` make one undo step, and
     * one that `amends` a path joins the last step of that file.
     */
    commit({ changes, selection, ...options }) {
      apply(changes, options, (focus) => (selection ? { ...focus, selection } : focus));
    },

    setText(path, text, { caret, ...options } = {}) {
      const [file, id] = splitBuiltIn(path);
      const changes = { [file]: withText(entryOf(file).document, path, text) };
      const refocus = (focus) => (caret ? withCaret(focus, id, caret) : focus);
      apply(changes, { label: 'Edit text', ...options }, refocus);
    },

    selectionOf: (path) => entryOf(path)?.focus.selection,
    select: (path, selection) => update(path, ({ focus }) => ({ focus: { ...focus, selection } })),
    caretOf: (path) => entryOf(path)?.focus.carets[splitBuiltIn(path)[1]],
    setCaret(path, caret) {
      const [file, id] = splitBuiltIn(path);
      if (entryOf(file)) update(file, ({ focus }) => ({ focus: withCaret(focus, id, caret) }));
    },

    /** Brings back journalled edits, `[{ path, text, stamp }]`, as one unsaved transaction. */
    recover(edits) {
      const lacking = edits.flatMap(({ path, text, stamp }) => {
        const entry = entryOf(path) ?? newEntry({ format: 'text', text: '' }, null);
        const document = withText(entry.document, path, text);
        return document === entry.document ? [] : { path, entry, document, stamp };
      });
      const transaction = { label: 'Recover edits', paths: lacking.map(({ path }) => path) };
      for (const { path, entry, document, stamp } of lacking) {
        const conflict = stamp === entry.stamp ? null : entry.stamp ? 'changed' : 'deleted';
        update(path, () => ({ ...recorded(entry, document, transaction), conflict }));
      }
    },

    /** After files moved. `mapDocument(document, oldPath)` rewrites the references in one. */
    remap(mapPath, mapDocument) {
      gesture = null;
      publish(remapped(entries(), (path) => mapPath(path), mapDocument));
    },

    /** Drops a deleted file's document, and gives a function that puts it back. */
    forget(path) {
      const entry = entryOf(path) ?? null;
      update(path, () => null);
      return () => update(path, () => entry);
    },
  };
}
