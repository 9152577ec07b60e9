// Godot lists where a node is after all that its class adds, which on a phone is screens down.
const GROUPS = new Map([
  ['Node2D', 'Transform'],
  ['Node3D', 'Transform'],
  ['Control', 'Layout'],
]);
const USUAL_FIRST = ['anchors_preset', 'position', 'size'];

const isPlacement = ({ section, groups }) =>
  GROUPS.has(section) && groups[0]?.name === GROUPS.get(section);

/** The fields with the Transform or Layout group at the top. It starts closed if it passed any. */
export function withPlacementFirst(fields) {
  const placing = fields.filter(isPlacement);
  if (placing.length === 0) return fields;
  const group = { name: placing[0].groups[0].name, startsOpen: placing[0] === fields[0] };
  const lifted = (field, inner) => ({ ...field, section: '', groups: [group, ...inner] });
  const usual = USUAL_FIRST.flatMap((name) => placing.filter((field) => field.name === name));
  const others = placing.filter((field) => !usual.includes(field));
  return [
    ...usual.map((field) => lifted(field, [])),
    ...others.map((field) => lifted(field, field.groups.slice(1))),
    ...fields.filter((field) => !isPlacement(field)),
  ];
}
