import assert from 'node:assert/strict';
import { after, describe, test } from 'node:test';
import { entriesToZip } from '../../../core/adapters/zip-rules.js';
import { isLeftOut } from '../../../core/projects/transfer-rules.js';
import { launchProjects } from '../../support/projects.js';
import { TWINS } from '../../support/twins/twins.js';
import { zipOf } from '../../support/zips.js';

const SETTINGS = '[rendering]\nrenderer/rendering_method="gl_compatibility"\n';
const ZIP64 = { forceZip64Format: true };

for (const [platform, open] of TWINS) {
  const { files, zip, close } = await open({ hasEngine: false });
  const { projects } = await launchProjects(() => ({ files, zip }));

  async function importZip(bytes) {
    const copyTo = (path) => files.write(path, bytes);
    const job = projects.startImport({ name: 'a.zip', size: bytes.length, copyTo });
    const { project, error, ...result } = await job.finished;
    assert.equal(error, null);
    const entries = await entriesToZip(files, project.folderPath, isLeftOut);
    return { ...result, project, paths: entries.map(({ path }) => path).sort() };
  }

  describe(`ZIPs that people bring, on ${platform}`, () => {
    after(close);

    test('a ZIP64 download keeps its empty folder, names its link, and exports the same', async () => {
      const entries = [
        ['repo-main/'],
        ['repo-main/project.godot', SETTINGS, ZIP64],
        ['repo-main/empty/'],
        ['repo-main/shared', '../common', { mode: 0o120777 }],
      ];
      const first = await importZip(await zipOf(entries, { ...ZIP64, comment: '52f6a4fa6e' }));
      assert.deepEqual(
        [first.paths, first.fileCount, first.warnings],
        [['empty', 'project.godot'], 1, ['Symbolic links were left out: shared']],
      );
      const { zipPath } = await projects.startExport(first.project.id).finished;
      const second = await importZip(await files.readBytes(zipPath));
      assert.deepEqual([second.paths, second.warnings], [first.paths, []]);
    });

    test('a name in a Windows code page is imported and pointed out', async () => {
      const bytes = await zipOf([
        ['project.godot', SETTINGS],
        ['cafe.png', 'x'],
      ]);
      const older = Buffer.from(bytes.toString('latin1').replaceAll('cafe', 'caf\x82'), 'latin1');
      const { paths, warnings } = await importZip(older);
      assert.deepEqual([paths.length, warnings.length], [2, 1]);
      assert.match(warnings[0], /not UTF-8.*caf.\.png/);
    });
  });
}
