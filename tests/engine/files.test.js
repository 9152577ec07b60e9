import assert from 'node:assert/strict';
import { test } from 'node:test';
import { playFrames } from '../../core/engine/play-frames.js';
import { newResourceText, newShaderText, SHADER_TYPES } from '../../core/files/new-files.js';
import { askGodot } from '../support/engine.js';
import { openFor } from '../support/project-files.js';
import { fixture } from '../support/workspace.js';

test('the game prints the same after its folders move and take awkward names', async (t) => {
  const workspace = await openFor(t, fixture('cases/moves'));
  const { catalog, fileOps } = workspace;
  async function play() {
    const { ran, errors, lines } = await playFrames(workspace, { frames: 2 });
    assert.deepEqual({ ran, errors, lines }, { ran: true, errors: [], lines: ['stops 4'] });
  }

  await play();
  await fileOps.createFolder('res://deep');
  await fileOps.moveTo(['res://logic'], 'res://deep');
  await play();
  await fileOps.rename('res://looks', "l'été #1 [50%] (a)");
  await fileOps.rename('res://World.tscn', 'world.tscn');
  await fileOps.duplicate(['res://deep/logic/score.gd']);
  await play();
  assert.equal(catalog.resolve({ uid: 'uid://dn6y0c3p8vfa2' }), 'res://deep/logic/score.gd');
});

test('Godot loads binary resources that followed a move or were copied', async (t) => {
  const { catalog, fileOps, folder } = await openFor(t, {
    'looks/fade.tres': '[gd_resource type="Gradient" format=3]\n\n[resource]\n',
  });
  await askGodot(
    folder,
    `func run():
	var texture := GradientTexture1D.new()
	texture.gradient = load("res://looks/fade.tres")
	texture.set_meta("inner", Curve.new())
	texture.set_meta("filler", range(5000))
	ResourceSaver.save(texture, "res://plain.res")
	ResourceSaver.save(texture, "res://packed.res", ResourceSaver.FLAG_COMPRESS)
	ResourceSaver.set_uid("res://packed.res", ResourceUID.text_to_id("uid://cabc"))`,
  );
  await fileOps.checkOutside();
  assert.equal(catalog.get('res://packed.res').uid, 'uid://cabc');

  const [copy] = await fileOps.duplicate(['res://packed.res']);
  await fileOps.rename('res://looks', 'a longer né');
  assert.notEqual(catalog.get(copy).uid ?? 'uid://cabc', 'uid://cabc');
  const { result, errors } = await askGodot(
    folder,
    `func run():
	return ["plain", "packed", "packed_2"].map(describe)
func describe(stem):
	var it = load("res://%s.res" % stem)
	return [it.gradient.resource_path, it.get_meta("inner").get_class(), it.get_meta("filler")[-1]]`,
  );
  assert.deepEqual(errors, []);
  assert.deepEqual(result, Array(3).fill(['res://a longer né/fade.tres', 'Curve', 4999]));
});

test('Godot loads new shaders and resources', async (t) => {
  const { catalog, fileOps, folder } = await openFor(t, {
    'item.gd': 'class_name Item extends Resource\n@export var price := 7\n',
  });
  const types = Object.keys(SHADER_TYPES);
  for (const type of types) await fileOps.createFile(`res://${type}.gdshader`, newShaderText(type));
  await fileOps.createFile('res://a.tres', newResourceText('Curve'));
  await fileOps.createFile(
    'res://b.tres',
    newResourceText('Resource', catalog.get('res://item.gd')),
  );
  const { result, errors } = await askGodot(
    folder,
    `func run():
	var uniforms = ${JSON.stringify(types)}.map(func(type): return load("res://%s.gdshader" % type).get_shader_uniform_list()[0].name)
	return [load("res://a.tres").get_class(), load("res://b.tres").price, uniforms]`,
  );
  assert.deepEqual([errors, result], [[], ['Curve', 7, types.map(() => 'tint')]]);
  assert.match(catalog.get('res://sky.gdshader').uid, /^uid:/);
});
