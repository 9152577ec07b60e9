import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { openApp } from '../support/browser.js';
import { waitFor } from '../support/engine.js';
import { lineDiff } from '../support/line-diff.js';
import { fixture } from '../support/workspace.js';

const ROOM = 'Projects/Paths/room.tscn';
let app;
let original;

const list = () => app.page.getByRole('list', { name: 'Scene tree' });
const row = (name) => list().getByRole('button', { name, exact: true });
const button = (name) => app.page.getByRole('button', { name, exact: true }).last();
const tab = (name) => app.page.getByRole('tab', { name, exact: true });
const dialogField = () => app.page.getByRole('dialog').locator('input');
const scrolled = () => list().evaluate((element) => element.scrollTop);

async function menu(name, item) {
  await app.tap(row(name));
  await app.tap('Node actions');
  await app.tap(item);
}

async function pick(text, item = text) {
  await dialogField().fill(text);
  await app.tap(app.page.getByRole('dialog').getByRole('button', { name: item, exact: true }));
}

async function save() {
  await app.tap(button('Save'));
  await waitFor(() => button('Save').isDisabled());
}

/** Saves, checks the file, and checks that one Undo takes all of it back. */
async function savesAs(pattern) {
  await save();
  assert.match(app.readText(ROOM), pattern);
  await app.tap('Undo');
  await save();
  assert.equal(app.readText(ROOM), original);
}

before(async () => {
  app = await openApp({
    size: 'small',
    engine: false,
    projects: { Paths: fixture('cases/node-paths') },
  });
  original = app.readText(ROOM);
  await app.tap('Open Node paths');
  await app.tap('Open');
});
afterEach(() => assert.deepEqual(app.errors, []));
after(() => app?.close());

test('an instance is made local, loses its editable children, and opens its source', async () => {
  await menu('Room', 'Make Local');
  await app.page.getByTestId('Room instance').waitFor({ state: 'detached' });
  await app.tap('Undo');
  await menu('Room', 'Editable Children');
  await app.tap('Revert');
  await row('Hero').waitFor({ state: 'detached' });
  await app.tap('Undo');
  await app.hold(row('Room'));
  await app.tap('Open Scene');
  await tab('room').waitFor();
});

test('a swipe scrolls, and rows fold and filter', async () => {
  await app.swipe(row('Heroine'), { dy: -90 });
  await waitFor(async () => (await scrolled()) > 40);
  await app.tap('Fold Hero');
  await row('Hat').waitFor({ state: 'detached' });
  await app.tap('Filter');
  await app.find('Filter nodes').fill('marker');
  await row('Cart').waitFor({ state: 'detached' });
  await app.tap(row('Hat'));
  await app.tap('Close filter');
  await app.find('Fold Hero').waitFor();
  assert.ok(await button('Undo').isDisabled());
});

test('hold-and-drag reorders, unfolds on hover and reparents', async () => {
  const shows = (mark) => ({ beforeLift: () => app.page.getByTestId(mark).waitFor() });
  const hero = await app.pointOf(row('Hero'));
  await app.holdAndDrag(row('Heroine'), { ...hero, y: hero.y - 17 }, shows('drop-before'));
  await savesAs(/name="Heroine"[^]*name="Hero"/);

  await app.tap('Fold Hero');
  await app.holdAndDrag(row('Cart'), row('Hero'), { beforeLift: () => row('Hat').waitFor() });
  await savesAs(/name="Cart" type="Node2D" parent="Hero"]\nposition = Vector2\(-80, -40\)/);
});

test('a drag to the edge scrolls the list', async () => {
  const beforeLift = () => app.page.getByTestId('drop-end').waitFor();
  await app.holdAndDrag(row('Hat'), { x: 90, y: 355 }, { beforeLift });
  await savesAs(/name="Mover"[^]*name="Hat" type="Marker2D" parent="\."/);
});

test('a rename refuses a bad name, and offers to update the script', async () => {
  const script = () => app.readText('Projects/Paths/room.gd');
  const old = script();
  await menu('Mover', 'Rename');
  await dialogField().fill('Cart');
  await app.find(/already has a child/).waitFor();
  await dialogField().fill('Slider');
  await app.tap(button('Rename'));
  await app.tap('Update');
  await save();
  assert.match(lineDiff(old, script())[1], /\$Slider\.get_animation/);
  await app.tap('Undo');
  await save();
  assert.deepEqual([script(), app.readText(ROOM)], [old, original]);
});

// A node, an item of its menu, what is then picked or tapped, and what the file gains.
const ACTIONS = [
  ['Cart', 'Add Child Node', () => pick('tmr', 'Timer'), /name="Timer" type="Timer" parent="Cart"/],
  ['Cart', 'Change Type…', () => pick('Sprite2D'), /name="Cart" type="Sprite2D"/],
  ['Cart', 'Reparent…', () => pick('Hat'), /name="Cart" type="Node2D" parent="Hero\/Hat"/],
  ['Hero', 'Duplicate', null, /name="Hat" type="Marker2D" parent="Hero2"/],
  ['Cart', 'Delete', null, /"Hero"\n\n\[node name="Leash"/],
  ['Cart', 'Cut', null, /"Hero"\n\n\[node name="Leash"/],
  ['Hat', 'Paste', null, /name="Cart" type="Node2D" parent="Hero\/Hat"/],
  ['Cart', 'Move Up', null, /name="Cart"[^]*name="Heroine"/],
  ['Cart', 'Move Down', null, /name="Leash"[^]*name="Cart"/],
  ['Cart', 'Make Scene Root', null, /name="Cart" type="Node2D"]/],
  ['Cart', 'Visible', null, /\nvisible = false/],
  ['Cart', 'Locked', null, /_edit_lock_ = true/],
  ['Cart', 'Group Children', null, /_edit_group_ = true/],
  ['Cart', 'Unique Name', null, /unique_name_in_owner = true/],
  [
    'Cart',
    'Save Branch as Scene…',
    () => app.tap(button('Save')),
    /name="Cart" parent="\." instance=/,
  ],
  ['Hat', 'Instantiate…', () => pick('cart.tscn'), /name="Cart" parent="Hero\/Hat" instance=/],
  ['Cart', 'Attach Script…', () => pick('room.gd'), /2\)\nscript = ExtResource\("1_room"\)/],
  ['Room', 'Detach Script', null, /"target"\)]\ntarget/],
];

for (const [name, item, answer, pattern] of ACTIONS) {
  test(`${item} works from the menu, as one undo step`, async () => {
    await menu(name, item);
    await answer?.();
    await savesAs(pattern);
  });
}

test('several nodes are copied to a new scene, whose tab keeps its own state', async () => {
  await menu('Hero', 'Select Several');
  await menu('Heroine', 'Copy');
  await app.tap('Done selecting');
  await app.tap('New scene');
  await pick('Node2D');
  await dialogField().fill('yard');
  await app.tap(button('Save'));
  await menu('Yard', 'Paste');
  await menu('Yard', 'New Script…');
  await app.tap(button('Save'));
  await tab('yard.gd').waitFor();
  await app.tap('2D');

  await app.tap(tab('room'));
  assert.equal(await row('Heroine').getAttribute('aria-selected'), 'true');
  assert.ok(await button('Undo').isDisabled());
  await app.tap(tab('yard, unsaved'));
  await app.tap('Close yard');
  await app.tap(button('Save'));
  await tab('yard').or(tab('yard, unsaved')).waitFor({ state: 'detached' });
  assert.match(
    app.readText('Projects/Paths/yard.tscn'),
    /yard\.gd[^]*"Hero"[^]*"Hat"[^]*"Heroine"/,
  );
});
