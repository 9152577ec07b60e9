import assert from 'node:assert/strict';
import { after, before, beforeEach, describe, test } from 'node:test';
import { variant } from '../../core/formats/variant.js';
import { decomposeBasis, originOf } from '../../core/view/matrices.js';
import { add, along, distance, subtract } from '../../core/view/points.js';
import { SNAP, TOOL } from '../../core/view/view-prefs.js';
import { DEEP, FLAT, openViewport } from '../support/viewport.js';

const CENTER = [200, 150];
const HERO = [190, 210];

let yard;
let workspace;
before(async () => {
  yard = await openViewport();
  workspace = yard.workspace;
});
after(() => yard.close());

function takeTool(tool, isSnapping = false) {
  workspace.services.prefs.set(TOOL, tool);
  workspace.services.prefs.set(SNAP, isSnapping);
}

function startWith(path) {
  takeTool('move');
  return yard.show(path);
}

const pull = (id, by) => yard.drag(yard.handle(id).at, add(yard.handle(id).at, by));
const set = (path, key, value) => workspace.properties.set([{ node: yard.node(path), key, value }]);
const assertNear = (actual, expected, within = 0.01) =>
  assert.ok(distance(actual, expected) <= within, `${actual} is not ${expected}`);

describe('in 2D', () => {
  beforeEach(() => startWith(FLAT));

  test('a tap selects the front node, the next the one under it, and one on nothing none', async () => {
    const seen = [];
    for (const point of [HERO, HERO, HERO, [200, 30]]) {
      await yard.tap(point);
      seen.push(yard.selected());
    }
    assert.deepEqual(seen, [['Hero'], ['Ground'], ['Hero'], []]);
  });

  test('a tap reaches instances, shapes and markers, and skips what is locked', async () => {
    workspace.sceneOps.setLocked([yard.node('Hero')], true);
    const places = { Crate: [95, 210], Zone: [315, 95], 'Hero/Camera': [203, 148], Ground: HERO };
    for (const [path, point] of Object.entries(places)) {
      await yard.tap(point);
      assert.deepEqual(yard.selected(), [path]);
    }
  });

  test('a drag selects and moves a node, changes one line and is one undo step', async () => {
    const { documents } = workspace;
    await yard.drag(HERO, add(HERO, [30.4, -20]));
    assert.deepEqual(yard.selected(), ['Hero']);
    assert.equal(documents.text(FLAT), workspace.onDisk(FLAT).replace('200, 200', '230, 180'));
    documents.undo(FLAT);
    assert.equal(documents.isDirty(FLAT), false);
  });

  test('a second finger puts the node back and zooms about the fingers', async () => {
    await yard.touch('down', HERO);
    await yard.touch('move', [150, 150]);
    assert.deepEqual(yard.value('Hero', 'position'), [160, 140]);
    yard.viewport.gestures.down([{ id: 1, x: 190, y: 150 }]);
    await yard.touch('move', [130, 150], [210, 150]);
    await yard.touch('up', [130, 150], [210, 150]);
    assert.equal(workspace.documents.canUndo(FLAT), false);
    assertNear(yard.toScreen([190, 150]), [210, 150]);
  });

  test('a drag on scenery pans until the scenery is selected', async () => {
    await yard.drag([140, 280], [160, 280]);
    assertNear(yard.toScreen([0, 0]), [20, 0]);
    await yard.select('Ground');
    await yard.drag([140, 280], [160, 280]);
    assert.deepEqual(yard.value('Ground', 'position'), [220, 240]);
  });

  test('an arrow moves all that is selected along its axis, onto the grid', async () => {
    takeTool('move', true);
    await yard.select('Hero', 'Hero/Camera', 'Crate');
    await pull('move x', [27, 40]);
    const positions = ['Hero', 'Hero/Camera', 'Crate'].flatMap((at) => yard.value(at, 'position'));
    assert.deepEqual(positions, [224, 200, 0, -50, 104, 200]);
  });

  test('a child of a turned and scaled parent follows the finger', async () => {
    set('Hero', 'rotation', variant('float', Math.PI / 2));
    set('Hero', 'scale', variant('Vector2', [2, 2]));
    await yard.select('Hero/Camera');
    await pull('move', [0, -40]);
    assert.deepEqual(yard.value('Hero/Camera', 'position'), [-20, -50]);
    assertNear(yard.handle('move').at, [300, 160]);
  });

  test('the ring turns in steps of 15 degrees, and a block scales its axis', async () => {
    takeTool('rotate', true);
    await yard.select('Hero');
    await yard.drag([262, 200], [204, 262]);
    assertNear([yard.value('Hero', 'rotation')], [Math.PI / 2], 1e-6);
    takeTool('scale');
    await pull('scale x', [0, 31]);
    assert.deepEqual(yard.value('Hero', 'scale'), [1.5, 1]);
  });

  test('size handles move one corner of a Control, also a turned one', async () => {
    await yard.select('Hud/Sign');
    await pull('size -1,-1', [-10, 20]);
    const offsets = ['left', 'top', 'right', 'bottom'].map((s) =>
      yard.value('Hud/Sign', `offset_${s}`),
    );
    assert.deepEqual(offsets, [30, 80, 140, 120]);
    set('Hud/Sign', 'rotation', variant('float', 0.5));
    set('Hud/Sign', 'offset_bottom', variant('float', 160));
    await yard.settle();
    const opposite = yard.handle('size 1,1').at;
    await pull('size -1,-1', [-20, -20]);
    assertNear(yard.handle('size 1,1').at, opposite);
  });

  test('a size handle sets the radius of a circle', async () => {
    await yard.select('Zone');
    await pull('size 1,0', [12, 5]);
    assert.equal(
      workspace.documents.text(FLAT),
      workspace.onDisk(FLAT).replace('= 30.0', '= 42.0'),
    );
    assertNear(yard.handle('size 1,0').at, [352, 90]);
  });

  test('a child of a container is outlined where the engine put it, and says why it stays', async () => {
    await yard.touch('down', [385, 15]);
    await yard.touch('move', [385, 60]);
    assert.equal(yard.viewport.store.getState().readout, 'Row places its children');
    await yard.touch('up', [385, 60]);
    assert.deepEqual(yard.viewport.sight().subjects[0].pivot, [370, 0]);
    assert.equal(workspace.documents.isDirty(FLAT), false);
  });

  test('the view follows a new node that lands off the screen, and not a dropped one', async () => {
    yard.viewport.cameras.pan([-1000, 0]);
    await yard.settle();
    await yard.viewport.drop('res://square.svg', CENTER);
    await yard.settle();
    assertNear(yard.toScreen([1200, 150]), CENTER);
    workspace.sceneOps.add({ type: 'Marker2D' }, { parentId: yard.node('Hero').id });
    await yard.settle();
    assertNear(yard.toScreen([200, 200]), CENTER);
  });

  test('a dropped image becomes a sprite at that place', async () => {
    await yard.viewport.drop('res://square.svg', [33, 44]);
    assert.deepEqual(yard.value('Square', 'position'), [33, 44]);
  });
});

