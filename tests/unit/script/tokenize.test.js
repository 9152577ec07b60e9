import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createBuffer } from '../../../core/script/editing/buffer.js';
import { toDisplay } from '../../../core/script/editing/display.js';
import { diffText } from '../../../core/script/editing/text-diff.js';
import { spansOf } from '../../../core/script/highlight.js';
import { GDSCRIPT, SHADER } from '../../../core/script/languages.js';
import { lintSteps } from '../../../core/script/lint.js';
import { finishAtOnce } from '../../../core/slicer.js';
import { tokenize } from '../../../core/script/tokenize.js';

const TOKENS = {
  '@export_range(0, .5) var a := 0x_ff':
    'annotation open number punctuation number close keyword name operator number',
  '1_000.5e-3 **= 0b01': 'number operator number',
  '$A/%B/"C d".x / $/root/E': 'node punctuation name operator node',
  'a %b % %C': 'name operator name operator node',
  '(a\n%b)\n%C': 'open name operator name close node',
  'r"\\"" &"a" ^\'b\' & c': 'string stringName nodePath operator name',
  '"""a\n\n"b" # c\n""" # d': 'string comment',
  '"a\nb"': 'string',
  'text.match(größe) -> ...rest': 'name punctuation name open name close operator operator name',
  'a \\\r\n?': 'name continuation invalid',
};

for (const [text, kinds] of Object.entries(TOKENS)) {
  test(`the tokens of ${JSON.stringify(text)}`, () => {
    assert.deepEqual(
      tokenize(text).map(({ kind }) => kind),
      kinds.split(' '),
    );
  });
}

const PIECES = [...'"\'#\\$%&^@()[]{}:./* \t\n\nar1é😀', '"""', 'func ', '\r\n', '/*', '*/'];
const anyCode = fc
  .array(fc.constantFrom(...PIECES), { maxLength: 50, size: 'max' })
  .map((pieces) => pieces.join(''));
const anyEdit = fc.record({
  at: fc.nat(),
  length: fc.nat(8),
  insert: anyCode.map((code) => code.slice(0, 5).replaceAll('\r', '')),
});
const anyLanguage = fc.constantFrom(GDSCRIPT, SHADER);
const check = (property) => fc.assert(property, { seed: 6, numRuns: 400 });

function linesOf(buffer) {
  return Array.from({ length: buffer.lineCount() }, (_, index) => {
    const { id, ...line } = buffer.line(index);
    return line;
  });
}

test('tokens and the blank space between them are the whole text', () => {
  check(
    fc.property(anyCode, (text) => {
      let end = 0;
      for (const token of [...tokenize(text), { start: text.length, end: Infinity }]) {
        assert.ok(token.start >= end && token.end > token.start);
        assert.equal(text.slice(end, token.start).trim(), '');
        end = token.end;
      }
    }),
  );
});

test('tokenizing after edits equals tokenizing afresh', () => {
  check(
    fc.property(anyCode, fc.array(anyEdit), anyLanguage, (source, edits, { scan }) => {
      const buffer = createBuffer(source, scan);
      linesOf(buffer);
      for (const { at, length, insert } of edits) {
        const from = at % (buffer.text.length + 1);
        buffer.replace([{ from, to: Math.min(from + length, buffer.text.length), insert }]);
        buffer.line(at % buffer.lineCount());
      }
      assert.deepEqual(linesOf(buffer), linesOf(createBuffer(buffer.source, scan)));
    }),
  );
});

test('an edit inside a line tokenizes that line alone', () => {
  let scans = 0;
  const buffer = createBuffer(
    'a = f(1)\n'.repeat(500),
    (...line) => (scans++, GDSCRIPT.scan(...line)),
  );
  linesOf(buffer);
  scans = 0;
  buffer.replace([{ from: 90, to: 90, insert: 'b' }]);
  linesOf(buffer);
  assert.equal(scans, 1);
});

test('a diff turns one text into the other, wherever the selection was', () => {
  check(
    fc.property(
      anyCode,
      anyEdit,
      fc.nat(60),
      fc.nat(5),
      (before, { at, length, insert }, start, span) => {
        const cut = at % (before.length + 1);
        const after = before.slice(0, cut) + insert + before.slice(cut + length);
        const selection = {
          start: Math.min(start, before.length),
          end: Math.min(start + span, before.length),
        };
        const edit = diffText(before, after, selection);
        assert.equal(before.slice(0, edit.from) + edit.insert + before.slice(edit.to), after);
      },
    ),
  );
});

test('a line’s coloured spans are the line as it is shown', () => {
  check(
    fc.property(anyCode, anyLanguage, (source, { scan }) => {
      for (const line of linesOf(createBuffer(source, scan))) {
        assert.equal(
          spansOf(line, () => false)
            .map(({ text }) => text)
            .join(''),
          toDisplay(line.text),
        );
      }
    }),
  );
});

function colours(text, { scan, isType = (name) => name === 'Node' }) {
  const spans = spansOf(createBuffer(text, scan).line(0), isType);
  return spans
    .filter(({ color }) => color !== 'text')
    .map((span) => `${span.text.trim()} ${span.color}`);
}

test('GDScript and shaders are coloured by meaning', () => {
  assert.deepEqual(colours('if $A.b is Node: go(MAX, &"c") ## d', GDSCRIPT), [
    'if controlFlow',
    '$A nodePath',
    'b member',
    'is keyword',
    'Node type',
    'go function',
    'MAX constant',
    '&"c" stringName',
    '## d docComment',
  ]);
  assert.deepEqual(colours('uniform vec2 a /* b */ 1.0; // c', SHADER), [
    'uniform keyword',
    'vec2 type',
    '/* b */ comment',
    '1.0 number',
    '// c comment',
  ]);
});

const problemsIn = (text) => finishAtOnce(lintSteps(createBuffer(text, GDSCRIPT.scan)));

const FAULTS = [
  ['var a = "b\nvar c = "d"\n', 1, /string is never closed/],
  ['var a\nvar b = f(1,\nvar c\n', 2, /"\(" is never closed/],
  ['var a = [1)\n', 1, /"\)" has no opening bracket/],
  ['func a():\n\tb()\n    c()\n', 3, /indented with spaces, but the file uses tabs/],
  ['func a():\n\tif b\n\t\tc()\n', 3, /Unexpected indentation/],
  ['func a():\n    b()\n  c()\n', 3, /matches no block/],
  ['func a():\nfunc b():\n\tpass', 2, /Expected an indented block/],
  ['func a():\n\n', 1, /Expected an indented block/],
  ['var a = “b\n', 1, /Unexpected character "“"/],
  ['var\u00a0a\n', 1, /Unexpected character U\+00A0/],
];

for (const [text, line, message] of FAULTS) {
  test(`the tokens alone show the fault in ${JSON.stringify(text)}`, () => {
    const problems = problemsIn(text);
    assert.deepEqual(
      problems.map((problem) => problem.line),
      [line],
    );
    assert.match(problems[0].message, message);
  });
}

test('free layout in brackets, strings, comments and after a backslash is no fault', () => {
  const text = `\uFEFFvar a = {\r
  "b":
      1 }
func c(): # (
  # ]
	var d = 1 + \\
   2
	var e = """
  ( text:
"""
	run(func():
		pass)
	if d: return
`;
  assert.deepEqual(problemsIn(text), []);
});
