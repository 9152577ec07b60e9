import { SURFACE } from '../subject.js';

const PLACE = { section: 'MeshInstance3D', groups: [{ name: 'Surface Material Override' }] };

const slotsIn = (keys) =>
  Math.max(
    0,
    ...keys
      .filter((key) => key.startsWith(SURFACE))
      .map((key) => Number(key.slice(SURFACE.length)) + 1),
  );

/** Undefined for an imported or binary mesh that the engine has not described. */
function surfaceCount(subject) {
  const { type, value } = subject.value('mesh');
  // The outline of a model has no meshes, but stores an empty slot for each surface.
  if (type !== 'Resource') return 0;
  const mesh = subject.resourceIn('mesh');
  if (mesh) return mesh.stored('_surfaces')?.value?.length ?? 1;
  const [outline] = subject.workspace.properties.sources.outlineAt(value);
  return outline && slotsIn(Object.keys(outline.properties));
}

/** A MeshInstance3D's material slots. While their number is unknown, one more than is in use. */
export function surfaceFields(subject) {
  const used = slotsIn(subject.keys());
  const length = Math.max(used, surfaceCount(subject) ?? used + 1);
  return Array.from({ length }, (_, i) => ({
    ...subject.declared(SURFACE + i),
    ...PLACE,
    label: `Surface ${i}`,
  }));
}
