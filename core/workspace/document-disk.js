import { UserError } from '../errors.js';
import { documentFromText, printDocument } from '../formats/document.js';
import { MAX_SCENE_BYTES, MIB } from '../limits.js';
import { fileName } from '../projects/res-paths.js';
import { createInTurn } from '../in-turn.js';
import { fileOf, reparsed } from './document-text.js';
import { recorded } from './history.js';

export const isDirty = (entry) => entry.document !== entry.saved;

export const stampOf = (stat) => (stat ? `${stat.size}@${stat.modifiedAt}` : null);

// `shared` lists the unsaved transactions that changed other files too. `conflict` is 'changed'
// or 'deleted' while the disk and the unsaved edits disagree.
export const newEntry = (document, stamp) => ({
  document,
  saved: document,
  stamp,
  focus: { selection: [], carets: {} },
  past: [],
  future: [],
  shared: [],
  conflict: null,
});

const inOneOnly = (a, b) => [...a, ...b].filter((item) => a.includes(item) !== b.includes(item));

/** The part of the documents service that reads and writes the project's files. */
export function createDocumentDisk(workspace, { entries, update }) {
  const { files } = workspace;
  const inTurn = createInTurn();
  const loading = new Map();

  async function read(path) {
    const stat = await files.stat(path);
    if (!stat) throw new UserError(`${path} is missing.`);
    if (stat.size > MAX_SCENE_BYTES) {
      throw new UserError(`${path} is over the limit of ${MAX_SCENE_BYTES / MIB} MiB for text.`);
    }
    return { text: await files.readText(path), stamp: stampOf(stat) };
  }

  async function load(anyPath) {
    const path = fileOf(anyPath);
    if (!entries().has(path)) {
      if (!loading.has(path))
        loading.set(
          path,
          read(path).finally(() => loading.delete(path)),
        );
      const { text, stamp } = await loading.get(path);
      if (!entries().has(path)) update(path, () => newEntry(documentFromText(text, path), stamp));
    }
    return entries().get(path).document;
  }

  /** Shows `saved` as a step of its own, so that Undo brings back what was there. */
  function showSaved(path, saved, transaction = { label: 'Reload', paths: [path] }) {
    update(path, (entry) => ({
      ...recorded(entry, saved, transaction),
      saved,
      shared: [],
      conflict: null,
    }));
  }

  async function reload(path) {
    const { text, stamp } = await read(path);
    showSaved(path, reparsed(entries().get(path).document, text, path));
    update(path, () => ({ stamp }));
  }

  async function compare(path) {
    const stamp = stampOf(await files.stat(path));
    if (!entries().has(path) || stamp === entries().get(path).stamp) return;
    // A file that can no longer be read has changed, but gives nothing to show.
    const disk = stamp && (await read(path).catch((error) => ({ error })));
    const entry = entries().get(path);
    if (!entry) return;
    if (!disk) {
      update(path, () => ({ conflict: isDirty(entry) ? 'deleted' : null }));
    } else if (disk.text === printDocument(entry.document)) {
      update(path, () => ({
        saved: entry.document,
        stamp: disk.stamp,
        shared: [],
        conflict: null,
      }));
    } else if (entry.saved && disk.text === printDocument(entry.saved)) {
      update(path, () => ({ stamp: disk.stamp, conflict: null }));
    } else if (isDirty(entry)) {
      update(path, () => ({ conflict: 'changed' }));
    } else if (disk.error) {
      workspace.notify(disk.error.message);
    } else {
      showSaved(path, reparsed(entry.document, disk.text, path));
      update(path, () => ({ stamp: disk.stamp }));
    }
  }

  async function write(path, document) {
    try {
      await files.write(path, printDocument(document));
    } catch (cause) {
      throw new UserError(`${fileName(path)} could not be saved: ${cause.message}`, { cause });
    }
    return stampOf(await files.stat(path));
  }

  async function saveFiles(paths) {
    await Promise.all(paths.map(compare));
    const blocked = new Set(paths.filter((p) => entries().get(p).conflict).flatMap(unsavedWith));
    const free = paths.filter((path) => !blocked.has(path));
    // Killed between two files of one edit, the app finds the rest of it in the journal.
    if (free.length > 1) await workspace.journal.flush();
    const start = entries();
    for (const path of free) {
      const { document, shared } = start.get(path);
      const stamp = await write(path, document);
      update(path, (now) => ({
        saved: document,
        stamp,
        // What was done meanwhile is unsaved, and so is what was undone.
        shared: inOneOnly(now.shared, shared),
      }));
    }
    await Promise.all(free.map((path) => workspace.catalog.noteWritten(path)));
    await workspace.journal.flush();
    const stuck = [...blocked].find((path) => entries().get(path).conflict);
    if (stuck) {
      const what = `${fileName(stuck)} was ${entries().get(stuck).conflict} outside the app`;
      throw new UserError(`${what}. Choose which version to keep, then save again.`);
    }
  }

  /** The unsaved files that are saved or discarded together with this one, itself included. */
  function unsavedWith(path) {
    const group = new Set([fileOf(path)]);
    for (const member of group) {
      const { shared = [] } = entries().get(member) ?? {};
      shared.flatMap(({ paths }) => paths).forEach((other) => group.add(other));
    }
    return [...group].filter((member) => entries().has(member) && isDirty(entries().get(member)));
  }

  const dirtyPaths = () => [...entries()].filter(([, e]) => isDirty(e)).map(([path]) => path);

  return {
    load,
    unsavedWith,
    dirtyPaths,
    /** Runs a task between saves. It must not wait for another call that reads or writes. */
    inTurn,
    save: (path) => inTurn(() => saveFiles(unsavedWith(path))),
    saveAll: () => inTurn(() => saveFiles(dirtyPaths())),
    reload: (path) => inTurn(() => reload(path)),

    /** Reloads clean documents that changed on disk, and marks edited ones as in conflict. */
    checkDisk: () => inTurn(() => Promise.all([...entries().keys()].map(compare))),

    /** Ends a conflict in favour of the edits. The disk's version is one Undo away. */
    keepEdits: (path) =>
      inTurn(async () => {
        const [{ value: disk }] = await Promise.allSettled([read(path)]);
        // A file that is gone, or is no longer text, leaves no version to go back to.
        const stamp = disk?.stamp ?? stampOf(await files.stat(path));
        update(path, (entry) => {
          const saved = disk ? reparsed(entry.document, disk.text, path) : null;
          const step = (from, to, label) => recorded(from, to, { label, paths: [path] });
          const kept = saved && step(step(entry, saved, 'Reload'), entry.document, 'Keep edits');
          return { ...kept, saved, stamp, conflict: null };
        });
      }),

    /** Writes a new file and opens its document. */
    create: (path, text) =>
      inTurn(async () => {
        if (await files.stat(path)) throw new UserError(`${fileName(path)} already exists.`);
        const document = documentFromText(text, path);
        const stamp = await write(path, document);
        update(path, () => newEntry(document, stamp));
        await workspace.catalog.noteWritten(path);
        return document;
      }),

    /** Goes back to what is saved, in the file and in those that share its edits. */
    discard: (anyPath) =>
      inTurn(() => {
        const transaction = { label: 'Discard changes', paths: unsavedWith(anyPath) };
        for (const path of transaction.paths) {
          const { saved } = entries().get(path);
          if (saved) showSaved(path, saved, transaction);
          else update(path, () => null);
        }
      }),
  };
}
