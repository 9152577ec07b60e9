import { refuse } from '../errors.js';
import { EXAMPLES } from './examples.js';
import { EXPORTS, startExport } from './export-project.js';
import { startImport } from './import-project.js';
import { clashProblem, folderNameFor, folderNameProblem, projectNameProblem } from './names.js';
import { namesIn, removeProjectData, sweepProjectData } from './project-data.js';
import { readMarker, writeMarker } from './project-identity.js';
import { createProjectIndex, PROJECTS } from './project-index.js';
import { NAME_KEY, readProjectSettings } from './project-summary.js';
import { fileName } from './res-paths.js';
import { DRAFTS, measureSource, withDraftFolder } from './transfer-rules.js';

/** Everything that the Project Manager does. `store` is the project index's. */
export function createProjects(adapters) {
  const { files, bundled } = adapters;
  const index = createProjectIndex(adapters);

  const foldersBut = (id) =>
    index.store
      .getState()
      .projects.filter((project) => project.id !== id)
      .map((project) => fileName(project.folderPath));

  /** `{ name, folder }`, each the reason why that field will not do, or undefined. */
  const newProblems = ({ name, folder }) => ({
    name: projectNameProblem(name),
    folder: folderNameProblem(folder, foldersBut(null)),
  });

  const renameProblem = (id, name) =>
    projectNameProblem(name) ?? clashProblem(folderNameFor(name), foldersBut(id));

  const copyBundled = (bundlePath, { name, folder, ...facts }) =>
    withDraftFolder(adapters, async (draft) => {
      const copy = `${draft}/project`;
      await bundled.copyProject(bundlePath, copy);
      if (name) await (await readProjectSettings(files, copy)).write({ [NAME_KEY]: name });
      const sizeBytes = await measureSource(files, copy);
      return index.adopt(copy, folder, { ...facts, sizeBytes, trusted: true });
    });

  async function rename({ id, folderPath: oldPath }, name) {
    refuse(renameProblem(id, name));
    const folderPath = `${PROJECTS}/${folderNameFor(name)}`;
    const moves = folderPath !== oldPath;
    if (moves) await files.move(oldPath, folderPath);
    try {
      const settings = await readProjectSettings(files, folderPath);
      if (!settings.problem) await settings.write({ [NAME_KEY]: name.trim() });
    } catch (error) {
      if (moves) await files.move(folderPath, oldPath);
      throw error;
    }
    return { folderPath };
  }

  async function mark({ id, folderPath, markedAt }) {
    if (markedAt === null) await writeMarker(files, folderPath, id);
    return { ...(await readMarker(files, folderPath)) };
  }

  async function remove({ id, folderPath }) {
    await files.remove(folderPath);
    await removeProjectData(files, id);
    return null;
  }

  return {
    store: index.store,
    get: index.get,
    refresh: index.refresh,
    note: index.note,
    newProblems,
    renameProblem,

    /** Clears away what killed imports and exports left, and the data of projects long gone. */
    async sweep() {
      const drafts = await namesIn(files, DRAFTS);
      await files.remove(EXPORTS);
      for (const name of drafts) await files.remove(`${DRAFTS}/${name}`);
      if (await index.isLoaded()) await sweepProjectData(files, index.find);
    },

    /** `template` is '2d' or '3d'. */
    async create({ name, folder = folderNameFor(name), template }) {
      Object.values(newProblems({ name, folder })).forEach(refuse);
      const facts = { name: name.trim(), folder: folder.trim(), origin: 'new' };
      return copyBundled(`templates/${template}`, facts);
    },

    copyExample(sourceExampleId) {
      const { title, bundlePath } = EXAMPLES.find(({ id }) => id === sourceExampleId);
      return copyBundled(bundlePath, { folder: title, origin: 'example', sourceExampleId });
    },

    startImport: (picked) => startImport(adapters, index, picked),
    startExport: (id) => startExport(adapters, index.get(id)),
    /** The project as its folder is now. */
    recheck: (id) => index.update(id, () => ({})),
    rename: (id, name) => index.update(id, (project) => rename(project, name)),
    remove: (id) => index.update(id, remove),
    /** Lets the project's data find its folder again after a rename outside or a lost index. */
    mark: (id) => index.update(id, mark),
    trust: (id) =>
      index.update(id, async (project) => ({ ...(await mark(project)), trusted: true })),
  };
}
