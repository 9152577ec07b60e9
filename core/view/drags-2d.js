// Each drag starts from `{ subjects, handle, from, view, step }` and gives a function from the
// finger's place to `{ numbers, readout }`: for each subject, its new values by property.
// `step` is the grid's, or 0 without snapping.
import { describeAngle, describeNumbers, dragScale, snapAngle, trackTurn } from './drag-amounts.js';
import { compose2D, originOf } from './matrices.js';
import { add, sizeOf, snapTo, subtract, transformVector } from './points.js';
import { SIDES, invert } from './transforms.js';

const offsetsMoved = (subject, by) =>
  Object.fromEntries(
    SIDES.map((side, i) => [`offset_${side}`, subject.read(`offset_${side}`) + by[i]]),
  );

function move({ subjects, handle, from, view, step }) {
  const origin = originOf(subjects[0].global);
  return (point) => {
    const by = subtract(view.toWorld(point), view.toWorld(from)).map((n, axis) =>
      axis === (handle.axis ?? axis) ? snapTo(origin[axis] + n, step || 1) - origin[axis] : 0,
    );
    const numbers = subjects.map((subject) => {
      const local = transformVector(invert(subject.parent), by);
      return subject.placement === 'control'
        ? offsetsMoved(subject, [...local, ...local])
        : { position: add(subject.read('position'), local) };
    });
    return { numbers, readout: describeNumbers(numbers[0].position ?? add(origin, by)) };
  };
}

function rotate({ subjects, from, view, step }) {
  const turnTo = trackTurn(view.toScreen(subjects[0].pivot), from);
  return (point) => {
    const turn = turnTo(point);
    const numbers = subjects.map(({ read, parent: [xx, xy, yx, yy] }) => ({
      rotation: snapAngle(read('rotation') + turn * Math.sign(xx * yy - xy * yx), step),
    }));
    return { numbers, readout: describeAngle(numbers[0].rotation) };
  };
}

function scale({ subjects, handle, from, step }) {
  return (point) => {
    const numbers = subjects.map(({ read }) => ({
      scale: dragScale(read('scale'), handle, from, point, step),
    }));
    return { numbers, readout: `× ${describeNumbers(numbers[0].scale)}` };
  };
}

/** The side opposite the handle stays where it is, also on a turned or scaled Control. */
function resizeControl(subject, side, size) {
  const { read, sizing } = subject;
  const grown = subtract(size, sizeOf(sizing.box));
  const turned = compose2D({ rotation: read('rotation'), scale: read('scale') });
  const pulled = grown.map((n, axis) => (side[axis] < 0 ? -n : 0));
  const shift = transformVector(turned, pulled);
  const slack = sizing.slack.map((n, i) => (side[i % 2] ? n : 0));
  return offsetsMoved(subject, add([...shift, ...add(shift, grown)], slack));
}

/** A shape grows about its middle, so that its node stays where it is. */
const SHAPE_SIZES = {
  RectangleShape2D: (size) => ({ size }),
  CircleShape2D: (size, side) => ({ radius: size[side[0] ? 0 : 1] / 2 }),
  CapsuleShape2D: ([width, height], side) => ({
    radius: (side[0] ? width : Math.min(width, height)) / 2,
    height: side[0] ? Math.max(width, height) : height,
  }),
};

export const isSizableShape = (type) => Object.hasOwn(SHAPE_SIZES, type);

function size({ subjects: [subject], handle: { side }, from, view, step }) {
  const { box, shape } = subject.sizing;
  const toLocal = invert(subject.global);
  return (point) => {
    const moved = transformVector(toLocal, subtract(view.toWorld(point), view.toWorld(from)));
    const wanted = sizeOf(box).map((length, axis) => {
      const pulled = length + moved[axis] * side[axis] * (shape ? 2 : 1);
      return side[axis] ? Math.max(snapTo(pulled, step || 1), 1) : length;
    });
    const own = shape
      ? SHAPE_SIZES[shape.type](wanted, side)
      : resizeControl(subject, side, wanted);
    return { numbers: [own], shape, readout: describeNumbers(wanted, ' × ') };
  };
}

export const DRAGS_2D = { move, rotate, scale, size };
