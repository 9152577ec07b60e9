import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createClassDb } from '../../../core/classes/class-db.js';
import { isAllowedClass, isAllowedKey } from '../../../core/engine/stage/allow-list.js';
import { confineShader } from '../../../core/engine/stage/shader-includes.js';
import { createTestAdapters } from '../../support/engine.js';

const KNOWN = '#include "res://fx/wave.gdshaderinc"';
const confine = (code) =>
  confineShader(code, 'res://fx/a.gdshader', (p) => KNOWN.includes(`"${p}"`));

test('classes that draw are allowed, and none that runs, loads or sends anything', () => {
  const classes = createClassDb(createTestAdapters());
  const drawing = ['Sprite2D', 'Label', 'MeshInstance3D', 'TileSet', 'ShaderMaterial', 'Theme'];
  const others = `GDScript PackedScene Animation AnimationPlayer HTTPRequest FileDialog
    MultiplayerSpawner VideoStreamPlayer CompressedTexture2D VisualShader NoSuchClass`.split(/\s+/);
  assert.deepEqual(
    [...drawing, ...others].filter((type) => isAllowedClass(classes, type)),
    drawing,
  );
});

test('no key leads to a script or a path, also inside a tile', () => {
  const keys = ['texture', 'script', '0:0/0/script', 'resource_path', 'bbcode_enabled'];
  assert.deepEqual(keys.filter(isAllowedKey), ['texture']);
});

test('a shader keeps its lines, its directives and the includes of the project', () => {
  const code = '#define A 1 // #fff\n/* #\n*/\n#include "wave.gdshaderinc"\n';
  assert.equal(confine(code), `#define A 1        \n    \n  \n${KNOWN}\n`);
});

test('no spelling of an include names anything else', () => {
  const piece = fc.constantFrom(
    ...[
      '#',
      '#include ',
      'include',
      '#inc',
      'lude',
      '#if ',
      ' ',
      '\n',
      '\\\n',
      '/*',
      '*/',
      '//',
      '"',
    ],
    ...['"/disk/x"', '"user://x.gdshaderinc"', '"../../x.gdshaderinc"', '"wave.gdshaderinc"'],
  );
  const property = fc.property(fc.array(piece), (pieces) => {
    const rest = confine(pieces.join('')).replaceAll(KNOWN, '').replaceAll('#if', '');
    assert.doesNotMatch(rest, /#/);
    // With an odd number of quotes before it, the engine takes the // of a path for a comment.
    for (const text of confine(pieces.join('')).split(KNOWN)) {
      assert.equal(text.split('"').length % 2, 1);
    }
  });
  fc.assert(property, { seed: 8, numRuns: 5000 });
});
