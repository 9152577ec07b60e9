import { folded } from '../adapters/app-paths.js';
import { UserError } from '../errors.js';
import { extensionOf, fileName, folderOf, joinPath, stemOf } from '../projects/res-paths.js';
import { kindOf } from './kinds.js';

// Disks allow 255 bytes, and a sidecar adds its ending.
const MAX_NAME_BYTES = 240;
// A project travels back to a computer, so its names must do on Windows too.
const FORBIDDEN = /[/\\:*?"<>|]/;
const DEVICE_NAME = /^(con|prn|aux|nul|com\d|lpt\d)(\.|$)/i;
const isControl = (character) => character < ' ';

/** Why this cannot be the name of a file or folder, if it cannot. */
export function nameProblem(name) {
  if (name.trim() === '') return 'Type a name.';
  if (FORBIDDEN.test(name)) return `A name cannot contain “${FORBIDDEN.exec(name)[0]}”.`;
  if ([...name].some(isControl)) return 'A name cannot contain line breaks or tabs.';
  if (name.startsWith('.')) return 'Godot does not see names that start with a dot.';
  if (/^ |[. ]$/.test(name)) return 'A name cannot start with a space, or end with one or a dot.';
  if (DEVICE_NAME.test(name)) return 'Windows keeps this name for a device.';
  if (kindOf(`/${name}`) === 'sidecar' || name === 'project.godot') {
    return 'Godot keeps this name for its own files.';
  }
  if (new TextEncoder().encode(name).length > MAX_NAME_BYTES) return 'This name is too long.';
  return undefined;
}

/** What already has this name in the folder, on a disk that is blind to case too. */
export function clashOf(catalog, folder, name) {
  const wanted = folded(joinPath(folder, name));
  return catalog.item(folder)?.children?.find((child) => folded(child) === wanted);
}

/** Why `name` will not do in `folder`, if it will not. `own` is the file being renamed. */
export function placeProblem(catalog, folder, name, own) {
  const clash = clashOf(catalog, folder, name);
  const isTaken = clash && clash !== own;
  return isTaken ? `${fileName(clash)} is already in this folder.` : nameProblem(name);
}

/** The path of a new `name` in `folder`, or a refusal. */
export function checkedPath(catalog, folder, name, own) {
  const problem = placeProblem(catalog, folder, name, own);
  if (problem) throw new UserError(problem);
  return joinPath(folder, name);
}

const isFreeForm = (name) => ['text', 'other'].includes(kindOf(name));

/** A typed name with `extension` added, unless it has it. Plain text may be given another. */
export function withExtension(typed, extension) {
  const name = typed.trim().normalize();
  const own = extensionOf(name);
  const isWhole = own === extension || (own && isFreeForm(name) && isFreeForm(`.${extension}`));
  return !name || !extension || isWhole ? name : `${name}.${extension}`;
}

/** `{ name, problem }` for what was typed as the new name of `item`, or of its copy. */
export function checkNewName(catalog, { path, kind }, typed, { isCopy } = {}) {
  const name = withExtension(typed, kind === 'folder' ? '' : extensionOf(path));
  const own = extensionOf(typed.trim());
  const isOtherFormat = own && own !== extensionOf(path) && kindOf(`.${own}`) !== 'other';
  if (kind !== 'folder' && isOtherFormat && !(isFreeForm(path) && isFreeForm(`.${own}`))) {
    return { name, problem: `A new name cannot turn this file into a .${own} file.` };
  }
  return { name, problem: placeProblem(catalog, folderOf(path), name, !isCopy && path) };
}

/** The nearest allowed name to one that came from outside. */
export function allowedName(name) {
  const safe = (character) => (FORBIDDEN.test(character) || isControl(character) ? '_' : character);
  const cleaned = [...name.normalize()]
    .map(safe)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return DEVICE_NAME.test(cleaned) || !cleaned ? `_${cleaned}` : cleaned;
}

/** `name`, or else `name_2`, `name_3`… A name that ends in a number counts on: `level_09`, `level_10`. */
export function freeName(name, isTaken, isFolder = false) {
  const stem = isFolder ? name : stemOf(name);
  const [, base, digits] = /^(.*\D|)(\d{1,9})$/.exec(stem) ?? [stem, `${stem}_`, '1'];
  let free = name;
  for (let number = Number(digits) + 1; isTaken(free); number++) {
    free = base + String(number).padStart(digits.length, '0') + name.slice(stem.length);
  }
  return free;
}

/** A path beside `path` that nothing has. */
export function freePathBeside(catalog, path, isAlsoTaken = () => false) {
  const folder = folderOf(path);
  const isTaken = (name) => clashOf(catalog, folder, name) || isAlsoTaken(joinPath(folder, name));
  return joinPath(folder, freeName(fileName(path), isTaken, !catalog.get(path)));
}
