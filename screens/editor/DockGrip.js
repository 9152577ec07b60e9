import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { runOnJS } from 'react-native-reanimated';
import Icon from '../../components/Icon';
import { colors, radius, sizes } from '../../global/theme';

const DRAG_SLOP = 6;
const STEP = 32;
const ACTIONS = [
  { name: 'activate' },
  { name: 'widen', label: 'Widen' },
  { name: 'narrow', label: 'Narrow' },
];

/** The handle on a dock's inner edge: a drag resizes the dock, and a tap collapses or restores it. */
export default function DockGrip({ side, name, shown, atTop, sizing, onShow }) {
  const [held, setHeld] = useState(false);
  const { drag, drop } = sizing;
  const outward = side === 'left' ? 1 : -1;

  const pan = Gesture.Pan()
    .withTestId(`${side}-grip`)
    .minDistance(DRAG_SLOP)
    .onBegin(() => runOnJS(setHeld)(true))
    .onStart(() => runOnJS(onShow)(true))
    .onUpdate((event) => drag(outward * event.translationX))
    .onEnd((event, lifted) => runOnJS(drop)(lifted ? outward * event.translationX : 0))
    .onFinalize(() => runOnJS(setHeld)(false));
  const tap = Gesture.Tap()
    .runOnJS(true)
    .onEnd((_, lifted) => lifted && onShow(!shown));

  function act({ nativeEvent: { actionName } }) {
    if (actionName === 'activate') onShow(!shown);
    else drop(actionName === 'widen' ? STEP : -STEP);
  }

  return (
    <GestureDetector gesture={Gesture.Race(pan, tap)}>
      <View
        accessible
        role="button"
        aria-label={`${shown ? 'Hide' : 'Show'} ${name}`}
        accessibilityHint="Drag to resize"
        accessibilityActions={ACTIONS}
        onAccessibilityAction={act}
        style={[styles.target, { [side]: 0 }, atTop && styles.atTop]}
      >
        <View style={[styles.tab, styles[side], held && styles.held]}>
          <Icon
            name={(side === 'left') === shown ? 'chevron-left' : 'chevron-right'}
            size={16}
            color={held ? colors.onFill : colors.heading}
          />
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  target: {
    position: 'absolute',
    top: '50%',
    width: sizes.target,
    height: sizes.target,
  },
  atTop: { top: 0 },
  tab: {
    position: 'absolute',
    width: 16,
    height: '100%',
    justifyContent: 'center',
    backgroundColor: colors.surface,
  },
  left: { left: -1, borderTopRightRadius: radius.base, borderBottomRightRadius: radius.base },
  right: { right: -1, borderTopLeftRadius: radius.base, borderBottomLeftRadius: radius.base },
  held: { backgroundColor: colors.accent },
});
