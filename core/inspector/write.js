import { UserError } from '../errors.js';
import { replaceSection } from '../formats/document.js';
import { settleResources } from '../formats/resources.js';
import { setAttrs, setProp } from '../formats/section.js';
import { variant, visitVariant } from '../formats/variant.js';
import { editNodeSection } from '../scene/node-sections.js';
import { storeSetting } from './config/config-subject.js';
import { holdsNodes } from './hints.js';
import { withReferences } from './links.js';
import { ruleFor } from './stored-as/rules.js';
import { resourceSubject } from './subject.js';
import { sameValue, untyped } from './values/convert.js';

const ranksByClass = new WeakMap();

/** The order in which Godot writes keys, and so applies them: a base class's come first. */
function rankOf(subject, key) {
  const { classes } = subject.workspace;
  const properties = classes.propertiesOf(subject.type);
  if (!ranksByClass.has(properties)) {
    const lineage = classes.lineageOf(subject.type);
    const depthOf = ({ name, owner }) =>
      lineage.indexOf(
        name.startsWith('theme_override_') && subject.is('Control') ? 'Control' : owner,
      );
    const rank = (property, i) => [property.name, i - depthOf(property) * properties.length];
    ranksByClass.set(properties, new Map(properties.map(rank)));
  }
  const last = properties.length;
  if (key === 'script') return last + 1;
  if (key.startsWith('metadata/')) return last + 3;
  return ranksByClass.get(properties).get(key) ?? (key.includes('/') ? last : last + 2);
}

function withProp(subject, section, key, value) {
  const rank = rankOf(subject, key);
  const before = section.props.find((prop) => rankOf(subject, prop.key) > rank)?.key;
  return setProp(section, key, value, { before });
}

/** A node's header lists the properties whose paths the engine is to turn into nodes. */
function withNodePath(section, key, isListed) {
  const keys = section.attrs.node_paths?.value ?? [];
  if (keys.includes(key) === isListed) return section;
  const next = isListed ? [...keys, key] : keys.filter((other) => other !== key);
  const listed = next.length > 0 ? variant('PackedStringArray', next) : undefined;
  return setAttrs(section, { node_paths: listed });
}

/** The engine cannot load a resource that holds itself, or a file that refers to itself. */
function refuseCircle(subject, value, seen = new Set()) {
  visitVariant(value, (part) => {
    if (part.type !== 'Resource' || seen.has(part.value)) return;
    seen.add(part.value);
    const inner = subject.node ? undefined : resourceSubject(subject.workspace, part.value);
    if (part.value === subject.path || inner?.id === subject.id) {
      throw new UserError('A scene or resource cannot contain itself.');
    }
    inner?.keys().forEach((key) => refuseCircle(subject, inner.stored(key), seen));
  });
}

function store(start, subject, key, wanted) {
  const property = subject.declared(key);
  const isDefault = !wanted || (!property?.keepsDefault && sameValue(wanted, subject.base(key)));
  if (start.format === 'config') return storeSetting(start, key, isDefault ? undefined : wanted);

  const isNode = Boolean(property && holdsNodes(property));
  const { document, value } = isDefault
    ? { document: start }
    : withReferences(subject.workspace, subject.path, start, isNode ? untyped(wanted) : wanted);
  if (!subject.node) {
    const section = document.sections.find(({ id }) => id === subject.section.id);
    return replaceSection(document, withProp(subject, section, key, value));
  }
  return editNodeSection(document, subject.node, (section) => {
    const next = withProp(subject, section, key, value);
    return property || isDefault ? withNodePath(next, key, isNode && !isDefault) : next;
  });
}

/**
 * The next documents, by path, after `[{ subject, key, value }]`. No value means Revert. A value
 * that the file need not state is left out of it.
 */
export function changesOf(edits) {
  const changes = {};
  const originals = new Map();
  const written = new Map();
  for (const { subject, key, value } of edits) {
    const { id, path } = subject;
    if (!written.has(id)) written.set(id, new Map());
    const get = (other) => written.get(id).get(other) ?? subject.raw(other);
    const rule = ruleFor(subject, key);
    const wanted = value ?? subject.defaultValue(key);
    if (value) refuseCircle(subject, value);

    const keys = rule && wanted ? rule.write(get, wanted, subject) : { [key]: value };
    for (const [storedKey, stored] of Object.entries(keys)) {
      // A rule restates keys that it does not change, and their lines must stay as they are.
      if (rule && storedKey !== key && stored && sameValue(stored, get(storedKey))) continue;
      written.get(id).set(storedKey, stored ?? subject.base(storedKey));
      originals.set(path, subject.document);
      changes[path] = store(changes[path] ?? subject.document, subject, storedKey, stored);
    }
  }
  for (const [path, before] of originals) {
    if (before.format === 'resource') changes[path] = settleResources(before, changes[path]);
  }
  return changes;
}
