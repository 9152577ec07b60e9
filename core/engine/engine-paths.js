import { cacheFolderOf, privateFolderOf } from '../projects/project-data.js';

export const BRIDGE_ROOT = 'res://.godot/bridge';

/** While this file exists, the `while` loops of packed scripts end. */
export const STOP_FILE = 'Cache/engine/stop';

/** The engine writes each new error here at once, so that a crash does not lose it. */
export const ERROR_TRAIL_FILE = 'Private/engine/errors.jsonl';

/** Where `user://` leads for one project. */
export const userFolderOf = (projectId) => `${privateFolderOf(projectId)}/user`;

/** One project's packs and converted media. */
export const engineCacheOf = (projectId) => `${cacheFolderOf(projectId)}/engine`;
