import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as delay } from 'node:timers/promises';
import { createNodeAdapters, rootsIn } from '../../host/node-adapters.js';
import { decodePicture } from '../../tools/drive/picture.js';
import { setUpEngine } from '../../tools/setup/godot.js';
import { startEditor } from '../../tools/setup/godot-editor.js';
import { temporaryFolder } from '../../tools/setup/temporary.js';

export { decodePicture, temporaryFolder };

/**
 * `{ files, engine, zip, bundled, roots }` on empty folders, with a real Godot that is headless
 * unless `pictures` is set. A test that starts the engine stops it.
 */
export function createTestAdapters({ pictures = false } = {}) {
  const roots = rootsIn(temporaryFolder());
  const getProgram = () => setUpEngine({ pictures, maxFps: 30 });
  return { ...createNodeAdapters({ roots, getProgram }), roots };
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
async function runEditor(projectFolder, args) {
  const { code, signal, stdout, stderr } = await (await startEditor(projectFolder, args)).ended;
  if (code !== 0) throw new Error(`Godot's editor ended with ${signal ?? code}:\n${stderr}`);
  return stdout;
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
