// The Objective-C and Java halves of react-native-zip-archive. Its own JS half runs on top.
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { isLink, readRecords } from '../../../host/disk-zip.js';

const failure = (code) => Object.assign(new Error(code), { code });

async function readZip(file) {
  const archive = await promisify(yauzl.fromBuffer)(fs.readFileSync(file), {
    decodeStrings: false,
  });
  return (await readRecords(archive)).map((record) => ({
    path: String(record.fileName),
    size: record.uncompressedSize,
    isDirectory: /[/\\]$/.test(record.fileName),
    isEncrypted: record.isEncrypted(),
    record,
    read: async () => buffer(await promisify(archive.openReadStream).call(archive, record)),
  }));
}

/** Paths are taken as they come: nothing decodes a `%20`. */
export function createZipArchive(os, emitProgress) {
  const isIos = os === 'ios';
  let isCancelled = false;

  async function unpack(entry, target) {
    const file = path.resolve(target, isIos ? entry.path : entry.path.replaceAll('\\', '/'));
    if (!file.startsWith(`${target}/`) && !(isIos && file === target))
      throw failure('ERR_UNSAFE_PATH');
    if (isLink(entry.record) || (isIos ? entry.path.startsWith('__MACOSX/') : entry.isDirectory))
      return;
    const bytes = await entry.read();
    fs.mkdirSync(entry.isDirectory ? file : path.dirname(file), { recursive: true });
    if (!entry.isDirectory) fs.writeFileSync(file, bytes);
    if (crc32(bytes) !== entry.record.crc32) throw failure('ERR_CORRUPT_ARCHIVE');
  }

  return {
    cancel: async () => void (isCancelled = true),

    listContents: async (source) =>
      (await readZip(source)).map(({ record, read, ...entry }) => entry),

    async unzip(source, target, _charset, wanted) {
      isCancelled = false;
      const isWanted = (name) => !wanted || wanted.some((top) => `${name}/`.startsWith(`${top}/`));
      const entries = (await readZip(source)).filter((entry) => isWanted(entry.path));
      fs.mkdirSync(target, { recursive: true });
      for (const [index, entry] of entries.entries()) {
        if (isCancelled) throw failure('ERR_CANCELLED');
        emitProgress({ progress: index / entries.length });
        await unpack(entry, target);
      }
    },

    async zipFolder(source, target) {
      const archive = new yazl.ZipFile();
      for (const name of fs.readdirSync(source, { recursive: true })) {
        if (fs.statSync(path.join(source, name)).isDirectory()) archive.addEmptyDirectory(name);
        else archive.addFile(path.join(source, name), name);
      }
      archive.end();
      emitProgress({ progress: 0 });
      await pipeline(archive.outputStream, fs.createWriteStream(target));
    },
  };
}
