import { UserError } from '../errors.js';
import { ROOT } from './res-paths.js';

const utf8 = new TextDecoder('utf-8', { fatal: true, ignoreBOM: true });

/** A byte order mark stays in the text, so that a save writes it again. */
export function decodeText(bytes, path) {
  try {
    return utf8.decode(bytes);
  } catch (cause) {
    throw new UserError(`${path} is not UTF-8 text. Save it as UTF-8 to edit it here.`, { cause });
  }
}

/** The files adapter as seen from one project: it takes `res://` paths and stays in the folder. */
export function createProjectFiles(files, folderPath) {
  function appPath(path) {
    const inner = path.slice(ROOT.length);
    if (!path.startsWith(ROOT) || inner.split(/[/\\]/).includes('..')) {
      throw new UserError(`${path} is outside the project.`);
    }
    return inner ? `${folderPath}/${inner}` : folderPath;
  }

  return {
    appPath,
    readBytes: async (path, range) => files.readBytes(appPath(path), range),
    readText: async (path) => decodeText(await files.readBytes(appPath(path)), path),
    write: async (path, data) => files.write(appPath(path), data),
    list: async (path) => files.list(appPath(path)),
    stat: async (path) => files.stat(appPath(path)),
    makeFolder: async (path) => files.makeFolder(appPath(path)),
    move: async (from, to) => files.move(appPath(from), appPath(to)),
    copy: async (from, to) => files.copy(appPath(from), appPath(to)),
    remove: async (path) => files.remove(appPath(path)),
    enginePath: (path) => files.enginePath(appPath(path)),
    uri: (path) => files.uri(appPath(path)),
  };
}
