import { makeButton, makeDisplay } from '../field.js';
import { itemsIn } from '../stored-as/lists.js';
import { formatNumber } from '../values/numbers.js';
import { labelOf } from '../values/words.js';
import { pageOfItems } from './paging.js';

const FEW_ITEMS = 4;

const nameOf = (field) => labelOf(field.name.replaceAll('/', '_'));

/** The rows of a list of items: its picture, a group for each item, and a button to add one. */
export function listFields(subject, list, section, start) {
  const items = itemsIn(subject, list);
  // A resource that is little more than its list shows it at the top level.
  const outer = list.hasOwnKeys || !list.owner ? [{ name: list.label }] : [];
  const here = { section, groups: outer, list: list.name };
  // Points come by the hundred. Items with names stay on one page, where a search finds them.
  const { indexes, pagers = [] } = list.picture
    ? pageOfItems(items.length, start, here)
    : { indexes: [...items.keys()] };
  const rows = indexes.flatMap((index) => {
    const title = list.titleOf?.(items[index]) ?? `${list.noun} ${index}`;
    const place = list.isFixed
      ? undefined
      : { list: list.name, index, count: items.length, canMove: !list.placeOf };
    const startsOpen = items.length <= FEW_ITEMS;
    const note =
      list.picture && items[index]['/position']?.value.map((part) => formatNumber(part)).join(', ');
    const groups = [
      ...outer,
      { name: title, key: list.prefix + index, item: place, startsOpen, note },
    ];
    return list.fields.map((field) => ({
      ...field,
      name: list.prefix + index + field.name,
      section,
      ...(field.name
        ? { label: nameOf(field), title: `${title} ${nameOf(field)}`, groups }
        : { label: title, groups: outer, item: place }),
    }));
  });
  const add = makeButton('add-item', `Add ${list.noun}`, { ...here, asks: list.asks });
  const pictures = list.picture ? [makeDisplay('picture', 'Preview', here)] : [];
  return [...pictures, ...pagers, ...rows, add];
}
