import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { waitFor, takePicture } from '../support/engine.js';
import { DEEP, FLAT, openViewport } from '../support/viewport.js';

let yard;
before(async () => (yard = await openViewport(undefined, { pictures: true })));
after(() => yard.close());

async function colorAt(point) {
  await yard.settle();
  const picture = await takePicture(yard.workspace.services.engine);
  return picture.pixel(...yard.toScreen(point)).map((channel) => Math.round(channel / 255));
}

function replaceText(path, from, to) {
  const { documents } = yard.workspace;
  documents.setText(path, documents.text(path).replace(from, to));
}

test('the 2D picture lies where the overlay has it, at any pan and zoom', async () => {
  await yard.show(FLAT);
  yard.viewport.cameras.adjust({ center: [120, 150], zoom: 2 });
  assert.deepEqual(await colorAt([181, 181]), [1, 0, 0]);
  assert.deepEqual(await colorAt([179, 181]), [0, 1, 0]);
  assert.deepEqual(await colorAt([181, 179]), [0, 0, 0]);
  assert.deepEqual(await colorAt([139, 119]), [1, 1, 0]);
});

test('edits of a shader include and of the project theme show before they are saved', async () => {
  await yard.show(FLAT);
  assert.deepEqual(await colorAt([320, 200]), [1, 0, 1]);
  replaceText('res://tint.gdshaderinc', '1.0, 0.0, 1.0', '0.0, 1.0, 1.0');
  replaceText('res://theme.tres', '1, 1, 0', '0, 0, 1');
  assert.deepEqual(await colorAt([320, 200]), [0, 1, 1]);
  assert.deepEqual(await colorAt([90, 90]), [0, 0, 1]);
});

test('a frame added to a sprite animation shows at once', async () => {
  const path = 'res://walker.tscn';
  const scene = `[gd_scene format=3]
[ext_resource type="Texture2D" path="res://square.svg" id="1"]
[sub_resource type="SpriteFrames" id="frames"]
animations = [{"frames": [], "loop": true, "name": &"default", "speed": 5.0}]
[node name="Walker" type="AnimatedSprite2D"]
sprite_frames = SubResource("frames")
`;
  await yard.workspace.documents.create(path, scene);
  await yard.workspace.open(path);
  assert.deepEqual(await colorAt([5, 5]), [0, 0, 0]);
  assert.deepEqual(yard.toScreen([0, 0]), [200, 150]);
  replaceText(path, '[],', '[{"duration": 1.0, "texture": ExtResource("1")}],');
  assert.deepEqual(await colorAt([5, 5]), [1, 1, 1]);
});

test('an idle stage draws nothing, even with a shader that reads the time', async () => {
  const { catalog, files, output, sceneOps } = yard.workspace;
  const counter = `@tool
extends Node2D
func _ready():
	get_tree().process_frame.connect(func(): print(Engine.get_frames_drawn()))
`;
  await files.write('res://counter.gd', counter);
  await catalog.noteWritten('res://counter.gd');
  await yard.show(FLAT);
  replaceText('res://tint.gdshader', 'TINT, 1.0', 'TINT, 1.0 + TIME');
  sceneOps.setScript([yard.node('Hero')], 'res://counter.gd');
  const isStill = () => output.store.getState().lines.at(-1)?.count > 20;
  assert.ok(await waitFor(isStill, 'twenty frames without drawing'));
});

test('the 3D picture lies where the overlay has it, through every kind of camera', async () => {
  const { cameras } = yard.viewport;
  await yard.show(DEEP);
  const views = [
    () => cameras.adjust({ yaw: 0.1, pitch: 0, target: [0, 0, 0] }),
    () => cameras.adjust({ yaw: 0, orthogonal: true }),
    () => cameras.lookThrough(yard.node('Eye').id),
  ];
  for (const choose of views) {
    choose();
    assert.deepEqual(await colorAt([1.45, 0.95, 0.5]), [1, 0, 0]);
    assert.notDeepEqual(await colorAt([1.55, 0.95, 0.5]), [1, 0, 0]);
    assert.notDeepEqual(await colorAt([1.45, 1.05, 0.5]), [1, 0, 0]);
  }
});
