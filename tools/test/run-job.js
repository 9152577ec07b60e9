import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { stripVTControlCharacters } from 'node:util';
import { REPOSITORY } from '../setup/programs.js';

const LIMIT_MS = 12 * 60 * 1000;
const HAS_GROUPS = process.platform !== 'win32';

const running = new Set();

/** Ends a job and whatever it started. */
function end(child) {
  running.delete(child);
  try {
    process.kill(HAS_GROUPS ? -child.pid : child.pid, 'SIGKILL');
  } catch (error) {
    if (error.code !== 'ESRCH') throw error;
  }
}

process.on('exit', () => running.forEach(end));

/** Runs a job of steps.js, and gives `{ passed, failed, output }`. */
export async function runJob({ args, count }, limitMs = LIMIT_MS) {
  const options = { cwd: REPOSITORY, detached: HAS_GROUPS, stdio: ['ignore', 'pipe', 'pipe'] };
  const child = spawn(process.execPath, args, options);
  running.add(child);

  let output = '';
  for (const stream of [child.stdout, child.stderr]) {
    stream.setEncoding('utf8').on('data', (text) => (output += text));
  }
  const deadline = setTimeout(() => {
    output += `\nEnded after ${limitMs / 1000} s without finishing.\n`;
    end(child);
  }, limitMs);
  child.once('exit', () => end(child));
  const [code] = await once(child, 'close');
  clearTimeout(deadline);

  const isClean = code === 0;
  const counted = count?.(stripVTControlCharacters(output)) ?? {
    passed: Number(isClean),
    failed: 0,
  };
  const isSound = isClean && counted.passed > 0;
  return { ...counted, failed: counted.failed || Number(!isSound), output };
}
