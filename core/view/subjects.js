// A subject is a selected node with all that handles and drags need:
//   { node, placement, global, parent, box, pivot, sizing, chain, refusal, read(key) }
// The engine's measure is used where there is one, since only it knows containers and textures.
import { isSizableShape } from './drags-2d.js';
import { originOf } from './matrices.js';
import { FIGURES, editableResourceOf } from './node-figures.js';
import { chainOf } from './point-chains.js';
import { boxAround, sizeOf, transformPoint } from './points.js';
import {
  SIDES,
  controlRect,
  globalTransform,
  invert,
  parentTransform,
  placementOf,
} from './transforms.js';

/** By grow direction, the share of a Control's forced extra size that lies before its offsets. */
const GROWN_BEFORE = [1, 0, 0.5];

/** How far each edge stands from its offset, on a Control that its minimum size has enlarged. */
function slackOf(read, size) {
  return SIDES.map((_, i) => {
    const [from, to] = [SIDES[i % 2], SIDES[(i % 2) + 2]];
    if (read(`anchor_${from}`) !== read(`anchor_${to}`)) return 0;
    const extra = size[i % 2] - (read(`offset_${to}`) - read(`offset_${from}`));
    const before = GROWN_BEFORE[read(i % 2 ? 'grow_vertical' : 'grow_horizontal')] ?? 0;
    return extra * (i < 2 ? -before : 1 - before);
  });
}

function shapeSizing(workspace, node) {
  const shape = node.type === 'CollisionShape2D' && editableResourceOf(workspace, node, 'shape');
  if (!shape || !isSizableShape(shape.type)) return null;
  const box = boxAround(FIGURES.get(node.type).lines(null, shape).flat());
  return box && { shape, box, isRound: shape.type !== 'RectangleShape2D' };
}

function refusalOf({ classes }, reader, { node, placement, parent, read }) {
  if (reader.isLocked(node)) return `${node.name} is locked`;
  if (!node.shown) return `${node.name} is inside an instance`;
  if (node.type === 'Parallax2D') return `${node.name} is placed by its Scroll Offset`;
  const inContainer = placement === 'control' && classes.inherits(node.parent?.type, 'Container');
  if (inContainer && !read('top_level')) return `${node.parent.name} places its children`;
  return invert(parent) ? null : `A parent of ${node.name} has a scale of 0`;
}

export function subjectOf(workspace, reader, node, measured) {
  const { valueOf } = reader;
  const windowSize = reader.windowSize();
  const read = (key) => valueOf(node, key).value;
  const placement = placementOf(node, valueOf);
  const global = measured?.global ?? globalTransform(node, valueOf, windowSize);
  const parent = measured?.parent ?? parentTransform(node, node.parent, valueOf, windowSize);
  const subject = { node, placement, global, parent, read, pivot: originOf(global) };

  let sizing = shapeSizing(workspace, node);
  if (placement === 'control') {
    const size = sizeOf(measured?.own ?? controlRect(node, valueOf, windowSize));
    sizing = { box: [0, 0, ...size], slack: slackOf(read, size) };
    subject.pivot = transformPoint(global, read('pivot_offset'));
  }
  return {
    ...subject,
    box: sizing?.box ?? (node.instancePath ? null : measured?.own) ?? measured?.whole ?? null,
    sizing: invert(global) && sizing,
    chain: invert(global) && chainOf(workspace, subject),
    refusal: refusalOf(workspace, reader, subject),
  };
}
