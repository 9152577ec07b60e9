import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { HINT } from '../../../core/classes/description.js';
import { parseVariant } from '../../../core/formats/parse-variant.js';
import { printVariant } from '../../../core/formats/print-variant.js';
import { makeField } from '../../../core/inspector/field.js';
import { flagsOf, hasBits, optionsOf, withBits } from '../../../core/inspector/hints.js';
import { refusalOf } from '../../../core/inspector/refusal.js';
import { uniformsOf } from '../../../core/inspector/shader-uniforms.js';
import { hexOf, pickOf, readHex, repicked } from '../../../core/inspector/values/colors.js';
import { inProportion, numberPartsOf } from '../../../core/inspector/values/number-parts.js';
import {
  checkNumber,
  formatNumber,
  pressKey,
  readNumber,
} from '../../../core/inspector/values/numbers.js';
import { scrubNumber } from '../../../core/inspector/values/scrubbing.js';
import { labelOf, snakeCase } from '../../../core/inspector/values/words.js';

const check = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 500 });

const partsOf = (text, hintString = '') =>
  numberPartsOf(
    makeField('a', 'Nil', { hint: hintString ? HINT.range : 0, hintString }),
    parseVariant(text),
  );
const [REAL] = partsOf('0.0');
const [WHOLE] = partsOf('0');

test('the pad takes minus, point or comma, and arithmetic', () => {
  const sums = {
    '−1,5': -1.5,
    '.5': 0.5,
    '5.': 5,
    '007': 7,
    '1÷2': 0.5,
    '0.1+0.2': 0.3,
    '-(2+3)×4': -20,
    '2^3': 8,
    '-2^2': -4,
    '−0.12345678901234566': -0.12345678901234566,
    '1e3': 1000,
    '-0': 0,
    'TAU/pi': 2,
  };
  for (const [text, number] of Object.entries(sums))
    assert.equal(readNumber(text, REAL), number, text);
  assert.equal(readNumber('9007199254740992+1', WHOLE), 9007199254740993n);
  assert.equal(readNumber('8÷2', WHOLE), 4);
  assert.deepEqual(
    ['5', '×', '−', '±'].map((key) => pressKey('12', key, true)),
    ['5', '12×', '−', '-12'],
  );
  assert.deepEqual(
    ['−3', '1+2'].map((text) => pressKey(text, '±')),
    ['3', '-(1+2)'],
  );
});

test('a number is shown short without changing its size, and an angle retyped as shown is no edit', () => {
  assert.deepEqual(
    [1234567.5, -9.498333, -4.37114e-8, -Infinity].map((number) => formatNumber(number)),
    ['1234567.5', '-9.49833', '-4.4e-8', '-inf'],
  );
  const [angle] = partsOf('1.5708', '-360,360,0.1,radians_as_degrees');
  assert.equal(printVariant(angle.put(null, angle.number)), '1.5708');
});

test('a bad entry says what is wrong', () => {
  const reasons = [
    ['', REAL, 'Type a number.'],
    ['1+', REAL, 'A number is missing.'],
    ['(1', REAL, 'A closing “)” is missing.'],
    ['1÷0', REAL, 'Nothing can be divided by zero.'],
    ['ten', REAL, 'That is not a number.'],
    ['1,000.5', REAL, '“.5” is out of place.'],
    ['1e39', REAL, 'That number is too large.'],
    ['1e999', REAL, 'That number is too large.'],
    ['1.5', WHOLE, 'It must be a whole number.'],
    ['9223372036854775808', WHOLE, 'That number is too large.'],
    ['2', partsOf('0.0', '0,1')[0], 'It must be from 0 to 1.'],
    ['-1', partsOf('0.0', '0,1,0.1,or_greater')[0], 'It must be 0 or more.'],
    ['('.repeat(5000), REAL, 'It is nested more than 256 deep.'],
    ['1+'.repeat(50000) + '1', REAL, 'It is nested more than 256 deep.'],
  ];
  for (const [text, part, reason] of reasons)
    assert.equal(
      refusalOf(() => readNumber(text, part)),
      reason,
    );
});

test('any keys give a number or a refusal', () => {
  check(
    fc.string({ unit: fc.constantFrom(...'0019.,+−×÷^%()e "[{#\\') }),
    fc.constantFrom(REAL, WHOLE),
    (text, part) => {
      refusalOf(() => assert.ok(Number.isFinite(Number(readNumber(text, part)))));
    },
  );
});

test('a scrub keeps to the step and the limits', () => {
  const [part] = partsOf('0.5', '0,1,0.05');
  check(fc.double({ min: -999, max: 999, noNaN: true }), (distance) => {
    assert.match(String(scrubNumber(part, distance)), /^(0|1|0\.\d5?)$/);
  });
  assert.equal(scrubNumber(partsOf('Vector2(10, 0)', '-99999,99999,suffix:px')[0], 25.4), 35);
  assert.equal(scrubNumber(partsOf('9007199254740993')[0], 40), 9007199254740993n);
});

