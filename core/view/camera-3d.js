// The 3D camera looks at `target` from `distance` away, turned by `yaw` and `pitch`.
import { z } from 'zod';
import { apply3D, applyBasis, columnOf, composeBasis, invert3D, originOf } from './matrices.js';
import { add, along, centerOf, clamp, lengthOf, sizeOf, subtract, times, unit } from './points.js';

const FOV = 55;
const QUARTER = Math.PI / 2;
const MIN_DISTANCE = 0.02;
const MAX_DISTANCE = 50000;
const POINT_RADIUS = 1.5;

export const schema = z.object({
  target: z.array(z.number()).length(3),
  yaw: z.number(),
  pitch: z.number(),
  distance: z.number().min(MIN_DISTANCE).max(MAX_DISTANCE),
  orthogonal: z.boolean(),
});

export const INITIAL = { target: [0, 0, 0], yaw: 0.6, pitch: -0.5, distance: 8, orthogonal: false };

export const AXIS_VIEWS = {
  Top: { yaw: 0, pitch: -QUARTER },
  Front: { yaw: 0, pitch: 0 },
  Right: { yaw: QUARTER, pitch: 0 },
  Bottom: { yaw: 0, pitch: QUARTER },
  Rear: { yaw: Math.PI, pitch: 0 },
  Left: { yaw: -QUARTER, pitch: 0 },
};

const spreadOf = (fov) => 2 * Math.tan((fov * Math.PI) / 360);
const basisOf = ({ yaw, pitch }) => composeBasis({ rotation: [pitch, yaw, 0] });
const eyeOf = (camera) => along(camera.target, columnOf(basisOf(camera), 2), camera.distance);

/** What the engine's camera is set to. `height` is that of an orthogonal view, else 0. */
function lensOf(camera) {
  const { distance, orthogonal } = camera;
  const far = Math.max(4000, distance * 8);
  // An orthogonal eye stands well back, so that zooming in cuts nothing away.
  const eye = eyeOf(orthogonal ? { ...camera, distance: distance + 50 } : camera);
  return {
    transform: [...basisOf(camera), ...eye],
    fov: FOV,
    height: orthogonal ? distance * spreadOf(FOV) : 0,
    near: clamp(distance / 100, 0.005, 5),
    far,
  };
}

/** How the camera, or another `lens`, maps the world onto a viewport of `size` points. */
export function viewOf(camera, size, lens = lensOf(camera)) {
  const { transform, height, near } = lens;
  const toLens = invert3D(transform);
  const spread = spreadOf(lens.fov);
  const scaleAtDepth = (depth) => size[1] / (height || spread * Math.max(depth, near));

  function flatten([x, y, z]) {
    const scale = scaleAtDepth(-z);
    return [size[0] / 2 + x * scale, size[1] / 2 - y * scale];
  }

  return {
    mode: '3d',
    camera,
    size,
    lens,
    scaleAt: (point) => scaleAtDepth(-apply3D(toLens, point)[2]),

    /** Null behind the camera. */
    toScreen(point) {
      const seen = apply3D(toLens, point);
      return seen[2] <= -near ? flatten(seen) : null;
    },

    /** The stretches of a line that lie in front of the camera. */
    project(line) {
      const stretches = [[]];
      line
        .map((point) => apply3D(toLens, point))
        .forEach((seen, i, all) => {
          const last = all[i - 1];
          const isAhead = seen[2] <= -near;
          if (last && isAhead !== last[2] <= -near) {
            const cut = along(last, subtract(seen, last), (-near - last[2]) / (seen[2] - last[2]));
            if (isAhead) stretches.unshift([]);
            stretches[0].push(flatten(cut));
          }
          if (isAhead) stretches[0].push(flatten(seen));
        });
      return stretches.filter((stretch) => stretch.length > 1);
    },

    rayAt([x, y]) {
      const across = times([x - size[0] / 2, size[1] / 2 - y], 1 / scaleAtDepth(1));
      return height
        ? { from: apply3D(transform, [...across, 0]), direction: applyBasis(transform, [0, 0, -1]) }
        : { from: originOf(transform), direction: unit(applyBasis(transform, [...across, -1])) };
    },
  };
}

export function pan(camera, size, [x, y]) {
  const unitsPerPoint = (camera.distance * spreadOf(FOV)) / size[1];
  const by = applyBasis(basisOf(camera), [-x, y, 0]);
  return { ...camera, target: along(camera.target, by, unitsPerPoint) };
}

/** What is under `at`, at the target's depth, stays there. */
export function zoomBy(camera, size, factor, at) {
  const distance = clamp(camera.distance / factor, MIN_DISTANCE, MAX_DISTANCE);
  const offset = subtract(at, times(size, 0.5));
  return { ...pan(camera, size, times(offset, distance / camera.distance - 1)), distance };
}

/** Turning leaves an axis view, and its flat projection with it. */
export const orbit = (camera, yaw, pitch) => ({
  ...camera,
  yaw: camera.yaw + yaw,
  pitch: clamp(camera.pitch + pitch, -QUARTER, QUARTER),
  orthogonal: false,
});

/** Turns the head: the eye stays where it is. */
export function look(camera, yaw, pitch) {
  const turned = orbit(camera, yaw, pitch);
  return { ...turned, target: add(turned.target, subtract(eyeOf(camera), eyeOf(turned))) };
}

/** `push` is right, up and forward, each from -1 to 1. A closer camera flies slower. */
export function fly(camera, [right, up, forward], seconds) {
  const heading = add(applyBasis(basisOf(camera), [right, 0, -forward]), [0, up, 0]);
  const speed = clamp(camera.distance * 0.8, 1, 200);
  return { ...camera, orthogonal: false, target: along(camera.target, heading, speed * seconds) };
}

export function frame(camera, size, box, share = 0.9) {
  const radius = lengthOf(sizeOf(box)) / 2 || POINT_RADIUS;
  const narrowest = spreadOf(FOV) * Math.min(1, size[0] / size[1]);
  const distance = clamp((2 * radius) / (narrowest * share), MIN_DISTANCE, MAX_DISTANCE);
  return { ...camera, target: centerOf(box), distance };
}
