import { useEffect } from 'react';
import { useWindowDimensions } from 'react-native';
import { clamp, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { DOCK_WIDTHS, dockBounds, dockWidth } from '../../core/app/dock-layout';
import { usePref } from '../../global/hooks';

/**
 * A dock's width on this screen, as an animated `style`. The worklet `drag(points)` previews a
 * wider one without waiting for React, and `drop(points)` keeps it.
 */
export function useDockWidth(side) {
  const screen = useWindowDimensions().width;
  const [kept, keep] = usePref(DOCK_WIDTHS[side]);
  const [least, most] = dockBounds(screen);
  const width = dockWidth(side, kept, screen);
  const shown = useSharedValue(width);
  useEffect(() => shown.set(width), [shown, width]);

  function drag(points) {
    'worklet';
    shown.set(clamp(Math.round(width + points), least, most));
  }

  return {
    style: useAnimatedStyle(() => ({ width: shown.get() })),
    drag,
    drop(points) {
      drag(points);
      if (points !== 0) keep(dockWidth(side, width + points, screen));
    },
  };
}
