import { HINT } from '../../classes/description.js';
import { UserError } from '../../errors.js';
import { sameVariant, variant } from '../../formats/variant.js';
import { makeButton, makeDisplay, makeField, rangeHint } from '../field.js';
import { itemTypesOf, optionsOf } from '../hints.js';
import { itemOf, itemsOf, sizeOf, withItems, zeroOf } from '../values/convert.js';
import { freeName } from '../values/words.js';
import { pageOfItems } from './paging.js';
import { pictureOf } from './pictures.js';

const NEW_POINT_STEP = 32;
const WHOLE_RANGES = { PackedByteArray: '0,255,1', PackedInt32Array: '-2147483648,2147483647,1' };

const isDictionary = (value) => value.type === 'Dictionary';
const entriesOf = (value) => (isDictionary(value) ? value.value : itemsOf(value));

function refilled(value, entries) {
  return isDictionary(value) ? { ...value, value: entries } : withItems(value, entries);
}

function refuseTaken(key, pairs) {
  if (pairs.some(([other]) => sameVariant(other, key)))
    throw new UserError('That key is already used.');
}

function firstValue(type) {
  const [option] = type.hint === HINT.enum ? optionsOf(type) : [];
  return option ? variant(type.type, option.value) : zeroOf(type.type);
}

function newKey(type, pairs) {
  const taken = pairs.map(([key]) => key.value);
  const isFree = (value) => !taken.includes(value);
  const listed = type.hint === HINT.enum && optionsOf(type).map((option) => option.value);
  const numbers = Array.from({ length: taken.length + 1 }, (_, i) => i);
  if (listed || type.type === 'int' || type.type === 'float') {
    return variant(type.type, (listed || numbers).find(isFree) ?? taken[0]);
  }
  const isText = ['Nil', 'String', 'StringName'].includes(type.type);
  return isText
    ? variant(type.type.replace('Nil', 'String'), freeName('key', taken))
    : zeroOf(type.type);
}

/** A polygon's next point goes on from its last, turning so that the first few make a shape. */
function newPoint(points) {
  const [x, y] = points.at(-1)?.value ?? [0, NEW_POINT_STEP];
  const [dx, dy] = [
    [0, -1],
    [1, 0],
    [0, 1],
    [-1, 0],
  ][points.length % 4];
  const step = NEW_POINT_STEP / (1 + Math.floor(points.length / 4));
  return variant('Vector2', [x + Math.round(dx * step), y + Math.round(dy * step)]);
}

/** The items of an array or dictionary from `start` on. See object-page.js for what a page is. */
export function containerPage(parent, owner, start) {
  const wholes = parent.valuesOf(owner);
  const [whole] = wholes;
  const count = Math.min(...wholes.map(sizeOf));
  const types = itemTypesOf(owner, whole);
  const limits = WHOLE_RANGES[whole.type] && !types[0].hint && rangeHint(WHOLE_RANGES[whole.type]);
  const holdsPoints = whole.type === 'PackedVector2Array';
  const top = { groups: [], list: 'items' };

  const { indexes, pagers } = pageOfItems(count, start, top);
  const fields = [...(holdsPoints ? [makeDisplay('picture', 'Preview', top)] : []), ...pagers];
  for (const index of indexes) {
    const item = { list: 'items', index, count, canMove: true };
    const labels = isDictionary(whole) ? ['Key', 'Value'] : [holdsPoints ? 'Point' : 'Item'];
    labels.forEach((label, side) => {
      const place = {
        ...top,
        label: `${label} ${index}`,
        index,
        side,
        item: side ? undefined : item,
      };
      fields.push(
        makeField(`${label}_${index}`, types[side].type, { ...types[side], ...limits, ...place }),
      );
    });
  }
  fields.push(makeButton('add-item', holdsPoints ? 'Add Point' : 'Add Item', top));

  const read = (value, { index, side }) =>
    isDictionary(value) ? value.value[index][side] : itemOf(value, index);

  function create(entries) {
    if (!isDictionary(whole)) return holdsPoints ? newPoint(entries) : firstValue(types[0]);
    const key = newKey(types[0], entries);
    refuseTaken(key, entries);
    return [key, firstValue(types[1])];
  }

  return {
    id: `${parent.id}/${owner.name}`,
    title: owner.label,
    className: whole.type,
    path: parent.path,
    subjects: parent.subjects,
    fields,
    valuesOf: (field) => wholes.map((value) => read(value, field)),
    isUnset: () => false,
    isChanged: () => false,

    edits: (field, change) =>
      parent.edits(owner, (old, subject) => {
        const next = change(read(old, field), subject);
        const entries = [...entriesOf(old)];
        const [entry] = entries.splice(field.index, 1);
        if (isDictionary(old) && field.side === 0) refuseTaken(next, entries);
        const pair = () => entry.map((part, side) => (side === field.side ? next : part));
        entries.splice(field.index, 0, isDictionary(old) ? pair() : next);
        return refilled(old, entries);
      }),

    itemEdits: (_, change) =>
      parent.edits(owner, (old) =>
        refilled(
          old,
          change(entriesOf(old), () => create(entriesOf(old))),
        ),
      ),

    pictureOf: () =>
      pictureOf(
        owner.name.includes('polygon') ? 'polygon' : 'points',
        itemsOf(whole).map((point) => ({ '/position': point })),
      ),
  };
}
