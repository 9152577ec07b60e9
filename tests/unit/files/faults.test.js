import assert from 'node:assert/strict';
import fs from 'node:fs';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';
import { firstConflict } from '../../../core/files/outside.js';
import { atEveryWrite, createFault } from '../../support/faulty-files.js';
import { filesUnder } from '../../support/projects.js';
import { fixture, openTestWorkspace } from '../../support/workspace.js';

const SCRIPT = 'res://logic/score.gd';
const EDIT = 'var more = load("res://looks/fade.tres")\n';

const CHANGES = {
  move: ({ fileOps }) =>
    fileOps.move([
      ['res://looks', 'res://art'],
      [SCRIPT, 'res://score.gd'],
    ]),
  'rename of case only': ({ fileOps }) => fileOps.rename('res://looks', 'Looks'),
  delete: ({ fileOps }) => fileOps.remove(['res://looks', 'res://World.tscn']),
  duplicate: ({ fileOps }) => fileOps.duplicate(['res://cycle_a.tscn', 'res://cycle_b.tscn']),
  add({ fileOps, services }) {
    const pick = (name) => ({ name, size: 3, copyTo: (path) => services.files.write(path, 'new') });
    return fileOps.add('res://', ['missing.tscn', 'b.txt'].map(pick), { onClash: () => 'replace' });
  },
};

// As on a disk that is blind to case, either spelling finds the folder.
const caseBlind = (files) => ({
  ...files,
  stat: async (path) =>
    (await files.stat(path.replace('Looks', 'looks'))) ??
    files.stat(path.replace('looks', 'Looks')),
});

async function openEdited(fault = createFault()) {
  const wrapFiles = (files) => fault.wrap(caseBlind(files));
  const workspace = await openTestWorkspace(fixture('cases/moves'), { wrapFiles });
  const { documents } = workspace;
  await documents.load(SCRIPT);
  documents.setText(SCRIPT, documents.text(SCRIPT) + EDIT);
  await workspace.journal.flush();
  return workspace;
}

async function stateOf({ documents, fileOps, folder }) {
  await fileOps.checkOutside();
  return {
    disk: filesUnder(folder),
    unsaved: documents.dirtyPaths().map((path) => [path, documents.text(path)]),
    conflict: firstConflict(documents.store.getState())?.[0],
  };
}

for (const [name, change] of Object.entries(CHANGES)) {
  for (const kind of ['killed', 'full']) {
    test(`${name} is whole or not at all when ${kind} at any write`, async (t) => {
      t.mock.method(console, 'warn', () => {});
      const model = await openEdited();
      const before = await stateOf(model);
      await change(model);
      const after = await stateOf(model);
      await model.close();
      assert.notDeepEqual(after, before);

      const writes = await atEveryWrite(kind, async (fault, arm) => {
        const workspace = await openEdited(fault);
        arm();
        const [{ reason }] = await Promise.allSettled([change(workspace)]);
        if (kind === 'full') {
          assert.deepEqual(await stateOf(workspace), reason ? before : after);
          if (reason) assert.match(reason.message, /not enough free space/);
          fault.arm(kind, Infinity);
        }
        await workspace.close();
        const reopened = await workspace.reopen({ wrapFiles: caseBlind });
        const found = await stateOf(reopened);
        await reopened.close();
        assert.deepEqual(found, isDeepStrictEqual(found.disk, after.disk) ? after : before);
      });
      assert.ok(writes > 3);
    });
  }
}

async function killedHalfway() {
  const fault = createFault();
  const wrap = (files) =>
    fault.wrap({
      ...files,
      move: (...paths) => files.move(...paths).then(() => fault.arm('killed', 0)),
    });
  const workspace = await openEdited({ wrap });
  const before = filesUnder(workspace.folder);
  await assert.rejects(CHANGES.move(workspace), /killed/);
  await workspace.close();
  assert.notDeepEqual(filesUnder(workspace.folder), before);
  return { workspace, before };
}

test('a kill while a move is being undone loses nothing either', async (t) => {
  t.mock.method(console, 'warn', () => {});
  await atEveryWrite('killed', async (fault, arm) => {
    const { workspace, before } = await killedHalfway();
    arm();
    const [{ value: second }] = await Promise.allSettled([
      workspace.reopen({ wrapFiles: fault.wrap }),
    ]);
    await second?.close();
    const third = await workspace.reopen();
    assert.ok(third.documents.text(SCRIPT).endsWith(EDIT));
    await third.close();
    assert.deepEqual(filesUnder(workspace.folder), before);
  });
});

test('undoing a killed move says so, and keeps what was edited outside since', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const { workspace, before } = await killedHalfway();
  fs.writeFileSync(`${workspace.folder}/stale_uid.tscn`, 'mine');
  const reopened = await workspace.reopen();
  await reopened.close();
  assert.match(String(reopened.store.getState().notices), /cut short/);
  assert.deepEqual(filesUnder(workspace.folder), { ...before, 'stale_uid.tscn': 'mine' });
});
