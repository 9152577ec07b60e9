import { entriesToZip } from '../core/adapters/zip-rules';
import { files } from './files';
import { callHost } from './host-link';

export const zip = {
  list: (zipPath) => callHost('zip.list', [zipPath]),

  extract: (zipPath, toFolder, { onProgress, signal, maxBytes } = {}) =>
    callHost('zip.extract', [zipPath, toFolder, { maxBytes }], { events: { onProgress }, signal }),

  async create(folder, zipPath, { exclude, onProgress } = {}) {
    const included = (await entriesToZip(files, folder, exclude)).map((entry) => entry.path);
    await callHost('zip.create', [folder, zipPath, included], { events: { onProgress } });
  },
};
