// Inside a project every file is named by its `res://` path. Folders have no closing slash.
export const ROOT = 'res://';
export const PROJECT_FILE = 'res://project.godot';

export const fileName = (path) => path.slice(path.lastIndexOf('/') + 1);

/** In lower case and without the dot; '' where there is none. */
export function extensionOf(path) {
  const dot = path.lastIndexOf('.');
  return dot > path.lastIndexOf('/') ? path.slice(dot + 1).toLowerCase() : '';
}

/** The file's name without its extension. */
export const stemOf = (path) => fileName(path).replace(/\.[^.]*$/, '');

export function folderOf(path) {
  const slash = path.lastIndexOf('/');
  return slash < ROOT.length ? ROOT : path.slice(0, slash);
}

export const joinPath = (folder, name) => (folder === ROOT ? ROOT + name : `${folder}/${name}`);

export const isWithin = (path, folder) => path === folder || path.startsWith(joinPath(folder, ''));

/** The full path of `target` as the file `from` writes it. It never leads above the root. */
export function resolvePath(from, target) {
  if (target.includes('://') && !target.startsWith(ROOT)) return target;
  const whole = target.startsWith(ROOT) ? target : joinPath(folderOf(from), target);
  const parts = [];
  for (const part of whole.slice(ROOT.length).split(/[/\\]/)) {
    if (part === '..') parts.pop();
    else if (part !== '' && part !== '.') parts.push(part);
  }
  return ROOT + parts.join('/');
}
