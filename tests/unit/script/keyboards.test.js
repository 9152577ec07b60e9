import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import * as fc from 'fast-check';
import { openMarked } from '../../support/script-editor.js';
import { openTestWorkspace } from '../../support/workspace.js';

const workspace = await openTestWorkspace({});
after(workspace.close);
const open = (marked) => openMarked(workspace, marked, 'res://typed.gd');

/** Replays `[text, characters replaced]` events, and counts the times the app wrote to the input. */
async function replay(before, events) {
  const editor = await open(before);
  let rewrites = 0;
  editor.store.subscribe(({ input }) => (rewrites += input.selection ? 1 : 0));
  for (const [text, back] of events) {
    editor.phone.enter(text, back);
    editor.phone.catchUp();
  }
  return { editor, text: editor.marked(), rewrites };
}

const COMPOSED = {
  'a Latin word, sent whole for each letter': [
    [['s'], ['sp', 1], ['spe', 2], ['spee', 3], ['speed', 4]],
    'speed',
  ],
  'Japanese, converted at the end': [
    [['n'], ['に', 1], ['にh', 1], ['にほ', 2], ['にほん', 2], ['日本', 3]],
    '日本',
  ],
  'Korean, whose letters regroup': [[['ㅎ'], ['하', 1], ['한', 1], ['하나', 1]], '하나'],
  'Pinyin, with its spaces and apostrophes': [
    [['xi'], ["xi'", 2], ["xi'a", 3], ["xi'an s", 4], ['西安市', 7]],
    '西安市',
  ],
  'an accent from a dead key': [[['caf'], ['´'], ['é', 1]], 'café'],
  'a word replaced by a suggestion': [[['helo'], ['hello ', 4]], 'hello '],
  'a word deleted and sent again': [[['pos'], ['', 3], ['position']], 'position'],
  'an emoji swapped for another': [[['👍'], ['👎', 2]], '👎'],
};

for (const [name, [events, word]] of Object.entries(COMPOSED)) {
  test(`${name} arrives whole, and the input is never written to`, async () => {
    const { text, rewrites } = await replay('\tf(|)', events);
    assert.deepEqual({ text, rewrites }, { text: `\tf(${word}|)`, rewrites: 0 });
  });
}

test('a composed word is one undo step', async () => {
  const { editor } = await replay('|', COMPOSED['Japanese, converted at the end'][0]);
  editor.undo();
  assert.equal(editor.marked(), '|');
});

test('a keyboard that sends the word again with its punctuation still gets pairs and indents', async () => {
  const { text } = await replay('|', [['if'], ['if ', 2], ['f'], ['f(', 1], [')'], [':'], ['\n']]);
  assert.equal(text, 'if f():\n\t|');
});

test('smart dashes, ellipses and double-space full stops become what was typed', async () => {
  const events = [['a'], [' '], ['. ', 1], ['-'], ['—', 1], ['.'], ['.'], ['…', 2]];
  assert.equal((await replay('|', events)).text, 'a  --...|');
});

test('a double-space full stop that comes as a deletion and an insertion is undone too', async () => {
  assert.equal((await replay('|', [['a'], [' '], ['', 1], ['. ']])).text, 'a  |');
});

test('Android, which moves the caret before it replaces a selection, still replaces it', async () => {
  const editor = await open('\t|old| old');
  editor.input.changeSelection({ start: 7, end: 7 });
  editor.input.changeText('    o old');
  editor.input.changeSelection({ start: 5, end: 5 });
  assert.equal(editor.marked(), '\to| old');
});

const PROGRAM =
  'func hit(by: Node) -> void:\nif by.is_in_group("foes"):\nlives[0] -= f(g(1))\n\bflash({})';
const TYPED_PROGRAM =
  'func hit(by: Node) -> void:\n\tif by.is_in_group("foes"):\n\t\tlives[0] -= f(g(1))\n\tflash({})|';

/** `lags` says for each key whether the app hears of a key, and the input of its answer, before it. */
async function typeFast(before, keys, lags) {
  const editor = await open(before);
  [...keys].forEach((key, index) => {
    const lag = lags[index % lags.length];
    for (let count = 0; count < lag.reports; count++) editor.phone.report();
    if (lag.receives) editor.phone.receive();
    editor.phone.press(key);
  });
  editor.phone.catchUp();
  assert.equal(editor.phone.value(), editor.store.getState().input.value);
  return editor.marked();
}

const anyLags = fc.array(fc.record({ reports: fc.nat(3), receives: fc.boolean() }), {
  minLength: 1,
  maxLength: 12,
});

test('a program typed faster than the app answers loses and doubles nothing', async () => {
  const property = fc.asyncProperty(anyLags, async (lags) => {
    assert.equal(await typeFast('|', PROGRAM, lags), TYPED_PROGRAM);
  });
  await fc.assert(property, { seed: 6, numRuns: 60 });
});

test('any keys typed fast give what they give when typed slowly', async () => {
  const anyKeys = fc.string({ unit: fc.constantFrom(...'ab :\n\b()[]"'), maxLength: 14 });
  const property = fc.asyncProperty(anyKeys, anyLags, async (keys, lags) => {
    const slow = await open('func f():\n\tx|\n\ty');
    slow.phone.type(keys);
    const expected = slow.marked();
    assert.equal(await typeFast('func f():\n\tx|\n\ty', keys, lags), expected);
  });
  await fc.assert(property, { seed: 6, numRuns: 400 });
});

const numbered = (count) => Array.from({ length: count }, (_, line) => `\tline_${line}\n`).join('');

test('typing fast past the edge of the lines that the input holds loses nothing', async () => {
  const [above, below] = [numbered(300), numbered(300)];
  const keys = 'a\n'.repeat(150) + '\b'.repeat(260);
  const typed = await typeFast(`${above}|\n${below}`, keys, [
    { reports: 1, receives: false },
    { reports: 1, receives: true },
    { reports: 1, receives: false },
  ]);
  assert.equal(typed, `${above}${'a\n'.repeat(20)}|\n${below}`);
});

test('a key that a stalled input reports long after it was given other lines changes only itself', async () => {
  const editor = await open(`${numbered(300)}|${numbered(300)}`);
  editor.select({ start: 0, end: 0 });
  editor.input.settle();
  editor.phone.press('x');
  editor.phone.catchUp();
  assert.equal(editor.marked(), `x|${numbered(300).repeat(2)}`);
});

test('the input holds only lines near the caret, yet its Select All takes the whole file', async () => {
  const editor = await open(`${numbered(2500)}|${numbered(2500)}`);
  assert.equal(editor.phone.value().split('\n').length, 201);
  editor.phone.select(0, editor.phone.value().length);
  assert.equal(editor.selectedText(), numbered(2500).repeat(2));
  editor.phone.type('x');
  assert.equal(editor.marked(), 'x|');
});

test('an arrow key crosses a tab in one step', async () => {
  const editor = await open('\t\t|a');
  editor.phone.select(7);
  assert.equal(editor.marked(), '\t|\ta');
  editor.phone.select(5);
  assert.equal(editor.marked(), '\t\t|a');
});
