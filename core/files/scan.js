import { UserError } from '../errors.js';
import { MAX_DEPTH } from '../limits.js';
import { joinPath, ROOT } from '../projects/res-paths.js';
import { composed } from './composed.js';

// Godot passes over a folder that is marked so, or that holds another project.
const isIgnored = (path, items) =>
  path !== ROOT && items.some(({ name }) => name === '.gdignore' || name === 'project.godot');

// Apple's disks list an accented name decomposed, yet find it either way. Giving it composed, as
// people type it and scenes name it, keeps one file from having two paths.
async function listComposed(files, folder) {
  const items = await files.list(folder);
  const decomposed = items.filter(({ name }) => name !== composed(name));
  const names = new Set(decomposed.length > 0 ? items.map(({ name }) => name) : []);
  const alone = decomposed.filter(({ name }) => !names.has(composed(name)));
  if (alone.length > 0 && (await files.stat(joinPath(folder, composed(alone[0].name))))) {
    for (const item of alone) item.name = composed(item.name);
  }
  return items;
}

/**
 * Lists the project level by level, leaving out dot files as Godot does.
 * `onFolder({ path, kind, ignored, children, problem })`, `onFile(path, stat, ignored)`, `onLevel()`.
 */
export async function scanProject(files, slicer, { onFolder, onFile, onLevel }) {
  let level = [{ path: ROOT, ignored: false }];
  for (let depth = 0; level.length > 0 && depth < MAX_DEPTH; depth++) {
    const below = [];
    await slicer.eachAsync(level, async ({ path, ignored: inherited }) => {
      let problem;
      // One folder that is locked, or went while we looked, must not hide the others.
      const items = await listComposed(files, path).catch((error) => {
        if (path === ROOT || !(error instanceof UserError)) throw error;
        problem = error.message;
        return [];
      });
      const ignored = inherited || isIgnored(path, items);
      const children = [];
      await slicer.each(items, (item) => {
        if (item.name.startsWith('.')) return;
        const child = joinPath(path, item.name);
        children.push(child);
        if (item.isFolder) below.push({ path: child, ignored });
        else onFile(child, item, ignored);
      });
      onFolder({ path, kind: 'folder', ignored, children, problem });
    });
    for (const folder of below) onFolder({ ...folder, kind: 'folder', children: [] });
    onLevel();
    level = below;
  }
}
