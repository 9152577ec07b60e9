import fs from 'node:fs';
import path from 'node:path';

const REPOSITORY = path.resolve(import.meta.dirname, '..');

/** `[path within the folder, bytes]` for each file under a folder of the repository. */
export function readTree(folder) {
  const root = path.join(REPOSITORY, folder);
  return fs
    .readdirSync(root, { recursive: true })
    .sort()
    .filter((name) => fs.statSync(path.join(root, name)).isFile())
    .map((name) => [name.replaceAll(path.sep, '/'), fs.readFileSync(path.join(root, name))]);
}

export function readBridge() {
  const scripts = readTree('bridge').filter(([name]) => name.endsWith('.gd'));
  return Object.fromEntries(scripts.map(([name, bytes]) => [name, String(bytes)]));
}

/** The bundled adapter for Node: what the app ships with, read from the repository. */
export function createDiskBundled(files) {
  let snapshot;
  return {
    readBridge: async () => readBridge(),
    async copyProject(name, toFolder) {
      for (const [file, bytes] of readTree(`assets/${name}`)) {
        await files.write(`${toFolder}/${file}`, bytes);
      }
    },
    classSnapshot: () =>
      (snapshot ??= JSON.parse(
        fs.readFileSync(path.join(REPOSITORY, 'assets/classes/godot.json')),
      )),
  };
}
