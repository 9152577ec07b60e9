// Writes assets/classes/godot.json from Godot's editor binary.
import { copyFileSync, readFileSync, writeFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { describeBuiltIns } from './classes/built-ins.js';
import { setUpGodotEditor } from './setup/godot.js';
import { capture, REPOSITORY } from './setup/programs.js';
import { temporaryFolder } from './setup/temporary.js';

const TARGET = join(REPOSITORY, 'assets/classes/godot.json');
const SCRIPTS = [
  'bridge/classes/class_describer.gd',
  'tools/classes/state_probe.gd',
  'tools/classes/snapshot.gd',
];

/** One class a line, so that a new engine gives a readable diff. */
function print(value, depth = 0) {
  if (depth > 1 || typeof value !== 'object' || Array.isArray(value)) return JSON.stringify(value);
  const lines = Object.entries(value).map(([key, item]) => `"${key}":${print(item, depth + 1)}`);
  return `{\n${lines.join(',\n')}\n}`;
}

const editor = await setUpGodotEditor();
const folder = temporaryFolder();
const home = temporaryFolder();
const env = { ...process.env, ...editor.env, XDG_DATA_HOME: home, XDG_CONFIG_HOME: home };
const read = (path) => readFileSync(join(folder, path), 'utf8');
const godot = (...args) =>
  capture(editor.file, [...editor.args, '--headless', ...args], { cwd: folder, env });

await godot('--dump-extension-api');
await godot('--doctool', folder);
writeFileSync(join(folder, 'project.godot'), 'config_version=5\n');
for (const script of SCRIPTS)
  copyFileSync(join(REPOSITORY, script), join(folder, basename(script)));
await godot('--editor', '--script', 'snapshot.gd');

const description = JSON.parse(read('description.json'));
description.builtIns = describeBuiltIns(
  JSON.parse(read('extension_api.json')),
  read('modules/gdscript/doc_classes/@GDScript.xml'),
);
writeFileSync(TARGET, `${print(description)}\n`);
const count = Object.keys(description.classes).length;
console.log(`Described ${count} classes of Godot ${description.version}.`);
