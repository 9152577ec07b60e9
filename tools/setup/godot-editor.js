import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { RENDERER_ARGS } from '../../core/adapters/engine-args.js';
import { setUpDisplay } from './display.js';
import { setUpGodotEditor } from './godot.js';
import { temporaryFolder } from './temporary.js';

const PATIENCE_MS = 20 * 60 * 1000;

/**
 * Starts Godot's own editor binary on a project folder, on the compatibility renderer. Its settings
 * and caches lie in `home`. `ended` gives `{ code, signal, stdout, stderr }`.
 */
export async function startEditor(folder, args, { pictures, home = temporaryFolder() } = {}) {
  const editor = await setUpGodotEditor();
  const display = pictures ? await setUpDisplay() : { args: ['--headless'] };
  const homes = { XDG_DATA_HOME: home, XDG_CONFIG_HOME: home };
  const child = spawn(
    editor.file,
    [...editor.args, ...display.args, ...RENDERER_ARGS, '--no-header', '--path', folder, ...args],
    {
      env: { ...process.env, ...editor.env, ...display.env, ...homes },
      stdio: ['ignore', 'pipe', 'pipe'],
      timeout: PATIENCE_MS,
      killSignal: 'SIGKILL',
    },
  );
  const printed = { stdout: '', stderr: '' };
  for (const name of Object.keys(printed)) {
    child[name].setEncoding('utf8').on('data', (text) => (printed[name] += text));
  }
  const kill = () => child.kill('SIGKILL');
  process.on('exit', kill);
  const ended = once(child, 'close').then(([code, signal]) => {
    process.off('exit', kill);
    return { code, signal, ...printed };
  });
  return { child, ended, kill };
}
