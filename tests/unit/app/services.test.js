import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { setImmediate as nextTurn } from 'node:timers/promises';
import * as fc from 'fast-check';
import { DOCK_WIDTHS, dockWidth } from '../../../core/app/dock-layout.js';
import { SLOW_STORE_MS } from '../../../core/app/entitlement.js';
import { DIAGNOSTICS_OPT_IN } from '../../../core/app/prefs.js';
import { createServices } from '../../../core/services.js';
import { createNodeAdapters, rootsIn } from '../../../host/node-adapters.js';
import { createMemoryStorage } from '../../../host/node-services.js';
import { createTestStore } from '../../../platform/test-store.js';
import { temporaryFolder, waitFor } from '../../support/engine.js';
import { createFault } from '../../support/faulty-files.js';

const OFFLINE = { network: { isOnline: async () => false } };

function createDevice() {
  const device = {
    ...createNodeAdapters({ roots: rootsIn(temporaryFolder()) }),
    storage: createMemoryStorage(),
    billing: createTestStore(),
    network: { isOnline: async () => true },
    newId: randomUUID,
    lockLandscape() {},
    async launch(replaced) {
      const services = createServices({ ...device, ...replaced });
      await services.launch();
      return { ...services, owned: () => services.entitlement.store.getState().owned };
    },
  };
  return device;
}

test('the unlock is cached, and only the store’s definite no at launch removes it', async () => {
  const { launch, billing } = createDevice();
  assert.equal(await (await launch()).entitlement.buy(), 'owned');
  billing.set({ owned: false, answer: 'unavailable' });
  assert.equal((await launch()).owned(), true);
  billing.set({ answer: 'normal' });
  assert.equal((await launch(OFFLINE)).owned(), true);
  assert.equal((await launch()).owned(), false);
  assert.equal((await launch(OFFLINE)).owned(), false);
});

test('cancelled, refused, offline and pending purchases change nothing until one clears', async () => {
  const { launch, billing } = createDevice();
  assert.equal(await (await launch(OFFLINE)).entitlement.buy(), 'offline');
  const { entitlement, owned } = await launch();
  for (const answer of ['cancelled', 'unavailable', 'pending']) {
    billing.set({ answer });
    assert.deepEqual([await entitlement.buy(), owned()], [answer, false]);
  }
  billing.announce(true);
  assert.equal(owned(), true);
});

test('a slow store is reported, and its late answer still unlocks', async (t) => {
  const { launch, billing } = createDevice();
  const { entitlement, owned } = await launch();
  let answer;
  billing.buy = () => new Promise((resolve) => (answer = resolve));
  t.mock.timers.enable({ apis: ['setTimeout'] });
  const outcome = entitlement.buy();
  await nextTurn();
  t.mock.timers.tick(SLOW_STORE_MS);
  assert.deepEqual([await outcome, owned()], ['slow', false]);
  answer('owned');
  await nextTurn();
  assert.equal(owned(), true);
});

test('a damaged entitlement comes back from the store; a damaged preference costs no other', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const { launch, billing, storage } = createDevice();
  storage.items.set('entitlement', '{"version":1,"data":{"owned":"yes"}}');
  storage.items.set(
    'preferences',
    '{"version":1,"data":{"leftDockWidth":"x","diagnosticsOptIn":true}}',
  );
  const { prefs, owned } = await launch(OFFLINE);
  assert.deepEqual(
    [owned(), prefs.get(DOCK_WIDTHS.left), prefs.get(DIAGNOSTICS_OPT_IN)],
    [false, null, true],
  );
  billing.set({ owned: true });
  assert.equal((await launch()).owned(), true);
});

