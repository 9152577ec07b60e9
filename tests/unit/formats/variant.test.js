import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { parseVariant } from '../../../core/formats/parse-variant.js';
import { patchVariant } from '../../../core/formats/patch-variant.js';
import { printVariant } from '../../../core/formats/print-variant.js';
import { newUid, uidFromNumber, uidToNumber } from '../../../core/formats/uid.js';
import { sameVariant, variant } from '../../../core/formats/variant.js';
import { anyVariant } from '../../support/variants.js';

const RUNS = { seed: 4, numRuns: 500 };
const anyLineEnd = fc.constantFrom('\n', '\r\n');

test('a printed value reads back as the same, in either line ends', () => {
  const readsBack = (value, eol, base64) =>
    sameVariant(parseVariant(printVariant(value, { eol, base64 }), { eol }), value);
  fc.assert(fc.property(anyVariant, anyLineEnd, fc.boolean(), readsBack), RUNS);
});

test('any value can be patched into any other', () => {
  const patches = (old, next, eol) =>
    sameVariant(parseVariant(patchVariant(printVariant(old, { eol }), next, eol), { eol }), next);
  fc.assert(fc.property(anyVariant, anyVariant, anyLineEnd, patches), RUNS);
});

test('values print as Godot writes them', () => {
  const texts = [
    '3.0',
    '1e-05',
    '9223372036854775807',
    '[inf, inf_neg, nan]',
    'Vector2(1e-05, 0.1)',
    'Array[ExtResource("1_item")]([SubResource("a")])',
    'Dictionary[int, String]({\n2: "two",\n1: "one"\n})',
    '[Object(InputEventKey,"keycode":32,"script":null)\n]',
    'Resource("uid://b", "res://a.png")',
    '[RID(), Callable(), Signal()]',
    'Vector5(1, "from a later Godot")',
  ];
  for (const text of texts) assert.equal(printVariant(parseVariant(text)), text);
  assert.equal(printVariant(variant('Vector2', [0.1 + 0.2, -0])), 'Vector2(0.3, 0)');
});

test('older and hand-written forms mean the same as the usual ones', () => {
  const pairs = [
    ['PoolRealArray( 0, 1 )', 'PackedFloat32Array(0, 1)'],
    ['PackedByteArray("AAEC/w==")', 'PackedByteArray(0, 1, 2, 255)'],
    ['ExtResource( 1 )', 'ExtResource("1")'],
    ['@"a"', '&"a"'],
    ['#f00', 'Color(1, 0, 0, 1)'],
    ['[1, ; why\n 2,]', '[1, 2]'],
    ['Vector2(1., 007)', 'Vector2(1, 7)'],
    ['-inf', 'inf_neg'],
  ];
  for (const pair of pairs)
    assert.ok(sameVariant(...pair.map((text) => parseVariant(text))), pair[0]);
  assert.ok(!sameVariant(parseVariant('3'), parseVariant('3.0')));
});

test('a patch keeps the text of all that did not change', () => {
  const rows = [
    ['Vector2( 1.50, -3.5e+06 )', 'Vector2(2, -3500000)', 'Vector2( 2, -3.5e+06 )'],
    ['{ "a" : 1.50,"b": [ 2 ] }', '{"a": 1.5, "b": [3]}', '{ "a" : 1.50,"b": [ 3 ] }'],
    [
      'Array[float]([1.50, -inf])',
      'Array[float]([1.5, 2.0, -inf])',
      'Array[float]([1.50, 2.0, -inf])',
    ],
    ['PackedByteArray("AAE=")', 'PackedByteArray(0, 2)', 'PackedByteArray("AAI=")'],
  ];
  for (const [old, next, result] of rows)
    assert.equal(patchVariant(old, parseVariant(next), '\n'), result);
});

test('a bad value is refused with its cause', () => {
  const rows = [
    ['Vector2(1)', /Vector2 needs 2 numbers/],
    ['Vector2(1, x)', /Expected a number/],
    ['"open', /Unclosed quote/],
    ['[1 2]', /Expected "," or "]"/],
    ['Infinity', /Unknown word "Infinity"/],
    ['PackedByteArray("!")', /Malformed base64/],
    ['1 2', /Unexpected text/],
    ['['.repeat(100000), /limit of 256/],
  ];
  for (const [text, message] of rows) assert.throws(() => parseVariant(text), message);
});

test('UIDs and their numbers agree', () => {
  assert.equal(uidToNumber('uid://d4n4ub6itg400'), 2n ** 63n - 1n);
  assert.equal(uidToNumber('uid://<invalid>'), null);
  const uid = newUid();
  assert.equal(uidFromNumber(uidToNumber(uid)), uid);
});
