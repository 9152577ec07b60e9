// Writes assets/classes/godot.json from the Godot editor binary that GODOT names.
import { execFileSync } from 'node:child_process';
import { copyFileSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { basename, join } from 'node:path';
import { describeBuiltIns } from './classes/built-ins.js';

const REPO = join(import.meta.dirname, '..');
const TARGET = join(REPO, 'assets/classes/godot.json');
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

const folder = mkdtempSync(join(tmpdir(), 'classes-'));
const read = (path) => readFileSync(join(folder, path), 'utf8');
const godot = (...args) =>
  execFileSync(process.env.GODOT ?? 'godot', ['--headless', ...args], {
    cwd: folder,
    stdio: 'pipe',
    maxBuffer: Infinity,
  });

try {
  godot('--dump-extension-api');
  godot('--doctool', folder);
  writeFileSync(join(folder, 'project.godot'), 'config_version=5\n');
  for (const script of SCRIPTS) copyFileSync(join(REPO, script), join(folder, basename(script)));
  godot('--editor', '--script', 'snapshot.gd');
  const description = JSON.parse(read('description.json'));
  description.builtIns = describeBuiltIns(
    JSON.parse(read('extension_api.json')),
    read('modules/gdscript/doc_classes/@GDScript.xml'),
  );
  writeFileSync(TARGET, `${print(description)}\n`);
  const count = Object.keys(description.classes).length;
  console.log(`Described ${count} classes of Godot ${description.version}.`);
} finally {
  rmSync(folder, { recursive: true });
}
