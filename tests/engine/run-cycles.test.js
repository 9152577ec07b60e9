import assert from 'node:assert/strict';
import fs from 'node:fs';
import { after, test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import * as fc from 'fast-check';
import { isLive } from '../../core/engine/run.js';
import { collectGarbage } from '../../tools/drive/garbage.js';
import { waitFor } from '../support/engine.js';
import { openPhoneTwin } from '../support/twins/twins.js';
import { openTestWorkspace } from '../support/workspace.js';

const CYCLES = 100;
const WARM_UP = 20;
// What the adapter keeps of each engine on purpose: four objects and five of their methods.
const HANDLES_PER_ENGINE = 9;

// The whole app runs here as on a phone, with a real Godot behind the engine module's stand-in.
const phone = openPhoneTwin('android');
const { files, engine } = phone;
fs.cpSync(
  new URL('../../assets/templates/2d', import.meta.url),
  files.enginePath('Projects/Game'),
  { recursive: true },
);
const services = { files, engine };
const pids = new Set();
after(phone.close);

const noteEngine = async () => pids.add((await phone.inspect()).pid);

function isAlive(pid) {
  try {
    return pid !== null && process.kill(pid, 0);
  } catch (error) {
    return error.code !== 'ESRCH';
  }
}

function heapBytes() {
  collectGarbage();
  const { heapUsed, arrayBuffers } = process.memoryUsage();
  return heapUsed + arrayBuffers;
}

async function assertNothingLeaked() {
  const { compiledWorklets, faults, kills } = await phone.inspect();
  assert.deepEqual(
    { compiledWorklets, faults, kills },
    { compiledWorklets: 1, faults: [], kills: 0 },
  );
}

test(`${CYCLES} times Run and Stop leave no process, no worklet and no memory behind`, async (t) => {
  const workspace = await openTestWorkspace({}, { services });
  t.after(() => workspace.close());
  const { run } = workspace;
  const heaps = [];
  for (let cycle = 1; cycle <= CYCLES; cycle++) {
    await run.start();
    assert.equal(run.store.getState().session.state, 'running');
    await noteEngine();
    await run.stop();
    assert.equal(run.store.getState().session.state, 'ended');
    if (cycle > WARM_UP && cycle % 5 === 0) heaps.push(heapBytes());
  }
  // One reading may catch work in flight, so the floors of the two halves are compared.
  const [early, late] = [heaps.splice(0, heaps.length / 2), heaps].map((half) => Math.min(...half));
  const bytesPerCycle = Math.round((late - early) / ((CYCLES - WARM_UP) / 2));
  const { handles } = await phone.inspect();
  t.diagnostic(`${bytesPerCycle} bytes and ${handles / CYCLES} kept handles a cycle`);

  assert.ok(bytesPerCycle < 8192, `${bytesPerCycle} bytes a cycle`);
  assert.ok(handles <= CYCLES * HANDLES_PER_ENGINE);
  assert.equal(pids.size, CYCLES);
  await waitFor(() => ![...pids].some(isAlive), 'every game’s process to end');
  await assertNothingLeaked();
});

test('hurried taps on Run and Stop end with one engine, which is the stage', async (t) => {
  const workspace = await openTestWorkspace({}, { services, stage: true });
  t.after(() => workspace.close());
  const { run, stage } = workspace;
  const tap = fc.tuple(fc.boolean(), fc.constantFrom(0, 5, 40, 150, 500));
  const pending = [];
  pids.clear();
  for (const [isRun, pauseMs] of fc.sample(tap, { seed: 9, numRuns: 50 })) {
    if (!isRun) pending.push(run.stop());
    else if (!isLive(run.store.getState().session)) pending.push(run.start());
    pending.push(noteEngine());
    await delay(pauseMs);
  }
  await Promise.all([...pending, run.stop()]);

  assert.equal(run.store.getState().session.state, 'ended');
  assert.equal(await stage.request('ping'), true);
  assert.equal(workspace.services.engineSession.store.getState().mode, 'stage');
  await noteEngine();
  await waitFor(() => [...pids].filter(isAlive).length === 1, 'one process to be left');
  await assertNothingLeaked();
});
