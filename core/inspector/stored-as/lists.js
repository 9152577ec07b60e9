// Indexed items, such as an ItemList's entries or a curve's points. The inspector names their
// properties `<prefix><index><suffix>`, however they are stored. A list is
//   { name, label, noun, prefix, owner, fields, read(get, subject), write(items, get, subject),
//     create(items), titleOf?(item), placeOf?(item) for one kept in order, fewest?, most?, picture? }
// where `fields` are named by suffix, and an item is an object from suffix to Variant.
import { USAGE } from '../../classes/description.js';
import { UserError } from '../../errors.js';
import { parseVariant } from '../../formats/parse-variant.js';
import { NIL, variant } from '../../formats/variant.js';
import { rangeOf } from '../hints.js';
import { PACKED_LISTS } from './packed-lists.js';

const MOST_ITEMS = 10000;

/** `[index, suffix]` of a key that belongs to an item. */
function splitKey(key, prefix) {
  const match = key.startsWith(prefix) && /^(\d+)(\/.*)?$/.exec(key.slice(prefix.length));
  return match ? [Number(match[1]), match[2] ?? ''] : null;
}

/** A list that the engine describes: a count, and each item's properties under keys of their own. */
function countedList(count) {
  const [label, prefix] = count.className.split(',');
  const fields = count.item.map((field) => ({
    ...field,
    initial: field.defaultText ? parseVariant(field.defaultText) : NIL,
    keepsDefault: Boolean(field.usage & USAGE.storeIfNull),
  }));
  const size = (get) => Math.min(Number(get(count.name)?.value) || 0, MOST_ITEMS);
  const keysOf = (subject) => subject.keys().filter((key) => splitKey(key, prefix));
  return {
    name: count.name,
    label,
    noun: label.replace(/s$/, ''),
    prefix,
    owner: count.owner,
    most: Math.min(rangeOf(count).high, MOST_ITEMS),
    hasOwnKeys: true,
    fields,

    read(get, subject) {
      const items = Array.from({ length: size(get) }, () => ({}));
      for (const key of keysOf(subject)) {
        const [index, suffix] = splitKey(key, prefix);
        if (items[index]) items[index][suffix] = get(key);
      }
      return items;
    },

    write(items, _, subject) {
      const changes = { [count.name]: variant('int', items.length) };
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
      if (!fields.some(({ name }) => name === '/id')) return {};
      const ids = items.map((item, index) => item['/id']?.value ?? index);
      return { '/id': variant('int', Math.max(-1, ...ids) + 1) };
    },
  };
}

const listsByClass = new WeakMap();

export function listsOf(subject) {
  if (subject.lists) return subject.lists;
  const properties = subject.workspace.classes.propertiesOf(subject.type);
  if (!listsByClass.has(properties)) {
    const counts = properties.filter((property) => property.item);
    const packed = PACKED_LISTS.get(subject.type);
    listsByClass.set(properties, packed ? [packed] : counts.map(countedList));
  }
  return listsByClass.get(properties);
}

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
    subject.knownItems.set(
      list,
      list.read((key) => subject.raw(key), subject),
    );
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