test('angles are in degrees, and a transform is a position, a rotation and a scale', () => {
  const [angle] = partsOf('0.7853982', '-360,360,0.1,radians_as_degrees');
  assert.deepEqual([angle.number, printVariant(angle.put(null, 45))], [45, '0.7853982']);

  const text = 'Transform2D(0, 2, -2, 0, 5, 6)';
  assert.deepEqual(
    partsOf(text).map(({ number }) => number),
    [5, 6, 90, 2, 2, 0],
  );
  assert.equal(
    printVariant(partsOf(text)[2].put(parseVariant(text), 0)),
    'Transform2D(2, 0, 0, 2, 5, 6)',
  );
  assert.deepEqual(
    partsOf('AABB(1, 2, 3, 4, 5, 6)').map(({ heading, label }) => heading[0] + label),
    ['px', 'py', 'pz', 'sx', 'sy', 'sz'],
  );
});

test('linked parts keep their proportions, also from zero', () => {
  assert.deepEqual(inProportion(parseVariant('Vector2(1, -2)'), 0, 3).value, [3, -6]);
  assert.deepEqual(inProportion(parseVariant('Vector2(0, 0)'), 1, 2).value, [2, 2]);
});

test('colours go through hex unchanged, and may be over-bright', () => {
  check(
    fc.stringMatching(/^#[0-9a-f]{6}([0-9a-e][0-9a-f])?$/),
    (hex) => hexOf(readHex(hex)) === hex,
  );
  assert.deepEqual(readHex(' F00 '), [1, 0, 0, 1]);
  assert.match(
    refusalOf(() => readHex('#12345')),
    /3, 4, 6 or 8/,
  );
  const color = [4, 0.123, 0, 1];
  assert.equal(pickOf(color).intensity, 4);
  assert.deepEqual(repicked(color, pickOf(color), { alpha: 0.5 }), [4, 0.123, 0, 0.5]);
  assert.deepEqual(repicked(color, pickOf(color), { hue: 240 }), [0, 0, 4, 1]);
});

test('hints give options, flags and all 32 layers', () => {
  const numbers = (items) => items.map(({ value }) => value);
  assert.deepEqual(
    numbers(optionsOf({ type: 'int', hintString: 'A:-1,B,C:10,D' })),
    [-1, 0, 10, 11],
  );
  assert.deepEqual(numbers(flagsOf({ hintString: 'A, B,,D,E:64' })), [1, 2, 8, 64]);
  assert.equal(withBits(1, 2 ** 31, true), 2147483649);
  assert.ok(hasBits(4294967295, 2 ** 31));
});

test('names read as Godot spells them', () => {
  assert.deepEqual(['use_hdr_2d', 'maxSpeed', 'local_to_scene', '_'].map(labelOf), [
    'Use HDR 2D',
    'Max Speed',
    'Local to Scene',
    '_',
  ]);
  assert.deepEqual(['Area2D', 'HUDLayer', 'Mob Timer'].map(snakeCase), [
    'area_2d',
    'hud_layer',
    'mob_timer',
  ]);
});

test('a shader’s uniforms come with their hints, defaults, groups and includes', () => {
  const texts = {
    'res://a.gdshader': `shader_type spatial;
      #include "b.gdshaderinc"
      // uniform float hidden;
      global uniform float wind;
      group_uniforms look.base;
      uniform lowp vec3 tint : source_color = vec3(0.5);
      uniform float amount : hint_range(0, 1) = 0.25f; /* uniform int no; */
      group_uniforms;
      uniform sampler2D noise : repeat_enable;
      uniform float turn = PI / 2.0;
      uniform vec2 spots[4];`,
    'res://b.gdshaderinc': '#include "a.gdshader"\nuniform int mode : hint_enum("Add", "Mix") = 1;',
  };
  const lines = uniformsOf('res://a.gdshader', (path) => texts[path]).map((u) =>
    [
      u.name.split('/')[1],
      u.type,
      u.hintString,
      u.initial && printVariant(u.initial),
      u.shaderGroups,
    ].join('|'),
  );
  assert.deepEqual(lines, [
    'mode|int|Add, Mix|1|',
    'tint|Color||Color(0.5, 0.5, 0.5, 1)|look,base',
    'amount|float|0, 1|0.25|look,base',
    'noise|Object|Texture2D|null|',
    'turn|float|||',
    'spots|PackedVector2Array||PackedVector2Array()|',
  ]);
});

test('limits that are fractions are told in full', () => {
  const range = { low: 0.01, high: 0.75 };
  assert.throws(() => checkNumber(0, { range }), { message: 'It must be from 0.01 to 0.75.' });
});
