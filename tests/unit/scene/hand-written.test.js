import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseDocument } from '../../../core/formats/document.js';
import { warningsOf } from '../../../core/scene/warnings.js';
import { editScene, nodeText as node, sceneText } from '../../support/scenes.js';

const open = (t, ...sections) => editScene(t, { 'a.tscn': sceneText(...sections) }, 'a.tscn');
const link = (from) => `[connection signal="ready" from="${from}" to="." method="hide"]`;

for (const spelling of ['./Body', 'Body/', 'Body/../Body']) {
  test(`a parent written as ${spelling} is found, and followed through a rename`, async (t) => {
    const sections = [node('A'), node('Body', '.'), node('Hat', spelling), link(spelling)];
    const { ops, at, names, tree } = await open(t, ...sections);
    ops.add({ type: 'Timer' }, { parentId: at('Body').id });
    await ops.rename(at('Body'), 'Torso');
    assert.deepEqual([names(), names('Torso')], ['Torso', 'Hat Timer']);
    assert.deepEqual([...tree().index.senders], ['Torso']);
  });
}

test('a new line does not run into the one before it', async (t) => {
  const { ops, at, workspace } = await open(
    t,
    node('A', '', `visible = false ${node('B', '.', 'visible = false # for now')}`),
  );
  ops.setLocked([at('.'), at('B')], true);
  ops.add({ type: 'Timer' });
  const { sections } = parseDocument(workspace.documents.text('res://a.tscn'), 'a.tscn');
  const both = 'visible,metadata/_edit_lock_';
  assert.deepEqual(
    sections.map(({ props }) => String(props.map(({ key }) => key))),
    ['', both, both, ''],
  );
});

test('a # comment is warned of on the node whose line Godot loses by it', async (t) => {
  const { at, workspace } = await open(
    t,
    node('A', '', '; fine\neditor_description = "\n# fine"'),
    node('B', '.', '# hidden\nvisible = false'),
    `# last\n${node('C', '.')}`,
  );
  const isWarned = (path) => warningsOf(workspace, at(path)).some((text) => text.includes('#'));
  assert.deepEqual(['.', 'B', 'C'].map(isWarned), [false, true, true]);
});

test('a node whose name its instance brings too is warned of, and renamed alone', async (t) => {
  const files = {
    'a.tscn': sceneText(
      '[ext_resource type="PackedScene" path="res://b.tscn" id="1"]',
      '[node name="A" instance=ExtResource("1")]',
      node('Hat', '.'),
    ),
    'b.tscn': sceneText(node('B'), node('Hat', '.')),
  };
  const { ops, at, names, workspace } = await editScene(t, files, 'a.tscn');
  const [, own] = at('.').children;
  assert.match(warningsOf(workspace, own)[0], /Rename this one/);
  assert.throws(() => ops.makeLocal(at('.')), /two nodes at Hat/);
  await ops.rename(own, 'Cap');
  ops.makeLocal(at('.'));
  assert.equal(names(), 'Hat Cap');
});

test('sections in any order that Godot reads are edited in place', async (t) => {
  const sections = [node('A'), node('B', '.'), link('B'), node('C', '.'), node('D', 'B')];
  const { ops, at, names } = await open(t, ...sections, '[later_kind]');
  ops.add({ type: 'Timer' }, { parentId: at('B').id });
  await ops.move([at('B')], { parent: at('C') });
  assert.deepEqual([names(), names('C/B')], ['C', 'D Timer']);
});

test('a scene that Godot cannot build as written is refused with the cause and the line', () => {
  const withAttr = (attr) => [node('A'), `[node name="B" type="Node" parent="." ${attr}]`];
  for (const [sections, line, reason] of [
    [[node('A'), node('B')], 5, /no parent/],
    [[node('A', '.')], 3, /root node with a parent/],
    [[node('A'), node('.', '.')], 5, /node name/],
    [[node('A'), node('Load/Save', '.')], 5, /node name/],
    [[node('A'), node('B', '/root/A')], 5, /leaves the scene/],
    [[node('A'), node('C', 'B'), node('B', '.')], 7, /after its own children/],
    [[node('A'), node('B', '.'), node('B', '.')], 7, /second "B"/],
    [[node('A'), node('B', '..')], 5, /leaves the scene/],
    [[node('A'), '[sub_resource type="Curve" id="1"]'], 5, /sub_resource after a node/],
    [withAttr('groups="enemies"'), 5, /list of names for "groups"/],
    [withAttr('node_paths=1'), 5, /list of names for "node_paths"/],
    [withAttr('instance="res://b.tscn"'), 5, /ExtResource.* for "instance"/],
    [withAttr('index=[1]'), 5, /number for "index"/],
    [withAttr('instance_placeholder=1'), 5, /text in quotes/],
  ]) {
    assert.throws(() => parseDocument(sceneText(...sections), 'a.tscn'), { line, reason });
  }
});
