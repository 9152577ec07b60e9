import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createDiskBundled } from '../../../host/disk-bundled.js';
import { createDiskZip } from '../../../host/disk-zip.js';
import { atEveryWrite } from '../../support/faulty-files.js';
import { filesUnder, launchProjects, sourceUnder } from '../../support/projects.js';
import { fixture } from '../../support/workspace.js';

const succeeded = async (job) => {
  const { error } = await job.finished;
  if (error) throw new Error(error);
};

const JOBS = {
  'ZIP import': (app) => succeeded(app.startImport(fixture('cases/zips/unsupported-parts.zip'))),
  'folder import': (app) => succeeded(app.startImport(fixture('cases/node-paths'))),
  export: (app) => succeeded(app.projects.startExport(app.listed()[0].id)),
  'new project': (app) => app.projects.create({ name: 'Other', template: '3d' }),
};

const contentsOf = (app) =>
  Object.fromEntries(app.listed().map((one) => [one.folderPath, sourceUnder(app.folderOf(one))]));

async function launchWithProject(replace) {
  const app = await launchProjects(replace);
  await app.projects.create({ name: 'Mine', template: '2d' });
  return app;
}

for (const [name, run] of Object.entries(JOBS)) {
  for (const kind of ['killed', 'full']) {
    test(`${name}, ${kind} at every write: the next launch finds all of it or nothing`, async (t) => {
      t.mock.method(console, 'warn', () => {});
      const reference = await launchWithProject();
      const before = contentsOf(reference);
      await run(reference);
      const after = contentsOf(reference);

      const writes = await atEveryWrite(kind, async (fault, arm) => {
        const app = await launchWithProject((device) => {
          const files = fault.wrap(device.files);
          return { files, zip: createDiskZip(files), bundled: createDiskBundled(files) };
        });
        arm();
        const [{ reason }] = await Promise.allSettled([run(app)]);
        if (reason) assert.match(reason.message, kind === 'full' ? /free space/ : /killed|ZIP/);
        if (kind === 'full') assert.deepEqual(filesUnder(app.roots.Private), {});

        const next = await app.relaunch();
        assert.deepEqual(contentsOf(next), reason ? before : after);
        assert.deepEqual([filesUnder(app.roots.Private), filesUnder(app.roots.Cache)], [{}, {}]);
      });
      assert.ok(writes > 0);
    });
  }
}
