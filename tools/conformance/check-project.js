import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { playFrames } from '../../core/engine/play-frames.js';
import { gameWindowOf } from '../../core/engine/stage/stage-settings.js';
import { UserError } from '../../core/errors.js';
import { kindOf } from '../../core/files/kinds.js';
import { formatOf } from '../../core/formats/document.js';
import { PROJECT_FILE } from '../../core/projects/res-paths.js';
import { statusOf } from '../../core/scene/node-status.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { openWorkspace } from '../../core/workspace/open-workspace.js';
import { createNodeAdapters, rootsIn } from '../../host/node-adapters.js';
import { createNodeServices } from '../../host/node-services.js';
import { setUpEngine } from '../setup/godot.js';
import { temporaryFolder } from '../setup/temporary.js';
import { checkFile } from './check-file.js';
import { compareWithGodot } from './compare.js';

const emptyReport = (project) => ({
  project,
  files: 0,
  identical: 0,
  scenes: 0,
  scenesOpened: 0,
  ran: false,
  errors: [],
});

function note({ errors }, { file, line = 0, reason, message }, subject = '') {
  const error = { file: file || subject, line, message: reason ?? message };
  if (!errors.some((known) => JSON.stringify(known) === JSON.stringify(error))) errors.push(error);
}

export function failedReport(project, error) {
  const report = emptyReport(project);
  note(report, error);
  return report;
}

async function openScene(workspace, scene) {
  await workspace.open(scene);
  const { tree, error } = workspace.scenes.store.getState();
  if (!tree) throw error ?? new UserError('The file holds no scene.');
  descendants(tree.root, (node) => node.shown).forEach((node) => statusOf(workspace, node));
  await workspace.stage?.whenDrawn().catch((failure) => {
    workspace.stage.restart();
    throw failure;
  });
}

/** What `playFrames` gives, and for the `frames` option the last `frame`, in the game's own size. */
async function play(workspace, { frames }) {
  const { documents, output, run, services } = workspace;
  if (!(await run.mainScene())) return { ran: false, errors: [] };
  const [width, height] = gameWindowOf(documents.get(PROJECT_FILE));
  services.engine.resize({ width, height });
  let frame;
  async function waitFrames(count) {
    await run.waitFrames(count);
    if (frames) frame = await services.engine.screenshot();
  }
  return { ...(await playFrames({ output, run: { ...run, waitFrames } })), frame };
}

async function checkWorkspace(workspace, report, options) {
  const { catalog, output } = workspace;
  async function countPassing(files, check) {
    let passed = 0;
    for (const file of files)
      await check(file).then(
        () => passed++,
        (error) => note(report, error, file),
      );
    return passed;
  }

  await Promise.all([workspace.opened, catalog.whenReady()]);
  const files = [...catalog.store.getState().entries.keys()]
    .filter((f) => formatOf(f) !== 'text')
    .sort();
  const scenes = files.filter((file) => kindOf(file) === 'scene' && !catalog.get(file).ignored);
  Object.assign(report, { files: files.length, scenes: scenes.length });
  report.identical = await countPassing(files, (file) => checkFile(workspace, file, options));
  report.scenesOpened = await countPassing(scenes, (scene) => openScene(workspace, scene));
  if (!options.run) return;

  const staging = output.store.getState().errors.filter(({ severity }) => severity === 'error');
  staging.forEach((error) => note(report, error));
  const played = await play(workspace, options);
  report.ran = played.ran;
  if (!options.reference) return played.errors.forEach((error) => note(report, error));

  const { differences, ...reference } = await compareWithGodot(workspace, {
    ...options,
    scenes,
    played,
  });
  differences.forEach((difference) => note(report, difference));
  Object.assign(report, { reference, matches: report.errors.length === 0 });
}

/** Opens a project where it lies, writing nothing there. Its code runs only with `options.run`. */
export async function checkProject({ name, folder }, options) {
  const report = emptyReport(name);
  const scratch = temporaryFolder();
  const roots = { ...rootsIn(scratch), Projects: path.dirname(folder) };
  const getProgram = () => setUpEngine({ pictures: Boolean(options.frames) });
  let workspace;
  try {
    workspace = await openWorkspace({
      services: createNodeServices(createNodeAdapters({ roots, getProgram })),
      project: {
        id: randomUUID(),
        name,
        folderPath: `Projects/${path.basename(folder)}`,
        trusted: Boolean(options.run),
      },
      parts: options.run ? {} : { stage: null },
    });
    await checkWorkspace(workspace, report, { ...options, name, folder });
  } catch (error) {
    note(report, error);
  }
  await workspace?.close();
  fs.rmSync(scratch, { recursive: true, force: true });
  return report;
}
