// Run as `try-limit.js <limit>` by limits.test.js. It puts an input at the limit and one just past
// it through the app, and prints for each 'works' or the refusal.
import assert from 'node:assert/strict';
import { createMirror } from '../../core/engine/stage/mirror.js';
import { UserError } from '../../core/errors.js';
import * as limits from '../../core/limits.js';
import { lint } from '../../core/script/lint.js';
import { launchProjects } from './projects.js';
import { listRows, nodeText, sceneText } from './scenes.js';
import { openTestWorkspace } from './workspace.js';

const filled = (size, start, piece, end) =>
  (start + piece.repeat((size - start.length - end.length) / piece.length) + end).padEnd(size);

async function editFile(name, text, edit) {
  const path = `res://${name}`;
  const workspace = await openTestWorkspace({ [name]: text });
  try {
    await workspace.open(path);
    const { error } = workspace.documents.get(path);
    if (error) throw error;
    await edit(workspace, path);
    await workspace.documents.saveAll();
    assert.ok(workspace.onDisk(path) !== text);
  } finally {
    await workspace.close();
  }
}

const editScene = (text) =>
  editFile('a.tscn', text, async (workspace, path) => {
    const { scenes, sceneOps, inspector } = workspace;
    const nodes = listRows(workspace, scenes.tree(path));
    scenes.select([nodes.at(-1).id]);
    inspector.watch()();
    JSON.stringify(await createMirror({ workspace }).stepsFor(path));
    await sceneOps.rename(nodes[1] ?? nodes[0], 'B');
  });

/** Gets as far as the first copy, which is where an import stops costing nothing. */
async function importFolder(entries) {
  const { projects } = await launchProjects(({ files }) => ({
    files: { ...files, freeBytes: async () => Infinity },
  }));
  const copyTo = () => Promise.reject(new Error('copying'));
  const list = () =>
    [{ name: 'project.godot', size: 0 }, ...entries].map((e) => ({ ...e, copyTo }));
  const { error } = await projects.startImport({ name: 'a', isFolder: true, list }).finished;
  if (!error.includes('copying')) throw new UserError(error);
}

const TRIALS = {
  MAX_SCENE_BYTES(size) {
    const start = sceneText('[sub_resource type="ConcavePolygonShape3D" id="1"]');
    const node = nodeText('A', '', 'shape = SubResource("1")', 'CollisionShape3D');
    const point = '12.3456, -0.654321, 100.125, ';
    return editScene(
      filled(size, `${start}data = PackedVector3Array(`, point, `0, 0, 0)\n${node}`),
    );
  },
  'MAX_DEPTH of nodes'(depth) {
    const parentAt = (level) => (level < 2 ? '.'.repeat(level) : `${'A/'.repeat(level - 2)}A`);
    return editScene(
      sceneText(...Array.from({ length: depth + 1 }, (_, i) => nodeText('A', parentAt(i)))),
    );
  },
  'MAX_DEPTH of values': (depth) =>
    editScene(
      sceneText(
        nodeText(
          'A',
          '',
          `metadata/a = ${'['.repeat(depth)}NodePath("/root/A")${']'.repeat(depth)}`,
        ),
      ),
    ),
  MAX_SCRIPT_BYTES: (size) =>
    editFile(
      'a.gd',
      filled(size, '#\n', 'func f(a: int):\n\treturn [a, "b"]\n', ''),
      async (workspace, path) => {
        const editor = workspace.scripts.editorFor(path);
        assert.deepEqual(await lint(editor.buffer), []);
        editor.assistant.outline();
        workspace.documents.setText(path, editor.buffer.text.slice(1));
      },
    ),
  MAX_IMPORT_FILES: (count) =>
    importFolder(Array.from({ length: count - 1 }, (_, n) => ({ name: `${n}`, size: 0 }))),
  MAX_IMPORT_BYTES: (size) => importFolder([{ name: 'film', size }]),
};

const name = process.argv[2];
const { [name.split(' ')[0]]: limit } = { ...limits };
for (const size of [limit, limit + 1]) {
  try {
    await TRIALS[name](size);
    console.log('works');
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    console.log(error.message);
  }
}
