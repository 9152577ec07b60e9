// What the overlay shows of a node. A mark is `{ path, origin, role, lines, center, radius,
// isMarker, isForeign, label, resource }` in the world; `center` and `radius` enclose it.
import { placeholderLabel } from '../engine/stage/placeholders.js';
import { isTextResource } from '../files/kinds.js';
import { IDENTITY_2D, IDENTITY_3D, compose2D, originOf } from './matrices.js';
import { FIGURES, resourceOf } from './node-figures.js';
import { boxLines } from './outlines.js';
import { boxAround, centerOf, lengthOf, sizeOf, transformPoint } from './points.js';
import { controlRect, localTransform, multiply, parentTransform } from './transforms.js';

// By class: true if the engine draws such a node, or the property that it needs in order to.
const DRAWN = new Map(
  Object.entries({
    Control: true,
    Sprite2D: 'texture',
    AnimatedSprite2D: 'sprite_frames',
    Polygon2D: 'polygon',
    Line2D: 'points',
    MeshInstance2D: 'mesh',
    TileMap: true,
    TileMapLayer: true,
    TouchScreenButton: 'texture_normal',
    MeshInstance3D: true,
    CPUParticles3D: false,
    GPUParticles3D: false,
    GeometryInstance3D: true,
    GridMap: true,
  }),
);

/** `markFor(node, pass)` gives a node's mark or null. A branch that `isApart` has no marks. */
export function createNodeMarks(workspace, reader) {
  const { catalog, classes, documents } = workspace;
  const { valueOf } = reader;
  const asked = new Set();

  function isDrawn(node) {
    const needs = DRAWN.get(classes.lineageOf(node.type).find((name) => DRAWN.has(name)));
    return typeof needs === 'string' ? Boolean(node.stored(needs)) : Boolean(needs);
  }

  function placeOf(node, pass) {
    const { mode, parents, windowSize } = pass;
    if (!node) return mode === '2d' ? IDENTITY_2D : IDENTITY_3D;
    if (reader.isInMode(node, mode)) {
      const key = node.stored('top_level') ? node.path : node.parent;
      if (!parents.has(key))
        parents.set(key, parentTransform(node, node.parent, valueOf, windowSize));
      return multiply(parents.get(key), localTransform(node, valueOf, windowSize));
    }
    // A placeholder has no class to give it a transform, only what its file says.
    const above = placeOf(node.parent, pass);
    const own = node.stored(mode === '2d' ? 'position' : 'transform')?.value;
    if (own?.type === 'Vector2') return multiply(above, compose2D({ position: own.value }));
    return own?.type === 'Transform3D' ? multiply(above, own.value) : above;
  }

  function linesOf(node, figure, resource, { hasPicture, windowSize }) {
    if (!hasPicture && classes.inherits(node.type, 'Control')) {
      return boxLines([0, 0, ...sizeOf(controlRect(node, valueOf, windowSize))]);
    }
    if (!figure || (figure.resource && !resource?.section)) return [];
    return figure.lines((key) => valueOf(node, key).value, resource, windowSize);
  }

  function load(path) {
    if (asked.has(path) || !isTextResource(path) || !catalog.get(path)) return;
    asked.add(path);
    documents.load(path).catch((error) => workspace.notify(error.message));
  }

  function markOf(node, { isMarker, label }, pass) {
    const figure = reader.isInMode(node, pass.mode) ? FIGURES.get(node.type) : null;
    const resource = figure?.resource && resourceOf(workspace, node, figure.resource);
    if (resource && !resource.section) load(resource.path);
    const global = placeOf(node, pass);
    const origin = originOf(global);
    const lines = linesOf(node, figure, resource, pass)
      .filter((line) => line.length > 1)
      .map((line) => line.map((point) => transformPoint(global, point)));
    const box = boxAround(lines.length > 0 ? [origin, ...lines.flat()] : []);
    const isLight = classes.inherits(node.type, `Light${pass.mode.toUpperCase()}`);
    return {
      path: node.path,
      origin,
      role: label ? 'placeholder' : (figure?.role ?? (isLight ? 'light' : 'marker')),
      lines,
      center: box ? centerOf(box) : origin,
      radius: box ? lengthOf(sizeOf(box)) / 2 : 0,
      isMarker: Boolean(label) || (isMarker && !(lines.length > 0 && figure?.role === 'collision')),
      isForeign: !node.editable,
      label,
      resource,
    };
  }

  const holdsPicture = (node) => isDrawn(node) || node.children.some(holdsPicture);
  const isHidden = (node) => node.stored('visible')?.value.value === false;
  const isApart = (node) => isHidden(node) || classes.inherits(node.type, 'Viewport');

  function markFor(node, pass) {
    const inMode = reader.isInMode(node, pass.mode);
    const isUnseen = () => !pass.hasPicture || !(node.base ? holdsPicture(node) : isDrawn(node));
    const isMarker = inMode && node.editable && isUnseen();
    const label = placeholderLabel(workspace, node);
    const figure = inMode && FIGURES.get(node.type);
    // Lines are drawn over the picture, so in 3D those inside instances would bury it.
    const isFigure = figure && (node.editable || (pass.mode === '2d' && figure.role !== 'camera'));
    return isMarker || isFigure || label ? markOf(node, { isMarker, label }, pass) : null;
  }

  return { markFor, isApart };
}
