import { resolvePath, ROOT } from '../projects/res-paths.js';
import { composed, isAscii } from './composed.js';
import { kindOf } from './kinds.js';

/** The entry of a file as the disk lists it. `old` is kept if the file is as it was. */
export function toEntry(path, { size, modifiedAt }, ignored, old) {
  if (old?.sizeBytes === size && old.modifiedAt === modifiedAt && old.ignored === ignored) {
    return old;
  }
  const kind = kindOf(path);
  return { path, kind, sizeBytes: size, modifiedAt, ignored, uid: null, scriptClass: null };
}

/** The entry with what the file and its sidecars say of it. */
export function withIdentity(entry, index) {
  if (entry.kind === 'sidecar') return entry;
  const own = index.get(entry.path);
  const sidecar = index.get(`${entry.path}.import`) ?? index.get(`${entry.path}.uid`);
  const identity = {
    uid: own?.uid ?? sidecar?.uid ?? null,
    scriptClass: own?.scriptClass ?? null,
    resourceType: own?.resourceType ?? sidecar?.resourceType,
    rootNodeType: own?.rootNodeType,
    isTool: own?.script?.isTool,
  };
  for (const key in identity) if (identity[key] !== entry[key]) return { ...entry, ...identity };
  return entry;
}

/** Finds the files that references name. `add` takes each of `entries` once. */
export function createLookup(entries, index) {
  const byUid = new Map();
  const byComposedPath = new Map();
  const namedScripts = [];

  function resolve({ uid, path }) {
    if (path?.startsWith('uid://')) return byUid.get(path) ?? null;
    const named = path && !entries.has(path) ? byComposedPath.get(composed(path)) : path || null;
    // Copies made outside share a UID, and then the path tells them apart.
    if (!uid || entries.get(named)?.uid === uid) return named ?? null;
    return byUid.get(uid) ?? named ?? null;
  }

  // A script that extends a file has the nearest named class above it as its base.
  function baseOf(path) {
    for (let at = path, seen = new Set(); at && !seen.has(at);) {
      seen.add(at);
      const { script, scriptClass } = index.get(at) ?? {};
      if (at !== path && scriptClass) return scriptClass;
      if (!script?.extendsPath) return script?.extends ?? 'RefCounted';
      at = resolve({ path: resolvePath(at, script.extends) });
    }
    return 'RefCounted';
  }

  return {
    resolve,
    baseOf: (path) => (index.get(path)?.script ? baseOf(path) : null),
    add({ path, uid, kind, ignored, scriptClass }) {
      if (!isAscii(path)) byComposedPath.set(composed(path), path);
      if (ignored) return;
      if (uid && !(byUid.get(uid) < path)) byUid.set(uid, path);
      if (scriptClass && kind === 'script') namedScripts.push(path);
    },
    scriptClasses: () =>
      namedScripts.sort().map((path) => {
        const { scriptClass: name, script } = index.get(path);
        const { isTool, isAbstract } = script;
        const icon = script.icon ? resolvePath(path, script.icon) : null;
        return { name, base: baseOf(path), path, icon, isTool, isAbstract };
      }),
  };
}

export const EMPTY_ROOT = { path: ROOT, kind: 'folder', ignored: false, children: [] };
