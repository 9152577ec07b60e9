import { z } from 'zod';
import { decodeText } from '../projects/project-files.js';

const FORMAT = 1;
const Described = z.object({
  format: z.literal(FORMAT),
  version: z.string(),
  singletons: z.array(z.string()),
  classes: z.record(z.string(), z.tuple([z.string(), z.boolean(), z.string(), z.string()])),
});

async function readCache(files, path) {
  if (!(await files.stat(path))) return null;
  try {
    return Described.parse(JSON.parse(decodeText(await files.readBytes(path), path)));
  } catch {
    // A damaged or outdated cache costs only asking again.
    return null;
  }
}

async function ask(request) {
  const classes = {};
  let page = { next: 0 };
  while (page.next !== undefined) {
    page = await request('describe-classes', { from: page.next });
    Object.assign(classes, page.classes);
  }
  return Described.parse({ ...page, format: FORMAT, classes });
}

/**
 * Makes `classes` describe the engine that `request` reaches. Each version is asked only once. To
 * answer, the engine makes an object of every class; should that ever take the app down with it, the
 * mark that is left keeps the bundled description in use from then on.
 */
export async function followEngineClasses({ classes, files }, request) {
  const { version } = await request('describe-classes', {});
  if (version === classes.version()) return;
  const path = `Cache/classes/${encodeURIComponent(version)}.json`;
  const mark = `${path}.asking`;
  let described = await readCache(files, path);
  if (!described && !(await files.stat(mark))) {
    await files.write(mark, '');
    described = await ask(request).finally(() => files.remove(mark));
    await files.write(path, JSON.stringify(described));
  }
  if (described) classes.adopt(described);
}
