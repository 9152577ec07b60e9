import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../global/theme';

/** `value` runs from 0 to 1. */
export default function ProgressBar({ value, label = 'Progress', color = colors.accent, style }) {
  const percent = Math.round(Math.min(1, Math.max(0, value || 0)) * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.track, style]}
    >
      <View style={[styles.done, { width: `${percent}%`, backgroundColor: color }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  track: {
    height: 8,
    borderRadius: radius.small,
    overflow: 'hidden',
    backgroundColor: colors.skeleton,
  },
  done: { flex: 1 },
});