describe('in 3D', () => {
  const cube = () => {
    const transform = yard.value('Cube', 'transform');
    return { position: originOf(transform), ...decomposeBasis(transform) };
  };
  const camera = () => yard.viewport.sight().view.camera;
  const eye = () => yard.viewport.sight().view.lens.transform.slice(9);
  beforeEach(() => startWith(DEEP));

  test('Frame Selected centres a node that was far off the screen', async () => {
    await yard.select('Far');
    await yard.viewport.frameSelected();
    await yard.select();
    assertNear(yard.toScreen([900, 40, -300]), CENTER, 0.5);
    await yard.tap(add(CENTER, [25, 0]));
    assert.deepEqual(yard.selected(), ['Far']);
  });

  test('a menu opened next is framed on the window that it fills', async () => {
    const menu = '[node name="Menu" type="Panel"]\nanchor_right = 1.0\nanchor_bottom = 1.0\n';
    workspace.services.engineSession.setRect({ x: 0, y: 0, width: 800, height: 600 });
    await workspace.documents.create('res://menu.tscn', `[gd_scene format=3]\n${menu}`);
    await workspace.open('res://menu.tscn');
    await yard.settle();
    assertNear(yard.toScreen([200, 150]), CENTER);
  });

  test('a mesh is dragged over the ground, and by an arrow along one axis', async () => {
    await yard.drag(CENTER, yard.toScreen([2, 0.5, 1]));
    assertNear(cube().position, [2, 0.5, 1]);
    takeTool('move', true);
    await pull('move y', [15, -60]);
    assert.deepEqual(cube().position, [2, 1.5, 1]);
  });

  test('each ring turns the side under the finger the way that the finger goes', async () => {
    takeTool('rotate');
    for (const [axis, name] of [...'xyz'].entries()) {
      await yard.show(DEEP);
      await yard.select('Cube');
      const { line } = yard.handle(`rotate ${name}`);
      await yard.drag(line[15], line[19]);
      assertNear(
        cube().rotation,
        [0, 1, 2].map((i) => (i === axis ? 0.432 : 0)),
      );
    }
  });

  test('a block scales one axis', async () => {
    takeTool('scale');
    await yard.select('Cube');
    const { at, from } = yard.handle('scale z');
    await yard.drag(at, along(at, subtract(at, from), 1));
    assertNear(cube().scale, [1, 1, 2]);
  });

  test('two fingers pan, and once twisted they orbit in yaw and pitch', async () => {
    const start = camera();
    await yard.touch('down', [150, 150], [250, 150]);
    await yard.touch('move', [180, 150], [280, 150]);
    assertNear(yard.toScreen(start.target), [230, 150]);
    await yard.touch('move', [190, 140], [270, 200]);
    await yard.touch('up', [190, 140], [270, 200]);
    assertNear([camera().yaw, camera().pitch], [start.yaw + 0.644, start.pitch - 0.16]);
  });

  test('flying moves ahead, and a swipe then turns the head and not the eye', async () => {
    const { cameras } = yard.viewport;
    cameras.setFlying(true);
    cameras.fly([0, 0, 1], 0.5);
    await yard.settle();
    const flown = eye();
    assertNear([distance(flown, [1, 0.5, 0])], [3.6]);
    await yard.drag(CENTER, add(CENTER, [40, 0]));
    cameras.setFlying(false);
    assertNear(eye(), flown);
    assert.ok(yard.toScreen([1, 0.5, 0])[0] < CENTER[0] - 40);
  });

  test('a dropped scene lands on the surface under the finger', async () => {
    await workspace.documents.create(
      'res://prop.tscn',
      '[gd_scene format=3]\n[node name="Prop" type="Node3D"]\n',
    );
    await yard.viewport.drop('res://prop.tscn', yard.toScreen([1.25, 1, 0]));
    assertNear(yard.value('Prop', 'transform').slice(9), [1.25, 1, 0]);
  });
});
