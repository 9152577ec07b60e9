import { z } from 'zod';
import { printDocument } from '../formats/document.js';
import { privateFolderOf } from '../projects/project-data.js';
import { decodeText } from '../projects/project-files.js';
import { fileName } from '../projects/res-paths.js';
import { createInTurn } from '../in-turn.js';
import { isDirty } from './document-disk.js';

const VERSION = 1;
const DELAY_MS = 600;

const Journal = z.object({ version: z.literal(VERSION), edits: z.array(z.unknown()) });
const Edit = z.object({
  path: z.string().startsWith('res://'),
  text: z.string(),
  stamp: z.string().nullable(),
  linked: z.array(z.string()),
});

export const journalPath = (projectId) => `${privateFolderOf(projectId)}/journal.json`;

/** Keeps unsaved edits on disk, because the engine shares our process and may end it. */
export function createJournal(workspace) {
  const { documents, project, services } = workspace;
  const { files } = services;
  const path = journalPath(project.id);
  const inTurn = createInTurn();
  let written = [];
  let timer = null;
  let unsubscribe = null;

  async function write() {
    const unsaved = [...documents.store.getState().entries].filter(([, entry]) => isDirty(entry));
    const state = unsaved.flatMap(([file, entry]) => [file, entry.document, entry.stamp]);
    if (written?.length === state.length && state.every((item, i) => item === written[i])) return;
    const edits = unsaved.map(([file, { document, stamp }]) => {
      return {
        path: file,
        text: printDocument(document),
        stamp,
        linked: documents.unsavedWith(file),
      };
    });
    if (edits.length) await files.write(path, JSON.stringify({ version: VERSION, edits }));
    else await files.remove(path);
    written = state;
  }

  /** Gives false, and says why, if the edits are in memory only. */
  function flush() {
    clearTimeout(timer);
    timer = null;
    return inTurn(write).then(
      () => true,
      (error) => {
        workspace.notify(`Unsaved edits could not be backed up: ${error.message}`);
        return false;
      },
    );
  }

  async function load(stored) {
    const edit = Edit.parse(stored);
    if (await workspace.files.stat(edit.path)) await documents.load(edit.path);
    return edit;
  }

  async function recoverAll() {
    const { edits } = Journal.parse(JSON.parse(decodeText(await files.readBytes(path), path)));
    const results = await Promise.allSettled(edits.map(load));
    const waiting = new Set(results.flatMap((result) => result.value ?? []));
    for (const first of waiting) {
      const goesAlong = (edit) => edit === first || first.linked.includes(edit.path);
      documents.recover([...waiting].filter((edit) => goesAlong(edit) && waiting.delete(edit)));
    }
    const failed = results.find((result) => result.status === 'rejected');
    if (failed) throw failed.reason;
  }

  return {
    flush,

    /** Brings back what the last run left unsaved, then follows the documents. */
    async open() {
      if (await files.stat(path)) {
        written = null;
        await recoverAll().catch(async () => {
          workspace.notify('Some unsaved edits from last time were damaged and did not come back.');
          await files.move(path, `${path}.damaged-${Date.now()}`);
        });
        const names = documents.dirtyPaths().map(fileName).join(', ');
        if (names) workspace.notify(`Unsaved edits came back: ${names}`);
        await flush();
      }
      unsubscribe = documents.store.subscribe(() => (timer ??= setTimeout(flush, DELAY_MS)));
    },

    dispose() {
      unsubscribe?.();
      return flush();
    },
  };
}
