import { entriesToZip, totalSize } from '../adapters/zip-rules.js';
import { countOf, formatBytes } from '../amounts.js';
import { UserError } from '../errors.js';
import { MAX_IMPORT_BYTES, MAX_IMPORT_FILES, MIB } from '../limits.js';

const MIN_FREE_BYTES = 200 * MIB;

/** Folders being made and ZIPs being written lie here until whole. Each launch empties it. */
export const DRAFTS = 'Private/drafts';

const LEFT_OUT = ['.godot', '__MACOSX', '.DS_Store'];

/** The start of a relative path up to its first part that import and export leave out, if any. */
export function leftOutPart(path) {
  const parts = path.split('/');
  const index = parts.findIndex((part) => LEFT_OUT.includes(part));
  return index < 0 ? null : parts.slice(0, index + 1).join('/');
}

/** How many folders lie above a relative path. */
export const depthOf = (path) => path.split('/').length - 1;

export const isLeftOut = (path) => leftOutPart(path) !== null;

/** `[{ path, size }]` of a project's own files. */
export const listSource = async (files, folder) =>
  (await entriesToZip(files, folder, isLeftOut)).filter(({ isFolder }) => !isFolder);

export const measureSource = async (files, folder) => totalSize(await listSource(files, folder));

/** `alreadyUsed` is the part of `bytes` that the job has written so far. */
export async function requireSpace(files, job, bytes, alreadyUsed = 0) {
  const needed = Math.max(MIN_FREE_BYTES, bytes);
  const free = (await files.freeBytes()) + alreadyUsed;
  if (free >= needed) return;
  throw new UserError(
    `${job} needs ${formatBytes(needed)} of free space. Free up ${formatBytes(needed - free)} and try again.`,
  );
}

export function requireWithinLimits(fileCount, bytes) {
  const limit =
    (fileCount > MAX_IMPORT_FILES && countOf(MAX_IMPORT_FILES, 'file')) ||
    (bytes > MAX_IMPORT_BYTES && `${MAX_IMPORT_BYTES / MIB / 1024} GiB`);
  if (limit) throw new UserError(`This is too large to import: the limit is ${limit}.`);
}

/** Runs `fill(folder)` with a folder that is removed afterwards, however it ends. */
export async function withDraftFolder({ files, newId }, fill) {
  const folder = `${DRAFTS}/${newId()}`;
  try {
    return await fill(folder);
  } finally {
    await files
      .remove(folder)
      .catch((error) => console.warn(`Left for the next launch to remove: ${error.message}`));
  }
}
