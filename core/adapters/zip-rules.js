import { UserError } from '../errors.js';
import { MAX_IMPORT_BYTES, MIB } from '../limits.js';
import { createSlicer } from '../slicer.js';
import { fileError } from './file-errors.js';

/**
 * An entry as `{ path, size, isFolder }`, with forward slashes and none at either end. It also has
 * `isGuessed` if its name is in an old code page, which a ZIP does not name.
 */
export function zipEntry(storedName, size, { isEncrypted, isGuessed }) {
  if (isEncrypted)
    throw new UserError('The ZIP has a password. Unpack it first, then import the folder.');
  const name = storedName.replaceAll('\\', '/');
  const parts = name.split('/').filter((part) => part !== '' && part !== '.');
  if (parts.includes('..') || /^(\/.|[a-z]:\/)|\0/i.test(name)) {
    throw new UserError(`The ZIP is unsafe: ${storedName} leads outside its folder.`);
  }
  return {
    path: parts.join('/'),
    size,
    isFolder: name.endsWith('/'),
    ...(isGuessed && { isGuessed }),
  };
}

export const totalSize = (entries) => entries.reduce((sum, entry) => sum + entry.size, 0);

export function refuseOversize(bytes, maxBytes = MAX_IMPORT_BYTES) {
  if (bytes > maxBytes) {
    throw new UserError(
      `The ZIP unpacks to more than the limit of ${Math.ceil(maxBytes / MIB)} MiB.`,
    );
  }
}

export const damagedZipError = (cause) =>
  new UserError('The ZIP is damaged or cut short. Download or copy it again.', { cause });

// React Native's AbortSignal has no throwIfAborted.
export function refuseIfCancelled(signal) {
  if (signal?.aborted) throw Object.assign(new Error('Cancelled.'), { name: 'AbortError' });
}

/** Runs `fill`, which makes the new file or folder `appPath`. A failure leaves nothing there. */
export async function makeNew(files, appPath, fill) {
  if (await files.stat(appPath)) throw fileError('EEXIST', appPath);
  try {
    await fill();
  } catch (error) {
    await files.remove(appPath);
    throw error.syscall ? fileError(error.code, appPath, error) : error;
  }
}

/** The entries that a ZIP of `folder` holds. `exclude(path)` leaves out a file or a whole folder. */
export async function entriesToZip(files, folder, exclude) {
  const slicer = createSlicer();
  const entries = [];
  async function addFolder(inner, prefix) {
    await slicer.pause();
    for (const { name, size, isFolder } of await files.list(inner)) {
      const path = prefix + name;
      if (exclude?.(path)) continue;
      entries.push({ path, size, isFolder });
      if (isFolder) await addFolder(`${inner}/${name}`, `${path}/`);
    }
  }
  await addFolder(folder, '');
  return entries;
}
