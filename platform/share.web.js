import { fileName } from '../core/projects/res-paths';
import { files } from './files';

const DOWNLOAD_START_MS = 60000;

/** A browser has no share sheet for files, so this downloads. */
export async function share(appPath) {
  const href = URL.createObjectURL(new Blob([await files.readBytes(appPath)]));
  Object.assign(document.createElement('a'), { href, download: fileName(appPath) }).click();
  setTimeout(() => URL.revokeObjectURL(href), DOWNLOAD_START_MS);
}
