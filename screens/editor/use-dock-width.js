import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { DOCK_WIDTHS, dockWidth } from '../../core/app/dock-layout';
import { usePref } from '../../global/hooks';

/** A dock's width on this screen. `drag(points)` previews a wider one, and `drop(points)` keeps it. */
export function useDockWidth(side) {
  const screen = useWindowDimensions().width;
  const [kept, keep] = usePref(DOCK_WIDTHS[side]);
  const [dragged, drag] = useState(0);
  const widerBy = (points) => dockWidth(side, dockWidth(side, kept, screen) + points, screen);
  return {
    width: widerBy(dragged),
    drag,
    drop(points) {
      drag(0);
      if (points !== 0) keep(widerBy(points));
    },
  };
}
