import { execSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { progress, REPOSITORY } from './programs.js';

const INSTALLED = 'node_modules/.package-lock.json';

const changedAt = (...name) => fs.statSync(path.join(REPOSITORY, ...name)).mtimeMs;

const hasNewPatch = () =>
  fs
    .readdirSync(path.join(REPOSITORY, 'patches'))
    .some((name) => changedAt('patches', name) > changedAt(INSTALLED));

function packagesIn(lockFile) {
  const file = path.join(REPOSITORY, lockFile);
  return fs.existsSync(file) ? JSON.parse(fs.readFileSync(file)).packages : null;
}

/** Installs the packages unless they are there. It imports none of them. */
export function setUpPackages() {
  const installed = packagesIn(INSTALLED);
  // The archive that `npm pack` makes has no lock file.
  const locked = packagesIn('package-lock.json');
  const isMissing = ([name, { version, optional }]) =>
    name !== '' && !optional && installed[name]?.version !== version;
  if (installed && !Object.entries(locked ?? {}).some(isMissing) && !hasNewPatch()) return;
  progress('Installing packages');
  const command = `npm ${locked ? 'ci' : 'install'} --include=dev --no-audit --no-fund`;
  execSync(command, { cwd: REPOSITORY, stdio: [0, 2, 2] });
}
