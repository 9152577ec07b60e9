import { replaceSection } from '../formats/document.js';
import { setProp } from '../formats/section.js';
import { sameVariant } from '../formats/variant.js';
import { DRAGS_2D } from './drags-2d.js';
import { DRAGS_3D } from './drags-3d.js';
import { startPointDrag } from './point-handles.js';
import { changesFor } from './transforms.js';

const LABELS = { move: 'Move', rotate: 'Rotate', scale: 'Scale', size: 'Resize' };

/**
 * Starts a drag of `handle` on the subjects, as one undo step. Each move works from the values at
 * the start, and gives a few words on where the drag stands.
 */
export function startNodeDrag(workspace, reader, start) {
  const { classes, documents, properties, scenes } = workspace;
  const { subjects, handle, view } = start;
  if (handle.action === 'point') return startPointDrag(workspace, start);
  const dragTo = (view.mode === '2d' ? DRAGS_2D : DRAGS_3D)[handle.action](start);
  const label = LABELS[handle.action];
  const gesture = documents.startGesture(label);

  // A value that is back where it began is set too, since an earlier move may have changed it.
  function valuesOf(numbers, valueOf) {
    const changed = changesFor(null, numbers, (_, key) => valueOf(key));
    const find = (key) => changed.find((change) => change.key === key);
    return Object.keys(numbers).map((key) => find(key) ?? { key, value: valueOf(key) });
  }

  function setShape({ path, section, type, valueOf }, numbers) {
    const withValue = (next, { key, value }) =>
      setProp(next, key, sameVariant(value, classes.defaultOf(type, key)) ? undefined : value);
    const edited = valuesOf(numbers, valueOf).reduce(withValue, section);
    documents.commit({ label, changes: { [path]: replaceSection(documents.get(path), edited) } });
  }

  function setNodes(numbers) {
    const edits = subjects.flatMap(({ node: first }, i) => {
      const node = scenes.tree(first.tree.path)?.node(first.id);
      const values = valuesOf(numbers[i], (key) => reader.valueOf(first, key));
      const isNew = ({ key, value }) => node && !sameVariant(value, reader.valueOf(node, key));
      return values.filter(isNew).map((change) => ({ node, ...change }));
    });
    if (edits.length > 0) properties.set(edits, { label });
  }

  return {
    move(point) {
      const { numbers, shape, readout } = dragTo(point);
      if (!numbers.flatMap(Object.values).flat().every(Number.isFinite)) return null;
      if (shape) setShape(shape, numbers[0]);
      else setNodes(numbers);
      return readout;
    },
    end: gesture.finish,
    cancel: gesture.cancel,
  };
}
