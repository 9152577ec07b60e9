import { isUtf8 } from 'node:buffer';
import { createReadStream, createWriteStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { promisify } from 'node:util';
import { crc32 } from 'node:zlib';
import yauzl from 'yauzl';
import yazl from 'yazl';
import { parentOf } from '../core/adapters/app-paths.js';
import { fileError } from '../core/adapters/file-errors.js';
import {
  damagedZipError,
  entriesToZip,
  makeNew,
  refuseIfCancelled,
  refuseOversize,
  totalSize,
  zipEntry,
} from '../core/adapters/zip-rules.js';
import { UserError } from '../core/errors.js';

const [STORED, DEFLATED] = [0, 8];
const UNICODE_NAME_FIELD = 0x7075;

// macOS writes UTF-8 names without setting the flag that says so.
const nameOf = ({ generalPurposeBitFlag, fileNameRaw, extraFields }) =>
  isUtf8(fileNameRaw)
    ? String(fileNameRaw)
    : yauzl.getFileNameLowLevel(generalPurposeBitFlag, fileNameRaw, extraFields, false);

export const readRecords = (archive) =>
  new Promise((resolve, reject) => {
    const records = [];
    archive.on('entry', (record) => records.push(record));
    archive.on('end', () => resolve(records)).on('error', reject);
  });

function entryOf(record) {
  const { fileNameRaw, extraFields, compressionMethod } = record;
  const entry = zipEntry(nameOf(record), record.uncompressedSize, {
    isEncrypted: record.isEncrypted(),
    isGuessed: !isUtf8(fileNameRaw) && !extraFields.some(({ id }) => id === UNICODE_NAME_FIELD),
  });
  if (![STORED, DEFLATED].includes(compressionMethod)) {
    throw new UserError(
      'The ZIP has an unusual compression. Unpack it first, then import the folder.',
    );
  }
  return entry;
}

export const isLink = ({ externalFileAttributes }) => externalFileAttributes >>> 28 === 0o12;

/** The zip adapter over `createDiskFiles`. */
export function createDiskZip(files) {
  async function withArchive(zipPath, read) {
    let archive;
    try {
      const options = { autoClose: false, decodeStrings: false };
      archive = await promisify(yauzl.open)(files.enginePath(zipPath), options);
      return await read(
        await readRecords(archive),
        promisify(archive.openReadStream.bind(archive)),
      );
    } catch (error) {
      if (error instanceof UserError || error.name === 'AbortError') throw error;
      throw error.syscall ? fileError(error.code, zipPath, error) : damagedZipError(error);
    } finally {
      archive?.close();
    }
  }

  async function writeStream(appPath) {
    await files.makeFolder(parentOf(appPath));
    return createWriteStream(files.enginePath(appPath));
  }

  async function unpack(records, open, toFolder, { onProgress, signal, maxBytes }) {
    const totalBytes = totalSize(records.map(entryOf));
    refuseOversize(totalBytes, maxBytes);
    await files.makeFolder(toFolder);
    let bytes = 0;
    for (const record of records.filter((each) => !isLink(each))) {
      refuseIfCancelled(signal);
      const { path, isFolder } = entryOf(record);
      const check = async function* (chunks) {
        let sum = 0;
        for await (const chunk of chunks) {
          refuseIfCancelled(signal);
          sum = crc32(chunk, sum);
          bytes += chunk.length;
          onProgress?.({ bytes, totalBytes });
          yield chunk;
        }
        if (sum !== record.crc32) throw new Error(`${path} fails its checksum.`);
      };
      if (isFolder) await files.makeFolder(`${toFolder}/${path}`);
      else await pipeline(await open(record), check, await writeStream(`${toFolder}/${path}`));
    }
  }

  async function pack(folder, entries, zipPath, onProgress) {
    const archive = new yazl.ZipFile();
    const totalBytes = totalSize(entries);
    let bytes = 0;
    const output = await writeStream(zipPath);
    archive.on('error', (error) => archive.outputStream.destroy(error));
    for (const { path, size, isFolder } of entries) {
      if (isFolder) archive.addEmptyDirectory(path);
      else {
        archive.addReadStreamLazy(path, (give) => {
          const input = createReadStream(files.enginePath(`${folder}/${path}`));
          input.on('error', (error) => archive.emit('error', error));
          input.on('end', () => onProgress?.({ bytes: (bytes += size), totalBytes }));
          give(null, input);
        });
      }
    }
    archive.end();
    await pipeline(archive.outputStream, output);
  }

  return {
    list: (zipPath) =>
      withArchive(zipPath, (records) => records.map(entryOf).filter((entry) => entry.path)),
    extract: (zipPath, toFolder, options = {}) =>
      withArchive(zipPath, (records, open) =>
        makeNew(files, toFolder, () => unpack(records, open, toFolder, options)),
      ),
    async create(folder, zipPath, { exclude, onProgress } = {}) {
      const entries = await entriesToZip(files, folder, exclude);
      await makeNew(files, zipPath, () => pack(folder, entries, zipPath, onProgress));
    },
  };
}
