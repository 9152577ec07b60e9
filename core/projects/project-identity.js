// Which folder is which project. Neither phone gives a folder a lasting identity, so a marker file
// holds the project's id. It lies in `.godot/`, which import, export and version control leave out.
import { z } from 'zod';
import { UserError } from '../errors.js';
import { decodeText } from './project-files.js';

const ID_LENGTH = 36;

const markerPathOf = (folderPath) => `${folderPath}/.godot/game_editor_id`;

/** `{ id, markedAt }`, or null. The file's time tells it from most copies of itself. */
export async function readMarker(files, folderPath) {
  const path = markerPathOf(folderPath);
  try {
    const [bytes, facts] = await Promise.all([
      files.readBytes(path, { offset: 0, length: ID_LENGTH }),
      files.stat(path),
    ]);
    const id = z.uuid().safeParse(decodeText(bytes, path)).data;
    return id && facts ? { id, markedAt: facts.modifiedAt } : null;
  } catch (error) {
    // Absent or unreadable, it proves nothing, and the folder is treated as a stranger.
    if (error instanceof UserError) return null;
    throw error;
  }
}

export const writeMarker = (files, folderPath, id) => files.write(markerPathOf(folderPath), id);

export const newRecord = (id) => ({
  id,
  origin: 'import',
  sourceExampleId: null,
  trusted: false,
  createdAt: new Date().toISOString(),
  lastOpenedAt: null,
  sizeBytes: 0,
  markedAt: null,
  opening: false,
});

const isSameFolder = ({ id, markedAt, trusted }, marker) =>
  markedAt === null ? !trusted : marker?.id === id && marker.markedAt === markedAt;

/** Whether a project's folder is still there, and still the one that the index knew. */
export const isInPlace = async (files, project) =>
  Boolean(await files.stat(project.folderPath)) &&
  isSameFolder(project, await readMarker(files, project.folderPath));

/**
 * A record for each of `folders`, `[{ folderPath, marker }]`. Only a folder that stayed in place
 * keeps its trust. A moved or copied one keeps at most its id, and with that its unsaved edits and
 * saved games.
 */
export function matchRecords(folders, known, newId) {
  const inPlace = folders.map(({ folderPath, marker }) =>
    known.find((record) => record.folderPath === folderPath && isSameFolder(record, marker)),
  );
  const taken = new Set(inPlace.map((record) => record?.id));

  return folders.map(({ marker }, at) => {
    if (inPlace[at]) return inPlace[at];
    if (!marker || taken.has(marker.id)) return newRecord(newId());
    taken.add(marker.id);
    const record = known.find(({ id }) => id === marker.id) ?? newRecord(marker.id);
    return { ...record, ...marker, trusted: false };
  });
}
