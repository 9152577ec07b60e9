// The fields of a node or resource, in the order shown. A field is a property with its place:
// `label`, a `title` that stands without its group, `section`, and `groups`, each
// `{ name, key?, note?, startsOpen?, item? }`.
import { HINT, USAGE } from '../../classes/description.js';
import { oncePer } from '../../once-per.js';
import { makeButton, makeField, resourceField } from '../field.js';
import { SHADER_PREFIX } from '../shader-uniforms.js';
import { itemAt, listsOf } from '../stored-as/lists.js';
import { ruleFor } from '../stored-as/rules.js';
import { labelOf } from '../values/words.js';
import { listFields } from './list-fields.js';
import { withObjectHints } from './object-hints.js';
import { withPlacementFirst } from './placement.js';
import { surfaceFields } from './surface-fields.js';

export const METADATA = 'metadata/';
const THEME = 'theme_override_';
const MANY_OTHERS = 200;
const OPEN_GROUPS = new Set(['Albedo', 'Shader Parameters', 'Process Material']);

// Godot sets these through panels and lists of its own.
const ALSO_SHOWN = new Set(['autoplay', '_spawnable_scenes']);
// Internal data, and switches of Godot's own editor.
const NEVER_SHOWN = /^(_|editor_settings\/|fetch_bones$)/;

const groupNamed = (name) => ({ name, startsOpen: OPEN_GROUPS.has(name) });

/** A group's prefix leaves the label, and each slash in a name makes one more group. */
const place = oncePer((property) => {
  const { name, group, subgroup, category, owner } = property;
  const isTheme = name.startsWith(THEME);
  const headings = isTheme
    ? [{ name: 'Theme Overrides', prefix: THEME }]
    : [group, subgroup].filter(Boolean);
  const prefix = headings.at(-1)?.prefix ?? '';
  const short = name.startsWith(prefix) && name !== prefix ? name.slice(prefix.length) : name;
  const words = short.split('/').map(labelOf);
  const label = words.at(-1) || 'Default';
  const groups = [...headings.map((heading) => heading.name), ...words.slice(0, -1)].map(
    groupNamed,
  );
  const title = isTheme ? label : labelOf(name.replaceAll('/', '_'));
  return { ...property, label, title, groups, section: category ?? owner };
});

function isOffered(subject, { name, usage, isDynamic }) {
  if (!(usage & USAGE.editor)) return ALSO_SHOWN.has(name);
  if (NEVER_SHOWN.test(name) || usage & USAGE.array || itemAt(subject, name)) return false;
  // The rest, such as `playing`, act on a live object and leave nothing in a file.
  return Boolean(
    usage & USAGE.storage || (isDynamic && name.includes('/')) || ruleFor(subject, name),
  );
}

function withConditions(subject, field) {
  const holds = (way) =>
    Object.keys(way).every((key) => way[key].includes(subject.raw(key)?.value));
  return !field.shownWhen || field.shownWhen.some(holds) ? field : { ...field, isHidden: true };
}

const uniformField = (uniform) => ({
  ...uniform,
  label: labelOf(uniform.name.slice(SHADER_PREFIX.length)),
  section: 'ShaderMaterial',
  groups: ['Shader Parameters', ...uniform.shaderGroups.map(labelOf)].map(groupNamed),
});

function classFields(subject, start) {
  const themed = subject.is('Window') ? 'Window' : 'Control';
  const fields = listsOf(subject)
    .filter((list) => !list.hasOwnKeys)
    .flatMap((list) => listFields(subject, list, list.owner, start));
  for (const property of subject.workspace.classes.propertiesOf(subject.type)) {
    const list = property.item && listsOf(subject).find(({ name }) => name === property.name);
    if (list?.hasOwnKeys) fields.push(...listFields(subject, list, list.owner));
    if (!isOffered(subject, property)) continue;
    const field = withObjectHints(subject, withConditions(subject, place(property)));
    fields.push(field.name.startsWith(THEME) ? { ...field, section: themed } : field);
  }
  if (subject.is('MeshInstance3D')) fields.push(...surfaceFields(subject));
  return [...fields, ...subject.uniforms.map(uniformField)];
}

/** What files store that nothing declares: a skeleton's bones, an extension's, a removed export. */
function otherFields(subject, fields) {
  const shown = new Set(fields.map(({ name }) => name));
  const isOther = (key) =>
    !shown.has(key) &&
    key !== 'script' &&
    !key.startsWith(METADATA) &&
    !NEVER_SHOWN.test(key) &&
    !subject.declared(key);
  const keys = subject.keys().filter(isOther);
  if (keys.length > MANY_OTHERS) {
    const bulk = makeField('', 'Nil', {
      section: 'Other',
      groups: [groupNamed('Stored Data')],
      isExtra: true,
    });
    return keys.map((name) => ({ ...bulk, name, label: name }));
  }
  const ownerOf = (key) => (key.includes('/') ? subject.type : 'Other');
  return keys.map((key) => place(makeField(key, 'Nil', { owner: ownerOf(key), isExtra: true })));
}

export function objectFields(subject, start) {
  if (subject.fields) {
    return [...subject.fields, ...subject.lists.flatMap((list) => listFields(subject, list))];
  }
  const exports = [...(subject.script?.properties.values() ?? [])]
    .filter(({ usage, hint }) => usage & USAGE.editor && hint !== HINT.toolButton)
    .filter((property) => subject.declared(property.name) === property)
    .map(place);
  const fields = withPlacementFirst([...exports, ...classFields(subject, start)]);
  const last = { section: 'Script and Metadata', groups: [] };
  const metadata = subject
    .keys()
    .filter((key) => key.startsWith(METADATA) && key[METADATA.length] !== '_')
    .map((key) =>
      makeField(key, 'Nil', { ...last, isExtra: true, label: key.slice(METADATA.length) }),
    );
  return [
    ...fields,
    ...otherFields(subject, fields),
    resourceField('script', 'Script', { ...last, label: 'Script' }),
    ...metadata,
    makeButton('add-metadata', 'Add Metadata', last),
  ];
}
