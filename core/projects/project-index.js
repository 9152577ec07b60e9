import { z } from 'zod';
import { createStore } from 'zustand/vanilla';
import { createStored } from '../app/stored.js';
import { UserError } from '../errors.js';
import { createInTurn } from '../in-turn.js';
import { freeFolderName } from './names.js';
import { decodeText } from './project-files.js';
import { summarize } from './project-summary.js';

export const PROJECTS = 'Projects';

// It tells this folder from another of the same name, and says nothing about trust. It lies in
// `.godot/`, which import, export and version control all leave out.
const ID_FILE = '.godot/game_editor_id';
const ID_LENGTH = 36;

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
  hasIdFile: z.boolean(),
  // Set while a project opens. If it is still set at the next open, the app died meanwhile.
  opening: z.boolean(),
});

const newRecord = (id) => ({
  id,
  origin: 'import',
  sourceExampleId: null,
  trusted: false,
  createdAt: new Date().toISOString(),
  lastOpenedAt: null,
  sizeBytes: 0,
  opening: false,
});

const lastTouched = (project) => Date.parse(project.lastOpenedAt ?? project.createdAt);

/** Gives each folder, `{ folderPath, idOnDisk }`, its record from `known` or a new untrusted one. */
function matchRecords(folders, known, newId) {
  const byPath = new Map(known.map((record) => [record.folderPath, record]));
  const claimed = new Set();
  const claim = (record) => (claimed.has(record.id) ? null : claimed.add(record.id) && record);

  const inPlace = folders.map(({ folderPath, idOnDisk }) => {
    const record = byPath.get(folderPath);
    const expectedId = record?.hasIdFile || record?.trusted ? record.id : null;
    return record && (!expectedId || idOnDisk === expectedId) ? claim(record) : null;
  });

  // A folder renamed from outside keeps its record; after a lost index it keeps just its id, and
  // with that its unsaved edits and saved games.
  return folders.map(({ idOnDisk }, index) => {
    if (inPlace[index]) return inPlace[index];
    const moved = idOnDisk && claim(known.find(({ id }) => id === idOnDisk) ?? newRecord(idOnDisk));
    return moved ? { ...moved, hasIdFile: true } : { ...newRecord(newId()), hasIdFile: false };
  });
}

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

  function get(id) {
    const project = all().find((other) => other.id === id);
    if (!project) throw new UserError('That project was removed or replaced outside the app.');
    return project;
  }

  async function publish(projects) {
    projects.sort((a, b) => lastTouched(b) - lastTouched(a));
    store.setState({ projects, status: 'ready', error: null });
    await stored.keep(projects);
  }

  async function readId(folderPath) {
    const path = `${folderPath}/${ID_FILE}`;
    try {
      const text = decodeText(await files.readBytes(path, { offset: 0, length: ID_LENGTH }), path);
      return z.uuid().safeParse(text).data ?? null;
    } catch (error) {
      // Absent or unreadable, it proves nothing, and the folder is treated as a stranger.
      if (error instanceof UserError) return null;
      throw error;
    }
  }

  const writeId = (folderPath, id) => files.write(`${folderPath}/${ID_FILE}`, id);

  async function readFolder({ name }) {
    const folderPath = `${PROJECTS}/${name}`;
    const [idOnDisk, summary] = await Promise.all([
      readId(folderPath),
      summarize(files, folderPath),
    ]);
    return { folderPath, idOnDisk, summary };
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
    get,

    refresh: () =>
      inTurn(scan).catch((error) => store.setState({ status: 'failed', error: error.message })),

    /** Records `lastOpenedAt`, `opening` or `sizeBytes`, if the project is still listed. */
    note: (id, fields) =>
      inTurn(() => publish(all().map((one) => (one.id === id ? { ...one, ...fields } : one)))),

    /** Moves a finished folder into Projects in one step, under a free name. */
    adopt: (draftFolder, folderName, facts) =>
      change(async () => {
        const record = { ...newRecord(newId()), ...facts, hasIdFile: true };
        const taken = (await files.list(PROJECTS)).map(({ name }) => name);
        const folderPath = `${PROJECTS}/${freeFolderName(folderName, taken)}`;
        await writeId(draftFolder, record.id);
        await files.move(draftFolder, folderPath);
        await publish([
          { ...record, folderPath, ...(await summarize(files, folderPath)) },
          ...all(),
        ]);
        return get(record.id);
      }),

    /**
     * `edit(project)` may change the folder, and gives the fields to change, or null once the
     * project is gone. It is refused if another folder has taken the project's place.
     */
    update: (id, edit) =>
      change(async () => {
        const { folderPath, hasIdFile } = get(id);
        const isThere = hasIdFile
          ? (await readId(folderPath)) === id
          : await files.stat(folderPath);
        if (!isThere) await scan();
        const others = all().filter((other) => other.id !== id);
        const fields = await edit(get(id));
        if (!fields) return publish(others);
        const project = { ...get(id), ...fields };
        try {
          if (!project.hasIdFile) await writeId(project.folderPath, id);
          project.hasIdFile = true;
        } catch (error) {
          // Trust needs the id. Unsaved edits need it only once the folder or the index changes.
          if (project.trusted) throw error;
        }
        await publish([{ ...project, ...(await summarize(files, project.folderPath)) }, ...others]);
        return get(id);
      }),
  };
}
