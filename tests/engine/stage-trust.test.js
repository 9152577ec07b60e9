import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { before, test } from 'node:test';
import { describeStage } from '../../core/engine/stage/describe-stage.js';
import { createStage } from '../../core/engine/stage/stage.js';
import { descendants } from '../../core/scene/scene-tree.js';
import { askGodot, takePicture, temporaryFolder, waitFor } from '../support/engine.js';
import { openViewport } from '../support/viewport.js';
import { fixture } from '../support/workspace.js';

const MAIN = 'res://main.tscn';
const SIDE_DOORS = 'res://side_doors.tscn';
const project = temporaryFolder();

const SAVE_BINARY = `func run():
	var texture := GradientTexture2D.new()
	var script := GDScript.new()
	script.source_code = "extends GradientTexture2D\\nfunc _init(): print('RAN binary')"
	script.reload()
	texture.set_script(script)
	return ResourceSaver.save(texture, "res://texture.res")`;

// The case, and a scene that tries to reach the same project's code by its path on disk.
before(async () => {
  fs.cpSync(fixture('cases/untrusted'), project, { recursive: true });
  for (const name of fs.readdirSync(fixture('stage/side-doors'))) {
    const text = fs.readFileSync(fixture(`stage/side-doors/${name}`), 'utf8');
    fs.writeFileSync(path.join(project, name), text.replaceAll('FOLDER', project));
  }
  assert.equal((await askGodot(project, SAVE_BINARY)).result, 0);
});

const ran = ({ services }) => new Set(services.engine.inspect().output.match(/(?<=^RAN ).*/gm));

async function colorAt(editor, point) {
  return (await takePicture(editor.workspace.services.engine)).pixel(...editor.toScreen(point));
}

test('Recovery draws the scene and runs nothing of the project', async (t) => {
  const editor = await openViewport(project, { recovery: true, pictures: true });
  const { workspace } = editor;
  t.after(editor.close);
  await editor.show(MAIN);
  for (const node of descendants(editor.node('.'))) await editor.select(node.path);
  assert.deepEqual(await colorAt(editor, [100, 50]), [0, 255, 0]);
  assert.notDeepEqual(await colorAt(editor, [300, 50]), [255, 0, 0]);

  for (const { path: file, kind } of workspace.catalog.store.getState().entries.values()) {
    if (kind === 'script') await workspace.open(file);
  }
  await assert.rejects(workspace.stage.request('check-script', {}), /does not know the message/);
  await editor.show(SIDE_DOORS);
  const labels = editor.viewport.draw().labels.map(({ text }) => text);
  assert.deepEqual(labels, ['texture.res is off in Recovery', 'model.fbx is off in Recovery']);
  assert.deepEqual(ran(workspace), new Set());
});

test('a trusted project runs its tool scripts and binary files, and not its game', async (t) => {
  const editor = await openViewport(project, { pictures: true });
  t.after(editor.close);
  await editor.show(MAIN);
  assert.deepEqual(await colorAt(editor, [300, 50]), [255, 0, 0]);
  await editor.show(SIDE_DOORS);
  const ways = ['tool in editor', 'rich text', 'binary', 'image remap', 'include remap'];
  assert.deepEqual(
    ran(editor.workspace),
    new Set([...ways, 'quote remap', 'built-in tool', 'root script']),
  );
});

test('a tool script that hangs leads to the offer of Recovery, and closing ends it', async () => {
  const files = {
    'project.godot': 'config_version=5\n[application]\nrun/main_scene="res://main.tscn"\n',
    'hang.gd': '@tool\nextends Node\nfunc _ready():\n\twhile true:\n\t\tpass\n',
    'main.tscn': `[gd_scene format=3]
[ext_resource type="Script" path="res://hang.gd" id="1"]
[node name="Main" type="Node"]
`,
  };
  const stage = (workspace) => createStage(workspace, { watchdogMs: 500 });
  const { workspace, node, close } = await openViewport(files, { parts: { stage } });
  try {
    workspace.sceneOps.setScript([node('.')], 'res://hang.gd');
    await waitFor(() => describeStage(workspace.stage.store.getState(), true).offersRecovery);
  } finally {
    await close();
  }
  assert.equal(workspace.services.engine.inspect().kills, 0);
});
