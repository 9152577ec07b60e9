import { spawn } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs';
import net from 'node:net';
import os from 'node:os';
import path from 'node:path';
import { RENDERER_ARGS } from '../core/adapters/engine-args.js';
import { createPacketReader, encodePacket, PACKET } from './relay-packets.js';

const RELAY = path.join(import.meta.dirname, 'relay.gd');

const cleanUps = new Set();
process.on('exit', () => cleanUps.forEach((cleanUp) => cleanUp()));

function commandFor(program, pack, folder) {
  if (program.takesMainPack) return [program.file, [...program.args, '--main-pack', pack]];
  // Templates from 4.6 on load only the pack that lies beside them under their own name.
  const file = path.join(folder, 'game.exe');
  fs.copyFileSync(program.file, file, fs.constants.COPYFILE_FICLONE);
  fs.symlinkSync(pack, path.join(folder, 'game.pck'));
  return [file, program.args];
}

/** Resolves with the first socket that knows the token. */
function acceptRelay(server, token, onPacket) {
  return new Promise((resolve) => {
    server.on('connection', (socket) => {
      let isRelay = false;
      const read = createPacketReader((kind, body) => {
        if (isRelay) return onPacket(kind, body);
        isRelay = !socket.destroyed && kind === PACKET.HELLO && String(body) === token;
        if (isRelay) resolve(socket);
        else socket.destroy();
      });
      // A reset means that the engine died, which its exit reports.
      socket.on('data', read).on('error', () => socket.destroy());
    });
  });
}

/**
 * Starts one Godot on a pack, with the relay in it. `connected` resolves when the relay answers,
 * `left` when the game's nodes are all freed, and `ended` with `{ code, signal }` when the process is gone.
 */
export async function launchGodot({ program, pack, args, size, dataFolder, onPacket, onOutput }) {
  const token = randomUUID();
  const server = net.createServer({ noDelay: true }).listen(0, '127.0.0.1');
  await once(server, 'listening');
  server.unref();
  const connected = acceptRelay(server, token, onPacket);

  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'game-editor-engine-'));
  const [file, leading] = commandFor(program, pack, folder);
  const window = [
    '--windowed',
    '--position',
    '0,0',
    '--resolution',
    `${size.width}x${size.height}`,
  ];
  const child = spawn(file, [...leading, ...RENDERER_ARGS, ...window, ...args], {
    cwd: folder,
    stdio: ['ignore', 'pipe', 'pipe'],
    env: {
      ...process.env,
      ...program.env,
      XDG_DATA_HOME: dataFolder,
      GAME_EDITOR_RELAY: RELAY,
      GAME_EDITOR_HOST: JSON.stringify({ port: server.address().port, token, ...size }),
    },
  });
  for (const stream of [child.stdout, child.stderr])
    stream.setEncoding('utf8').on('data', onOutput);
  child.on('error', (error) => onOutput(`ERROR: ${error.message}\n`));

  const kill = () => child.kill('SIGKILL');
  function cleanUp() {
    cleanUps.delete(cleanUp);
    kill();
    server.close();
    fs.rmSync(folder, { recursive: true, force: true });
  }
  cleanUps.add(cleanUp);
  const ended = new Promise((resolve) => {
    child.on('close', (code, signal) => {
      // The server closes after its socket, and so after the engine's last message.
      server.once('close', () => resolve({ code, signal }));
      cleanUp();
    });
  });

  const send = (kind, text) =>
    void connected.then((relay) => relay.write(encodePacket(kind, text)));
  const left = connected.then((relay) => new Promise((resolve) => relay.once('close', resolve)));
  return { pid: child.pid, connected, left, ended, send, kill };
}
