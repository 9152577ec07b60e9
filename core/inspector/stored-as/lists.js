// Indexed items, such as an ItemList's entries or a curve's points. The inspector names their
// properties `<prefix><index><suffix>`, however they are stored. A list is
//   { name, label, noun, prefix, owner, fields, read(get, subject), write(items, get, subject),
//     create(items), titleOf?(item), placeOf?(item) for one kept in order, fewest?, most?, picture? }
// where `fields` are named by suffix, and an item is an object from suffix to Variant.
import { USAGE } from '../../classes/description.js';
import { UserError } from '../../errors.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { NIL, variant } from '../../formats/variant.js';
import { oncePer } from '../../once-per.js';
import { rangeOf } from '../hints.js';
import { fitted, zeroOf } from '../values/convert.js';
import { labelOf } from '../values/words.js';
import { PACKED_LISTS } from './packed-lists.js';

const MOST_ITEMS = 10000;

/** `[index, suffix]` of a key that belongs to an item. */
function splitKey(key, prefix) {
  const match = key.startsWith(prefix) && /^(\d+)(\/.*)?$/.exec(key.slice(prefix.length));
  return match ? [Number(match[1]), match[2] ?? ''] : null;
}

/**
 * A list that the engine describes, with each item's properties under keys of their own. Most store
 * a count too. A TileSet's layers do not: one exists while it has a key, and tiles name it by its
 * index, so they stay in their places.
 */
function keyedList(property, properties) {
  const isCount = property.type === 'int';
  const [label, prefix] = isCount
    ? property.className.split(',')
    : [labelOf(property.name), property.className];
  const count = isCount
    ? property
    : properties.find(({ name }) => name === `${property.name}_count`);
  const fields = property.item
    .filter(({ usage, type }) => !(usage & USAGE.readOnly) && type !== 'Nil')
    .map((field) => ({
      ...field,
      initial: field.defaultText ? parseVariant(field.defaultText) : NIL,
      keepsDefault: !count || Boolean(field.usage & USAGE.storeIfNull),
    }));
  const keysOf = (subject) => subject.keys().filter((key) => splitKey(key, prefix));
  function size(get, subject) {
    const sizes = count
      ? [Number(get(count.name)?.value) || 0]
      : keysOf(subject).map((key) => splitKey(key, prefix)[0] + 1);
    return Math.min(Math.max(0, ...sizes), MOST_ITEMS);
  }
  return {
    name: property.name,
    label,
    noun: label.replace(/s$/, ''),
    prefix,
    owner: property.owner,
    most: Math.min(rangeOf(property).high, MOST_ITEMS),
    hasOwnKeys: true,
    isFixed: !count,
    fields,

    read(get, subject) {
      const items = Array.from({ length: size(get, subject) }, () => ({}));
      for (const key of keysOf(subject)) {
        const [index, suffix] = splitKey(key, prefix);
        if (items[index]) items[index][suffix] = get(key);
      }
      return items;
    },

    write(items, _, subject) {
      const changes = count ? { [count.name]: variant('int', items.length) } : {};
      for (const key of keysOf(subject)) {
        // An instanced scene's value would show through, so it is covered with the default.
        const isCovered = splitKey(key, prefix)[0] < items.length && subject.inherited(key);
        changes[key] = isCovered ? subject.initial(key) : undefined;
      }
      items.forEach((item, index) => {
        for (const suffix in item) changes[prefix + index + suffix] = item[suffix];
      });
      return changes;
    },

    create(items) {
      if (!count) return { [fields[0].name]: fields[0].initial };
      if (!fields.some(({ name }) => name === '/id')) return {};
      const ids = items.map((item, index) => item['/id']?.value ?? index);
      return { '/id': variant('int', Math.max(-1, ...ids) + 1) };
    },
  };
}

const listsOfClass = oncePer((properties, type) =>
  PACKED_LISTS.has(type)
    ? [PACKED_LISTS.get(type)]
    : properties
        .filter(({ item, shownWhen }) => item && shownWhen?.length !== 0)
        .map((list) => keyedList(list, properties)),
);

export const listsOf = ({ lists, type, workspace }) =>
  lists ?? listsOfClass(workspace.classes.propertiesOf(type), type);

/** `{ list, index, field }` for the key of an item's property. The field may be unknown. */
export function itemAt(subject, key) {
  for (const list of listsOf(subject)) {
    const [index, suffix] = splitKey(key, list.prefix) ?? [];
    if (index >= 0) return { list, index, field: list.fields.find(({ name }) => name === suffix) };
  }
  return undefined;
}

/** The subject's items. They are read once, since each of their rows asks. */
export function itemsIn(subject, list) {
  subject.knownItems ??= new Map();
  if (!subject.knownItems.has(list)) {
    const items = list.read((key) => subject.raw(key), subject);
    // A damaged file may hold anything inside a value.
    for (const { name, type } of list.hasOwnKeys ? [] : list.fields) {
      for (const item of items)
        if (item[name]?.type !== type) item[name] = fitted(item[name], zeroOf(type));
    }
    subject.knownItems.set(list, items);
  }
  return subject.knownItems.get(list);
}

/** The keys to store so that the subject has these items. */
export function storeItems(subject, list, items) {
  const { fewest = 0, most = Infinity, noun } = list;
  const isGrowing = items.length > itemsIn(subject, list).length;
  if (isGrowing && items.length > most) throw new UserError(`There is room for only ${most}.`);
  if (items.length < fewest) throw new UserError(`The last ${noun.toLowerCase()} has to stay.`);
  return list.write(items, (key) => subject.raw(key), subject);
}

export function listRuleFor(subject, key) {
  const { list, index, field } = itemAt(subject, key) ?? {};
  if (!field || list.hasOwnKeys) return undefined;
  return {
    read: () => itemsIn(subject, list)[index]?.[field.name],
    readDefault: () => field.initial,
    write(_, value) {
      const edit = (item, i) => (i === index ? { ...item, [field.name]: value } : item);
      return storeItems(subject, list, itemsIn(subject, list).map(edit));
    },
  };
}
