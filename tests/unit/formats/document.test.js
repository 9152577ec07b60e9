import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  documentFromText,
  mapSections,
  parseDocument,
  printDocument,
  replaceSection,
  sectionsOf,
} from '../../../core/formats/document.js';
import { addExternal, addSubResource, settleResources } from '../../../core/formats/resources.js';
import { getProp, propValue, setAttrs, setProp } from '../../../core/formats/section.js';
import { getSetting, setSetting } from '../../../core/formats/settings.js';
import { sameVariant, variant } from '../../../core/formats/variant.js';
import { lineDiff } from '../../support/line-diff.js';
import { anyText, anyVariant } from '../../support/variants.js';
import { fixture } from '../../support/workspace.js';

const FORMS = [
  'bom.tscn',
  'crlf.tscn',
  'values.tscn',
  'unknown_class.tscn',
  'format_2.tres',
  'project.godot',
];
const RUNS = { seed: 7, numRuns: 400 };

const textOf = (name) => fs.readFileSync(fixture(`cases/text-forms/${name}`), 'utf8');
const open = (name) => parseDocument(textOf(name), name);
const edited = (document, change) => replaceSection(document, change(document.sections.at(-1)));

test('every text form opens and saves with the same bytes, with or without a last line end', () => {
  for (const name of [...FORMS, 'item.gd', 'conflict.tscn']) {
    for (const text of [textOf(name), textOf(name).trimEnd()]) {
      assert.equal(printDocument(documentFromText(text, name)), text, name);
    }
  }
});

test('a byte order mark or CRLF changes no value, and an edit keeps both', () => {
  for (const [name, eol] of [
    ['bom.tscn', '\n'],
    ['crlf.tscn', '\r\n'],
  ]) {
    assert.equal(getProp(open(name).sections[1], 'text').value, 'Café 日本語 🎮\nsecond line');
    const next = edited(open(name), (sign) =>
      setProp(sign, 'tooltip_text', variant('String', 'a\nb')),
    );
    assert.equal(printDocument(next), `${textOf(name)}tooltip_text = "a${eol}b"${eol}`);
  }
});

test('values keep their types, and text that looks like a node stays text', () => {
  const document = open('values.tscn');
  const [root, child, ...more] = sectionsOf(document, 'node');
  assert.deepEqual([root.attrs.name, child.attrs.name, more], ['Größe 2', 'constructor', []]);
  assert.equal(getProp(root, 'metadata/biggest').value, 9223372036854775807n);
  assert.equal(getProp(child, 'metadata/__proto__').value, 1);

  const cells = getProp(root, 'metadata/cells');
  const edits = [
    ['metadata/biggest', variant('int', 9223372036854775806n)],
    ['metadata/whole_float', variant('float', 4)],
    [
      'metadata/cells',
      { ...cells, value: cells.value.with(2, [cells.value[2][0], variant('float', NaN)]) },
    ],
  ];
  const next = replaceSection(
    document,
    edits.reduce((s, edit) => setProp(s, ...edit), root),
  );
  assert.deepEqual(lineDiff(textOf('values.tscn'), printDocument(next)).slice(3), [
    '+metadata/biggest = 9223372036854775806',
    '+metadata/whole_float = 4.0',
    '+1: nan',
  ]);
});

test('an edited header keeps the attributes that it does not know', () => {
  const document = open('unknown_class.tscn');
  const rope = setAttrs(document.sections[2], { name: 'A "rope"', index: '0' });
  assert.equal(
    lineDiff(printDocument(document), printDocument(replaceSection(document, rope)))[1],
    '+[node name="A \\"rope\\"" type="RopeFromAnExtension" parent="." later_attribute=7 index="0"]',
  );
});

test('any value under any key reads back, and removing it restores the bytes', () => {
  const holds = (name, ending, value) => {
    const key = `k${ending}`;
    const text = printDocument(edited(open(name), (section) => setProp(section, key, value)));
    const reread = parseDocument(text, name);
    assert.ok(sameVariant(getProp(reread.sections.at(-1), key), value));
    assert.equal(printDocument(edited(reread, (s) => setProp(s, key, undefined))), textOf(name));
  };
  fc.assert(fc.property(fc.constantFrom(...FORMS), anyText, anyVariant, holds), RUNS);
});

