import { execFile } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';

export const REPOSITORY = path.resolve(import.meta.dirname, '../..');

/** Set-up reports on stderr, so that a command's own output stays fit for a pipe. */
export const progress = (text) => console.error(`• ${text}`);

export function fail(message) {
  console.error(message);
  process.exit(1);
}

/** A signal would end Node without running the 'exit' listeners that end its child processes. */
export function exitOnSignals() {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => process.exit(128 + os.constants.signals[signal]));
  }
  // npm passes a signal only to its shell, which ends without passing it on.
  const shell = process.ppid;
  if (process.env.npm_lifecycle_event) {
    setInterval(() => process.ppid !== shell && process.exit(1), 500).unref();
  }
}

/** Runs a program to its end and gives its output. A failure's message holds its stderr. */
export async function capture(file, args, options) {
  const { stdout } = await promisify(execFile)(file, args, { maxBuffer: 2 ** 28, ...options });
  return stdout;
}

/** The first of these names (on PATH) or paths that is a file, or undefined. */
export function findProgram(...names) {
  const ending = process.platform === 'win32' ? '.exe' : '';
  const onPath = (name) =>
    process.env.PATH.split(path.delimiter).map((folder) => path.resolve(folder, name + ending));
  return names
    .flatMap((name) => (name === path.basename(name) ? onPath(name) : path.resolve(name)))
    .find((file) => fs.existsSync(file) && fs.statSync(file).isFile());
}
