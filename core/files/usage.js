import { printDocument } from '../formats/document.js';
import { extensionOf, isWithin } from '../projects/res-paths.js';
import { composed } from './composed.js';
import { listReferences } from './file-facts.js';
import { filesOf, foldersAbove } from './groups.js';
import { ownerOf } from './kinds.js';

// A path that a script builds, or one that Godot generates, is not a file that has gone missing.
const namesOneFile = ({ path, required }) =>
  !path || required || (extensionOf(path) !== '' && !/[\0{*]|\/\.|\.translation$/.test(path));

/** The part of the catalog that knows which file uses which. Unsaved edits count. */
export function createUsage({ workspace, catalog, index, slicer, whenLinked }) {
  const ofDocument = new WeakMap();

  /** The references of each unsaved document, by its path. */
  async function unsavedReferences() {
    const found = new Map();
    for (const path of workspace.documents?.dirtyPaths() ?? []) {
      const document = workspace.documents.get(path);
      if (!document) continue;
      if (!ofDocument.has(document)) {
        ofDocument.set(document, await listReferences(path, printDocument(document), slicer));
      }
      found.set(path, ofDocument.get(document));
    }
    return found;
  }

  async function search(test, unsaved) {
    const found = [];
    await slicer.each(catalog.store.getState().entries.keys(), (path) => {
      const references = unsaved.get(path) ?? index.get(path)?.references;
      if (references?.some(test)) found.push(path);
    });
    return found;
  }

  /** A test for references that lead to one of these files, or into one of these folders. */
  function leadsInto(paths) {
    const wanted = new Set(paths.map(composed));
    const isInside = (path) =>
      [path, ...foldersAbove(path)].some((part) => wanted.has(composed(part)));
    const files = new Set(paths.flatMap((path) => filesOf(catalog, path)).map(({ path }) => path));
    return (reference) => {
      const found = catalog.resolve(reference);
      return found ? files.has(found) : Boolean(reference.path) && isInside(reference.path);
    };
  }

  return {
    /** What a file uses: `[{ path, missing, required }]`. A missing one's path may be a UID. */
    async uses(path) {
      await whenLinked([path, `${path}.import`]);
      const own = (await unsavedReferences()).get(path) ?? index.get(path)?.references ?? [];
      const used = new Map();
      for (const reference of [...own, ...(index.get(`${path}.import`)?.references ?? [])]) {
        const target = catalog.resolve(reference);
        const name = target ?? reference.path ?? reference.uid;
        if (target !== path && (target || namesOneFile(reference))) {
          const required = reference.required || used.get(name)?.required === true;
          used.set(name, { path: name, missing: !target, required });
        }
      }
      return [...used.values()];
    },

    /** The paths of the other files that use this file or folder, or any of several. */
    async usedBy(pathOrPaths) {
      await whenLinked();
      const paths = [pathOrPaths].flat();
      const users = await search(leadsInto(paths), await unsavedReferences());
      const isOutside = (user) => !paths.some((path) => isWithin(user, path));
      return [...new Set(users.map(ownerOf))].filter(isOutside).sort();
    },

    /** The references in a file's saved content. */
    async savedReferences(path) {
      if (!index.get(path)?.references) await whenLinked([path]);
      return index.get(path)?.references ?? [];
    },

    /** The files, sidecars too, whose saved content refers to any of these files or folders. */
    async savedReferrers(paths) {
      await whenLinked();
      return search(leadsInto(paths), new Map());
    },
  };
}
