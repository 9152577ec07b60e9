// What the app keeps for a project outside its folder.
import { isPastKeeping } from '../limits.js';

const PRIVATE = 'Private/projects';
const CACHE = 'Cache/projects';

/** Holds unsaved edits, open tabs, deleted files and the game's saves. */
export const privateFolderOf = (id) => `${PRIVATE}/${id}`;
export const cacheFolderOf = (id) => `${CACHE}/${id}`;

const missingMarkOf = (id) => `${privateFolderOf(id)}/missing`;

/** The names in a folder that may not be there. */
export const namesIn = async (files, folder) =>
  (await files.stat(folder)) ? (await files.list(folder)).map(({ name }) => name) : [];

export async function removeProjectData(files, id) {
  await files.remove(privateFolderOf(id));
  await files.remove(cacheFolderOf(id));
}

/** A folder that was taken away may come back, so all but its caches are kept for a while. */
export async function sweepProjectData(files, isListed) {
  for (const id of await namesIn(files, CACHE)) {
    if (!isListed(id)) await files.remove(cacheFolderOf(id));
  }
  for (const id of await namesIn(files, PRIVATE)) {
    const mark = await files.stat(missingMarkOf(id));
    if (isListed(id)) await files.remove(missingMarkOf(id));
    else if (!mark) await files.write(missingMarkOf(id), '');
    else if (isPastKeeping(mark.modifiedAt)) await removeProjectData(files, id);
  }
}
