import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createStored } from '../app/stored.js';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { freeFolderName } from './names.js';
import { namesIn } from './project-data.js';
import { isInPlace, matchRecords, newRecord, readMarker, writeMarker } from './project-identity.js';
import { summarize } from './project-summary.js';

export const PROJECTS = 'Projects';

const recordSchema = z.object({
  id: z.uuid(),
  name: z.string().min(1),
  folderPath: z.string(),
  origin: z.enum(['new', 'example', 'import']),
  sourceExampleId: z.string().nullable(),
  trusted: z.boolean(),
  createdAt: z.iso.datetime(),
  lastOpenedAt: z.iso.datetime().nullable(),
  sizeBytes: z.int().nonnegative(),
  mainScenePath: z.string().nullable(),
  // The time of the folder's marker, or null while it has none of its own.
  markedAt: z.number().nullable(),
  // Set while a project opens. If it is still set at the next open, the app died meanwhile.
  opening: z.boolean(),
});

const lastTouched = (project) => Date.parse(project.lastOpenedAt ?? project.createdAt);

/**
 * The list of projects. The Projects folder is the truth; the stored index adds only what the
 * folder must not say, such as trust. `store` is `{ projects, status, error }`.
 */
export function createProjectIndex({ files, storage, newId }) {
  const schema = z.array(recordSchema.nullable().catch(null));
  const stored = createStored(storage, { key: 'projects', version: 1, schema });
  const store = createStore(() => ({ projects: [], status: 'loading', error: null }));
  const inTurn = createInTurn();
  let loaded = false;

  const all = () => store.getState().projects;
  const allBut = (id) => all().filter((other) => other.id !== id);
  const find = (id) => all().find((other) => other.id === id);

  function get(id) {
    if (!find(id)) throw new UserError('That project was removed or replaced outside the app.');
    return find(id);
  }

  async function publish(projects) {
    projects.sort((a, b) => lastTouched(b) - lastTouched(a));
    store.setState({ projects, status: 'ready', error: null });
    await stored.keep(projects);
  }

  async function put(record) {
    const summary = await summarize(files, record.folderPath);
    await publish([{ ...record, ...summary }, ...allBut(record.id)]);
    return get(record.id);
  }

  async function readFolder({ name }) {
    const folderPath = `${PROJECTS}/${name}`;
    const [marker, summary] = await Promise.all([
      readMarker(files, folderPath),
      summarize(files, folderPath),
    ]);
    return { folderPath, marker, summary };
  }

  async function scan() {
    const known = loaded ? all() : ((await stored.read()) ?? []).filter(Boolean);
    await files.makeFolder(PROJECTS);
    const entries = (await files.list(PROJECTS)).filter((e) => e.isFolder && e.name[0] !== '.');
    const folders = await Promise.all(entries.map(readFolder));
    const records = matchRecords(folders, known, newId);
    loaded = true;
    await publish(
      folders.map(({ folderPath, summary }, at) => ({ ...records[at], folderPath, ...summary })),
    );
  }

  /** Changes wait for each other and for scans, so that a scan never sees one half done. */
  const change = (task) =>
    inTurn(async () => {
      if (!loaded) await scan();
      return task();
    });

  return {
    store,
    find,
    get,

    /** Whether the folder has been read, once the scans under way have ended. */
    isLoaded: () => inTurn(() => loaded),

    refresh: () =>
      inTurn(scan).catch((error) => store.setState({ status: 'failed', error: error.message })),

    /** Records `lastOpenedAt`, `opening` or `sizeBytes`, if the project is still listed. */
    note: (id, fields) =>
      inTurn(() => publish(all().map((one) => (one.id === id ? { ...one, ...fields } : one)))),

    /** Moves a finished folder into Projects in one step, under a free name. */
    adopt: (draftFolder, folderName, facts) =>
      change(async () => {
        const record = { ...newRecord(newId()), ...facts };
        const name = freeFolderName(folderName, await namesIn(files, PROJECTS));
        const folderPath = `${PROJECTS}/${name}`;
        await writeMarker(files, draftFolder, record.id);
        await files.move(draftFolder, folderPath);
        return put({ ...record, folderPath, ...(await readMarker(files, folderPath)) });
      }),

    /**
     * `edit(project)` may change the folder, and gives the fields to change, or null once the
     * project is gone. It is refused if another folder has taken the project's place.
     */
    update: (id, edit) =>
      change(async () => {
        if (!(await isInPlace(files, get(id)))) await scan();
        const fields = await edit(get(id));
        return fields ? put({ ...get(id), ...fields }) : publish(allBut(id));
      }),
  };
}
