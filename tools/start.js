import { createHash } from 'node:crypto';
import path from 'node:path';
import { USER_CACHE } from './setup/cache.js';
import { setUpPackages } from './setup/packages.js';
import { exitOnSignals, fail, progress, REPOSITORY } from './setup/programs.js';
import { buildWeb } from './setup/web-build.js';

// The browser keeps the project index per port, so the port does not wander.
const DEFAULT_PORT = 8090;

const port = Number(process.env.PORT || DEFAULT_PORT);
if (!Number.isInteger(port) || port < 0 || port > 65535) {
  fail(`PORT must be a number up to 65535, not "${process.env.PORT}".`);
}

const projects = process.env.PROJECTS_DIR
  ? path.resolve(process.env.INIT_CWD ?? '', process.env.PROJECTS_DIR)
  : path.join(REPOSITORY, 'Projects');
const hidden = path.join(
  USER_CACHE,
  'hosts',
  createHash('sha1').update(projects).digest('hex').slice(0, 12),
);

exitOnSignals();
setUpPackages();
const { rootsIn } = await import('../host/node-adapters.js');
const { startHost } = await import('../host/server.js');
const { setUpEngine } = await import('./setup/godot.js');

const getProgram = () => setUpEngine({ pictures: true });
const [webFolder, engine] = await Promise.all([
  buildWeb().catch((error) => fail(error.message)),
  getProgram().then(
    ({ version }) => `Godot ${version}`,
    (error) => `none, so editing works but nothing is drawn or played. ${error.message}`,
  ),
]);

const roots = { ...rootsIn(hidden), Projects: projects };
const host = await startHost({ port, webFolder, roots, getProgram }).catch((error) =>
  fail(
    error.code === 'EADDRINUSE'
      ? `Port ${port} is in use. Stop what uses it, or set PORT to another.`
      : `The host could not start: ${error.message}`,
  ),
);

progress(`Engine: ${engine}`);
progress(`Projects: ${projects}`);
progress(`Journals, trash and packs: ${hidden}`);
console.log(`Game Editor is running at ${host.address}`);