test('an app that dies while a project opens leaves it marked; one that lives does not', async () => {
  const { launch, engine } = createDevice();
  let giveUp;
  const hanging = { ...engine, start: () => new Promise((_, reject) => (giveUp = reject)) };
  const dying = await launch({ engine: hanging });
  const { id } = await dying.projects.create({ name: 'Game', template: '2d' });
  await dying.editor.open(id);
  await waitFor(() => giveUp);

  const next = await launch();
  assert.equal(next.projects.get(id).opening, true);
  giveUp(new Error('The app has ended.'));
  await dying.editor.close();

  await next.editor.open(id);
  await waitFor(() => !next.projects.get(id).opening);
  assert.equal((await launch()).projects.get(id).opening, false);
  await next.editor.close();
});

/** A folder that was put under Projects from outside, open and with an unsaved edit. */
async function editGift() {
  const device = createDevice();
  const fault = createFault();
  await device.files.write('Projects/Gift/project.godot', 'config_version=5\n');
  await device.files.write('Projects/Gift/a.gd', 'extends Node\n');
  const { projects, editor } = await device.launch({ files: fault.wrap(device.files) });
  const [{ id }] = projects.store.getState().projects;
  const first = await editor.open(id);
  await first.documents.load('res://a.gd');
  first.documents.setText('res://a.gd', 'extends Node2D\n');
  return { ...device, fault, projects, editor, id, first };
}

test('an untrusted project opens in Recovery, and unsaved edits survive leaving it', async () => {
  const { projects, editor, id, first } = await editGift();
  assert.deepEqual([first.recovery, first.trusted], [true, false]);
  await projects.trust(id);
  const second = await editor.reopen({ recovery: false });
  assert.deepEqual(
    [second.trusted, second.documents.text('res://a.gd')],
    [true, 'extends Node2D\n'],
  );
  await editor.close();
});

test('on a full disk a project is not opened anew, which would lose its edits', async () => {
  const { editor, fault, first } = await editGift();
  fault.arm('full', 0);
  await assert.rejects(editor.reopen({ recovery: true }), /edits would be lost/);
  assert.equal(editor.store.getState().workspace, first);
  fault.arm('full', Infinity);
  await editor.close();
});

test('unsaved edits find their folder after it is renamed outside and the index is lost', async () => {
  const { editor, files, launch } = await editGift();
  await editor.close();
  await files.move('Projects/Gift', 'Projects/Mine');
  const next = await launch({ storage: createMemoryStorage() });
  const { documents, trusted } = await next.editor.open(
    next.projects.store.getState().projects[0].id,
  );
  assert.deepEqual([trusted, documents.text('res://a.gd')], [false, 'extends Node2D\n']);
  await next.editor.close();
});

test('a trusted project is closed when another folder takes its place while it is open', async () => {
  const { launch, files } = createDevice();
  const { projects, editor, resume } = await launch();
  await editor.open((await projects.create({ name: 'Game', template: '2d' })).id);
  await resume();
  await files.remove('Projects/Game');
  await files.write('Projects/Game/project.godot', 'config_version=5\n');
  await assert.rejects(resume(), /Game was closed: its folder was moved or replaced/);
  assert.equal(editor.store.getState().workspace, null);
});

test('a project with a damaged project file opens on the faulty line, and is left as it is', async () => {
  const { launch, files } = createDevice();
  await files.write('Projects/Cut/project.godot', '[application]\nconfig/name="Cu');
  const { projects, editor } = await launch();
  const { tabs } = await editor.open(projects.store.getState().projects[0].id);
  const path = await waitFor(() => tabs.store.getState().textPath);
  assert.deepEqual(
    [path, tabs.store.getState().views[path].reveal],
    ['res://project.godot', { line: 2 }],
  );
  await editor.close();
  assert.equal(await files.stat('Projects/Cut/.godot'), null);
});

test('a dock is 20 to 45% of any screen', () => {
  const wanted = fc.option(fc.double({ min: -500, max: 5000, noNaN: true }));
  const property = fc.property(wanted, fc.integer({ min: 480, max: 3000 }), (points, screen) => {
    const width = dockWidth('left', points, screen);
    assert.ok(width >= 0.2 * screen && width <= 0.45 * screen);
  });
  fc.assert(property, { seed: 3 });
});