test('comments outlive the lines that they stand before', () => {
  const text = '[gd_resource]\n[resource]\n; one\na = 1\n; two\nb = 2\n';
  const bare = edited(parseDocument(text, 'a.tres'), (s) => setProp(setProp(s, 'a'), 'b'));
  assert.equal(printDocument(bare), '[gd_resource]\n[resource]\n; one\n; two\n');
});

test('a setting brings its section, in order and in the file’s line ends, and takes it away', () => {
  const added = setSetting(open('project.godot'), 'display/window/size/mode', variant('int', 2));
  assert.match(
    printDocument(added),
    /tscn"\r\n\r\n\[display]\r\n\r\nwindow\/size\/mode=2\r\n\r\n\[rendering]/,
  );
  assert.equal(getSetting(added, 'config_version').value, 5);
  assert.equal(
    printDocument(setSetting(added, 'display/window/size/mode')),
    textOf('project.godot'),
  );
});

test('resources are put in the order of use, and go with their last user', () => {
  const start = open('values.tscn');
  const outer = addSubResource(start, 'AtlasTexture');
  const inner = addSubResource(outer.document, 'AtlasTexture');
  const image = addExternal(inner.document, { type: 'Texture2D', path: 'res://a.png' });
  const values = new Map([
    [outer.section.id, inner.value],
    [inner.section.id, image.value],
    [start.sections.at(-1).id, outer.value],
  ]);
  const used = settleResources(
    start,
    mapSections(image.document, (s) => setProp(s, 'atlas', values.get(s.id))),
  );
  assert.deepEqual(
    sectionsOf(used, 'sub_resource').map((s) => s.id),
    [inner.section.id, outer.section.id],
  );
  const cleared = settleResources(
    used,
    edited(used, (node) => setProp(node, 'atlas', undefined)),
  );
  assert.equal(printDocument(cleared), textOf('values.tscn'));
});

test('damage is reported with the file and the line', () => {
  assert.throws(() => open('conflict.tscn'), {
    message: 'Merge conflict at line 4 of conflict.tscn',
  });
  const head = '[gd_scene format=3]\n\n';
  const rows = [
    ['', 1, /No scene or resource header/],
    [`${head}[node type="Node"]\n`, 3, /without "name"/],
    [`${head}[node name="A"\n`, 3, /Expected "]"/],
    [
      `${head}[node name="A"]\ntext = "a\nb"\nposition = Vector2(1, 2\nz_index = 1\n`,
      6,
      /Expected ","/,
    ],
    [`${head}[node name="A"]\n[node name="B" parent="${'a/'.repeat(300)}a"]\n`, 4, /limit of 256/],
  ];
  for (const [text, line, reason] of rows) {
    assert.throws(() => parseDocument(text, 'res://a.tscn'), {
      file: 'res://a.tscn',
      line,
      reason,
    });
  }
});

test('a mangled file gives either its own bytes and values, or an error with a line', () => {
  const junk = fc.oneof(
    anyText,
    fc.string(),
    fc.constantFrom('(', '[', ']', '{', ',', '\0', '\uFEFF'),
  );
  const cuts = fc.array(fc.tuple(fc.nat(900), fc.nat(8), junk), { minLength: 1, maxLength: 3 });
  const survives = (name, edits) => {
    const text = edits.reduce(
      (t, [at, gone, put]) =>
        t.slice(0, at % (t.length + 1)) + put + t.slice((at % (t.length + 1)) + gone),
      textOf(name),
    );
    const document = documentFromText(text, name);
    assert.equal(printDocument(document), text);
    if (document.error)
      return document.error.line >= 1 && document.error.line <= text.split('\n').length;
    const rebuilt = document.sections.map((section) => ({ ...section, text: null }));
    assert.equal(printDocument({ ...document, sections: rebuilt }), text);
    return document.sections.every((section) =>
      section.props.every((prop) => propValue(section, prop).type),
    );
  };
  fc.assert(fc.property(fc.constantFrom(...FORMS), cuts, survives), { ...RUNS, numRuns: 5000 });
});
