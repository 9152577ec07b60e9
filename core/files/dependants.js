import { tokenize } from '../script/tokenize.js';
import { createSlicer } from '../slicer.js';
import { looseText } from './bytes.js';
import { filesOf } from './groups.js';

/** The files that need any of `paths`: by path or UID, and scripts also by a `class_name`. */
export async function findDependants({ catalog, documents, files }, paths) {
  const found = new Set(await catalog.usedBy(paths));
  const own = new Set(paths.flatMap((path) => filesOf(catalog, path)).map(({ path }) => path));
  const classes = catalog.scriptClasses().filter(({ path }) => own.has(path));
  const names = classes.map(({ name }) => name);
  const scripts = [...catalog.store.getState().entries.values()].filter(
    ({ path, kind, ignored }) => kind === 'script' && !ignored && !own.has(path),
  );

  await createSlicer().eachAsync(names.length > 0 ? scripts : [], async ({ path }) => {
    const text = documents.text(path) ?? looseText(await files.readBytes(path));
    const isOurs = ({ kind, start, end }) =>
      kind === 'name' && names.includes(text.slice(start, end));
    if (names.some((name) => text.includes(name)) && tokenize(text).some(isOurs)) found.add(path);
  });
  return [...found].sort();
}
