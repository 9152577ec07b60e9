// The handles of a chain (see point-chains.js): a dot moves its point, and a plus pulls out a new one.
import { describeNumbers } from './drag-amounts.js';
import { tidy } from './matrices.js';
import {
  add,
  along,
  boxAround,
  distance,
  midpoint,
  sizeOf,
  snapTo,
  subtract,
  transformPoint,
  unit,
} from './points.js';
import { invert } from './transforms.js';

const MAX_POINTS = 200;
/** In screen points: the room that keeps two handles apart for a finger. */
const ROOM = 40;
const MERGE_GAP = 8;
/** How far the middle of a cubic curve follows its two control arms. */
const ARM_SHARE = 3 / 8;

const positionOf = (item) => item.slice(-2);
const onScreen = (chain, view, local) => view.toScreen(transformPoint(chain.toWorld, local));
const placesOf = (chain, view) =>
  chain.items.map((item) => onScreen(chain, view, positionOf(item)));
const isRing = ({ isClosed, items }) => isClosed && items.length > 2;
const handle = (look, index, at) => ({ id: `${look} ${index}`, action: 'point', look, index, at });

function middleOf(a, b) {
  const straight = midpoint(positionOf(a), positionOf(b));
  return a.length === 2 ? straight : along(straight, add(a.slice(2, 4), b), ARM_SHARE);
}

/** None where the points are too many or too close for a finger. */
export function pointHandles(chain, view) {
  const { items } = chain;
  if (items.length === 0)
    return [handle('plus', 0, add(onScreen(chain, view, [0, 0]), [ROOM, ROOM]))];
  if (items.length > MAX_POINTS || !items.flat().every(Number.isFinite)) return [];
  const places = placesOf(chain, view);
  const box = boxAround(places);
  if (!box || (items.length > 1 && Math.max(...sizeOf(box)) < ROOM / 2)) return [];

  const dots = places.map((at, index) => handle('dot', index, at));
  const pluses = places.flatMap((at, index) => {
    const next = (index + 1) % items.length;
    if (next === 0 && !isRing(chain)) {
      const behind = places[index - 1] ?? at;
      const heading = distance(at, behind) ? unit(subtract(at, behind)) : [1, 0];
      return handle('plus', index + 1, along(at, heading, ROOM));
    }
    if (distance(at, places[next]) < 2 * ROOM) return [];
    return handle('plus', index + 1, onScreen(chain, view, middleOf(items[index], items[next])));
  });
  return chain.isFixed ? dots : [...dots, ...pluses];
}

/** One undo step. A point that is brought onto its neighbour is removed. */
export function startPointDrag(
  { documents },
  { subjects: [{ chain }], handle: held, from, view, step },
) {
  const { items, toWorld } = chain;
  const { index, at } = held;
  const isNew = held.look === 'plus';
  const [before, after] = [items.slice(0, index), items.slice(isNew ? index : index + 1)];
  const arms = isNew ? [] : items[index].slice(0, -2);

  const others = [...after, ...before];
  const canRemove = !chain.isFixed && others.length >= (chain.isClosed ? 3 : 2);
  const neighbours = (isRing(chain) ? [others[0], others.at(-1)] : [after[0], before.at(-1)])
    .filter(Boolean)
    .map((item) => onScreen(chain, view, positionOf(item)))
    .filter((place) => distance(place, at) > 2 * MERGE_GAP);
  const gesture = documents.startGesture('Edit Points');

  function move(finger) {
    const place = add(at, subtract(finger, from));
    if (canRemove && neighbours.some((other) => distance(other, place) <= MERGE_GAP)) {
      chain.write([...before, ...after]);
      return 'Point removed';
    }
    const world = view.toWorld(place).map((n) => snapTo(n, step || 1));
    const position = transformPoint(invert(toWorld), world).map(tidy);
    chain.write([...before, [...arms, ...position], ...after]);
    return describeNumbers(position);
  }
  return { move, end: gesture.finish, cancel: gesture.cancel };
}
