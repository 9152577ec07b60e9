import fs from 'node:fs';
import path from 'node:path';

/** `source` is a folder to copy, or `{ path: text }`, which gets a project file if it has none. */
export function fillFolder(folder, source) {
  if (typeof source === 'string') return fs.cpSync(source, folder, { recursive: true });
  for (const [name, data] of Object.entries({ 'project.godot': 'config_version=5\n', ...source })) {
    fs.mkdirSync(path.dirname(path.join(folder, name)), { recursive: true });
    fs.writeFileSync(path.join(folder, name), data);
  }
}

/** A file or folder of this computer, as the pickers hand one over. */
export function pickedFromDisk(files, place) {
  const name = path.basename(place);
  const stats = fs.statSync(place);
  if (stats.isFile()) {
    // As with a real picker, the bytes do not pass through JavaScript.
    const copyTo = (to) =>
      files.append(to, '').then(() => fs.promises.copyFile(place, files.enginePath(to)));
    return { name, size: stats.size, copyTo };
  }
  const list = async () =>
    fs.readdirSync(place).map((child) => pickedFromDisk(files, path.join(place, child)));
  return { name, isFolder: true, list };
}
