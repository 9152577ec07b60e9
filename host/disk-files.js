import { randomUUID } from 'node:crypto';
import {
  closeSync,
  existsSync,
  lstatSync,
  mkdirSync,
  openSync,
  readdirSync,
  readSync,
  realpathSync,
  statSync,
} from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import {
  draftName,
  FOLDER_FACTS,
  isDraft,
  isRespelling,
  outsideError,
  refuseNesting,
  splitAppPath,
} from '../core/adapters/app-paths.js';
import { fileError } from '../core/adapters/file-errors.js';
import { UserError } from '../core/errors.js';
import { createInTurn } from '../core/in-turn.js';

function describe(file) {
  const stats = statSync(file, { throwIfNoEntry: false });
  if (stats?.isDirectory()) return FOLDER_FACTS;
  return stats?.isFile() ? { isFolder: false, size: stats.size, modifiedAt: stats.mtimeMs } : null;
}

/** Turns the system's errors into ones that name the app path, which is the first argument. */
const explained =
  (operation) =>
  async (appPath, ...rest) => {
    try {
      return await operation(appPath, ...rest);
    } catch (error) {
      throw error instanceof UserError ? error : fileError(error.code, appPath, error);
    }
  };

/** Has `fill` make a draft, which then takes the place of `target` in one step. */
async function replace(target, fill) {
  const draft = path.join(path.dirname(target), draftName(randomUUID()));
  try {
    await fill(draft);
    await fs.rename(draft, target);
  } catch (error) {
    await fs.rm(draft, { recursive: true, force: true });
    throw error;
  }
}

/** The files adapter on this computer's disk. `folders` is `{ Projects, Private, Cache }`. */
export function createDiskFiles(folders) {
  const inTurn = createInTurn();
  const roots = {};
  for (const [name, folder] of Object.entries(folders)) {
    mkdirSync(folder, { recursive: true });
    roots[name] = realpathSync.native(folder);
  }

  /** Whether `file`, with its links followed, is within `root`. A broken link is not. */
  function staysWithin(file, root) {
    if (existsSync(file)) return (realpathSync.native(file) + path.sep).startsWith(root + path.sep);
    if (file === root) return true;
    const parent = path.dirname(file);
    const isBrokenLink =
      existsSync(parent + path.sep) && lstatSync(file, { throwIfNoEntry: false });
    return !isBrokenLink && staysWithin(parent, root);
  }

  function locate(appPath) {
    const [root, ...names] = splitAppPath(appPath);
    const file = path.join(roots[root], ...names);
    if (!staysWithin(file, roots[root])) throw outsideError(appPath);
    return file;
  }

  function locateNew(appPath) {
    const file = locate(appPath);
    makeFolders(path.dirname(file), appPath);
    return file;
  }

  function makeFolders(folder, appPath) {
    if (describe(folder)?.isFolder === false) throw fileError('ENOTDIR', appPath);
    mkdirSync(folder, { recursive: true });
  }

  function locatePair(from, to, mayRespell) {
    const [source, target] = [locate(from), locate(to)];
    refuseNesting(from, to);
    if (!existsSync(source)) throw fileError('ENOENT', from);
    if (existsSync(target)) {
      const isSource = isRespelling(from, to) && statSync(source).ino === statSync(target).ino;
      if (!(mayRespell && isSource)) throw fileError('EEXIST', to);
    }
    return [source, locateNew(to)];
  }

  // Most reads are small, and a trip through the thread pool takes longer than they do.
  function readBytes(appPath, { offset = 0, length = Infinity } = {}) {
    const file = locate(appPath);
    const facts = describe(file);
    if (!facts || facts.isFolder) throw fileError(facts ? 'EISDIR' : 'ENOENT', appPath);
    const bytes = new Uint8Array(Math.max(0, Math.min(length, facts.size - offset)));
    const handle = openSync(file);
    try {
      return bytes.subarray(0, readSync(handle, bytes, 0, bytes.length, offset));
    } finally {
      closeSync(handle);
    }
  }

  async function write(appPath, data) {
    const file = locateNew(appPath);
    const old = statSync(file, { throwIfNoEntry: false });
    // A cache can be made again, so it does not wait for the disk.
    const options = { mode: old?.mode, flush: !appPath.startsWith('Cache/') };
    await replace(old ? realpathSync(file) : file, (draft) => fs.writeFile(draft, data, options));
  }

  // A link to a folder could make a walk endless, so only links to files within the root show.
  function list(appPath) {
    const folder = locate(appPath);
    const root = roots[splitAppPath(appPath)[0]];
    return readdirSync(folder, { withFileTypes: true }).flatMap((entry) => {
      const file = path.join(folder, entry.name);
      const isLink = entry.isSymbolicLink();
      if (isDraft(entry.name) || (isLink && !staysWithin(file, root))) return [];
      const facts = describe(file);
      return facts && !(isLink && facts.isFolder) ? { name: entry.name, ...facts } : [];
    });
  }

  async function copyTree(appPath, target) {
    const source = locate(appPath);
    if (!describe(source).isFolder) return fs.copyFile(source, target);
    await fs.mkdir(target);
    for (const { name } of list(appPath)) {
      await copyTree(`${appPath}/${name}`, path.join(target, name));
    }
  }

  async function move(from, to) {
    const [source, target] = locatePair(from, to, true);
    try {
      await fs.rename(source, target);
    } catch (error) {
      if (error.code !== 'EXDEV') throw error;
      // Projects may be on another disk than the other roots.
      const exactly = { recursive: true, preserveTimestamps: true, verbatimSymlinks: true };
      await replace(target, (draft) => fs.cp(source, draft, exactly));
      await fs.rm(source, { recursive: true });
    }
  }

  return {
    readBytes: explained(readBytes),
    write: explained((appPath, data) => inTurn(() => write(appPath, data))),
    append: explained((appPath, data) => inTurn(() => fs.appendFile(locateNew(appPath), data))),
    list: explained(list),
    stat: explained((appPath) => {
      const file = locate(appPath);
      return existsSync(file) ? describe(file) : null;
    }),
    makeFolder: explained((appPath) => makeFolders(locate(appPath), appPath)),
    move: explained(move),
    copy: explained((from, to) =>
      replace(locatePair(from, to)[1], (draft) => copyTree(from, draft)),
    ),
    remove: explained((appPath) => fs.rm(locate(appPath), { recursive: true, force: true })),
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(roots.Projects);
      return bavail * bsize;
    },
    enginePath: (appPath) => locate(appPath).replaceAll(path.sep, '/'),
    uri: (appPath) => pathToFileURL(locate(appPath)).href,
  };
}
