import { StyleSheet, Text, View } from 'react-native';
import { useStore } from 'zustand';
import Icon from '../../components/Icon';
import { dark, overlay } from '../../global/theme';

const KNOB = 52;

/** The picture of one stick or button. The surface around it takes the touches. */
export default function TouchControl({ control, router }) {
  const { key, label, stick, x, y, radius } = control;
  const push = useStore(router.store, (held) => held[key]);
  const place = {
    left: x - radius,
    top: y - radius,
    width: 2 * radius,
    height: 2 * radius,
    borderRadius: radius,
  };

  if (stick) {
    const travel = radius - KNOB / 2;
    const transform = [
      { translateX: push && (stick.left || stick.right) ? push.x * travel : 0 },
      { translateY: push && (stick.up || stick.down) ? push.y * travel : 0 },
    ];
    return (
      <View accessible role="slider" aria-label={label} style={[styles.disc, place]}>
        {Object.keys(stick).map((direction) => (
          <Icon
            key={direction}
            name={`menu-${direction}`}
            size={24}
            color={dark.text}
            style={[styles.arrow, styles[direction]]}
          />
        ))}
        <View style={[styles.knob, { transform }]} />
      </View>
    );
  }

  function tap() {
    router.down({ id: key, x, y });
    router.up({ id: key, x, y });
  }

  return (
    <View
      accessible
      role="button"
      aria-label={label}
      onAccessibilityTap={tap}
      style={[styles.disc, place, push && styles.held]}
    >
      <Text
        allowFontScaling={false}
        numberOfLines={2}
        style={[styles.label, /\S{9}/.test(label) && styles.long]}
      >
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: overlay.controlBorder,
    backgroundColor: overlay.control,
  },
  held: { backgroundColor: overlay.controlActive, transform: [{ scale: 0.94 }] },
  label: {
    fontSize: 13,
    fontWeight: 'bold',
    textAlign: 'center',
    color: overlay.handle,
    userSelect: 'none',
  },
  long: { fontSize: 10 },
  knob: {
    width: KNOB,
    height: KNOB,
    borderRadius: KNOB / 2,
    borderWidth: 1.5,
    borderColor: overlay.controlBorder,
    backgroundColor: overlay.controlActive,
  },
  arrow: { position: 'absolute' },
  left: { left: 2 },
  right: { right: 2 },
  up: { top: 2 },
  down: { bottom: 2 },
});
