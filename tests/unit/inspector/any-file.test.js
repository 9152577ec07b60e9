import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { printDocument } from '../../../core/formats/document.js';
import { changesOf } from '../../../core/inspector/write.js';
import { everyPage, MAIN, openInspector } from '../../support/inspector.js';
import { gameFiles } from '../../support/play.js';
import { fixture } from '../../support/workspace.js';

const RICH = fs.readFileSync(fixture('inspector/rich.tscn'), 'utf8');
const VALUES = [...RICH.matchAll(/(?<= = |": )[^\n]*[^\n,{](?=,?\n)/g)];
const ODD = [
  'null',
  'true',
  '-1',
  '9223372036854775807',
  'nan',
  '"x"',
  '[]',
  '[null, 1]',
  '{}',
  'Vector3(1, 2, 3)',
  'SubResource("gradient")',
];

test('setting a field to the value that it shows changes no byte', async (t) => {
  const { workspace } = await openInspector(t, '', { 'main.tscn': RICH });
  for (const { page, rows } of everyPage(workspace, MAIN)) {
    for (const { field } of rows.filter(
      (row) => !row.field.isVirtual && !row.isUnset && row.editor !== 'anchors',
    )) {
      const changes = changesOf(page.edits(field, (old) => old));
      assert.equal(printDocument(changes[MAIN]), RICH, `${page.className}.${field.name}`);
    }
  }
});

test('values of the wrong type anywhere in a file still give rows', async (t) => {
  const { workspace, documents } = await openInspector(t, '', { 'main.tscn': RICH });
  const swaps = fc.tuple(...VALUES.map(() => fc.option(fc.constantFrom(...ODD), { freq: 2 })));
  const property = fc.property(swaps, (odd) => {
    const swap = (text, { 0: old, index }, i) =>
      text.slice(0, index) + (odd[i] ?? old) + text.slice(index + old.length);
    documents.setText(MAIN, VALUES.reduceRight(swap, RICH));
    assert.equal(everyPage(workspace, MAIN).length, 18);
  });
  fc.assert(property, { seed: 4, numRuns: 60 });
});

test('item types on an export that is no container still give its row', async (t) => {
  const { select, get } = await openInspector(t, '', gameFiles('@export var a: String[int] = "x"'));
  await select('.');
  assert.equal(get('a'), '"x"');
});
