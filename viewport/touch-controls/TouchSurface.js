import { useEffect, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { layOutControls } from '../../core/engine/touch-layout';
import { createTouchRouter } from '../../core/engine/touch-router';
import TouchControl from './TouchControl';

/** Takes every finger on the game. One surface serves all controls, so that any can be held at once. */
export default function TouchSurface({ input, controls }) {
  const insets = useSafeAreaInsets();
  const [size, setSize] = useState(null);
  const placed = useMemo(
    () => (size ? layOutControls(controls, size, insets) : []),
    [controls, size, insets],
  );
  const router = useMemo(() => createTouchRouter(input, placed, size), [input, placed, size]);
  useEffect(() => router.cancelAll, [router]);

  const gesture = useMemo(() => {
    const each = (handle) => (event) => event.changedTouches.forEach((finger) => handle(finger));
    return Gesture.Pan()
      .withTestId('game')
      .minDistance(0)
      .runOnJS(true)
      .onTouchesDown(each(router.down))
      .onTouchesMove(each(router.move))
      .onTouchesUp(each(router.up))
      .onTouchesCancelled(router.cancelAll);
  }, [router]);

  return (
    <GestureDetector gesture={gesture}>
      <View
        collapsable={false}
        onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}
        style={StyleSheet.absoluteFill}
      >
        {placed.map((control) => (
          <TouchControl key={control.key} control={control} router={router} />
        ))}
      </View>
    </GestureDetector>
  );
}
