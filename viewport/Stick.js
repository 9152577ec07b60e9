import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, { runOnJS, useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import Icon from '../components/Icon';
import { dark, overlay, sizes } from '../global/theme';

const SPAN = 96;
const KNOB = 38;
const TRAVEL = (SPAN - KNOB) / 2;

/** `onPush(x, y)` gets values from -1 to 1. An `upright` stick moves only up and down. */
export default function Stick({ label, icon, upright, onPush }) {
  const knob = useSharedValue({ x: 0, y: 0 });

  function hold(touch) {
    'worklet';
    const x = upright ? 0 : touch.x - SPAN / 2;
    const y = touch.y - SPAN / 2;
    const reach = Math.max(Math.hypot(x, y), TRAVEL);
    knob.value = { x: (x / reach) * TRAVEL, y: (y / reach) * TRAVEL };
    runOnJS(onPush)(x / reach, y / reach);
  }

  const drag = Gesture.Pan()
    .withTestId(label)
    .minDistance(0)
    .onBegin(hold)
    .onUpdate(hold)
    .onFinalize(() => hold({ x: SPAN / 2, y: SPAN / 2 }));

  const moved = useAnimatedStyle(() => ({
    transform: [{ translateX: knob.value.x }, { translateY: knob.value.y }],
  }));

  return (
    <GestureDetector gesture={drag}>
      <View
        accessible
        role="slider"
        aria-label={label}
        collapsable={false}
        style={[styles.base, upright && styles.upright]}
      >
        <Animated.View style={[styles.knob, moved]}>
          <Icon name={icon} size={18} color={dark.text} />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

const centered = { alignItems: 'center', justifyContent: 'center', borderRadius: SPAN / 2 };

const styles = StyleSheet.create({
  base: {
    ...centered,
    width: SPAN,
    height: SPAN,
    borderWidth: 1,
    borderColor: overlay.controlBorder,
    backgroundColor: overlay.control,
  },
  upright: { width: sizes.target },
  knob: { ...centered, width: KNOB, height: KNOB, backgroundColor: dark.glass },
});
