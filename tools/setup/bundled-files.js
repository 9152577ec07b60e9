import fs from 'node:fs';
import path from 'node:path';
import { readBridge, readTree } from '../../host/disk-bundled.js';
import { REPOSITORY } from './programs.js';

const FOLDER = path.join(REPOSITORY, '.cache/bundled');

function writeIfChanged(name, value) {
  const [file, text] = [path.join(FOLDER, name), JSON.stringify(value)];
  if (fs.existsSync(file) && fs.readFileSync(file, 'utf8') === text) return;
  fs.mkdirSync(FOLDER, { recursive: true });
  fs.writeFileSync(`${file}.${process.pid}`, text);
  fs.renameSync(`${file}.${process.pid}`, file);
}

/** `{ 'templates/2d': [[path, base64]] }` for each Godot project under assets/. */
function readProjects() {
  const names = readTree('assets').flatMap(
    ([name]) => /^(.*)\/project\.godot$/.exec(name)?.[1] ?? [],
  );
  const encode = ([file, bytes]) => [file, bytes.toString('base64')];
  return Object.fromEntries(names.map((name) => [name, readTree(`assets/${name}`).map(encode)]));
}

/**
 * Gathers the bridge, examples and templates into the JSON that platform/bundled.js requires.
 * As Metro assets they would not arrive whole: Android renames them and recompresses pictures.
 */
export function gatherBundledFiles() {
  writeIfChanged('bridge.json', readBridge());
  writeIfChanged('projects.json', readProjects());
}
