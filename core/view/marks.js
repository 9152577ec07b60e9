// What the overlay shows of a scene. A mark is `{ path, origin, role, lines, center, radius,
// isMarker, isForeign, label, resource }` in the world; `center` and `radius` enclose it.
import { placeholderLabel } from '../engine/stage/placeholders.js';
import { hasAncestorIn, pairUp, topsOf } from '../engine/stage/section-diff.js';
import { isTextResource } from '../files/kinds.js';
import { changedSections } from '../formats/document.js';
import { resourcesOf } from '../formats/resources.js';
import { ROOT_PATH, isUnder, sectionPath } from '../scene/node-paths.js';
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

  /** The node paths that a changed section bears on. */
  function pathsOf([before, after]) {
    const { tag, id, attrs } = after ?? before;
    if (tag === 'node') return [before, after].filter(Boolean).map(sectionPath);
    if (tag === 'editable') return attrs.path;
    if (tag === 'ext_resource') return before && after ? ROOT_PATH : [];
    return last.marks.filter((mark) => mark.resource?.section?.id === id).map(({ path }) => path);
  }

  /** The paths of the branches whose marks may differ from the last pass. */
  function editedBranches({ tree, conditions }) {
    const isAlike =
      last?.conditions === conditions &&
      [...tree.instances].every(
        ([id, now]) => now.tree === (last.tree.instances.get(id) ?? now).tree,
      ) &&
      last.sources.every(([path, document]) => documents.get(path) === document);
    if (!isAlike) return [ROOT_PATH];
    if (last.tree === tree) return [];
    return topsOf(
      new Set(pairUp(changedSections(last.tree.document, tree.document)).flatMap(pathsOf)),
    );
  }

  function missingFiles(tree) {
    const ids = [...resourcesOf(tree.document).ExtResource.keys()];
    return ids.filter((value) => !catalog.get(tree.resourcePath({ type: 'ExtResource', value })));
  }

  return function marksOf(tree, mode, hasPicture) {
    if (!tree?.root) return [];
    const windowSize = reader.windowSize();
    const files = catalog.store.getState();
    const isSettled = last?.tree === tree && last.files === files;
    const missing = isSettled ? last.missing : files.ready && missingFiles(tree).join();
    const conditions = [tree.path, mode, hasPicture, windowSize, missing || ''].join();
    const pass = {
      tree,
      mode,
      hasPicture,
      windowSize,
      files,
      missing,
      conditions,
      parents: new Map(),
    };
    const branches = editedBranches(pass);
    if (branches.length === 0) return Object.assign(last, pass).marks;

    const edited = new Set(branches);
    const isEdited = ({ path }) =>
      branches.length === 1
        ? isUnder(path, branches[0])
        : edited.has(path) || hasAncestorIn(edited, path);
    const marks = (last?.marks ?? []).filter((mark) => !isEdited(mark));
    const tops = branches.map((path) => tree.nodeAt(path)).filter((top) => top && isShown(top));
    tops.forEach((top) => collect(top, pass, marks));
    const paths = new Set(
      marks.filter(({ resource }) => resource).map(({ resource }) => resource.path),
    );
    paths.delete(tree.path);
    last = { ...pass, marks, sources: Array.from(paths, (path) => [path, documents.get(path)]) };
    return marks;
  };
}
