import { fromByteArray } from 'base64-js';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';
// The older API alone replaces a file in one step, and copies and deletes off the JS thread.
import * as Legacy from 'expo-file-system/legacy';
import { Platform } from 'react-native';
import {
  draftName,
  folded,
  FOLDER_FACTS,
  isDraft,
  isRespelling,
  parentOf,
  refuseNesting,
  splitAppPath,
} from '../core/adapters/app-paths';
import { fileError } from '../core/adapters/file-errors';
import { UserError } from '../core/errors';
import { MIB } from '../core/limits';

const IS_IOS = Platform.OS === 'ios';
const DOCUMENTS = Legacy.documentDirectory;
// iOS shows all of the documents folder in Files, so what is private lies beside it.
const SUPPORT = IS_IOS
  ? DOCUMENTS.replace(/Documents\/$/, 'Library/Application%20Support/')
  : DOCUMENTS;
const ROOTS = {
  Projects: `${DOCUMENTS}Projects`,
  Private: `${SUPPORT}Private`,
  Cache: `${Legacy.cacheDirectory}Editor`,
};
const NEARLY_FULL_BYTES = 32 * MIB;

const encoder = new TextEncoder();

function uri(appPath) {
  const [root, ...names] = splitAppPath(appPath);
  return [ROOTS[root], ...names.map(encodeURIComponent)].join('/');
}

/** 'file', 'folder' or null */
function kindAt(appPath) {
  const { exists, isDirectory } = Paths.info(uri(appPath));
  return exists ? (isDirectory ? 'folder' : 'file') : null;
}

function demand(kind, appPath) {
  const found = kindAt(appPath);
  if (found !== kind)
    throw fileError({ file: 'ENOTDIR', folder: 'EISDIR' }[found] ?? 'ENOENT', appPath);
}

/** Neither system gives a code for a full disk, and iOS words its errors in the user's language. */
export const isDiskFull = (error) =>
  /ENOSPC|No space left|enough space|out of space/i.test(error.message) ||
  Paths.availableDiskSpace < NEARLY_FULL_BYTES;

const explained =
  (operation, { needsSpace } = {}) =>
  async (appPath, ...rest) => {
    try {
      return await operation(appPath, ...rest);
    } catch (error) {
      if (error instanceof UserError) throw error;
      throw fileError(needsSpace && isDiskFull(error) ? 'ENOSPC' : 'EIO', appPath, error);
    }
  };

function makeFolder(appPath) {
  if (kindAt(appPath)) return demand('folder', appPath);
  if (appPath.includes('/')) makeFolder(parentOf(appPath));
  new Directory(uri(appPath)).create({ intermediates: true, idempotent: true });
}

const remove = (appPath) => Legacy.deleteAsync(uri(appPath), { idempotent: true });

async function stat(appPath) {
  const kind = kindAt(appPath);
  if (kind !== 'file') return kind && FOLDER_FACTS;
  const { exists, size, modificationTime } = await Legacy.getInfoAsync(uri(appPath));
  return exists ? { isFolder: false, size, modifiedAt: modificationTime * 1000 } : null;
}

async function list(appPath) {
  demand('folder', appPath);
  const names = (await Legacy.readDirectoryAsync(uri(appPath))).filter((name) => !isDraft(name));
  const facts = await Promise.all(names.map((name) => stat(`${appPath}/${name}`)));
  // iOS stores every name decomposed, and finds a file by either form.
  const spell = (name) => (IS_IOS ? name.normalize('NFC') : name);
  return names.flatMap((name, index) =>
    facts[index] ? { name: spell(name), ...facts[index] } : [],
  );
}

function withHandle(appPath, work) {
  demand('file', appPath);
  const handle = new File(uri(appPath)).open();
  try {
    return work(handle, handle.size);
  } finally {
    handle.close();
  }
}

