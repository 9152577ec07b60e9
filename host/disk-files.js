import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pathToFileURL } from 'node:url';
import { UserError } from '../core/errors.js';

const describe = (stats) => ({
  isFolder: stats.isDirectory(),
  size: stats.size,
  modifiedAt: stats.mtimeMs,
});

/** The files adapter on this computer's disk. `roots` is `{ Projects, Private, Cache }`. */
export function createDiskFiles(roots) {
  function locate(appPath) {
    const [root, ...parts] = appPath.split(/[/\\]/);
    if (!Object.hasOwn(roots, root) || parts.includes('..')) {
      throw new UserError(`${appPath} is outside the app's folders.`);
    }
    return path.join(roots[root], ...parts);
  }

  async function locateNew(appPath) {
    const target = locate(appPath);
    await fs.mkdir(path.dirname(target), { recursive: true });
    return target;
  }

  async function stat(appPath) {
    try {
      return describe(await fs.stat(locate(appPath)));
    } catch (error) {
      if (error.code === 'ENOENT' || error.code === 'ENOTDIR') return null;
      throw error;
    }
  }

  async function locateFree(appPath) {
    if (await stat(appPath)) throw new UserError(`${appPath} already exists.`);
    return locateNew(appPath);
  }

  return {
    stat,
    async readBytes(appPath, range) {
      if (!range) return fs.readFile(locate(appPath));
      const handle = await fs.open(locate(appPath));
      try {
        const bytes = new Uint8Array(range.length);
        const { bytesRead } = await handle.read(bytes, 0, range.length, range.offset);
        return bytes.subarray(0, bytesRead);
      } finally {
        await handle.close();
      }
    },
    async write(appPath, data) {
      const target = await locateNew(appPath);
      const draft = path.join(path.dirname(target), `.${randomUUID()}.tmp`);
      try {
        await fs.writeFile(draft, data);
        await fs.rename(draft, target);
      } finally {
        await fs.rm(draft, { force: true });
      }
    },
    append: async (appPath, data) => fs.appendFile(await locateNew(appPath), data),
    async list(appPath) {
      const folder = locate(appPath);
      const entry = async (name) => ({ name, ...describe(await fs.stat(path.join(folder, name))) });
      return Promise.all((await fs.readdir(folder)).map(entry));
    },
    async makeFolder(appPath) {
      await fs.mkdir(locate(appPath), { recursive: true });
    },
    move: async (from, to) => fs.rename(locate(from), await locateFree(to)),
    copy: async (from, to) => fs.cp(locate(from), await locateFree(to), { recursive: true }),
    remove: async (appPath) => fs.rm(locate(appPath), { recursive: true, force: true }),
    async freeBytes() {
      const { bavail, bsize } = await fs.statfs(roots.Projects);
      return bavail * bsize;
    },
    enginePath: locate,
    uri: (appPath) => pathToFileURL(locate(appPath)).href,
  };
}
