import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { UserError } from '../../../core/errors.js';
import { looseText, toBytes } from '../../../core/files/bytes.js';
import { glbJson, withGlbJson } from '../../../core/files/glb.js';
import { createPathMap } from '../../../core/files/groups.js';
import { findReferences, rewriteReferences } from '../../../core/files/references.js';

function moved(name, data, from, to) {
  const mapPath = createPathMap([[`res://${from}`, `res://${to}`]]);
  const redirect = (found) => ({ ...found, path: found.path && mapPath(found.path) });
  return rewriteReferences(`res://${name}`, data, redirect, mapPath(`res://${name}`));
}

// In each text, @ stands for the folder that moves.
const FOLLOWING = [
  ['a.tscn', '\uFEFF[gd_scene]\r\n\r\n[ext_resource path="res://@/x.png" type="T" id="1"]'],
  ['a.tscn', '[gd_scene]\n[ext_resource type="T" uid="uid://a" path="@/x.png" id="1"]\n'],
  ['a.tscn', '[gd_scene]\n[node name="A"]\nnext = "res://@/x.png"\n'],
  ['a.tres', '[gd_resource]\n[resource]\nscript/source = "var a = load(\\"res://@/x.png\\")"\n'],
  ['a.tres', `[gd_resource]\n[resource]\nscript/source = "var a = load('res://@/x.png')"\n`],
  ['sub/a.tres', '[gd_resource]\n[resource]\nscript/source = "extends \\"../@/x.png\\""\n'],
  ['project.godot', '[autoload]\nA="*res://@/x.png"\n'],
  ['project.godot', '[a]\nremaps=PackedStringArray("res://@/x.png:fr")\n'],
  ['a.gd', 'const A = preload("res://@/x.png") # was "res://art/x.png"'],
  ['a.gd', "func a():\n\treturn load('res://@/x.png')"],
  ['sub/a.gd', 'var a = preload(\n\t"../@/x.png"\n)'],
  ['sub/a.gd', 'var a = load("@/x.png")'],
  ['a.gd', '@icon("@/x.png")\nextends "@/x.png"'],
  ['a.gdshader', 'shader_type sky;\n#include "res://@/x.png"\n'],
  ['a.json', '{ "picture": "res://@/x.png" }'],
  ['a.obj', '\uFEFFmtllib @/x.png\n'],
  ['a.mtl', 'newmtl A\r\nmap_Kd @/x.png\r\n'],
];

const folderNames = fc
  .array(fc.constantFrom(..."ab é日#%[]()'$&", '😀'), { maxLength: 6 })
  .map((parts) => `n${parts.join('')}n`);

test('every form of reference follows a move to any allowed name, and back', () => {
  fc.assert(
    fc.property(folderNames, (folder) => {
      for (const [name, form] of FOLLOWING) {
        const text = form.replaceAll('@/', 'art/');
        const after = moved(name, text, 'art', folder);
        const found = [...findReferences(`res://${name}`, after)].flatMap((one) => one?.path ?? []);
        assert.deepEqual([...new Set(found)], [`res://${folder}/x.png`], after);
        assert.equal(moved(name, after, folder, 'art'), text);
      }
    }),
    { seed: 5, numRuns: 60 },
  );
});

test('paths that a script builds follow their folder', () => {
  const text =
    'var a = ["res://art/" + b, "res://art", "res://art/%d.png" % n, "[img]res://art/x.png[/img]"]';
  assert.equal(
    moved('a.gd', text, 'art', '5%'),
    'var a = ["res://5%/" + b, "res://5%", "res://5%%/%d.png" % n, "[img]res://5%/x.png[/img]"]',
  );
});

test('text that only looks like the path is left alone', () => {
  const text =
    'var a = ["res://artist/x", "art/x", "user://art/x", "https://art/x", c.load("art/x")]';
  assert.equal(moved('a.gd', text, 'art', 'new'), text);
});

test('a moved file keeps reaching its old neighbours, and those that moved with it', () => {
  const text = 'var a = [preload("./b.gd"), preload("../c.gd"), load("user://d"), load("")]';
  assert.equal(moved('one/a.gd', text, 'one', 'two/three'), text.replace('../', '../../'));
  assert.match(moved('one/a.gd', text, 'one/a.gd', 'a.gd'), /"one\/b.gd".*"c.gd"/);
});

test('a model names its moved pictures in URI form, and keeps its meshes', () => {
  const json = '{"images":[{"uri":"art/100% a%20b.png"},{"uri":"data:image/png;base64,AA"}]}';
  const expected = json.replace('art/100% a', '%C3%A9%23/100%25%20a');
  assert.equal(moved('a.gltf', json, 'art', 'é#'), expected);

  const glb = withGlbJson(toBytes('glTF\x02\0\0\0\0\0\0\0\0\0\0\0JSONmesh'), 'a.glb', json);
  const after = Buffer.from(moved('a.glb', glb, 'art', 'é#'));
  assert.equal(looseText(glbJson(after)).trim(), expected);
  assert.deepEqual([after.readUInt32LE(8), after.length % 4], [after.length, 0]);
  assert.equal(String(after.subarray(-4)), 'mesh');
});

test('a file that is not UTF-8 is refused only if it has to change', () => {
  const bytes = Buffer.from('# caf\xe9\nvar a = load("res://art/x.png")', 'latin1');
  assert.equal(moved('a.gd', bytes, 'other', 'new'), bytes);
  assert.throws(() => moved('a.gd', bytes, 'art', 'new'), /a\.gd is not UTF-8/);
});

test('any content gives references or a refusal, and is unchanged if nothing moves', () => {
  const pieces = [
    '"',
    "'",
    '\\',
    '\n',
    '%',
    ']',
    'res://',
    'uid://',
    'a/',
    '../',
    'preload(',
    'load(',
    'extends ',
    '\n[ext_resource ',
    ' path=',
    ' uid=',
    '"uri":',
    '#include ',
    'RSRC',
    'RSCC',
    '\x02\0\0\0',
    '\0\0\0\0',
  ];
  const texts = fc.array(fc.constantFrom(...pieces), { maxLength: 30, size: 'max' });
  const extensions = fc.constantFrom('tscn', 'gd', 'godot', 'gdshader', 'gltf', 'glb', 'res');
  fc.assert(
    fc.property(texts, extensions, (parts, extension) => {
      const bytes = toBytes(parts.join(''));
      try {
        assert.equal(moved(`sub/a.${extension}`, bytes, 'none', 'new'), bytes);
      } catch (error) {
        if (!(error instanceof UserError)) throw error;
      }
    }),
    { seed: 5, numRuns: 5000 },
  );
});
