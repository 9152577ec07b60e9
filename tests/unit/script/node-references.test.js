import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { rewriteNodeReferences } from '../../../core/script/node-references.js';

const moving = (from, to) => (path) =>
  path === from || path.startsWith(`${from}/`) ? to + path.slice(from.length) : undefined;

const CASES = [
  ['$Hero.position', 'Cart/Hero', '$Cart/Hero.position'],
  ['$Hero/Hat', 'Big Hero', '$"Big Hero/Hat"'],
  ['$Hero', '../Hero', '$"../Hero"'],
  ['$Hero', 'true', '$"true"'],
  ['$Hero', '2nd', '$"2nd"'],
  ['$Hero/Épée', 'Knight', '$Knight/Épée'],
  ["$'Hero'", "Ann's", "$'Ann\\'s'"],
  ['$Hero/"Top hat"', 'Knight', '$"Knight/Top hat"'],
  ['get_node("Hero/Hat")', 'Knight', 'get_node("Knight/Hat")'],
  ["self.get_node_or_null(^'Hero')", 'Knight', "self.get_node_or_null(^'Knight')"],
  ['has_node(\r\n\tNodePath("Hero"))', 'Knight', 'has_node(\r\n\tNodePath("Knight"))'],
  ['get_node("Hero/" + part)', 'Knight', 'get_node("Knight/" + part)'],
  ['get_node("Hero/Slot%d" % i)', 'Knight', 'get_node("Knight/Slot%d" % i)'],
];

for (const [before, to, after] of CASES) {
  test(`${JSON.stringify(before)} follows Hero to ${to}`, () => {
    assert.equal(rewriteNodeReferences(before, moving('Hero', to)), after);
  });
}

test('unique names follow, and a remainder is not one', () => {
  const text = 'var a = %Hero/Hat\nvar b = $%Hero\nvar c = 7 %Hero\nget_node("%Hero")';
  assert.equal(
    rewriteNodeReferences(text, moving('%Hero', '%Big Hero')),
    'var a = %"Big Hero/Hat"\nvar b = $"%Big Hero"\nvar c = 7 %Hero\nget_node("%Big Hero")',
  );
});

test('other names, strings, comments, receivers and inner classes stay', () => {
  const text = [
    '$Heroine # $Hero',
    'print("Hero", """\n$Hero""")',
    'get_parent().get_node("Hero")',
    'get_node("Hero" + str(2))',
    'class Inner extends Node:',
    '\tvar own = $Hero',
  ].join('\n');
  assert.equal(rewriteNodeReferences(text, moving('Hero', 'Knight')), text);
});

test('any new name reads back as that name', () => {
  const names = fc.string({ unit: 'grapheme', minLength: 1 });
  const sources = fc.constantFrom('$A', "$'A'", 'get_node("A")', 'has_node(r"A")');
  const property = fc.property(
    fc.oneof(names, fc.string({ minLength: 2 })),
    sources,
    (name, source) => {
      const seen = [];
      const renamed = rewriteNodeReferences(`var a = ${source}`, () => name);
      rewriteNodeReferences(renamed, (path) => void seen.push(path));
      assert.deepEqual(seen, [name]);
    },
  );
  fc.assert(property, { seed: 6 });
});
