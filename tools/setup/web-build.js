import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { makeOnce } from './cache.js';
import { runExpo } from './expo.js';
import { progress, REPOSITORY } from './programs.js';

const BUILDS = path.join(REPOSITORY, 'dist/web');
const KEPT_BUILDS = 4;
const SOURCES = [
  ...['App.js', 'app.json', 'index.web.js', 'metro.config.js', 'package-lock.json'],
  ...['assets', 'bridge', 'components', 'core', 'docks', 'global', 'navigation', 'platform'],
  ...['routes', 'screens', 'viewport'],
];

function addToHash(hash, name) {
  const file = path.join(REPOSITORY, name);
  const stats = fs.statSync(file, { throwIfNoEntry: false });
  if (stats?.isFile()) hash.update(`${name}\0${stats.size}\0`).update(fs.readFileSync(file));
  else if (stats)
    for (const child of fs.readdirSync(file).sort()) addToHash(hash, `${name}/${child}`);
}

// A host that is still running may serve one of the earlier builds.
function removeOldBuilds() {
  const builds = fs.readdirSync(BUILDS).filter((name) => !name.includes('.'));
  const age = (name) => -fs.statSync(path.join(BUILDS, name)).mtimeMs;
  for (const name of builds.sort((a, b) => age(a) - age(b)).slice(KEPT_BUILDS)) {
    fs.rmSync(path.join(BUILDS, name), { recursive: true, force: true });
  }
}

/** The folder of the app's web build. It is made again only when a source has changed. */
export function buildWeb() {
  const hash = createHash('sha1');
  for (const name of SOURCES) addToHash(hash, name);
  return makeOnce(path.join(BUILDS, hash.digest('hex').slice(0, 12)), async (draft) => {
    progress('Building the app for the browser');
    await runExpo(['export', '--platform', 'web', '--no-minify', '--output-dir', draft]);
    removeOldBuilds();
  });
}
