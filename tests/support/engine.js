import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { PNG } from 'pngjs';
import { createNodeAdapters, rootsIn } from '../../host/node-adapters.js';
import { setUpEngine, setUpGodotEditor } from '../../tools/setup/godot.js';
import { capture } from '../../tools/setup/programs.js';
import { temporaryFolder } from '../../tools/setup/temporary.js';

export { temporaryFolder };

/**
 * `{ files, engine, zip, bundled, roots }` on empty folders, with a real Godot that is headless
 * unless `pictures` is set. A test that starts the engine stops it.
 */
export function createTestAdapters({ pictures = false } = {}) {
  const roots = rootsIn(temporaryFolder());
  const getProgram = () => setUpEngine({ pictures, maxFps: 30 });
  return { ...createNodeAdapters({ roots, getProgram }), roots };
}

/** `{ width, height, data, png, pixel(x, y) }` of PNG bytes; a pixel is `[r, g, b]` up to 255. */
export function decodePicture(png) {
  const { width, height, data } = PNG.sync.read(png);
  function pixel(x, y) {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 3)];
  }
  return { width, height, data, png, pixel };
}

export const takePicture = async (engine) => decodePicture(await engine.screenshot());

/** Polls until `check()` gives something truthy, and returns that. */
export async function waitFor(check, what = String(check), timeoutMs = 60000) {
  const deadline = Date.now() + timeoutMs;
  for (;;) {
    const result = await check();
    if (result) return result;
    if (Date.now() > deadline) throw new Error(`Timed out waiting for ${what}`);
    await delay(20);
  }
}

/** Runs Godot's own editor binary, headless, on a project folder, and gives its stdout. */
export async function runEditor(projectFolder, args) {
  const editor = await setUpGodotEditor();
  const home = temporaryFolder();
  const env = { ...process.env, ...editor.env, XDG_DATA_HOME: home, XDG_CONFIG_HOME: home };
  const all = [...editor.args, '--headless', '--no-header', '--path', projectFolder, ...args];
  return capture(editor.file, all, { env, timeout: 300000, killSignal: 'SIGKILL' });
}

/**
 * Has Godot's editor binary call `func run()` of the GDScript `source` within a project, and gives
 * `{ result, errors, prints }`. The script extends Node and is in the tree; `result` is what it
 * returns, through JSON. `importFirst` runs Godot's importer, which images and class names need.
 */
export async function askGodot(projectFolder, source, { importFirst = false } = {}) {
  if (importFirst) await runEditor(projectFolder, ['--import']);
  const folder = temporaryFolder();
  const [question, answer] = ['question.gd', 'answer.json'].map((name) => path.join(folder, name));
  fs.writeFileSync(question, /^extends /m.test(source) ? source : `extends Node\n${source}`);
  const asker = path.join(import.meta.dirname, 'engine-ask.gd');
  const stdout = await runEditor(projectFolder, ['-s', asker, '--', question, answer]);
  return { ...JSON.parse(fs.readFileSync(answer)), prints: stdout.split('\n').filter(Boolean) };
}
