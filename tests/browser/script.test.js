import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { openApp } from '../support/browser.js';
import { waitFor } from '../support/engine.js';
import { fixture } from '../support/workspace.js';

const caseFile = (name) => fs.readFileSync(fixture(`cases/text-forms/${name}`), 'utf8');
const steps = Array.from(
  { length: 1000 },
  (_, n) => `func step_${n}(item: Item):\n\titem.doubled()\n`,
);

const app = await openApp({
  size: 'small',
  engine: false,
  projects: {
    Shop: {
      'project.godot': 'config_version=5\n[application]\nconfig/name="Shop"\n',
      'item.gd': caseFile('item.gd'),
      'conflict.tscn': caseFile('conflict.tscn'),
      'long.gd': `${steps.join('')}# ${'wide '.repeat(100)}end`,
    },
  },
});
after(app.close);
const { page } = app;
const { keyboard } = page;
const code = page.getByLabel('Code', { exact: true });
const view = page.getByTestId('code-view');
const lineWith = (text) =>
  page.getByTestId('code-lines').locator('> div', { hasText: text }).first();

const showsText = (text) =>
  waitFor(async () => (await code.inputValue()).endsWith(text), `the code to end in ${text}`);

async function isInView(locator) {
  const [box, frame] = [await locator.boundingBox(), await view.boundingBox()];
  return box.y >= frame.y && box.y + box.height <= frame.y + frame.height;
}

async function tapAll(...targets) {
  for (const target of targets) await app.tap(target);
}

async function tapLineEnd(text) {
  const [{ y, height }, frame] = [await lineWith(text).boundingBox(), await view.boundingBox()];
  await app.tap({ x: frame.x + frame.width - 60, y: y + height / 2 });
  await app.find('Done').waitFor();
}

async function savedText(file) {
  await app.tap('Save');
  await page.getByRole('tab', { name: file, exact: true }).waitFor();
  return app.readText(`Projects/Shop/${file}`);
}

await tapAll('Open Shop', 'Open', 'Script', 'Open a script', 'item.gd');

test('acceptance 12: typed text reverts with the toolbar’s Undo and comes back with Redo', async () => {
  await tapLineEnd('return price');
  await keyboard.type('000');
  await showsText('price * 2000');
  await page.getByLabel('Keyboard toolbar').getByLabel('Undo').tap();
  await showsText('price * 2');
  await page.getByLabel('Keyboard toolbar').getByLabel('Redo').tap();
  await showsText('price * 2000');
});

test('keys, symbols, chips and Paste write a function in the file’s own style', async () => {
  await page.evaluate(() => navigator.clipboard.writeText('"é 😀"'));
  await keyboard.type('\n');
  await app.tap('Outdent');
  await keyboard.type('func show():\nprint_r');
  await tapAll('Insert print_rich', 'Paste', 'Type ,');
  await keyboard.type(' pri');
  await tapAll('Insert price', 'Done');
  const added = '000\r\nfunc show():\r\n    print_rich("é 😀", price)';
  assert.equal(await savedText('item.gd'), caseFile('item.gd') + added);
});

test('a word from a composing keyboard arrives once', async () => {
  const devTools = await page.context().newCDPSession(page);
  await tapLineEnd('print_rich');
  await keyboard.type(' # ');
  for (const text of ['n', 'に', 'にほ', 'にほん']) {
    await devTools.send('Input.imeSetComposition', {
      text,
      selectionStart: text.length,
      selectionEnd: text.length,
    });
  }
  await devTools.send('Input.insertText', { text: '日本' });
  await app.tap('Done');
  assert.match(await savedText('item.gd'), /price\) # 日本$/);
});

test('an error shows in the gutter and the list, and goes when it is mended', async () => {
  await tapLineEnd('var price');
  await keyboard.type(')');
  await app.find('Error on line 4').waitFor();
  await tapAll('Done', /^Errors and output/, /^Error: .*item\.gd/, 'Undo');
  await page.getByText('has no opening bracket').first().waitFor({ state: 'detached' });
  await app.tap(/^Errors and output/);
});

test('find counts the matches, and Replace all changes them', async () => {
  await app.tap('Find and replace');
  await app.find('Find').fill('price');
  await app.find('2/3').waitFor();
  await tapAll('Next match', '3/3', 'Replace');
  await app.find('Replace with').fill('cost');
  await tapAll('Replace all', 'Close find');
  assert.equal((await savedText('item.gd')).match(/price|cost/g).join(), 'cost,cost,cost');
});

test('a flick scrolls without raising the keyboard', async () => {
  await tapAll('Script menu', 'Open a script', 'long.gd');
  await lineWith('step_0(').waitFor();
  await app.swipe(view, { dy: -100 });
  assert.ok((await view.evaluate((element) => element.scrollTop)) > 50);
  assert.equal(await app.find('Done').count(), 0);
});

test('far down, a line lies level with its number, and the caret stays above a keyboard', async () => {
  await tapAll('Script menu', 'Go to line');
  await app.find('Line number').fill('1801');
  await app.tap('Go');
  const line = lineWith('step_900(');
  await waitFor(() => isInView(line), 'the line to show');
  assert.equal((await line.boundingBox()).y, (await app.find('1801').boundingBox()).y);

  await tapLineEnd('step_900(');
  assert.equal(await page.getByTestId('left-dock').isVisible(), false);
  await app.resize({ width: 640, height: 150 });
  await keyboard.type(' # here');
  await waitFor(() => isInView(lineWith('step_900(item: Item): # here')), 'the caret to show');
  const toolbar = await app.find('Keyboard toolbar').boundingBox();
  assert.equal(toolbar.y + toolbar.height, 150);
  const hasWrapped = (input) => input.scrollHeight > input.clientHeight;
  assert.equal(await code.evaluate(hasWrapped), false);
  await app.resize('small');
});

test('a hardware keyboard undoes, redoes, saves and finds', async () => {
  await keyboard.press('Control+z');
  await lineWith('# here').waitFor({ state: 'detached' });
  await keyboard.press('Control+Shift+z');
  await keyboard.press('Control+s');
  await waitFor(
    () => app.readText('Projects/Shop/long.gd').includes('step_900(item: Item): # here'),
    'the save',
  );
  await keyboard.press('Control+f');
  await app.tap('Close find');
});

test('a held name leads to its definition, and each tab keeps its place', async () => {
  await app.find('Script menu').waitFor();
  const { x, y } = await lineWith('step_900(').boundingBox();
  await app.hold({ x: x + 100, y: y + 30 });
  await app.tap('Go to definition');
  await waitFor(() => isInView(lineWith('func doubled')), 'the definition to show');
  await page.getByRole('tab', { name: 'long.gd' }).tap();
  await waitFor(() => isInView(lineWith('step_900(')), 'the old place to show');
});

test('a very long line scrolls sideways to its end, and F5 asks to run', async () => {
  await tapLineEnd('step_900(');
  await keyboard.press('Control+End');
  await keyboard.type('ing');
  await waitFor(() => isInView(lineWith('wide ending')), 'the end of the line to show');
  await keyboard.press('F5');
  await app.find('Restore Purchases').waitFor();
  await app.tap('Cancel');
});

test('search in files opens a damaged scene at the line, with its fault marked', async () => {
  await tapAll('Script menu', 'Search in files');
  await app.find('Text to find').fill('<<<<<<<');
  await app.tap('res://conflict.tscn:4');
  await app.find('Error on line 4').waitFor();
  assert.match(await lineWith('<<<<<<<').textContent(), /Merge conflict/);
  assert.deepEqual(app.errors, []);
});
