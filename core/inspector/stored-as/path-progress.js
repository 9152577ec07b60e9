import { UserError } from '../../errors.js';
import { variant } from '../../formats/variant.js';
import { itemsIn, listsOf } from './lists.js';

const STEPS = 32;

function segmentLength(from, to) {
  const [a, d] = [from['/position'].value, to['/position'].value];
  const b = a.map((part, i) => part + from['/out'].value[i]);
  const c = d.map((part, i) => part + to['/in'].value[i]);
  const at = (t, u = 1 - t) =>
    a.map((_, i) => u * u * u * a[i] + 3 * u * t * (u * b[i] + t * c[i]) + t * t * t * d[i]);
  let length = 0;
  for (let step = 0; step < STEPS; step++) {
    const [start, end] = [at(step / STEPS), at((step + 1) / STEPS)];
    length += Math.hypot(...end.map((part, i) => part - start[i]));
  }
  return length;
}

/** The length of the curve of a path follower's parent; 0 where there is none. */
function pathLength(subject) {
  const curve = subject.parent?.resourceIn('curve');
  if (!curve?.is('Curve2D') && !curve?.is('Curve3D')) return 0;
  const open = itemsIn(curve, listsOf(curve)[0]);
  const points = curve.value('closed')?.value ? [...open, ...open.slice(0, 1)] : open;
  return points.slice(1).reduce((sum, point, i) => sum + segmentLength(points[i], point), 0);
}

const rounded = (number) => variant('float', Number(number.toPrecision(6)));

export const PATH_FOLLOW_RULES = {
  progress_ratio: {
    read: (get, subject) => rounded(get('progress').value / (pathLength(subject) || Infinity)),
    write(_, { value }, subject) {
      const length = pathLength(subject);
      if (value && !length)
        throw new UserError('Its parent must be a path with two points or more.');
      return { progress: rounded(value * length) };
    },
  },
};
