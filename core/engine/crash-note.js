// On a phone the engine lives in the app's process, so a game that crashes takes the app with it.
// A note lies on disk while a game runs in the foreground; one found at launch means a crash.
import { z } from 'zod';
import { createStoredFile } from '../app/stored-file.js';
import { looseText } from '../files/bytes.js';
import { ERROR_TRAIL_FILE } from './engine-paths.js';
import { describeError } from './output.js';

const NOTE_FILE = 'Private/engine/running.json';

const noteSchema = z.object({ projectId: z.string(), projectName: z.string() });
const errorSchema = z.object({
  file: z.string(),
  line: z.number(),
  message: z.string(),
  severity: z.enum(['error', 'warning']),
});

const noteIn = (files) =>
  createStoredFile(files, { path: NOTE_FILE, version: 1, schema: noteSchema });

export const leaveCrashNote = (files, project) =>
  noteIn(files).keep({ projectId: project.id, projectName: project.name });

export const removeCrashNote = (files) => files.remove(NOTE_FILE);

/** The errors that the latest run wrote as they came, oldest first. A line cut short is left out. */
export async function readErrorTrail(files) {
  if (!(await files.stat(ERROR_TRAIL_FILE))) return [];
  const lines = looseText(await files.readBytes(ERROR_TRAIL_FILE))
    .split('\n')
    .slice(0, -1);
  return lines.map((line) => errorSchema.parse(JSON.parse(line)));
}

export const lastErrorOf = (errors) =>
  errors.findLast(({ severity }) => severity === 'error') ?? null;

/** Called once at launch: `{ projectId, title, message }` if a game crashed the app, else null. */
export async function takeLastCrash({ files }) {
  const note = await noteIn(files).read();
  if (!note) return null;
  await removeCrashNote(files);
  const error = lastErrorOf(await readErrorTrail(files));
  const detail = error ? `Its last error was:\n${describeError(error)}` : 'It reported no error.';
  return {
    projectId: note.projectId,
    title: 'The last preview failed',
    message: `The app closed while "${note.projectName}" was running. Your files were saved first. ${detail}`,
  };
}
