import { decodeText } from '../projects/project-files.js';
import { createStored } from './stored.js';

/** `createStored` for a value that is kept in a file of its own. */
export function createStoredFile(files, { path, ...form }) {
  const storage = {
    getItem: async () => (await files.stat(path)) && decodeText(await files.readBytes(path), path),
    setItem: (_, text) => files.write(path, text),
  };
  return createStored(storage, { key: path, ...form });
}
