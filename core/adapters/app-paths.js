import { UserError } from '../errors.js';

// Projects shows in the device's file browser. Private is kept and hidden. Cache may be emptied.
export const APP_ROOTS = ['Projects', 'Private', 'Cache'];

/** All that `stat` and `list` say of a folder: a phone would walk it to learn its size or date. */
export const FOLDER_FACTS = Object.freeze({ isFolder: true, size: 0, modifiedAt: 0 });

export const outsideError = (appPath) => new UserError(`${appPath} is outside the app's folders.`);

/** `[root, ...names]` of an app path such as `Projects/Game/main.tscn`. */
export function splitAppPath(appPath) {
  const [root, ...names] = String(appPath).split('/');
  if (!APP_ROOTS.includes(root) || /\0|[/\\]\.\.([/\\]|$)/.test(appPath)) {
    throw outsideError(appPath);
  }
  return [root, ...names.filter((name) => name !== '' && name !== '.')];
}

export const parentOf = (appPath) => appPath.slice(0, appPath.lastIndexOf('/'));

export const folded = (appPath) => appPath.normalize('NFC').toLowerCase();

/** Whether the paths differ, yet name one file on a disk that is blind to case and composition. */
export const isRespelling = (from, to) => from !== to && folded(from) === folded(to);

export function refuseNesting(from, to) {
  if (to.startsWith(`${from}/`)) throw new UserError(`${from} cannot be put inside itself.`);
}

// A write goes to a draft that is then renamed. Listings hide one that a kill left behind.
const DRAFT_ENDING = '.game-editor-draft';
export const draftName = (id) => `.${id}${DRAFT_ENDING}`;
export const isDraft = (name) => name.endsWith(DRAFT_ENDING);
