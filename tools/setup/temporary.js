import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

let scratch;

/** A new empty folder, removed when this process ends. */
export function temporaryFolder() {
  if (!scratch) {
    scratch = fs.realpathSync(fs.mkdtempSync(path.join(os.tmpdir(), 'game-editor-')));
    process.on('exit', () => fs.rmSync(scratch, { recursive: true, force: true }));
  }
  return fs.mkdtempSync(scratch + path.sep);
}
