import assert from 'node:assert/strict';
import { createHash } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { test } from 'node:test';
import { setTimeout as delay } from 'node:timers/promises';
import * as fc from 'fast-check';
import { createPacketReader, encodePacket } from '../../../host/relay-packets.js';
import { makeOnce } from '../../../tools/setup/cache.js';
import { BUILD, releaseBinary, unpackRelease } from '../../../tools/setup/godot-release.js';
import { capture } from '../../../tools/setup/programs.js';
import { runJob } from '../../../tools/test/run-job.js';
import { countNodeTests } from '../../../tools/test/steps.js';
import { createTestAdapters, temporaryFolder } from '../../support/engine.js';

test('a cached folder is made once, whole, and past a dead lock or a failure', async () => {
  const folder = path.join(temporaryFolder(), 'godot');
  await assert.rejects(
    makeOnce(folder, () => Promise.reject(new Error('offline'))),
    /offline/,
  );
  assert.deepEqual(fs.readdirSync(path.dirname(folder)), []);

  fs.writeFileSync(
    `${folder}.lock`,
    await capture(process.execPath, ['-p', 'String(process.pid)']),
  );
  async function fill(draft) {
    await delay(50);
    fs.appendFileSync(path.join(draft, 'fills'), '|');
  }
  await Promise.all([1, 2, 3].map(() => makeOnce(folder, fill)));
  assert.equal(fs.readFileSync(path.join(folder, 'fills'), 'utf8'), '|');
});

test('the official release is unpacked only if its checksum matches', async (t) => {
  const { files, zip } = createTestAdapters();
  await files.write(`Cache/release/${BUILD.binary}`, 'the editor');
  await zip.create('Cache/release', 'Cache/release.zip');
  const bytes = await files.readBytes('Cache/release.zip');
  const sums = `${createHash('sha512').update(bytes).digest('hex')}  ${BUILD.zip}\n`;
  const server = http.createServer(({ url }, response) =>
    response.end(url.endsWith('.zip') ? bytes : sums),
  );
  await once(server.listen(0, '127.0.0.1'), 'listening');
  t.after(() => server.close());
  const address = `http://127.0.0.1:${server.address().port}`;

  const [good, bad] = [temporaryFolder(), temporaryFolder()];
  await unpackRelease(good, address);
  assert.equal(fs.readFileSync(releaseBinary(good), 'utf8'), 'the editor');
  fs.accessSync(releaseBinary(good), fs.constants.X_OK);
  bytes[10] ^= 1;
  await assert.rejects(unpackRelease(bad, address), /does not match its published checksum/);
  assert.deepEqual(fs.readdirSync(bad), []);
});

test("the relay's packets survive any split into chunks", () => {
  const packets = fc.array(fc.tuple(fc.nat(7), fc.string({ unit: 'grapheme' })));
  const survives = fc.property(packets, fc.integer({ min: 1, max: 40 }), (sent, size) => {
    const received = [];
    const read = createPacketReader((kind, body) => received.push([kind, String(body)]));
    const stream = Buffer.concat(sent.map((packet) => encodePacket(...packet)));
    for (let at = 0; at < stream.length; at += size) read(stream.subarray(at, at + size));
    assert.deepEqual(received, sent);
  });
  fc.assert(survives, { seed: 1 });
});

test('the test command fails a skipped, empty, broken or endless file', async () => {
  async function outcome(body, limitMs) {
    const args = ['--test-reporter=spec', '-e', `const { test } = require('node:test'); ${body}`];
    const { passed, failed } = await runJob({ args, count: countNodeTests }, limitMs);
    return [passed, failed];
  }
  const good = "test('a', () => {});";
  assert.deepEqual(await outcome(good), [1, 0]);
  assert.deepEqual(await outcome(`${good} test.skip('b');`), [1, 1]);
  assert.deepEqual(
    await outcome(`${good} process.on('exit', () => (process.exitCode = 1));`),
    [1, 1],
  );
  assert.deepEqual(await outcome(''), [0, 1]);
  assert.deepEqual(await outcome('setInterval(() => {}, 1000);', 200), [0, 1]);

  // The stray child holds the job's output open, so this returns only if it has been ended.
  const stray =
    "require('node:child_process').spawn('sleep', ['600'], { stdio: 'inherit' }).unref();";
  assert.deepEqual(await outcome(good + stray), [1, 0]);
});
