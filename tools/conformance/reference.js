import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { makeOnce } from '../setup/cache.js';
import { startEditor } from '../setup/godot-editor.js';
import { setUpGodotEditor } from '../setup/godot.js';
import { REPOSITORY } from '../setup/programs.js';

const KEPT = path.join(REPOSITORY, '.cache/reference');
const BRIDGE = path.join(REPOSITORY, 'bridge');
const DUMPER = path.join(BRIDGE, 'stage/dump.gd');
const [SCENES, GAME] = ['scenes', 'game'].map((name) =>
  path.join(import.meta.dirname, `reference_${name}.gd`),
);
// The preview counts its 60 frames from the second one.
const FRAMES = 62;
const END_MARK = 'END OF THE RUN';
// A message, then the first place in the project among its indented lines.
const ERROR = /^(?:SCRIPT |SHADER )?ERROR: (.*)(?:(?:\n .*)*?\n .*\((res:\/\/.*):(\d+)\))?/gm;

const digest = (...parts) => createHash('sha1').update(parts.join('\0')).digest('hex').slice(0, 12);
const runToEnd = async (...args) => (await startEditor(...args)).ended;
const isSource = (file) => !file.split(path.sep).includes('.godot');

function fingerprint(folder) {
  const names = fs.readdirSync(folder, { recursive: true }).filter(isSource).sort();
  return names.map((name) => `${name} ${fs.statSync(path.join(folder, name)).mtimeMs}`);
}

/** `make(folder)` runs once for each name and leaves a result.json, which is read from then on. */
async function kept(folder, make) {
  await makeOnce(folder, (draft) => make(path.join(draft, 'result.json')));
  return JSON.parse(fs.readFileSync(path.join(folder, 'result.json')));
}

async function importAndDump(copy, resultFile) {
  const { stderr } = await runToEnd(copy, ['--import', '-s', SCENES, '--', BRIDGE, resultFile]);
  if (!fs.existsSync(resultFile)) {
    throw new Error(`Godot's editor could not import the project.\n${stderr.slice(-1000)}`);
  }
}

async function play(copy, { mainScene, pictures }, resultFile) {
  const frame = path.join(path.dirname(resultFile), 'frame.png');
  const args = ['--fixed-fps', '60', '--scene', mainScene, '-s', GAME, '--', FRAMES, frame];
  const { stderr } = await runToEnd(copy, args, { pictures });
  // What follows the mark is the engine's count of leaks.
  const errors = [...stderr.split(END_MARK)[0].matchAll(ERROR)].map(
    ([whole, message, file = '', line = 0]) => [whole, { file, line: Number(line), message }],
  );
  const result = { ran: stderr.includes(END_MARK), errors: [...new Map(errors).values()] };
  fs.writeFileSync(resultFile, JSON.stringify(result));
}

/**
 * What Godot's own editor makes of a copy of the project: `{ scenes: { [path]: dump }, ran, errors,
 * frame }`. The copy and the results are kept, so only a changed project is imported again.
 */
export async function askReference(folder, { mainScene, pictures }) {
  const { version } = await setUpGodotEditor();
  const home = path.join(KEPT, `${path.basename(folder)}-${digest(version, fingerprint(folder))}`);
  const copy = await makeOnce(path.join(home, 'project'), (draft) =>
    fs.cpSync(folder, draft, {
      recursive: true,
      dereference: true,
      filter: (file) => isSource(path.relative(folder, file)),
    }),
  );
  const named = (name, ...scripts) =>
    path.join(home, `${name}-${digest(...scripts.map((script) => fs.readFileSync(script)))}`);

  const scenes = await kept(named('scenes', SCENES, DUMPER), (to) => importAndDump(copy, to));
  if (!mainScene) return { scenes, ran: false, errors: [] };
  const run = named(pictures ? 'drawn' : 'headless', GAME);
  const played = await kept(run, (to) => play(copy, { mainScene, pictures }, to));
  return { scenes, ...played, frame: path.join(run, 'frame.png') };
}
