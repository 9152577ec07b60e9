import { z } from 'zod';
import { UserError } from '../errors.js';
import { isPastKeeping } from '../limits.js';
import { namesIn, privateFolderOf } from '../projects/project-data.js';
import { fileName, folderOf, isWithin, ROOT } from '../projects/res-paths.js';
import { looseText } from './bytes.js';
import { filesOf, sizeOfAll, withSidecars } from './groups.js';
import { strayMoves } from './move.js';
import { clashOf } from './names.js';

const VERSION = 1;

// `paths` is what the user deleted. `parts` adds the sidecars, and part n lies under the name n.
const NOTE = z.object({
  version: z.literal(VERSION),
  deletedAt: z.number(),
  sizeBytes: z.number(),
  paths: z.array(z.string().startsWith(ROOT)),
  parts: z.array(z.string().startsWith(ROOT)),
});

/** Deleted files wait here, out of the project, until they are restored or grow old. */
export function createTrash(workspace, change) {
  const { catalog, documents, tabs, project } = workspace;
  const { files } = workspace.services;
  const folder = `${privateFolderOf(project.id)}/trash`;
  // By deletion: what brings back the documents and tabs that this session had open.
  const reopeners = new Map();

  function closeDocuments(parts) {
    const { scenes, texts } = tabs.store.getState();
    const open = [...documents.store.getState().entries.keys()];
    return open
      .filter((path) => parts.some((part) => isWithin(path, part)))
      .map((path) => {
        tabs.close(path);
        const putBack = documents.forget(path);
        return () => {
          const { mode } = tabs.store.getState();
          putBack();
          if (scenes.includes(path)) tabs.showScene(path);
          if (texts.includes(path)) tabs.showText(path);
          tabs.setMode(mode);
        };
      });
  }

  async function read(id) {
    try {
      const text = looseText(await files.readBytes(`${folder}/${id}/note.json`));
      return [{ ...NOTE.parse(JSON.parse(text)), id }];
    } catch (error) {
      console.warn(`The deleted files in ${folder}/${id} cannot be listed: ${error.message}`);
      return [];
    }
  }

  /** `[{ id, paths, deletedAt, sizeBytes }]`, the newest first. */
  async function list() {
    const notes = await Promise.all((await namesIn(files, folder)).map(read));
    return notes.flat().sort((a, b) => b.deletedAt - a.deletedAt);
  }

  /** `{ id, moves }`, where making the moves is the deletion. */
  async function plan(paths, parts = paths) {
    const id = workspace.services.newId();
    const sizeBytes = sizeOfAll(parts.flatMap((part) => filesOf(catalog, part)));
    const note = { version: VERSION, deletedAt: Date.now(), sizeBytes, paths, parts };
    const staged = change.scratch();
    await files.write(`${staged}/note.json`, JSON.stringify(note));
    const moves = parts.map((part, index) => [part, `${folder}/${id}/${index}`]);
    return { id, moves: [[staged, `${folder}/${id}`], ...moves] };
  }

  return {
    list,
    plan,
    empty: () => files.remove(folder),

    async dropOld() {
      for (const { id, deletedAt } of await list()) {
        if (isPastKeeping(deletedAt)) await files.remove(`${folder}/${id}`);
      }
    },

    async put(paths) {
      const pairs = paths.map((path) => [path, path]);
      const group = withSidecars(catalog, pairs).map(([path]) => path);
      const { id, moves } = await plan(paths, group.filter(catalog.item));
      await documents.inTurn(async () => {
        await change.apply({ moves });
        reopeners.set(id, closeDocuments(group));
      });
      await catalog.refresh();
      await workspace.journal.flush();
      return id;
    },

    async restore(id) {
      const [note] = await read(id);
      if (!note) throw new UserError('These files are no longer among the recently deleted.');
      const clash = note.paths.find((path) => clashOf(catalog, folderOf(path), fileName(path)));
      if (clash) throw new UserError(`There is a new ${clash}. Rename it, then restore again.`);
      const moves = note.parts.map((part, index) => [`${folder}/${id}/${index}`, part]);
      const emptied = [`${folder}/${id}`, change.scratch()];
      await change.apply({ moves: [...strayMoves(catalog, change, moves), ...moves, emptied] });
      reopeners.get(id)?.forEach((reopen) => reopen());
      reopeners.delete(id);
      await catalog.refresh(note.parts);
      await documents.checkDisk();
      return note.paths;
    },
  };
}
