import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { test } from 'node:test';

const TRIAL = path.join(import.meta.dirname, '../../support/try-limit.js');
const TIME_CAP_MS = 60000;

for (const [limit, heapMiB, refusal] of [
  ['MAX_SCENE_BYTES', 512, 'limit of 64 MiB'],
  ['MAX_DEPTH of nodes', 128, 'Nodes nested deeper than the limit of 256 at line'],
  ['MAX_DEPTH of values', 128, 'Values nested deeper than the limit of 256 at line'],
  ['MAX_SCRIPT_BYTES', 256, 'limit of 2 MiB'],
  ['MAX_IMPORT_FILES', 128, 'limit is 50,000 files'],
  ['MAX_IMPORT_BYTES', 128, 'limit is 4 GiB'],
]) {
  test(`input at ${limit} works in ${heapMiB} MiB of heap, and one more is refused`, () => {
    const args = [`--max-old-space-size=${heapMiB}`, TRIAL, limit];
    const output = execFileSync(process.execPath, args, { timeout: TIME_CAP_MS, encoding: 'utf8' });
    assert.match(output, new RegExp(`^works\n.*${refusal}`));
  });
}
