import assert from 'node:assert/strict';
import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { after, test } from 'node:test';
import { WebSocket } from 'ws';
import { decodeHostPacket, encodeHostPacket } from '../../../core/adapters/host-packets.js';
import { rootsIn } from '../../../host/node-adapters.js';
import { startHost } from '../../../host/server.js';
import { temporaryFolder } from '../../support/engine.js';

const home = temporaryFolder();
const options = { port: 0, webFolder: path.join(home, 'web'), roots: rootsIn(home) };
const host = await startHost(options);
const { origin, port } = new URL(host.address);
after(host.close);

const secret = path.join(home, 'secret.txt');
fs.writeFileSync(secret, 'secret');
fs.writeFileSync(path.join(options.webFolder, 'index.html'), 'the app');
await host.files.write('Projects/Game/a.svg', 'mine');
const links = {
  'file-out': secret,
  'folder-out': home,
  broken: `${home}/new`,
  loop: '.',
  inner: 'a.svg',
};
for (const [name, target] of Object.entries(links)) {
  fs.symlinkSync(target, path.join(home, 'Projects/Game', name));
}

async function get(target, headers) {
  const [response] = await once(
    http.get({ host: '127.0.0.1', port, path: target, headers }),
    'response',
  );
  return { status: response.statusCode, headers: response.headers, body: await text(response) };
}

const { token } = JSON.parse((await get('/host.json')).body);

async function connect(query = `token=${token}`, settings = { origin }) {
  const socket = new WebSocket(`ws://127.0.0.1:${port}/?${query}`, settings);
  socket.binaryType = 'arraybuffer';
  await once(socket, 'open');
  return socket;
}

async function call(name, ...args) {
  const socket = await connect();
  socket.send(encodeHostPacket({ id: 1, call: name, args }, Uint8Array.of(33)));
  const [packet] = await once(socket, 'message');
  socket.close();
  return decodeHostPacket(packet)[0];
}

test('the app is served under loopback names only, and to no other site', async () => {
  assert.equal((await get('/')).body, 'the app');
  assert.equal((await get('/', { host: `localhost:${port}` })).status, 200);
  for (const headers of [
    { host: `other.invalid:${port}` },
    { origin: 'http://other.invalid' },
    { origin: 'null' },
  ]) {
    for (const target of ['/', '/host.json', `/files/Projects/Game/a.svg?token=${token}`]) {
      assert.equal((await get(target, headers)).status, 403);
    }
  }
});

test('a socket needs our origin, our host name and the token', async () => {
  const refused = [
    ['', { origin }],
    [`token=${'0'.repeat(token.length)}`, { origin }],
    [undefined, {}],
    [undefined, { origin: 'http://other.invalid' }],
    [undefined, { origin: 'http://127.0.0.1:1' }],
    [undefined, { origin: 'http://other.invalid', headers: { host: 'other.invalid' } }],
  ];
  for (const attempt of refused) await assert.rejects(connect(...attempt), /403/);
});

test('each start has its own token', async (t) => {
  const second = await startHost(options);
  t.after(second.close);
  const response = await fetch(`${second.address}files/Projects/Game/a.svg?token=${token}`);
  assert.equal(response.status, 403);
});

test("a project's file needs the token, and cannot run as a page", async () => {
  assert.equal((await get('/files/Projects/Game/a.svg')).status, 403);
  const { body, headers } = await get(`/files/Projects/Game/a.svg?token=${token}`);
  assert.deepEqual([body, headers['content-security-policy']], ['mine', 'sandbox']);
});

test('no address leads out of the folders', async () => {
  const inGame = ['file-out', 'folder-out/secret.txt', '..%2f..%2fsecret.txt', '%00', '%zz'];
  for (const target of [
    '/../secret.txt',
    '/%2e%2e/secret.txt',
    ...inGame.map((name) => `/files/Projects/Game/${name}`),
  ]) {
    assert.equal((await get(`${target}?token=${token}`)).status, 403, target);
  }
});

test('no call follows a path or a link out of the folders', async () => {
  const before = fs.readdirSync(home);
  for (const name of [
    '../../secret.txt',
    'file-out',
    'folder-out/secret.txt',
    'folder-out/new/a',
    'broken',
  ]) {
    const outside = `Projects/Game/${name}`;
    const attempts = [
      ...['readBytes', 'write', 'append', 'stat', 'list', 'makeFolder', 'remove'].map((act) => [
        `files.${act}`,
        outside,
      ]),
      ['files.copy', outside, 'Projects/Game/copy'],
      ['files.move', 'Projects/Game/a.svg', outside],
      ['zip.list', outside],
      ['zip.create', 'Projects/Game', outside, []],
    ];
    for (const attempt of attempts) {
      assert.match((await call(...attempt)).error.message, /outside the app's folders/);
    }
  }
  assert.equal(fs.readFileSync(secret, 'utf8'), 'secret');
  assert.deepEqual(fs.readdirSync(home), before);
});

test('listing and copying leave out links that lead out, nowhere or in a circle', async () => {
  const { value } = await call('files.list', 'Projects/Game');
  assert.deepEqual(
    value.map(({ name }) => name),
    ['a.svg', 'inner'],
  );
  await call('files.copy', 'Projects/Game', 'Projects/Copy');
  assert.deepEqual(fs.readdirSync(path.join(home, 'Projects/Copy')), ['a.svg', 'inner']);
});

test('an unknown call or a garbled packet does not stop the host', async () => {
  assert.match((await call('constructor')).error.message, /no call named constructor/);
  const socket = await connect();
  socket.send('nonsense');
  assert.equal((await once(socket, 'close'))[0], 1007);
  assert.equal((await get('/')).status, 200);
});
