import { Pressable, StyleSheet, View } from 'react-native';
import { colors, dark, opacity, radius, sizes } from '../global/theme';
import Icon from './Icon';
import Label from './Label';

const ON_LIGHT = {
  ink: colors.heading,
  pressed: colors.pressed,
  activeInk: colors.accentStrong,
  activeGround: colors.selection,
};
const ON_DARK = {
  ink: dark.text,
  pressed: dark.pressed,
  activeInk: colors.onFill,
  activeGround: colors.accentStrong,
};

/** `label` is what a screen reader says; `active` marks a chosen tool; `badge` is a count. */
export default function IconButton({
  icon,
  label,
  active,
  disabled,
  onDark,
  color,
  size,
  badge,
  style,
  ...props
}) {
  const look = onDark ? ON_DARK : ON_LIGHT;
  return (
    <Pressable
      role="button"
      aria-label={label}
      accessibilityHint={badge > 0 ? String(badge) : undefined}
      aria-selected={active}
      disabled={disabled}
      style={[styles.target, disabled && styles.disabled, style]}
      {...props}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.face,
            active && { backgroundColor: look.activeGround },
            pressed && { backgroundColor: look.pressed },
          ]}
        >
          <Icon name={icon} size={size} color={active ? look.activeInk : (color ?? look.ink)} />
          {badge > 0 && (
            <View style={styles.badge}>
              <Label allowFontScaling={false} style={styles.count}>
                {badge > 99 ? '99+' : badge}
              </Label>
            </View>
          )}
        </View>
      )}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  target: { width: sizes.target, height: sizes.target, padding: 3, userSelect: 'none' },
  face: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: radius.base },
  disabled: { opacity: opacity.disabled },
  badge: {
    position: 'absolute',
    top: 0,
    right: -2,
    minWidth: 17,
    height: 17,
    paddingHorizontal: 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accentStrong,
  },
  count: { fontSize: 11, fontWeight: 'bold', color: colors.onFill },
});
