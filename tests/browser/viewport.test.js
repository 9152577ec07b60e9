import assert from 'node:assert/strict';
import { after, before, describe, test } from 'node:test';
import { openApp } from '../support/browser.js';
import { waitFor } from '../support/engine.js';
import { BLUE, RED, waitForPatch } from '../support/patches.js';
import { fixture } from '../support/workspace.js';

const ON_DISK = 'Projects/Yard/flat.tscn';

let app;
let center;

before(async () => {
  app = await openApp({ projects: { Yard: fixture('stage/yard') } });
  await app.tap('Open Yard');
  await app.tap('Open');
  center = await app.pointOf('Viewport');
});

after(async () => {
  await app.close();
  assert.deepEqual(app.errors, []);
});

const beside = ({ x, y }, dx, dy) => ({ x: x + dx, y: y + dy });
const isAt = (point) => (spot) => Math.hypot(spot.x - point.x, spot.y - point.y) < 4;

const patchOf = (color, check) => waitForPatch(app, color, check, 'Viewport');

async function saved(pattern) {
  await app.tap('Save');
  return waitFor(() => app.readText(ON_DISK).match(pattern));
}

describe('in 2D', () => {
  test('one finger moves a sprite, and the file has its new place', async () => {
    const hero = await patchOf(RED);
    await app.swipe(hero, { dy: -50 });
    await patchOf(RED, isAt(beside(hero, 0, -50)));
    assert.ok(await saved(/position = Vector2\(200, 1[12]\d\)/));
    await app.tap('Undo');
    await patchOf(RED, isAt(hero));
  });

  test('a second finger cancels the drag, and the two then pan', async () => {
    const hero = await patchOf(RED);
    await app.touch('touchStart', [hero]);
    for (const dx of [20, 40]) await app.touch('touchMove', [beside(hero, dx, 0)]);
    await patchOf(RED, isAt(beside(hero, 40, 0)));
    const fingers = (dy) => [beside(hero, 40, dy), beside(hero, -40, dy)];
    await app.touch('touchStart', fingers(0));
    for (let dy = 0; dy >= -30; dy -= 5) await app.touch('touchMove', fingers(dy));
    await app.touch('touchEnd');
    await patchOf(RED, isAt(beside(hero, 0, -30)));
    assert.equal(await app.find('Undo').isDisabled(), true);
  });

  test('a pinch and the wheel zoom about the pointer, and the middle button pans', async () => {
    const hero = await patchOf(RED);
    const { mouse } = app.page;
    await app.pinch(hero, { scale: 2 });
    assert.ok(isAt(hero)(await patchOf(RED, ({ width }) => width > 44)));
    await mouse.move(hero.x, hero.y);
    await mouse.wheel(0, 400);
    assert.ok(isAt(hero)(await patchOf(RED, ({ width }) => width < 30)));
    await mouse.down({ button: 'middle' });
    await mouse.move(hero.x + 30, hero.y, { steps: 3 });
    await mouse.up({ button: 'middle' });
    await patchOf(RED, isAt(beside(hero, 30, 0)));
  });

  test('the left button drags like a finger', async () => {
    const hero = await patchOf(RED);
    const { mouse } = app.page;
    await mouse.move(hero.x, hero.y);
    await mouse.down();
    await mouse.move(hero.x + 35, hero.y, { steps: 4 });
    await mouse.up();
    await patchOf(RED, isAt(beside(hero, 35, 0)));
    assert.ok(await saved(/position = Vector2\(2[45]\d, 200\)/));
  });

  test('an image dragged from the file dock becomes a sprite', async () => {
    await app.tap('Files');
    await app.holdAndDrag(app.page.getByText('square.svg').first(), center);
    assert.ok(await saved(/\[node name="Square" type="Sprite2D" parent="\.".*\nposition/));
  });
});

describe('in 3D', () => {
  before(async () => {
    await app.tap('Files');
    await app.tap('deep.tscn');
    await app.tap('Scene');
  });

  test('acceptance check 8: Frame Selected centres a node that is far off the screen', async () => {
    await app.tap('Cube');
    await app.tap('Frame Selected');
    await patchOf(RED, ({ width }) => width > 80);
    await app.tap('Far');
    await patchOf(BLUE, ({ width }) => width === 0);
    await app.tap('Frame Selected');
    assert.ok((await patchOf(BLUE, isAt(center))).width > 60);
  });

  test('two fingers pan, and orbit with a twist', async () => {
    await app.pinch(center, { dx: 80 });
    await patchOf(BLUE, ({ x }) => x > center.x + 70);
    await app.pinch(center, { angle: 3 }, { steps: 24 });
    assert.ok(await patchOf(BLUE, ({ x }) => x < center.x - 50));
  });

  test('pulling the joystick back flies away from what is ahead', async () => {
    await app.tap('Frame Selected');
    const near = await patchOf(BLUE, isAt(center));
    await app.tap('Fly');
    const receded = () => patchOf(BLUE, ({ width }) => width < near.width * 0.7);
    await app.swipe('Fly joystick', { dy: 20 }, { beforeLift: receded });
    assert.ok(isAt(center)(await receded()));
  });
});
