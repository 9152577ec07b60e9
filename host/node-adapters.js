import path from 'node:path';
import { APP_ROOTS } from '../core/adapters/app-paths.js';
import { UserError } from '../core/errors.js';
import { createDiskBundled } from './disk-bundled.js';
import { createDiskFiles } from './disk-files.js';
import { createDiskZip } from './disk-zip.js';
import { createProcessEngine } from './process-engine.js';

/** `{ Projects, Private, Cache }` side by side in one folder. */
export const rootsIn = (folder) =>
  Object.fromEntries(APP_ROOTS.map((name) => [name, path.join(folder, name)]));

async function noProgram() {
  throw new UserError('No engine is set up.');
}

/** `{ files, engine, zip, bundled }` for Node. For an engine, pass `setUpEngine` as `getProgram`. */
export function createNodeAdapters({ roots, getProgram = noProgram }) {
  const files = createDiskFiles(roots);
  return {
    files,
    engine: createProcessEngine({ files, getProgram }),
    zip: createDiskZip(files),
    bundled: createDiskBundled(files),
  };
}
