import { refuseIfCancelled, totalSize } from '../adapters/zip-rules.js';
import { UserError } from '../errors.js';
import { MAX_DEPTH } from '../limits.js';
import { nextTurn } from '../slicer.js';
import { PROJECT_FILE_NAME } from './project-summary.js';
import { depthOf, isLeftOut, requireSpace, requireWithinLimits } from './transfer-rules.js';

const COPIES_AT_ONCE = 8;

// How far to look for a project that lies too deep, only to say where it is.
const MAX_FOLDERS_SEARCHED = 200;

/** `picked` is `{ name, isFolder, list() }`; `list` gives more of the same, and picked files. */
export async function readFolderSource({ files }, picked, draft, signal) {
  async function childrenOf(folder) {
    // A phone lists synchronously, and Cancel needs a turn to be heard.
    await nextTurn();
    refuseIfCancelled(signal);
    return (await folder.list()).filter(({ name }) => !isLeftOut(name));
  }

  const found = new Map();
  const queue = [['', picked]];
  for (const [index, [root, folder]] of queue.entries()) {
    if (depthOf(root) > 1 && (found.size > 0 || index > MAX_FOLDERS_SEARCHED)) break;
    const children = await childrenOf(folder);
    if (children.some(({ name, isFolder }) => name === PROJECT_FILE_NAME && !isFolder)) {
      found.set(root, folder);
    } else {
      for (const child of children)
        if (child.isFolder) queue.push([`${root}${child.name}/`, child]);
    }
  }

  async function open(root) {
    const entries = [];
    const folders = [['', found.get(root)]];
    let bytes = 0;
    for (const [prefix, folder] of folders) {
      if (depthOf(prefix) > MAX_DEPTH) {
        throw new UserError(`Its folders are nested deeper than the limit of ${MAX_DEPTH}.`);
      }
      for (const child of await childrenOf(folder)) {
        if (child.isFolder) folders.push([`${prefix}${child.name}/`, child]);
        else entries.push({ ...child, path: prefix + child.name });
        bytes += child.size ?? 0;
      }
      requireWithinLimits(Math.max(entries.length, folders.length), bytes);
    }

    async function copy(onProgress) {
      await requireSpace(files, 'Import', bytes);
      const target = `${draft}/project`;
      for (const [prefix] of folders) await files.makeFolder(`${target}/${prefix}`.slice(0, -1));
      let done = 0;
      for (let at = 0; at < entries.length; at += COPIES_AT_ONCE) {
        refuseIfCancelled(signal);
        const batch = entries.slice(at, at + COPIES_AT_ONCE);
        const copies = batch.map((entry) => entry.copyTo(`${target}/${entry.path}`));
        // No copy may still be writing when a failure has the draft removed.
        await Promise.allSettled(copies);
        await Promise.all(copies);
        onProgress((done += totalSize(batch)) / bytes);
      }
      return target;
    }
    return { entries, copy };
  }

  return { name: picked.name, roots: [...found.keys()], open };
}
