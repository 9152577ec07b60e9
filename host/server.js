import { randomUUID, timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import fs from 'node:fs/promises';
import http from 'node:http';
import { createRequire } from 'node:module';
import path from 'node:path';
import { WebSocketServer } from 'ws';
import { APP_ROOTS } from '../core/adapters/app-paths.js';
import { createDiskFiles } from './disk-files.js';
import { createNodeAdapters } from './node-adapters.js';
import { servePage } from './page-link.js';

const CANVASKIT = createRequire(import.meta.url).resolve('canvaskit-wasm/bin/full/canvaskit.wasm');

const PICTURE_TYPES = {
  '.bmp': 'image/bmp',
  '.ico': 'image/x-icon',
  '.jpeg': 'image/jpeg',
  '.jpg': 'image/jpeg',
  '.png': 'image/png',
  '.svg': 'image/svg+xml',
  '.webp': 'image/webp',
};
const APP_TYPES = {
  ...PICTURE_TYPES,
  '.css': 'text/css',
  '.html': 'text/html; charset=utf-8',
  '.js': 'text/javascript; charset=utf-8',
  '.json': 'application/json',
  '.wasm': 'application/wasm',
};
const HEADERS = {
  'Cache-Control': 'no-cache',
  'Cross-Origin-Resource-Policy': 'same-origin',
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Frame-Options': 'DENY',
};

const typed = (types, file) => ({
  'Content-Type': types[path.extname(file).toLowerCase()] ?? 'application/octet-stream',
});

/** Refuses other sites' pages, and names that merely resolve to this computer. */
function isOwnPage({ headers, socket }) {
  const hosts = ['localhost', '127.0.0.1'].map((name) => `${name}:${socket.localPort}`);
  return (
    hosts.includes(headers.host) && [undefined, `http://${headers.host}`].includes(headers.origin)
  );
}

/**
 * Serves the web build in `webFolder` on loopback, and gives each open page the files under
 * `roots` and an engine of its own. It stands in for the phone.
 */
export async function startHost({ port, webFolder, roots, getProgram }) {
  const token = randomUUID();
  const files = createDiskFiles(roots);
  const build = createDiskFiles({ Cache: webFolder });
  const pages = new Map();

  function hasToken(request) {
    const given = Buffer.from(new URLSearchParams(request.url.split('?')[1]).get('token') ?? '');
    return given.length === token.length && timingSafeEqual(given, Buffer.from(token));
  }

  /** `[headers, body]` */
  async function find(request) {
    if (!isOwnPage(request) || request.method !== 'GET') throw new Error('Refused.');
    const name = decodeURIComponent(request.url.split('?')[0]).slice(1) || 'index.html';
    if (name.startsWith('files/')) {
      if (!hasToken(request)) throw new Error('Refused.');
      // A project's SVG may hold a script, which must not run as one of our pages.
      const headers = { ...typed(PICTURE_TYPES, name), 'Content-Security-Policy': 'sandbox' };
      return [headers, await files.readBytes(name.slice('files/'.length))];
    }
    const headers = typed(APP_TYPES, name);
    if (name === 'canvaskit.wasm') return [headers, await fs.readFile(CANVASKIT)];
    if (name !== 'host.json') return [headers, await build.readBytes(`Cache/${name}`)];
    const folders = Object.fromEntries(APP_ROOTS.map((root) => [root, files.enginePath(root)]));
    return [headers, JSON.stringify({ token, folders })];
  }

  const server = http.createServer(async (request, response) => {
    try {
      const [headers, body] = await find(request);
      response.writeHead(200, { ...HEADERS, ...headers }).end(body);
    } catch (error) {
      const status = error.code === 'ENOENT' ? 404 : 403;
      response.writeHead(status, { ...HEADERS, 'Content-Type': 'text/plain' }).end(error.message);
    }
  });

  const sockets = new WebSocketServer({ noServer: true, maxPayload: 2 ** 31 - 1 });
  server.on('upgrade', (request, stream, head) => {
    if (!isOwnPage(request) || !request.headers.origin || !hasToken(request)) {
      return stream.on('error', () => stream.destroy()).end('HTTP/1.1 403 Forbidden\r\n\r\n');
    }
    sockets.handleUpgrade(request, stream, head, (socket) => {
      const adapters = createNodeAdapters({ roots, getProgram });
      const served = servePage(socket, adapters).then(() => pages.delete(adapters.engine));
      pages.set(adapters.engine, served);
    });
  });

  await once(server.listen(port, '127.0.0.1'), 'listening');
  return {
    address: `http://127.0.0.1:${server.address().port}/`,
    files,
    engines: () => [...pages.keys()],
    async close() {
      for (const socket of sockets.clients) socket.terminate();
      server.close().closeAllConnections();
      await Promise.all(pages.values());
    },
  };
}
