import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { UserError } from '../../core/errors.js';
import { MAX_IMPORT_BYTES } from '../../core/limits.js';
import { createNodeAdapters, rootsIn } from '../../host/node-adapters.js';
import { setUpEngine } from '../setup/godot.js';
import { temporaryFolder } from '../setup/temporary.js';
import { checkProject, failedReport } from './check-project.js';
import { startValueJudge } from './value-judge.js';

function findProjects(folder) {
  const entries = fs.readdirSync(folder, { withFileTypes: true });
  const inner = entries
    .filter((entry) => entry.isDirectory() && !/^(\.|__MACOSX$|node_modules$)/.test(entry.name))
    .flatMap((entry) => findProjects(path.join(folder, entry.name)));
  return entries.some((entry) => entry.name === 'project.godot') ? [folder, ...inner] : inner;
}

/** `{ name, folder }` for each project in a folder or a ZIP, at any depth. */
async function projectsIn({ files, zip }, source) {
  if (!fs.existsSync(source)) throw new UserError('There is no such folder or ZIP.');
  let top = fs.realpathSync(source);
  if (!fs.statSync(top).isDirectory()) {
    const unpacked = `Cache/${randomUUID()}`;
    await files.makeFolder('Cache');
    fs.copyFileSync(top, files.enginePath(`${unpacked}.zip`));
    await zip.extract(`${unpacked}.zip`, unpacked, { maxBytes: MAX_IMPORT_BYTES });
    top = files.enginePath(unpacked);
  }
  const folders = findProjects(top);
  if (folders.length === 0) throw new UserError('No project file found.');
  return folders.map((folder) => ({ name: path.join(source, path.relative(top, folder)), folder }));
}

/** Yields a report for each project. `options` may hold `run`, and a `decode` to try for ours. */
export async function* checkAll(sources, options) {
  const roots = rootsIn(temporaryFolder());
  const adapters = createNodeAdapters({ roots, getProgram: setUpEngine });
  const judge = await startValueJudge(adapters);
  try {
    for (const source of sources) {
      const found = await projectsIn(adapters, source).catch((error) => error);
      if (found instanceof Error) yield failedReport(source, found);
      else for (const project of found) yield await checkProject(project, { ...options, judge });
    }
  } finally {
    await judge.stop();
  }
}
