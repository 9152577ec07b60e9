import { decodeText } from '../projects/project-files.js';
import { extensionOf, PROJECT_FILE, resolvePath, ROOT } from '../projects/res-paths.js';
import { readBinaryResource, writeBinaryResource } from './binary-resource.js';
import { looseText } from './bytes.js';
import { composed } from './composed.js';
import { glbJson, withGlbJson } from './glb.js';
import { foldersAbove } from './groups.js';
import { isBinaryResource } from './kinds.js';
import { hasPathSites, pathSites } from './path-sites.js';

// A reference is `{ path, uid, required }`: the full path that a file names, its UID, or both.

export const canRefer = (path) => hasPathSites(path) || isBinaryResource(path);

const isPacked = (path) => extensionOf(path) === 'glb';
const writtenAt = (text, site) => site.coding.decode(text.slice(site.start, site.end));

function toReference(from, written, { uid = null, required = false, fromRoot }) {
  if (written.startsWith('uid://')) return { path: null, uid: written, required };
  return { path: resolvePath(fromRoot ? PROJECT_FILE : from, written), uid, required };
}

const referenceAt = (path, text, site) =>
  toReference(path, writtenAt(text, site), { ...site, uid: site.uid && writtenAt(text, site.uid) });

/** The references in a file's text or bytes, with nulls in between where a caller may pause. */
export function* findReferences(path, data) {
  if (isBinaryResource(path)) {
    for (const external of readBinaryResource(data, path).externals) {
      yield toReference(path, external.path, { uid: external.uid, required: true });
    }
    return;
  }
  const text =
    typeof data === 'string' ? data : looseText(isPacked(path) ? glbJson(data, path) : data);
  for (const site of pathSites(path, text)) {
    const reference = site && referenceAt(path, text, site);
    const isInProject = reference?.path?.startsWith(ROOT) && reference.path !== ROOT;
    yield isInProject || reference?.uid ? reference : null;
  }
}

function relativePath(from, target) {
  const own = from.slice(ROOT.length).split('/').slice(0, -1);
  const other = target.slice(ROOT.length).split('/');
  while (own.length > 0 && other.length > 1 && own[0] === other[0]) {
    own.shift();
    other.shift();
  }
  return '../'.repeat(own.length) + other.join('/');
}

/** How a file that goes from `old` to `from` writes `target` in the manner of `written`. */
function rewritten(written, target, old, from) {
  if (written.startsWith('uid://')) return target.uid ?? target.path;
  // Our paths stop at the root, but Godot's climb past it and fail.
  const climbsOut = old !== from && written.split('../').length - 1 > foldersAbove(from).length;
  if (!climbsOut && composed(resolvePath(from, written)) === composed(target.path)) return written;
  const path = written.startsWith(ROOT) ? target.path : relativePath(from, target.path);
  return written.endsWith('/') ? `${path}/` : path;
}

function rewriteText(path, text, newPath, redirect) {
  const edits = [];
  function put(site, value) {
    if (value !== writtenAt(text, site)) edits.push({ ...site, text: site.coding.encode(value) });
  }
  for (const site of pathSites(path, text)) {
    if (!site) continue;
    const target = redirect(referenceAt(path, text, site));
    const places = site.fromRoot ? [PROJECT_FILE, PROJECT_FILE] : [path, newPath];
    put(site, rewritten(writtenAt(text, site), target, ...places));
    if (site.uid && target.uid) put(site.uid, target.uid);
    else if (site.uid) {
      const start = text.lastIndexOf('uid', site.uid.start - 1) - 1;
      edits.push({ start, end: site.uid.end + 1, text: '' });
    }
  }
  let result = '';
  let copied = 0;
  for (const edit of edits.sort((a, b) => a.start - b.start)) {
    result += text.slice(copied, edit.start) + edit.text;
    copied = edit.end;
  }
  return result + text.slice(copied);
}

function rewriteBinary(path, bytes, newPath, redirect) {
  const old = readBinaryResource(bytes, path);
  const externals = old.externals.map(({ path: written, uid }) => {
    const target = redirect(toReference(path, written, { uid, required: true }));
    return { path: rewritten(written, target, path, newPath), uid: target.uid };
  });
  const isSame = JSON.stringify(externals) === JSON.stringify(old.externals);
  return isSame ? bytes : writeBinaryResource(bytes, path, { uid: old.uid, externals });
}

/**
 * What the file at `path` must hold at `newPath`, once `redirect(reference)` has said where each
 * reference now leads. `data` is text or bytes, and comes back itself if nothing changes.
 */
export function rewriteReferences(path, data, redirect, newPath = path) {
  if (typeof data === 'string') return rewriteText(path, data, newPath, redirect);
  if (isBinaryResource(path)) return rewriteBinary(path, data, newPath, redirect);
  const bytes = isPacked(path) ? glbJson(data, path) : data;
  const old = looseText(bytes);
  const text = rewriteText(path, old, newPath, redirect);
  if (text === old) return data;
  // This refuses text that is not UTF-8, which writing it again would alter.
  decodeText(bytes, path);
  return isPacked(path) ? withGlbJson(data, path, text) : text;
}
