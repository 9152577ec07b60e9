import { UserError } from '../errors.js';

const full = (path) => `There is not enough free space to write ${path}.`;
const denied = (path) => `The app is not allowed to use ${path}.`;

const MESSAGES = {
  EACCES: denied,
  EDQUOT: full,
  EEXIST: (path) => `${path} already exists.`,
  EISDIR: (path) => `${path} is a folder, not a file.`,
  ENAMETOOLONG: (path) => `The name of ${path} is too long.`,
  ENOENT: (path) => `${path} does not exist.`,
  ENOSPC: full,
  ENOTDIR: (path) => `${path} needs a folder where there is a file.`,
  EPERM: denied,
  EROFS: (path) => `${path} is on a read-only disk.`,
};

/** The error that every files adapter throws. `code` is the POSIX name of the cause. */
export function fileError(code, appPath, cause) {
  const message = MESSAGES[code]?.(appPath) ?? `${appPath} could not be used: ${cause.message}`;
  return Object.assign(new UserError(message, { cause }), { code });
}
