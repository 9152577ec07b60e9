import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { readGameFacts } from '../../../core/engine/game-facts.js';
import { importOptions } from '../../../core/engine/import-options.js';
import { adaptText } from '../../../core/engine/pack-copies.js';
import { planSettings } from '../../../core/engine/play-settings.js';
import { createMirror } from '../../../core/engine/stage/mirror.js';
import { findReferences } from '../../../core/files/references.js';
import { documentFromText } from '../../../core/formats/document.js';
import { PROJECT_FILE } from '../../../core/projects/res-paths.js';
import { statusOf } from '../../../core/scene/node-status.js';
import { lint } from '../../../core/script/lint.js';
import { everyPage } from '../../support/inspector.js';
import { gameFiles, keyAction } from '../../support/play.js';
import { pngOf } from '../../support/project-files.js';
import { anyEdit, applyEdit } from '../../support/random-edits.js';
import { listRows, listTree } from '../../support/scenes.js';
import { openViewport } from '../../support/viewport.js';
import { fixture } from '../../support/workspace.js';

const RUNS = { seed: 9, numRuns: Number(process.env.MANGLED_RUNS ?? 40), unbiased: true };
const OPTIONS = { userFolder: '/saves' };
const NO_ENGINE = {
  services: { engine: { resize() {}, start: () => Promise.reject(new Error()) } },
};
const TOKEN = /(?<==\s?)\w+\([^()]*\)|"[^"\n]*"|-?[\d.]+|\w+|\S/g;
const ODD = String.raw`"" "." ".." "%" "a/b" "constructor" toString null true -1 1e999 nan [] {}
  [null] [[]] {1:2} 9223372036854775807 Vector2(1,2) NodePath("../..") NodePath("%") &"a" ( ] " \
  ExtResource("1") SubResource("gone") Resource("../x") Object(Node,"a":1) Later(1)`.split(/\s+/);

const read = (name) => fs.readFileSync(fixture(name), 'utf8');
const folder = (name) =>
  Object.fromEntries(fs.readdirSync(fixture(name)).map((file) => [file, read(`${name}/${file}`)]));

const PROJECT = {
  ...folder('stage/yard'),
  ...folder('cases/node-paths'),
  ...folder('inspector/exports'),
  'rich.tscn': read('inspector/rich.tscn'),
  'a.png': pngOf(2),
  'a.png.import': `[remap]\nimporter="texture"\nuid="uid://b"\n[params]\nmipmaps/generate=true\n`,
  ...gameFiles(read('inspector/exports/forms.gd'), {
    settings: `[autoload]\nRoom="*res://room.gd"\n[display]\nwindow/size/viewport_width=320
[gui]\ntheme/custom="res://theme.tres"\n[input]\n${keyAction('jump', 32)}
[layer_names]\n2d_physics/layer_1="Walls"\n[shader_globals]\nwind={"type": "float", "value": 1.0}`,
  }),
};

// The file to mangle, and a scene that uses it.
const TARGETS = [
  ['rich.tscn', 'rich.tscn'],
  ['flat.tscn', 'flat.tscn'],
  ['deep.tscn', 'deep.tscn'],
  ['room.tscn', 'room.tscn'],
  ['derived.tscn', 'world.tscn'],
  ['world.tscn', 'world.tscn'],
  ['theme.tres', 'flat.tscn'],
  ['tint.gdshader', 'flat.tscn'],
  ['main.gd', 'main.tscn'],
  ['project.godot', 'flat.tscn'],
  ['a.png.import', 'room.tscn'],
].map((names) => names.map((name) => `res://${name}`));

const anyDamage = fc.array(fc.tuple(fc.nat(7), fc.nat(9999), fc.nat(9999)), {
  minLength: 1,
  maxLength: 3,
});

/** Works on whole lines and words, so that most results get past the parser. */
function mangle(text, [kind, first, second]) {
  const pick = (list, number) => list[number % list.length];
  if (kind < 3) {
    const lines = text.split('\n');
    const line = pick(lines, first);
    if (kind > 0) lines.splice(first % lines.length, 1);
    if (kind < 2) lines.splice(second % lines.length, 0, line);
    return lines.join('\n');
  }
  const tokens = [...text.matchAll(TOKEN)];
  const values = tokens.filter(({ index }) => /[=:] ?$/.test(text.slice(index - 2, index)));
  const pool = kind > 3 && values.length > 0 ? values : tokens;
  const { 0: old, index } = pick(pool, first);
  const put = second % 3 ? pick(ODD, second) : pick(pool, second)[0];
  return text.slice(0, index) + put + text.slice(index + old.length);
}

for (const [path, scene] of TARGETS) {
  test(`a mangled ${path} gives an error with a line, or is shown, staged and edited`, async (t) => {
    const { workspace, viewport, close } = await openViewport(PROJECT, NO_ENGINE);
    const { catalog, documents, inspector, properties, scenes, scripts } = workspace;
    t.after(inspector.watch());
    t.after(close);
    const mirror = createMirror({ workspace, ...OPTIONS });
    await documents.load(path);
    let branches = 0;

    async function showScene() {
      await workspace.open(scene);
      await mirror.stepsFor(scene);
      const nodes = listRows(workspace, scenes.tree(scene));
      nodes.forEach((node) => statusOf(workspace, node));
      scenes.select(nodes.map(({ id }) => id));
      await properties.sources.whenLoaded(() => nodes.length > 0 && everyPage(workspace, scene));
      viewport.draw();
      return nodes;
    }

    async function survives(damage, edit) {
      await Promise.all(documents.dirtyPaths().map(documents.discard));
      const text = damage.reduce(mangle, documents.text(path));
      documents.setText(path, text);
      const { error } = documents.get(path);
      assert.ok(!error || (error.line >= 1 && error.line <= text.split('\n').length));

      Array.from(findReferences(path, text));
      adaptText(path, text, OPTIONS);
      readGameFacts(path, text);
      if (path.endsWith('.import')) importOptions(documents.get(path));
      if (path === PROJECT_FILE && !error)
        planSettings(documents.get(path), { catalog, ...OPTIONS });
      await workspace.open(path);
      if (path.endsWith('.gd')) {
        await lint(scripts.editorFor(path).buffer);
        scripts.editorFor(path).assistant.outline();
      }
      const nodes = await showScene();
      assert.equal(documents.text(path), text);
      if (nodes.length === 0 || !path.endsWith('.tscn')) return;

      await applyEdit(workspace, [scene], edit, `res://branch_${++branches}.tscn`);
      await showScene();
      const shown = listTree(scenes.tree(scene));
      const reread = documentFromText(documents.text(scene), scene);
      assert.ifError(reread.error);
      documents.commit({ changes: { [scene]: reread } });
      assert.deepEqual(listTree(scenes.tree(scene)), shown);
    }
    await fc.assert(fc.asyncProperty(anyDamage, anyEdit, survives), RUNS);
  });
}
