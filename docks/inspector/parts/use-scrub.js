import { useEffect, useMemo, useRef, useState } from 'react';
import { Gesture } from 'react-native-gesture-handler';

const SLOP = 8;

/** A sideways drag in a list that scrolls. `begin()` gives its `{ move(distance), finish, cancel }`. */
export function useScrub(begin) {
  const [isActive, setActive] = useState(false);
  const latest = useRef(begin);
  const drag = useRef(null);
  const wasDragged = useRef(false);
  useEffect(() => {
    latest.current = begin;
  });
  useEffect(() => () => drag.current?.finish(), []);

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
          drag.current = { ...latest.current(), startX: absoluteX };
          setActive(true);
        })
        .onUpdate(({ absoluteX }) => drag.current.move(absoluteX - drag.current.startX))
        .onFinalize((_, isComplete) => {
          drag.current?.[isComplete ? 'finish' : 'cancel']();
          drag.current = null;
          setActive(false);
        }),
    [],
  );

  // A mouse still clicks at the end of a drag.
  const unlessDragged = (action) => () => wasDragged.current || action();
  return { gesture, isActive, unlessDragged };
}
