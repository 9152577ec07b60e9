import { useEffect, useMemo, useRef, useState } from 'react';
import { Dimensions } from 'react-native';
import { Gesture } from 'react-native-gesture-handler';

const SLOP = 8;
const EDGE = 20;
const EDGE_STEP = 3;
const TICK_MS = 50;

/** The dock lies at the screen's right edge, so a finger that rests there counts as going on. */
function startDrag({ move, finish, cancel }, startX) {
  let [x, beyond] = [startX, 0];
  const timer = setInterval(() => {
    if (x > Math.max(startX, Dimensions.get('window').width - EDGE))
      move(x - startX + (beyond += EDGE_STEP));
  }, TICK_MS);
  return {
    moveTo: (next) => move((x = next) - startX + beyond),
    end(isComplete) {
      clearInterval(timer);
      (isComplete ? finish : cancel)();
    },
  };
}

/** A sideways drag in a list that scrolls. `begin()` gives its `{ move(distance), finish, cancel }`. */
export function useScrub(begin) {
  const [isActive, setActive] = useState(false);
  const latest = useRef(begin);
  const drag = useRef(null);
  const wasDragged = useRef(false);
  useEffect(() => {
    latest.current = begin;
  });
  useEffect(() => () => drag.current?.end(true), []);

  const gesture = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .maxPointers(1)
        .activeOffsetX([-SLOP, SLOP])
        .failOffsetY([-SLOP, SLOP])
        .onBegin(() => (wasDragged.current = false))
        .onStart(({ absoluteX }) => {
          wasDragged.current = true;
          drag.current = startDrag(latest.current(), absoluteX);
          setActive(true);
        })
        .onUpdate(({ absoluteX }) => drag.current.moveTo(absoluteX))
        .onFinalize((_, isComplete) => {
          drag.current?.end(isComplete);
          drag.current = null;
          setActive(false);
        }),
    [],
  );

  // A mouse still clicks at the end of a drag.
  const unlessDragged = (action) => () => wasDragged.current || action();
  return { gesture, isActive, unlessDragged };
}
