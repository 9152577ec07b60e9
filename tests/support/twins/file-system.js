// The Swift and Kotlin halves of expo-file-system, on a real folder. Its own JS half runs on top.
import fs from 'node:fs';
import path from 'node:path';
import { pathToFileURL } from 'node:url';

const isFolder = (file) => fs.existsSync(file) && fs.statSync(file).isDirectory();
const folded = (name) => name.normalize('NFC').toLowerCase();

function refuse(condition, message) {
  if (condition) throw new Error(message);
}

/**
 * `disk.freeBytes` is what a write may take, and `disk.beforeChange()` runs before each single
 * change to the disk: at each moment at which the app could be killed.
 */
export function createFileSystem(os, container, disk) {
  const isIos = os === 'ios';
  const folders = isIos
    ? ['Documents', 'Library/Caches', 'Library/Application Support']
    : ['files', 'cache'];
  const allowed = folders.map((name) => path.join(container, name));
  for (const folder of allowed) fs.mkdirSync(folder, { recursive: true });
  const [documentDirectory, cacheDirectory] = allowed.map((folder) => `${pathToFileURL(folder)}/`);

  // Foundation writes names decomposed, and the simulator's disk is blind to form and case.
  function onAppleDisk(file) {
    if (file === container || fs.existsSync(file)) return file;
    const [parent, name] = [onAppleDisk(path.dirname(file)), path.basename(file)];
    const names = isFolder(parent) ? fs.readdirSync(parent) : [];
    return path.join(
      parent,
      names.find((each) => folded(each) === folded(name)) ?? name.normalize('NFD'),
    );
  }

  function locate(uri) {
    refuse(/[ "#<>?[\\\]^`{|}]|%(?![0-9a-f]{2})/i.test(uri), `Illegal character in ${uri}`);
    const file = path.resolve(decodeURIComponent(uri.replace(/^file:\/\//, '')));
    refuse(!allowed.some((folder) => `${file}/`.startsWith(`${folder}/`)), `${uri} isn't writable`);
    return isIos ? onAppleDisk(file) : file;
  }

  function change(action, ...args) {
    disk.beforeChange?.();
    action(...args);
  }

  // Android makes one call of FileChannel.write, which may write only a part.
  function fitting(bytes) {
    refuse(isIos && bytes.length > disk.freeBytes, 'Die Datei konnte nicht gesichert werden.');
    return bytes.subarray(0, disk.freeBytes);
  }

  class Entry {
    constructor(uri) {
      this.uri = uri;
    }
    validatePath() {}
    move(to) {
      const [from, target] = [locate(this.uri), locate(to.uri)];
      const final = isFolder(target) ? path.join(target, path.basename(from)) : target;
      refuse(fs.existsSync(final), 'An item with the same name already exists.');
      change(fs.renameSync, from, final);
    }
  }

  class FileSystemDirectory extends Entry {
    create({ intermediates, idempotent } = {}) {
      refuse(fs.existsSync(locate(this.uri)) && !idempotent, 'It already exists.');
      change(fs.mkdirSync, locate(this.uri), { recursive: intermediates });
    }
  }

  class FileSystemFile extends Entry {
    get size() {
      return fs.statSync(locate(this.uri), { throwIfNoEntry: false })?.size ?? null;
    }
    create() {
      change(fs.writeFileSync, locate(this.uri), '', { flag: 'wx' });
    }
    write(bytes) {
      change(fs.writeFileSync, locate(this.uri), '');
      change(fs.appendFileSync, locate(this.uri), fitting(bytes));
    }
    async bytes() {
      return new Uint8Array(fs.readFileSync(locate(this.uri)));
    }
    open() {
      const file = locate(this.uri);
      // Android opens with "rw", which makes a missing file.
      const descriptor = fs.openSync(file, isIos || fs.existsSync(file) ? 'r+' : 'w+');
      return {
        offset: 0,
        get size() {
          return fs.fstatSync(descriptor).size;
        },
        readBytes(length) {
          const bytes = new Uint8Array(Math.min(length, this.size - this.offset));
          this.offset += fs.readSync(descriptor, bytes, 0, bytes.length, this.offset);
          return bytes;
        },
        writeBytes(bytes) {
          change(fs.writeSync, descriptor, fitting(bytes), { position: this.offset });
        },
        close: () => fs.closeSync(descriptor),
      };
    }
  }

  const FileSystem = {
    FileSystemFile,
    FileSystemDirectory,
    get availableDiskSpace() {
      return disk.freeBytes;
    },
    info(uri) {
      const exists = fs.existsSync(locate(uri));
      return { exists, isDirectory: exists ? isFolder(locate(uri)) : null };
    },
  };

  const erase = (file) => change(fs.rmSync, file, { recursive: true, force: true });

  const ExponentFileSystem = {
    documentDirectory,
    cacheDirectory,
    async getInfoAsync(uri) {
      if (!fs.existsSync(locate(uri))) return { exists: false, isDirectory: false };
      refuse(isFolder(locate(uri)), 'This would add up the size of everything in the folder.');
      const { size, mtimeMs } = fs.statSync(locate(uri));
      return { exists: true, isDirectory: false, size, modificationTime: mtimeMs / 1000 };
    },
    readDirectoryAsync: async (uri) => fs.readdirSync(locate(uri)),
    async deleteAsync(uri, { idempotent }) {
      if (fs.existsSync(locate(uri))) erase(locate(uri));
      else refuse(!idempotent, `${uri} does not exist.`);
    },
    async moveAsync({ from, to }) {
      if (isIos) erase(locate(to));
      change(fs.renameSync, locate(from), locate(to));
    },
    async copyAsync({ from, to }) {
      if (isIos) erase(locate(to));
      change(fs.cpSync, locate(from), locate(to), { recursive: true });
    },
    async writeAsStringAsync(uri, text, { encoding }) {
      const bytes = Buffer.from(isIos ? text.replace(/^\uFEFF|\0.*/gs, '') : text, encoding);
      if (!isIos) return new FileSystemFile(uri).write(bytes);
      const draft = path.join(container, 'atomic');
      fs.writeFileSync(draft, fitting(bytes));
      change(fs.renameSync, draft, locate(uri));
    },
  };

  return { FileSystem, ExponentFileSystem };
}
