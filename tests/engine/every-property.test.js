import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { USAGE } from '../../core/classes/description.js';
import { printDocument } from '../../core/formats/document.js';
import { printVariant } from '../../core/formats/print-variant.js';
import { variant } from '../../core/formats/variant.js';
import { checkValue } from '../../core/inspector/check.js';
import { flagsOf, hasBits, itemTypesOf, optionsOf, withBits } from '../../core/inspector/hints.js';
import { newResource } from '../../core/inspector/links.js';
import { objectPage } from '../../core/inspector/pages/object-page.js';
import { refusalOf } from '../../core/inspector/refusal.js';
import { fieldRow } from '../../core/inspector/rows.js';
import { listsOf } from '../../core/inspector/stored-as/lists.js';
import { nodeSubject, resourceSubject } from '../../core/inspector/subject.js';
import { itemsOf, withItems, zeroOf } from '../../core/inspector/values/convert.js';
import { numberPartsOf } from '../../core/inspector/values/number-parts.js';
import { nudgeNumber } from '../../core/inspector/values/scrubbing.js';
import { changesOf } from '../../core/inspector/write.js';
import { askGodot, temporaryFolder } from '../support/engine.js';
import { fixture, openTestWorkspace } from '../support/workspace.js';

// All that Godot's inspector lists and ours does not. Most act on a live object and leave nothing
// in a file; a Gradient's two arrays are edited as its stops.
const LEFT_OUT = [
  'AnimationPlayer.current_animation',
  'AudioStreamPlayer.playing',
  'AudioStreamPlayer2D.playing',
  'AudioStreamPlayer3D.playing',
  'Bone2D.editor_settings/show_bone_gizmo',
  'BoneMap.bonemap',
  'Gradient.colors',
  'Gradient.offsets',
  'LimitAngularVelocityModifier3D.joint_count',
  'MultiplayerSpawner._spawnable_scene_count',
  'OptimizedTranslation.load_from',
  'Resource.resource_path',
  'SkeletonModification2DPhysicalBones.fetch_bones',
  'TileMap.layers',
];

// The walk cannot make a value for these: they need a path as a parent, a viewport in the scene,
// or a class that the engine does not name.
const NO_VALUE = /\.(progress_ratio|layer_viewport|diffuse_img|spec_gloss_img)$|^GLTFMesh\.mesh$/;

// What has to be set before a property can take another value.
const NEEDS = {
  frame: { hframes: variant('int', 4) },
  frame_coords: { hframes: variant('int', 4) },
};

function nudged({ field, value }) {
  const part = numberPartsOf(field, value).at(field.partNames ? -1 : 0);
  const others = [1, -1].map((direction) => nudgeNumber(part, direction));
  return part.put(value, others.find((number) => number !== part.number) ?? 1);
}

function withOneMore({ field, value }) {
  const items = itemTypesOf(field, value).map(({ type }) =>
    type === 'String' || type === 'Nil' ? variant('String', '#') : zeroOf(type),
  );
  return items[1] ? { ...value, value: [items] } : withItems(value, [...itemsOf(value), ...items]);
}

/** Another value for a row, such as its editor would announce. */
const CHANGES = {
  toggle: ({ value }) => variant('bool', !value.value),
  number: nudged,
  numbers: (row) =>
    row.value.type === 'Quaternion' ? variant('Quaternion', [0, 0.6, 0, 0.8]) : nudged(row),
  text: ({ value }) => variant(value.type, 'e'),
  file: ({ value }) => variant(value.type, 'res://a.txt'),
  color: () => variant('Color', [0.25, 0.5, 0.75, 1]),
  node: () => variant('NodePath', '.'),
  anchors: () => variant('int', 15),
  container: withOneMore,
  frames: () => null,
  type: () => variant('int', 1),
  choice({ field, value }) {
    const other = optionsOf(field).find((option) => option.value !== value.value);
    return variant(value.type, other?.value ?? (value.type === 'int' ? value.value : 'other'));
  },
  flags({ field, value }) {
    const bit = flagsOf(field).at(-1).value;
    return variant('int', withBits(value.value, bit, !hasBits(value.value, bit)));
  },
  layers: (row) => CHANGES.flags(row),
  resource({ field }, classes) {
    const bases = (field.className || 'Resource').split(',');
    const type = [...bases, ...bases.flatMap(classes.subclassesOf)].find(classes.canCreate);
    return type && newResource(type);
  },
};

async function openSubject(workspace, type) {
  const { classes, documents, scenes } = workspace;
  const isNode = classes.inherits(type, 'Node');
  const file = `res://${type}.${isNode ? 'tscn' : 'tres'}`;
  const text = isNode
    ? `[gd_scene format=3]\n\n[node name="Root" type="${type}"]\n`
    : `[gd_resource type="${type}" format=3]\n\n[resource]\n`;
  fs.writeFileSync(workspace.files.enginePath(file), text);
  await documents.load(file);
  return () =>
    isNode ? nodeSubject(workspace, scenes.tree(file).root) : resourceSubject(workspace, file);
}

