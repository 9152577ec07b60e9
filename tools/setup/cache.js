import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';

/** Downloads and build caches, shared by all of this user's clones. */
export const USER_CACHE = path.join(
  process.env.XDG_CACHE_HOME || path.join(os.homedir(), '.cache'),
  'game-editor',
);

function isAbandoned(lock) {
  try {
    const owner = Number(fs.readFileSync(lock, 'utf8'));
    if (!owner) return Date.now() - fs.statSync(lock).mtimeMs > 5000;
    process.kill(owner, 0);
    return false;
  } catch (error) {
    if (error.code === 'ENOENT') return false;
    if (error.code === 'ESRCH' || error.code === 'EPERM') return true;
    throw error;
  }
}

async function acquire(lock) {
  for (;;) {
    try {
      return fs.writeFileSync(lock, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    }
    if (isAbandoned(lock)) fs.rmSync(lock, { force: true });
    else await delay(200);
  }
}

/**
 * Makes `folder` with `fill(draft)` unless it exists. It appears whole or not at all, and other
 * processes that want it meanwhile wait for this one.
 */
export async function makeOnce(folder, fill) {
  if (fs.existsSync(folder)) return folder;
  fs.mkdirSync(path.dirname(folder), { recursive: true });
  const [lock, draft] = [`${folder}.lock`, `${folder}.draft`];
  await acquire(lock);
  try {
    if (fs.existsSync(folder)) return folder;
    fs.rmSync(draft, { recursive: true, force: true });
    fs.mkdirSync(draft);
    await fill(draft);
    fs.renameSync(draft, folder);
    return folder;
  } finally {
    fs.rmSync(draft, { recursive: true, force: true });
    fs.rmSync(lock, { force: true });
  }
}
