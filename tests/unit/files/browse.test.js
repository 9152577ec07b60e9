import assert from 'node:assert/strict';
import fs from 'node:fs';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { saveAsOptions } from '../../../core/files/choices.js';
import { readDetails } from '../../../core/files/details.js';
import { checkNewName, freeName, nameProblem } from '../../../core/files/names.js';
import { createFileSearch } from '../../../core/files/search.js';
import { openFor } from '../../support/project-files.js';

const names = (items) => items.map(({ path }) => path.slice('res://'.length)).join(' ');

test('the tree hides sidecars, puts folders first and counts naturally', async (t) => {
  const { fileOps } = await openFor(t, {
    'z/b.gd': '',
    'z/b.gd.uid': '',
    'L10.png': 'x'.repeat(99),
    'l2.png': 'x',
    'l2.png.import': '',
  });
  const shown = (view) => names(fileOps.browser.items({ unfolded: [], sort: 'name', ...view }));
  assert.equal(shown({ unfolded: ['res://z'] }), 'z z/b.gd l2.png L10.png project.godot');
  assert.equal(shown({ sort: 'size' }), 'z L10.png project.godot l2.png');
  assert.equal(shown({ folder: 'res://z' }), 'z/b.gd');
  assert.equal(shown({ kind: 'script' }), 'z/b.gd');
  assert.equal(shown({ query: 'l2' }), 'l2.png');
});

test('search puts the best name first, however many others match', () => {
  const crowd = Array.from({ length: 500 }, (_, index) => `a/player_${index}.png`);
  const paths = [...crowd, 'z/Player.gd', 'forêt/Éclair [1].tscn', 'ui/main_menu.tscn'];
  const search = createFileSearch(paths.map((path) => ({ path: `res://${path}` })));
  assert.equal(search('player')[0].path, 'res://z/Player.gd');
  for (const query of ['eclair', 'ÉCL', '[1]', 'foret/', 'tscn foret', 'res://forêt/É']) {
    assert.equal(names(search(query)), 'forêt/Éclair [1].tscn', query);
  }
  assert.equal(names(search('mmenu')), 'ui/main_menu.tscn');
  fc.assert(
    fc.property(fc.string(), (query) => search(query).every(Boolean)),
    { seed: 5 },
  );
});

test('names are checked as typed', async (t) => {
  const workspace = await openFor(t, { 'hero.png': '', 'Boss.png': '', 'a.txt': '' });
  const { catalog } = workspace;
  const check = (path, typed) => checkNewName(catalog, catalog.get(path), typed);
  assert.deepEqual(check('res://hero.png', ' Hero '), { name: 'Hero.png', problem: undefined });
  assert.equal(check('res://hero.png', 'v1.2').name, 'v1.2.png');
  assert.deepEqual(check('res://a.txt', 'a.json'), { name: 'a.json', problem: undefined });
  assert.match(check('res://hero.png', 'boss').problem, /Boss\.png is already/);
  assert.match(check('res://hero.png', 'hero.jpg').problem, /cannot turn/);
  for (const name of ['', '.a', 'a.', 'a/b', 'a\nb', 'CON.gd', 'a.import', 'é'.repeat(130)]) {
    assert.ok(nameProblem(name), name);
  }
  assert.equal(nameProblem("é #1 (50%) [it's].gd"), undefined);
  assert.equal(
    freeName('level_09.tscn', (name) => name < 'level_11'),
    'level_11.tscn',
  );
  assert.equal(saveAsOptions(workspace, { name: 'a', extension: 'txt' }).name, 'a_2.txt');
});

test('details tell what a sound, font or model holds', async (t) => {
  const font = '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf';
  const hex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');
  const { catalog, files } = await openFor(t, {
    'a.wav': hex(
      '52494646 00000000 57415645 666d7420 10000000 0100 0200 44ac0000 10b10200 0400 1000 64617461 88580100',
    ),
    'a.ogg': hex(
      `4f676753 ${'00'.repeat(24)} 01766f72626973 00000000 01 22560000 4f676753 0004 52b6150000000000`,
    ),
    'a.mp3': hex(`fffb9000 ${'00'.repeat(31996)}`),
    'a.ttf': fs.readFileSync(createRequire(import.meta.url).resolve(font)),
    'a.gltf':
      '{"meshes":[{"primitives":[{"indices":0}]}],"accessors":[{"count":36}],"animations":[{"name":"run"}]}',
    'b.ttf': 'no',
  });
  const details = (name) => readDetails(files, catalog.get(`res://${name}`));
  const facts = async (name) => Object.values((await details(name)).facts).join('; ');
  assert.equal(await facts('a.wav'), '0.50 s; 44,100 Hz; Stereo');
  assert.equal(await facts('a.ogg'), '1:05; 22,050 Hz; Mono');
  assert.equal(await facts('a.mp3'), '2.00 s; 44,100 Hz; Stereo');
  assert.match(await facts('a.ttf'), /^IBM Plex Mono; Regular; [\d,]+$/);
  assert.equal(await facts('a.gltf'), '1; 12; 0; run');
  await assert.rejects(details('b.ttf'), /b\.ttf is damaged/);
});
