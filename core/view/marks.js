// What the overlay shows of a scene. A mark is `{ path, origin, role, lines, center, radius,
// isMarker, isForeign, label, resource }` in the world; `center` and `radius` enclose it.
import { placeholderLabel } from '../engine/stage/placeholders.js';
import { isTextResource } from '../files/kinds.js';
import { changedSections } from '../formats/document.js';
import { isUnder, sectionPath } from '../scene/node-paths.js';
import { IDENTITY_2D, IDENTITY_3D, compose2D, originOf } from './matrices.js';
import { FIGURES, resourceOf } from './node-figures.js';
import { boxLines } from './outlines.js';
import { boxAround, centerOf, lengthOf, sizeOf, transformPoint } from './points.js';
import { controlRect, globalTransform, multiply } from './transforms.js';

const MAX_EDITED_BRANCHES = 20;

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

/** Gives `marksOf(tree, mode, hasPicture)`. After an edit it looks only at the edited branches. */
export function createMarks(workspace, reader) {
  const { catalog, classes, documents } = workspace;
  const { valueOf } = reader;
  const asked = new Set();
  let last = null;

  function isDrawn(node) {
    const needs = DRAWN.get(classes.lineageOf(node.type).find((name) => DRAWN.has(name)));
    return typeof needs === 'string' ? Boolean(node.stored(needs)) : Boolean(needs);
  }

  /** A placeholder has no class to give it a transform, only what its file says. */
  function placeOf(node, { mode, windowSize }) {
    if (!node) return mode === '2d' ? IDENTITY_2D : IDENTITY_3D;
    if (reader.isInMode(node, mode)) return globalTransform(node, valueOf, windowSize);
    const above = placeOf(node.parent, { mode, windowSize });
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
    const box = boxAround([origin, ...lines.flat()]);
    const isLight = classes.inherits(node.type, `Light${pass.mode.toUpperCase()}`);
    return {
      path: node.path,
      origin,
      role: label ? 'placeholder' : (figure?.role ?? (isLight ? 'light' : 'marker')),
      lines,
      center: centerOf(box),
      radius: lengthOf(sizeOf(box)) / 2,
      isMarker: Boolean(label) || (isMarker && !(lines.length > 0 && figure?.role === 'collision')),
      isForeign: !node.editable,
      label,
      resource,
    };
  }

  const holdsPicture = (node) => isDrawn(node) || node.children.some(holdsPicture);
  const isHidden = (node) => node.stored('visible')?.value.value === false;
  const isApart = (node) => isHidden(node) || classes.inherits(node.type, 'Viewport');
  const isShown = (node) => !node || (!isApart(node) && isShown(node.parent));

  function collect(node, pass, marks) {
    if (isApart(node)) return;
    const inMode = reader.isInMode(node, pass.mode);
    const isUnseen = () => !pass.hasPicture || !(node.base ? holdsPicture(node) : isDrawn(node));
    const isMarker = inMode && node.editable && isUnseen();
    const label = placeholderLabel(workspace, node);
    const figure = inMode && FIGURES.get(node.type);
    // Lines are drawn over the picture, so in 3D those inside instances would bury it.
    const isFigure = figure && (node.editable || (pass.mode === '2d' && figure.role !== 'camera'));
    if (isMarker || isFigure || label) marks.push(markOf(node, { isMarker, label }, pass));
    node.children.forEach((child) => collect(child, pass, marks));
  }

  /** The paths of the branches that differ from the last pass, or null if it is not that simple. */
  function editedBranches({ tree, mode, hasPicture, files, windowSize }) {
    const isAlike =
      last?.tree.path === tree.path &&
      last.mode === mode &&
      last.hasPicture === hasPicture &&
      last.files === files &&
      String(last.windowSize) === String(windowSize) &&
      [...tree.instances].every(([id, now]) => now.tree === last.tree.instances.get(id)?.tree) &&
      last.sources.every(([path, document]) => documents.get(path) === document);
    if (!isAlike) return null;
    if (last.tree === tree) return [];
    const { before, after } = changedSections(last.tree.document, tree.document);
    const isInPlace = (section, i) => section.attrs === before[i].attrs;
    if (before.length !== after.length || !after.every(isInPlace)) return null;
    const paths = after
      .filter((section, i) => section !== before[i])
      .flatMap((section) =>
        section.tag === 'node'
          ? sectionPath(section)
          : last.marks.filter((m) => m.resource?.section?.id === section.id).map((m) => m.path),
      );
    if (paths.length > MAX_EDITED_BRANCHES) return null;
    return [...new Set(paths)].filter((p) => !paths.some((top) => top !== p && isUnder(p, top)));
  }

  return function marksOf(tree, mode, hasPicture) {
    if (!tree?.root) return [];
    const files = catalog.store.getState().entries;
    const pass = { tree, mode, hasPicture, files, windowSize: reader.windowSize() };
    const branches = editedBranches(pass) ?? ['.'];
    if (branches.length === 0) return Object.assign(last, pass).marks;

    const marks = (last?.marks ?? []).filter((m) => !branches.some((top) => isUnder(m.path, top)));
    const tops = branches.map((path) => tree.nodeAt(path)).filter((top) => top && isShown(top));
    tops.forEach((top) => collect(top, pass, marks));
    const paths = new Set(marks.map(({ resource }) => resource?.path));
    const others = [...paths].filter((path) => path && path !== tree.path);
    last = { ...pass, marks, sources: others.map((path) => [path, documents.get(path)]) };
    return marks;
  };
}
