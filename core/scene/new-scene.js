import { insertSections, parseDocument, printDocument } from '../formats/document.js';
import { addExternal } from '../formats/resources.js';
import { newSection, setProp } from '../formats/section.js';
import { newUid } from '../formats/uid.js';
import { variant } from '../formats/variant.js';

export const USUAL_ROOTS = [
  { name: 'Node2D', subtitle: '2D scene' },
  { name: 'Node3D', subtitle: '3D scene' },
  { name: 'Control', subtitle: 'User interface' },
];

// What Godot stores for a Control that fills the window.
const FULL_RECT = [
  ['layout_mode', variant('int', 3)],
  ['anchors_preset', variant('int', 15)],
  ['anchor_right', variant('float', 1)],
  ['anchor_bottom', variant('float', 1)],
  ['grow_horizontal', variant('int', 2)],
  ['grow_vertical', variant('int', 2)],
];

export const emptyScene = () =>
  parseDocument(`[gd_scene format=3 uid="${newUid()}"]\n`, '', 'resource');

export const withProps = (section, entries) =>
  entries.reduce((next, [key, value]) => setProp(next, key, value), section);

/** `script` is the `{ path, uid }` of a script for the root. */
export function newSceneText({ name, type, script }) {
  const empty = emptyScene();
  const added =
    script && addExternal(empty, { type: 'Script', path: script.path, uid: script.uid });
  const props = [...(type === 'Control' ? FULL_RECT : []), ['script', added?.value]];
  const root = withProps(newSection(empty, 'node', { name, type }), props);
  return printDocument(insertSections(added?.document ?? empty, [root]));
}

/** `base` is the `{ path, uid }` of the scene or model to inherit. */
export function inheritedSceneText({ name, base: { path, uid } }) {
  const { document, value } = addExternal(emptyScene(), { type: 'PackedScene', path, uid });
  const root = newSection(document, 'node', { name, instance: value });
  return printDocument(insertSections(document, [root]));
}
