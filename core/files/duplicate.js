import { newUid } from '../formats/uid.js';
import { decodeText } from '../projects/project-files.js';
import { isWithin } from '../projects/res-paths.js';
import { tokenize } from '../script/tokenize.js';
import { readBinaryResource, writeBinaryResource } from './binary-resource.js';
import { createPathMap, filesOf, withSidecars } from './groups.js';
import { isBinaryResource, isTextResource, ownerOf } from './kinds.js';
import { strayMoves } from './move.js';
import { canRefer, rewriteReferences } from './references.js';

/** Two scripts cannot share a `class_name`, so each copy's gets a number. */
function newClassNames(catalog, entries) {
  const taken = new Set(catalog.scriptClasses().map(({ name }) => name));
  const names = new Map();
  for (const { kind, scriptClass, ignored } of entries) {
    if (kind !== 'script' || !scriptClass || ignored) continue;
    let number = 2;
    while (taken.has(scriptClass + number)) number++;
    taken.add(scriptClass + number);
    names.set(scriptClass, scriptClass + number);
  }
  return names;
}

function withClassNames(text, names) {
  let result = '';
  let copied = 0;
  for (const { kind, start, end } of tokenize(text)) {
    const name = kind === 'name' && text[start - 1] !== '.' && names.get(text.slice(start, end));
    if (!name) continue;
    result += text.slice(copied, start) + name;
    copied = end;
  }
  return result + text.slice(copied);
}

/** The content of a copy with its own UID and class. `data` comes back itself if it has neither. */
function withNewIdentity({ path, kind, scriptClass }, data, { oldUid, uid, classNames }) {
  const text = () => (typeof data === 'string' ? data : decodeText(data, path));
  if (kind === 'script') return classNames.size > 0 ? withClassNames(text(), classNames) : data;
  if (isBinaryResource(path)) {
    return uid ? writeBinaryResource(data, path, { ...readBinaryResource(data, path), uid }) : data;
  }
  if (kind !== 'sidecar' && !isTextResource(path)) return data;
  const attribute = (name) => `script_class="${name}"`;
  const named = text().replace(
    attribute(scriptClass),
    attribute(classNames.get(scriptClass) ?? scriptClass),
  );
  return uid ? named.replace(oldUid, uid) : named;
}

/** Copies files and folders, `[from, to]`. Copies get new UIDs, and use each other. */
export async function duplicateFiles({ catalog, documents, files, services }, change, pairs) {
  const all = withSidecars(catalog, pairs).filter(([from]) => catalog.item(from));
  const mapPath = createPathMap(all);
  const entries = all.flatMap(([from]) => filesOf(catalog, from));
  const uids = new Map(entries.filter(({ uid }) => uid).map(({ path }) => [path, newUid()]));
  const classNames = newClassNames(catalog, entries);

  function redirect(reference) {
    const found = catalog.resolve(reference) ?? reference.path;
    const path = found && mapPath(found);
    return path === found ? reference : { path, uid: reference.uid && uids.get(found) };
  }

  async function finishCopy(entry, staged) {
    const { path, kind } = entry;
    const isEdited = documents.isDirty(path);
    if (!isEdited && (catalog.problemOf(path) || !(canRefer(path) || kind === 'sidecar'))) return;
    const old = isEdited ? documents.text(path) : await files.readBytes(path);
    const data = withNewIdentity(entry, rewriteReferences(path, old, redirect, mapPath(path)), {
      oldUid: catalog.get(ownerOf(path))?.uid,
      uid: uids.get(ownerOf(path)),
      classNames,
    });
    if (isEdited || data !== old) await services.files.write(staged, data);
  }

  const moves = [];
  for (const [from, to] of all) {
    const staged = change.scratch();
    await services.files.copy(files.appPath(from), staged);
    for (const entry of entries.filter(({ path }) => isWithin(path, from))) {
      await finishCopy(entry, staged + entry.path.slice(from.length));
    }
    moves.push([staged, to]);
  }
  await change.apply({ moves: [...strayMoves(catalog, change, moves), ...moves] });
  await catalog.refresh(moves.map(([, to]) => to));
}
