import { totalSize } from '../adapters/zip-rules.js';
import { UserError } from '../errors.js';
import { PROJECT_FILE_NAME } from './project-summary.js';
import { fileName, stemOf } from './res-paths.js';
import { isLeftOut, leftOutPart, requireSpace, requireWithinLimits } from './transfer-rules.js';

/** `picked` is `{ name, size, copyTo(appPath) }`. */
export async function readZipSource({ files, zip }, picked, draft, signal) {
  requireWithinLimits(0, picked.size);
  await requireSpace(files, 'Import', picked.size);
  const zipPath = `${draft}/source.zip`;
  const unpacked = `${draft}/unpacked`;
  await picked.copyTo(zipPath);
  const listed = await zip.list(zipPath);
  const stored = listed.filter((entry) => !entry.isFolder);
  const bytes = totalSize(stored);
  requireWithinLimits(Math.max(stored.length, listed.length - stored.length), bytes);
  const kept = stored.filter(({ path }) => !isLeftOut(path));
  const guessed = kept.filter(({ isGuessed }) => isGuessed).map(({ path }) => path);
  if (new Set(guessed).size < guessed.length) {
    throw new UserError(
      'Some names in the ZIP are not UTF-8, and cannot be told apart. Unpack it first, then import the folder.',
    );
  }

  async function copy(root, onProgress) {
    await requireSpace(files, 'Import', picked.size + bytes, picked.size);
    await zip.extract(zipPath, unpacked, {
      signal,
      // An archive that understates its size is stopped at the size that it stated.
      maxBytes: bytes,
      onProgress: (done) => onProgress(done.bytes / done.totalBytes),
    });
    const litter = new Set(listed.map(({ path }) => leftOutPart(path)).filter(Boolean));
    for (const path of litter) await files.remove(`${unpacked}/${path}`);
    return `${unpacked}/${root}`.slice(0, -1);
  }

  return {
    name: stemOf(picked.name),
    roots: kept
      .filter(({ path }) => fileName(path) === PROJECT_FILE_NAME)
      .map(({ path }) => path.slice(0, -PROJECT_FILE_NAME.length)),
    open: async (root) => ({
      entries: kept
        .filter(({ path }) => path.startsWith(root))
        .map((entry) => ({ ...entry, path: entry.path.slice(root.length) })),
      copy: (onProgress) => copy(root, onProgress),
    }),
  };
}
