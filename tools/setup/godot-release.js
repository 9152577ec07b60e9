import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { createDiskFiles } from '../../host/disk-files.js';
import { createDiskZip } from '../../host/disk-zip.js';

export const RELEASE = '4.5.1-stable';

const RELEASES = `https://github.com/godotengine/godot/releases/download/${RELEASE}`;
const STEM = `Godot_v${RELEASE}`;
const MAC = { zip: `${STEM}_macos.universal.zip`, binary: 'Godot.app/Contents/MacOS/Godot' };
const single = (ending) => ({ zip: `${STEM}_${ending}.zip`, binary: `${STEM}_${ending}` });

/** The official build for this computer: `{ zip, binary }`, or undefined where there is none. */
export const BUILD = {
  'darwin arm64': MAC,
  'darwin x64': MAC,
  'linux arm64': single('linux.arm64'),
  'linux x64': single('linux.x86_64'),
  'win32 arm64': single('windows_arm64.exe'),
  'win32 x64': single('win64.exe'),
}[`${process.platform} ${process.arch}`];

async function download(url) {
  const response = await fetch(url).catch((cause) => {
    throw new Error(`${url} could not be reached.`, { cause });
  });
  if (!response.ok) throw new Error(`${url} answered ${response.status}.`);
  return Buffer.from(await response.arrayBuffer());
}

/** Unpacks the official editor into `folder`, if it matches the release's published checksum. */
export async function unpackRelease(folder, address = RELEASES) {
  if (!BUILD) throw new Error(`Godot has no release for ${process.platform} ${process.arch}.`);
  const sums = String(await download(`${address}/SHA512-SUMS.txt`));
  const bytes = await download(`${address}/${BUILD.zip}`);
  const sum = createHash('sha512').update(bytes).digest('hex');
  if (!sums.split(/\r?\n/).includes(`${sum}  ${BUILD.zip}`)) {
    throw new Error(`${BUILD.zip} does not match its published checksum.`);
  }
  const files = createDiskFiles({ Cache: folder });
  await files.write('Cache/release.zip', bytes);
  await createDiskZip(files).extract('Cache/release.zip', 'Cache/godot');
  await files.remove('Cache/release.zip');
  await fs.chmod(releaseBinary(folder), 0o755);
}

export const releaseBinary = (folder) => path.join(folder, 'godot', BUILD.binary);
