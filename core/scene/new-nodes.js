import { classLook } from '../classes/class-look.js';
import { refuse } from '../errors.js';
import { kindOf } from '../files/kinds.js';
import { variant } from '../formats/variant.js';
import { extensionOf, fileName } from '../projects/res-paths.js';

const IMAGE_NODES = { node2d: 'Sprite2D', node3d: 'Sprite3D', control: 'TextureRect' };
const SOUND_NODES = { node2d: 'AudioStreamPlayer2D', node3d: 'AudioStreamPlayer3D' };
const COMMON_TYPES = {
  node2d: 'Node2D Sprite2D AnimatedSprite2D CollisionShape2D Area2D CharacterBody2D Camera2D',
  node3d: 'Node3D MeshInstance3D CollisionShape3D Area3D StaticBody3D CharacterBody3D Camera3D',
  control: 'Label Button TextureRect VBoxContainer HBoxContainer PanelContainer',
};
const CONTROL_SIZE = variant('float', 40);

/** The family of the nodes that suit `parent`. The view's mode decides under a plain node. */
function familyUnder(classes, parent, mode) {
  const { family } = classLook(classes, parent?.type);
  return family in COMMON_TYPES ? family : mode === '3d' ? 'node3d' : 'node2d';
}

export const commonTypes = (classes, parent, mode) =>
  COMMON_TYPES[
    parent?.type === 'CanvasLayer' ? 'control' : familyUnder(classes, parent, mode)
  ].split(' ');

/** What Godot stores on a new node, so that a Control has a size to be seen and held by. */
export function startingProps(classes, type, parent) {
  if (!classes.inherits(type, 'Control')) return [];
  if (classes.inherits(parent?.type, 'Container')) return [['layout_mode', variant('int', 2)]];
  return [
    ['offset_right', CONTROL_SIZE],
    ['offset_bottom', CONTROL_SIZE],
  ];
}

/** The node that shows or plays a file under `parent`: `{ type, key }`, or `{}` for an instance. */
export function nodeForFile(classes, path, parent, mode) {
  const { family } = classLook(classes, parent?.type);
  const kind = kindOf(path);
  if (kind === 'image') {
    return {
      type: IMAGE_NODES[familyUnder(classes, parent, mode)],
      key: 'texture',
    };
  }
  if (kind === 'audio') {
    return {
      type: SOUND_NODES[family] ?? 'AudioStreamPlayer',
      key: 'stream',
    };
  }
  if (extensionOf(path) === 'obj') return { type: 'MeshInstance3D', key: 'mesh' };
  if (kind !== 'scene' && kind !== 'model') {
    refuse(`${fileName(path)} is not an image, a sound, a model or a scene, so it makes no node.`);
  }
  return {};
}
