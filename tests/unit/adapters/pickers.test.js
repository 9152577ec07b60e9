import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { createProjects } from '../../../core/projects/projects.js';
import { createMemoryStorage } from '../../../host/node-services.js';
import { temporaryFolder } from '../../support/engine.js';
import { fillFolder, filesUnder, sourceUnder } from '../../support/projects.js';
import { createLoader } from '../../support/twins/load-as-bundled.js';
import { openPhoneTwin } from '../../support/twins/twins.js';
import { fixture } from '../../support/workspace.js';

const CANCEL_CODES = { ios: 'ERR_FILE_PICKING_CANCELLED', android: 'ERR_PICKER_CANCELLED' };

/** The phone's pickers, files and zip. `chosen.place` is what the user picks next, if anything. */
function openPhone(os) {
  const twin = openPhoneTwin(os, { hasEngine: false });
  const chosen = { place: null };

  // As with Android's Downloads, a content address does not tell the file's name.
  const ids = [];
  const uriOf = (place) =>
    os === 'ios' ? pathToFileURL(place).href : `content://drive/${ids.push(place) - 1}`;
  const placeOf = (uri) => (uri.startsWith('file:') ? fileURLToPath(uri) : ids[path.basename(uri)]);

  class File {
    constructor(uri) {
      const { size } = fs.statSync(placeOf(uri));
      Object.assign(this, { uri, size, name: decodeURIComponent(path.basename(uri)) });
    }
  }
  class Directory extends File {
    info = () => ({ files: fs.readdirSync(placeOf(this.uri)) });
    list = () =>
      this.info().files.map((name) => {
        const place = path.join(placeOf(this.uri), name);
        return new (fs.statSync(place).isFile() ? File : Directory)(uriOf(place));
      });
    static async pickDirectoryAsync() {
      if (!chosen.place) throw Object.assign(new Error('Cancelled'), { code: CANCEL_CODES[os] });
      return new Directory(uriOf(chosen.place));
    }
  }

  async function getDocumentAsync() {
    if (!chosen.place) return { canceled: true, assets: null };
    const copy = path.join(twin.container, randomUUID());
    fs.copyFileSync(chosen.place, copy);
    return {
      assets: [{ ...new File(pathToFileURL(copy).href), name: path.basename(chosen.place) }],
    };
  }

  const packages = {
    './files': twin,
    'expo-document-picker': { getDocumentAsync },
    'expo-file-system': { Directory, File },
    'expo-file-system/legacy': {
      copyAsync: async ({ from, to }) => fs.copyFileSync(placeOf(from), placeOf(to)),
      deleteAsync: async (uri) => fs.rmSync(placeOf(uri)),
    },
    'expo-image-manipulator': {},
    'expo-image-picker': { launchImageLibraryAsync: getDocumentAsync },
  };
  const { pickers } = createLoader(os, { packages })('platform/pickers');
  const projects = createProjects({ ...twin, storage: createMemoryStorage(), newId: randomUUID });

  async function importFrom(pick, place) {
    chosen.place = place;
    const { project, error } = await projects.startImport(await pickers[pick]()).finished;
    return {
      project,
      error,
      source: project && sourceUnder(twin.files.enginePath(project.folderPath)),
    };
  }
  return { ...twin, pickers, projects, importFrom };
}

for (const os of ['ios', 'android']) {
  test(`on ${os}, a cancelled picker gives nothing`, async () => {
    const { pickZip, pickFolder, pickFiles, pickPhotos } = openPhone(os).pickers;
    const picked = await Promise.all([pickZip(), pickFolder(), pickFiles(), pickPhotos()]);
    assert.deepEqual(picked, [null, null, [], []]);
  });

  test(`on ${os}, a picked folder imports, exports and imports again unchanged`, async () => {
    const { importFrom, projects, files } = openPhone(os);
    const folder = path.join(temporaryFolder(), 'My Game');
    const settings = '[rendering]\nrenderer/rendering_method="gl_compatibility"\n';
    fillFolder(folder, { 'project.godot': settings, 'a [1]/100% #2.gd': 'x', 'b/c/d.txt': '' });
    const { project, source } = await importFrom('pickFolder', folder);
    assert.deepEqual(source, filesUnder(folder));
    const { zipPath } = await projects.startExport(project.id).finished;
    assert.deepEqual((await importFrom('pickZip', files.enginePath(zipPath))).source, source);
  });

  test(`on ${os}, the zip cases end as they do on a desktop`, async () => {
    const { importFrom, container } = openPhone(os);
    const importCase = (name) => importFrom('pickZip', fixture(`cases/zips/${name}.zip`));
    for (const name of ['cut-short', 'leaves-its-folder', 'godot-3', 'two-levels-down']) {
      assert.match((await importCase(name)).error, /cut short|outside|Godot 3|No project file/);
    }
    assert.deepEqual(filesUnder(container), {});
    const fileCounts = { 'at-root': 2, backslashes: 2, 'from-a-mac': 3, 'unsupported-parts': 5 };
    for (const [name, count] of Object.entries(fileCounts)) {
      const names = Object.keys((await importCase(name)).source);
      assert.deepEqual([names.length, names.includes('levels/main.tscn')], [count, true], name);
    }
  });
}
