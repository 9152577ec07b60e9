export const MIB = 1024 * 1024;

export const MAX_IMPORT_BYTES = 4096 * MIB;
export const MAX_IMPORT_FILES = 50000;
export const MAX_SCENE_BYTES = 64 * MIB;
export const MAX_SCRIPT_BYTES = 2 * MIB;
export const MAX_DEPTH = 256;
export const HISTORY_STEPS = 100;

/** How long deleted files are kept, and the data of a project whose folder has gone. */
export const KEPT_DAYS = 30;
const DAY_MS = 24 * 60 * 60 * 1000;
export const isPastKeeping = (since) => Date.now() - since > KEPT_DAYS * DAY_MS;
