// The points of a 2D path, line or polygon. A chain is `{ items, toWorld, isClosed, isFixed, write }`.
// An item is a point's stored numbers, which end with its position. A fixed chain keeps its count.
import { mat2d } from 'gl-matrix';
import { replaceSection } from '../formats/document.js';
import { setProp } from '../formats/section.js';
import { variant } from '../formats/variant.js';
import { entryOf, withEntries } from '../inspector/values/dictionaries.js';
import { editableResourceOf } from './node-figures.js';
import { pointsOf } from './outlines.js';

const POINTS = 'PackedVector2Array';
const KEYS = new Map([
  ['Line2D', 'points'],
  ['Polygon2D', 'polygon'],
  ['CollisionPolygon2D', 'polygon'],
]);
// A Polygon2D's lists that go by a point's index.
const INDEXED = ['uv', 'vertex_colors', 'polygons', 'bones'];

function curveChain(workspace, { node, global }) {
  const { documents } = workspace;
  const curve = editableResourceOf(workspace, node, 'curve');
  if (curve?.type !== 'Curve2D') return null;
  const { path, section, valueOf } = curve;
  const stored = entryOf(valueOf('_data'), 'points');
  return {
    items: pointsOf(stored?.type === POINTS ? stored.value : [], 6),
    toWorld: global,
    write(items) {
      const numbers = items.flatMap((item) => [0, 0, 0, 0, ...item].slice(-6));
      const data = withEntries(valueOf('_data'), { points: variant(POINTS, numbers) });
      const next = setProp(
        setProp(section, '_data', data),
        'point_count',
        variant('int', items.length),
      );
      documents.commit({ changes: { [path]: replaceSection(documents.get(path), next) } });
    },
  };
}

/** Null for a subject that has no points of its own to edit. */
export function chainOf(workspace, subject) {
  const { node, global, read } = subject;
  if (node.type === 'Path2D') return curveChain(workspace, subject);
  const key = KEYS.get(node.type);
  if (!key) return null;
  return {
    items: pointsOf(read(key), 2),
    toWorld: node.type === 'Polygon2D' ? mat2d.translate([], global, read('offset')) : global,
    isClosed: key === 'polygon' || read('closed'),
    isFixed: INDEXED.some((list) => node.stored(list)?.value.value?.length > 0),
    write: (items) =>
      workspace.properties.set([{ node, key, value: variant(POINTS, items.flat()) }]),
  };
}
