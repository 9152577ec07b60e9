import { Pressable, StyleSheet, Switch, Text, View } from 'react-native';
import { colors, opacity, sizes, space, type } from '../global/theme';

/** A switch whose whole row is the target. `hideLabel` leaves the switch alone. */
export default function Toggle({ label, hideLabel, hint, value, onChange, disabled, style }) {
  return (
    <Pressable
      role="switch"
      aria-label={label}
      aria-checked={value}
      disabled={disabled}
      onPress={() => onChange(!value)}
      style={({ pressed }) => [
        styles.toggle,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
    >
      {!hideLabel && (
        <View style={styles.words}>
          <Text style={type.body}>{label}</Text>
          {hint ? <Text style={type.caption}>{hint}</Text> : null}
        </View>
      )}
      <View aria-hidden style={styles.picture}>
        <Switch
          value={value}
          trackColor={{ false: colors.border, true: colors.accent }}
          thumbColor={colors.surface}
          activeThumbColor={colors.surface}
        />
      </View>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  toggle: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
  },
  words: { flex: 1, gap: 2, paddingVertical: space.xs },
  picture: { pointerEvents: 'none' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