function readBytes(appPath, range) {
  demand('file', appPath);
  if (!range) return new File(uri(appPath)).bytes();
  const { offset = 0, length = Infinity } = range;
  return withHandle(appPath, (handle, size) => {
    handle.offset = Math.min(offset, size);
    return handle.readBytes(Math.max(0, Math.min(length, size - offset)));
  });
}

// Text goes as bytes too: iOS drops a string's byte order mark, and ends it at a null.
const bytesOf = (data) => (typeof data === 'string' ? encoder.encode(data) : data);

function writeNew(appPath, bytes) {
  const file = new File(uri(appPath));
  if (bytes.length > 0) file.write(bytes);
  else file.create();
  // On a full disk Android writes what fits and reports nothing.
  if (file.size !== bytes.length) throw new Error('ENOSPC');
}

async function withDraft(appPath, work) {
  makeFolder(parentOf(appPath));
  const draft = `${parentOf(appPath)}/${draftName(randomUUID())}`;
  try {
    await work(draft);
  } catch (error) {
    await remove(draft);
    throw error;
  }
}

function write(appPath, data) {
  const kind = kindAt(appPath);
  if (kind === 'folder') throw fileError('EISDIR', appPath);
  // A move on iOS deletes the old file first, which only a cache can afford.
  if (IS_IOS && kind && !appPath.startsWith('Cache/')) {
    return Legacy.writeAsStringAsync(uri(appPath), fromByteArray(bytesOf(data)), {
      encoding: 'base64',
    });
  }
  return withDraft(appPath, (draft) => {
    writeNew(draft, bytesOf(data));
    return Legacy.moveAsync({ from: uri(draft), to: uri(appPath) });
  });
}

function append(appPath, data) {
  const bytes = bytesOf(data);
  makeFolder(parentOf(appPath));
  if (!kindAt(appPath)) return writeNew(appPath, bytes);
  withHandle(appPath, (handle, size) => {
    handle.offset = size;
    if (bytes.length > 0) handle.writeBytes(bytes);
    if (handle.size !== size + bytes.length) throw new Error('ENOSPC');
  });
}

function checkPair(from, to) {
  refuseNesting(from, to);
  if (!kindAt(from)) throw fileError('ENOENT', from);
  if (kindAt(to)) throw fileError('EEXIST', to);
}

function rename(from, to) {
  checkPair(from, to);
  makeFolder(parentOf(to));
  const Entry = kindAt(from) === 'folder' ? Directory : File;
  new Entry(uri(from)).move(new Entry(uri(to)));
}

async function move(from, to) {
  if (!(isRespelling(from, to) && kindAt(from) && kindAt(to))) return rename(from, to);
  const names = await Legacy.readDirectoryAsync(uri(parentOf(to)));
  const alike = names.filter((name) => folded(`${parentOf(to)}/${name}`) === folded(to));
  if (alike.length > 1 || parentOf(from) !== parentOf(to)) throw fileError('EEXIST', to);
  // The disk takes both spellings for one file, so that passes through a third name.
  const between = `${from} ${randomUUID().slice(0, 8)}`;
  rename(from, between);
  rename(between, to);
}

function copy(from, to) {
  checkPair(from, to);
  return withDraft(to, async (draft) => {
    await Legacy.copyAsync({ from: uri(from), to: uri(draft) });
    rename(draft, to);
  });
}

/** The roots are made at their first use, and again after the user or the system removes one. */
const rooted = (read) => (appPath) => {
  if (Object.hasOwn(ROOTS, appPath)) makeFolder(appPath);
  return read(appPath);
};

export const files = {
  readBytes: explained(readBytes),
  write: explained(write, { needsSpace: true }),
  append: explained(append, { needsSpace: true }),
  list: explained(rooted(list)),
  stat: explained(rooted(stat)),
  makeFolder: explained(makeFolder, { needsSpace: true }),
  move: explained(move),
  copy: explained(copy, { needsSpace: true }),
  remove: explained(remove),
  freeBytes: async () => Paths.availableDiskSpace,
  enginePath: (appPath) => decodeURIComponent(uri(appPath).slice('file://'.length)),
  uri,
};
