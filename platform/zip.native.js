import * as Archive from 'react-native-zip-archive';
import { parentOf } from '../core/adapters/app-paths';
import { fileError } from '../core/adapters/file-errors';
import {
  damagedZipError,
  entriesToZip,
  makeNew,
  refuseIfCancelled,
  refuseOversize,
  totalSize,
  zipEntry,
} from '../core/adapters/zip-rules';
import { createInTurn } from '../core/in-turn';
import { MIB } from '../core/limits';
import { files, isDiskFull } from './files.native';

const STAGING = 'Cache/zip-staging';
const SPACE_CHECK_MS = 250;
// What other apps may write meanwhile, before the loss of space is put down to the ZIP.
const SPACE_SLACK_BYTES = 512 * MIB;
// In a name that is not UTF-8, Android replaces what it cannot read, and iOS reads it as Latin-1.
const MISREAD = /[\uFFFD\x80-\xa0]/;

// The library has one progress event and one cancel flag for all jobs.
const inTurn = createInTurn();

/** Entries, each with the `storedName` that the ZIP has for it. */
async function readEntries(zipPath) {
  if (!(await files.stat(zipPath))) throw fileError('ENOENT', zipPath);
  const records = await Archive.listContents(files.enginePath(zipPath)).catch((cause) => {
    throw damagedZipError(cause);
  });
  return records.map(({ path, size, isEncrypted }) => ({
    ...zipEntry(path, size, { isEncrypted, isGuessed: MISREAD.test(path) }),
    storedName: path,
  }));
}

async function withProgress(totalBytes, onProgress, work) {
  const report = ({ progress }) =>
    onProgress?.({ bytes: Math.round(progress * totalBytes), totalBytes });
  const subscription = Archive.subscribe(report);
  try {
    await work();
  } finally {
    subscription.remove();
  }
  report({ progress: 1 });
}

// Android takes an entry for the ZIP's own root as an escape, so all the others are asked for.
function entriesToAskFor(entries) {
  if (entries.every(({ path }) => path)) return undefined;
  const topOf = ({ storedName }) => /^(\.[/\\])*[^/\\]+/.exec(storedName)[0];
  return [...new Set(entries.filter(({ path }) => path).map(topOf))];
}

async function unzip(zipPath, toFolder, entries, signal) {
  // The library unpacks whatever an entry holds, however small the entry claims to be.
  const spare = (await files.freeBytes()) - totalSize(entries);
  const floor = Math.max(spare - SPACE_SLACK_BYTES, spare / 2);
  refuseIfCancelled(signal);
  const watch = setInterval(
    async () => (await files.freeBytes()) < floor && Archive.cancel(),
    SPACE_CHECK_MS,
  );
  // Given the signal, the library would answer while it is still writing.
  signal?.addEventListener('abort', Archive.cancel);
  try {
    const [source, target] = [zipPath, toFolder].map(files.enginePath);
    await Archive.unzip(source, target, { entries: entriesToAskFor(entries) });
  } catch (error) {
    refuseIfCancelled(signal);
    throw isDiskFull(error) ? fileError('ENOSPC', toFolder, error) : damagedZipError(error);
  } finally {
    clearInterval(watch);
    signal?.removeEventListener('abort', Archive.cancel);
  }
  refuseIfCancelled(signal);
}

/** Android leaves out empty folders, and iOS takes a backslash for a letter of the name. */
async function completeLayout(toFolder, entries) {
  for (const { path, isFolder, storedName } of entries) {
    const [wanted, literal] = [`${toFolder}/${path}`, `${toFolder}/${storedName}`];
    if (isFolder) await files.makeFolder(wanted);
    if (storedName.includes('\\') && (await files.stat(literal))) {
      await (isFolder ? files.remove(literal) : files.move(literal, wanted));
    }
  }
}

async function extract(zipPath, toFolder, { onProgress, signal, maxBytes } = {}) {
  const entries = await readEntries(zipPath);
  refuseOversize(totalSize(entries), maxBytes);
  await makeNew(files, toFolder, async () => {
    await withProgress(totalSize(entries), onProgress, () =>
      unzip(zipPath, toFolder, entries, signal),
    );
    await completeLayout(toFolder, entries);
  });
}

/** The library cannot leave anything out, so it gets a copy of what stays in. */
async function stage(folder, entries) {
  await files.remove(STAGING);
  await files.makeFolder(STAGING);
  for (const { path, isFolder } of entries) {
    const copy = `${STAGING}/${path}`;
    await (isFolder ? files.makeFolder(copy) : files.copy(`${folder}/${path}`, copy));
  }
  return STAGING;
}

async function create(folder, zipPath, { exclude, onProgress } = {}) {
  const excluded = [];
  const entries = await entriesToZip(
    files,
    folder,
    (path) => exclude?.(path) && excluded.push(path),
  );
  async function pack() {
    const source = excluded.length > 0 ? await stage(folder, entries) : folder;
    await files.makeFolder(parentOf(zipPath));
    await Archive.zip(files.enginePath(source), files.enginePath(zipPath)).catch((error) => {
      throw fileError(isDiskFull(error) ? 'ENOSPC' : 'EIO', zipPath, error);
    });
  }
  try {
    await makeNew(files, zipPath, () => withProgress(totalSize(entries), onProgress, pack));
  } finally {
    await files.remove(STAGING);
  }
}

async function list(zipPath) {
  const entries = await readEntries(zipPath);
  return entries.filter(({ path }) => path).map(({ storedName, ...entry }) => entry);
}

export const zip = {
  list: (zipPath) => inTurn(() => list(zipPath)),
  extract: (zipPath, toFolder, options) => inTurn(() => extract(zipPath, toFolder, options)),
  create: (folder, zipPath, options) => inTurn(() => create(folder, zipPath, options)),
};
