import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { createGestures } from '../../../core/view/gestures.js';

function createDriver({ isLate = false } = {}) {
  const log = [];
  const moves = [];
  const drag = {
    move: (point) => log.push(`move ${point}`),
    end: () => log.push('end'),
    cancel: () => log.push('cancel'),
  };
  const gestures = createGestures({
    tap: (point) => log.push(`tap ${point}`),
    grab(point) {
      log.push(`grab ${point}`);
      return isLate ? Promise.resolve(drag) : drag;
    },
    navigate: (move) => moves.push(move),
    rest() {},
  });
  const driver = { log, moves };
  for (const event of ['down', 'move', 'up', 'cancel']) {
    driver[event] = (id, x, y) => {
      gestures[event]([{ id, x, y }]);
      return driver;
    };
  }
  return driver;
}

test('a finger that only trembles taps where it landed', () => {
  assert.deepEqual(createDriver().down(0, 10, 10).move(0, 13, 12).up(0).log, ['tap 10,10']);
});

test('a finger that travels drags from where it landed', () => {
  const { log } = createDriver().down(0, 10, 10).move(0, 30, 10).move(0, 10, 10).up(0);
  assert.deepEqual(log, ['grab 10,10', 'move 30,10', 'move 10,10', 'end']);
});

test('a second finger cancels the drag, and the finger that stays does nothing', () => {
  const driver = createDriver().down(0, 0, 0).move(0, 20, 0).down(1, 120, 0).move(1, 220, 0);
  driver.up(1).move(0, 80, 80).up(0);
  assert.deepEqual(driver.log, ['grab 0,0', 'move 20,0', 'cancel']);
  assert.deepEqual(driver.moves, [{ at: [120, 0], pan: [50, 0], zoom: 2, twist: null }]);
});

test('a twist counts only once it is meant, and from then on', () => {
  const driver = createDriver().down(0, 0, 0).down(1, 100, 0);
  driver.move(1, 100, 10).move(1, 100, 40).move(1, 100, 5);
  assert.deepEqual(
    driver.moves.map(({ twist }) => twist && Math.sign(twist)),
    [null, 1, -1],
  );
});

test('a third finger that takes over from another makes no jump', () => {
  const driver = createDriver().down(0, 0, 0).down(1, 100, 0).down(2, 300, 0).up(0);
  assert.deepEqual(driver.move(2, 300, 0).moves, [
    { at: [200, 0], pan: [0, 0], zoom: 1, twist: null },
  ]);
});

test('a flick that ends before the engine answers still moves, unless it was cancelled', async () => {
  const flick = createDriver({ isLate: true }).down(0, 0, 0).move(0, 20, 0).move(0, 40, 0).up(0);
  const pinch = createDriver({ isLate: true }).down(0, 0, 0).move(0, 20, 0).down(1, 90, 0);
  await Promise.resolve();
  assert.deepEqual(flick.log, ['grab 0,0', 'move 40,0', 'end']);
  assert.deepEqual(pinch.log, ['grab 0,0', 'cancel']);
});

test('whatever fingers do, every drag ends once and the next tap works', () => {
  const kind = fc.constantFrom('down', 'move', 'move', 'up', 'cancel');
  const events = fc.array(fc.tuple(kind, fc.nat(2), fc.nat(99), fc.nat(99)), { maxLength: 30 });
  const property = fc.property(events, (steps) => {
    const driver = createDriver();
    steps.forEach(([event, ...finger]) => driver[event](...finger));
    const { log } = driver.up(0).up(1).up(2).down(0, 5, 5).up(0);
    const count = (pattern) => log.filter((line) => pattern.test(line)).length;
    assert.equal(count(/grab/), count(/end|cancel/));
    assert.equal(log.at(-1), 'tap 5,5');
  });
  fc.assert(property, { seed: 8, numRuns: 1000 });
});