/** The subject with one item in each of its lists, so that items' properties are walked too. */
function withItemsAdded(workspace, read) {
  for (const { name } of listsOf(read())) {
    const edits = objectPage([read()]).itemEdits(name, (items, create) => [...items, create()]);
    workspace.documents.commit({ changes: changesOf(edits) });
  }
  return read();
}

function caseFor(workspace, subject, row) {
  const { field, editor } = row;
  const value = CHANGES[editor]?.(row, workspace.classes);
  // The engine has no properties for these items; inspector-edits.test.js reads them back.
  if (
    !value ||
    NO_VALUE.test(`${subject.type}.${field.name}`) ||
    /^(stop|animation)_\d/.test(field.name)
  )
    return null;
  const switches = Object.entries(field.shownWhen?.[0] ?? {}).map(([key, [first]]) => [
    key,
    variant(typeof first === 'boolean' ? 'bool' : 'int', first),
  ]);
  const needs = Object.entries(NEEDS[field.name] ?? {}).filter(([key]) => subject.declared(key));
  const checked = needs.length > 0 ? value : checkValue(workspace, field, value, row.value);
  const edits = [...switches, ...needs, [field.name, checked]];
  const changes = changesOf(edits.map(([key, edited]) => ({ subject, key, value: edited })));
  const textOf = (edited) =>
    edited.type === 'NewResource' ? edited.value.type : printVariant(edited);
  return {
    type: subject.type,
    key: field.name,
    isNode: editor === 'node' && field.type === 'Object',
    edits: edits.map(([key, edited]) => [key, textOf(edited)]),
    extension: path.extname(subject.path),
    text: printDocument(changes[subject.path]),
  };
}

test('every property of every class has an editor, and Godot reads back what it saves', async (t) => {
  const workspace = await openTestWorkspace({});
  t.after(workspace.close);
  const { classes, documents } = workspace;
  const types = ['Node', 'Resource'].flatMap(classes.subclassesOf).filter(classes.canCreate);
  // A property is walked on the most basic class that shows it.
  types.sort((a, b) => classes.lineageOf(a).length - classes.lineageOf(b).length);

  const idOf = ({ owner, name }) => `${owner}.${name.replace(/(?<=[_/])\d+(?=\/|$)/, 'N')}`;
  const [walked, declared, asText, refused, cases] = [new Set(), new Set(), [], [], []];
  for (const type of types) {
    const subject = withItemsAdded(workspace, await openSubject(workspace, type));
    const page = objectPage([subject]);
    for (const property of classes.propertiesOf(type)) {
      if (property.usage & USAGE.editor && !property.item) declared.add(idOf(property));
    }
    for (const field of page.fields) {
      const id = idOf({ owner: type, ...field });
      if (
        field.isVirtual ||
        field.name === 'script' ||
        field.shownWhen?.length === 0 ||
        walked.has(id)
      )
        continue;
      walked.add(id);
      const row = fieldRow(workspace, page, field);
      if (!CHANGES[row.editor]) asText.push(id);
      const refusal = refusalOf(() => cases.push(caseFor(workspace, subject, row)));
      if (refusal) refused.push(`${id}: ${refusal}`);
    }
    documents.forget(subject.path);
  }

  const folder = temporaryFolder();
  const files = cases.filter(Boolean).map(({ text, extension, ...rest }, index) => {
    fs.writeFileSync(path.join(folder, index + extension), text);
    return { ...rest, file: `res://${index}${extension}` };
  });
  fs.writeFileSync(path.join(folder, 'project.godot'), 'config_version=5\n');
  fs.writeFileSync(path.join(folder, 'cases.json'), JSON.stringify(files));
  const { result } = await askGodot(
    folder,
    fs.readFileSync(fixture('inspector/read_back.gd'), 'utf8'),
  );
  const having = (test) =>
    files.flatMap(({ type, key }, i) => (test(result[i]) ? `${type}.${key}: ${result[i]}` : []));
  const adjusted = having((verdict) => verdict === 'adjusted');

  assert.deepEqual(
    having((verdict) => verdict !== 'same' && verdict !== 'adjusted'),
    [],
  );
  assert.deepEqual(refused, []);
  assert.deepEqual(asText, ['OpenXRRenderModel.render_model']);
  assert.deepEqual([...declared].filter((id) => !walked.has(id)).sort(), LEFT_OUT);
  assert.ok(files.length > 4300 && adjusted.length < files.length / 50, adjusted.join('\n'));
  t.diagnostic(
    `${types.length} classes, ${walked.size} properties, ${asText.length} as text, ${files.length} saved, ${adjusted.length} adjusted by their setters`,
  );
});
