import { MAX_DEPTH } from '../limits.js';
import { joinPath, ROOT } from '../projects/res-paths.js';

// Godot passes over a folder that is marked so, or that holds another project.
const isIgnored = (path, items) =>
  path !== ROOT && items.some(({ name }) => name === '.gdignore' || name === 'project.godot');

/**
 * Lists the project level by level, leaving out dot files as Godot does.
 * `onFolder({ path, kind, ignored, children })`, `onFile(path, stat, ignored)`, `onLevel()`.
 */
export async function scanProject(files, slicer, { onFolder, onFile, onLevel }) {
  let level = [{ path: ROOT, ignored: false }];
  for (let depth = 0; level.length > 0 && depth < MAX_DEPTH; depth++) {
    const below = [];
    await slicer.eachAsync(level, async ({ path, ignored: inherited }) => {
      const items = await files.list(path);
      const ignored = inherited || isIgnored(path, items);
      const children = [];
      await slicer.each(items, (item) => {
        if (item.name.startsWith('.')) return;
        const child = joinPath(path, item.name);
        children.push(child);
        if (item.isFolder) below.push({ path: child, ignored });
        else onFile(child, item, ignored);
      });
      onFolder({ path, kind: 'folder', ignored, children });
    });
    for (const folder of below) onFolder({ ...folder, kind: 'folder', children: [] });
    onLevel();
    level = below;
  }
}
