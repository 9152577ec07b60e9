import { z } from 'zod';
import { isRespelling, parentOf } from '../adapters/app-paths.js';
import { privateFolderOf } from '../projects/project-data.js';
import { fileName, ROOT } from '../projects/res-paths.js';
import { journalPath } from '../workspace/journal.js';
import { joinBytes, looseText, sameBytes, toBytes } from './bytes.js';
import { composed } from './composed.js';

const VERSION = 1;

const PLAN = z.object({
  version: z.literal(VERSION),
  writes: z.array(z.object({ path: z.string().startsWith(ROOT), size: z.int().nonnegative() })),
  moves: z.array(z.tuple([z.string(), z.string()])),
});

/**
 * Changes many files whole or not at all. Before anything is touched, a private folder gets the
 * plan and each file's old content. The change stands once `finish` has removed the plan; until
 * then `takeBack` undoes whatever part was done, in this session or after a kill in the next.
 */
export function createDiskChange({ services, project, files: projectFiles }) {
  const { files } = services;
  const folder = `${privateFolderOf(project.id)}/change`;
  const planPath = `${folder}/plan.json`;
  const edits = { path: journalPath(project.id), backup: `${folder}/journal.json` };
  const backupOf = (index) => `${folder}/old/${index}`;
  const at = (path) => (path.startsWith(ROOT) ? projectFiles.appPath(path) : path);
  let isHalfDone = false;
  let scratchCount = 0;

  async function wasMoved(from, to) {
    if (!(await files.stat(to))) return false;
    if (!isRespelling(from, to)) return !(await files.stat(from));
    // A disk that is blind to case finds both names, so only its listing tells.
    const listed = await files.list(parentOf(to));
    return !listed.some(({ name }) => composed(name) === composed(fileName(from)));
  }

  async function putBack(backup, target) {
    try {
      await files.write(target, await files.readBytes(backup));
    } catch (error) {
      if (error.code !== 'ENOSPC') throw error;
      // Renaming needs no room.
      await files.remove(target);
      await files.move(backup, target);
    }
  }

  async function undo({ writes, moves }) {
    for (const [from, to] of moves.map((pair) => pair.map(at)).reverse()) {
      if (await wasMoved(from, to)) await files.move(to, from);
    }
    const contents = await files.readBytes(`${folder}/new`);
    const restored = [];
    let offset = 0;
    for (const [index, { path, size }] of writes.entries()) {
      const ours = contents.subarray(offset, (offset += size));
      const now = (await files.stat(at(path))) && (await files.readBytes(at(path)));
      // Any other content is the old one still, or an edit made outside since the kill.
      const isOurs = !now || sameBytes(now, ours);
      if (!isOurs || !(await files.stat(backupOf(index)))) continue;
      await putBack(backupOf(index), at(path));
      restored.push(path);
    }
    return restored;
  }

  async function finish() {
    if (isHalfDone) return;
    await files.remove(planPath);
    await files.remove(folder);
  }

  return {
    finish,

    /** A fresh private path, for a file on its way in or out. It lasts until `finish`. */
    scratch: () => `${folder}/scratch/${++scratchCount}`,

    /** Replaces the content of `writes`, `[{ path, data }]`, and then makes `moves`, `[from, to]`. */
    async apply({ writes = [], moves }) {
      const contents = writes.map(({ data }) => toBytes(data));
      const sized = writes.map(({ path }, index) => ({ path, size: contents[index].length }));
      const plan = { version: VERSION, writes: sized, moves };
      for (const [index, { path }] of writes.entries()) await files.copy(at(path), backupOf(index));
      if (await files.stat(edits.path)) await files.copy(edits.path, edits.backup);
      await files.write(`${folder}/new`, joinBytes(contents));
      await files.write(planPath, JSON.stringify(plan));
      try {
        for (const [index, { path }] of writes.entries())
          await files.write(at(path), contents[index]);
        for (const [from, to] of moves) await files.move(at(from), at(to));
      } catch (error) {
        isHalfDone = true;
        await undo(plan);
        isHalfDone = false;
        throw error;
      }
    },

    /**
     * Undoes a change that never finished, and gives the paths whose content it put back, or
     * null if there was none. `withEdits` also brings back the unsaved edits as they were then.
     */
    async takeBack({ withEdits } = {}) {
      if (!(await files.stat(folder))) return null;
      let plan = null;
      if (await files.stat(planPath)) {
        const text = looseText(await files.readBytes(planPath));
        try {
          plan = PLAN.parse(JSON.parse(text));
        } catch (error) {
          console.warn(`The plan of an unfinished change is damaged: ${error.message}`);
          await files.move(folder, `${folder}-damaged-${Date.now()}`);
        }
      }
      const restored = plan && (await undo(plan));
      if (plan && withEdits && (await files.stat(edits.backup))) {
        await putBack(edits.backup, edits.path);
      }
      isHalfDone = false;
      await finish();
      return restored;
    },
  };
}
