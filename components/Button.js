import { ActivityIndicator, Pressable, StyleSheet, View } from 'react-native';
import { colors, dark, opacity, radius, sizes, space } from '../global/theme';
import Icon from './Icon';
import Label from './Label';

const KINDS = {
  primary: { ground: colors.accentStrong, ink: colors.onFill },
  secondary: { ground: colors.heading, ink: colors.onFill },
  quiet: { ground: colors.disc, ink: colors.heading },
  outline: { ground: colors.surface, ink: colors.heading, border: colors.border },
  text: { ground: colors.clear, ink: colors.accentStrong },
  danger: { ground: colors.error, ink: colors.onFill, icon: 'trash-can-outline' },
  dark: { ground: dark.glass, ink: dark.text, border: dark.border },
};

/** `slim` draws a lower face inside the same 44-high target, for use in a bar or a row. */
export default function Button({
  label,
  icon,
  kind = 'primary',
  slim,
  busy,
  disabled,
  style,
  ...props
}) {
  const { ground, ink, border = ground, icon: usualIcon } = KINDS[kind];
  const shownIcon = icon ?? usualIcon;
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-busy={busy}
      disabled={Boolean(disabled || busy)}
      style={({ pressed }) => [
        styles.button,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <View
        style={[styles.face, slim && styles.slim, { backgroundColor: ground, borderColor: border }]}
      />
      {busy && <ActivityIndicator color={ink} />}
      {!busy && shownIcon && <Icon name={shownIcon} size={20} color={ink} style={styles.icon} />}
      <Label style={[styles.label, { color: ink }]}>{label}</Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.target,
    minWidth: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: space.md,
    userSelect: 'none',
  },
  face: { ...StyleSheet.absoluteFillObject, borderRadius: radius.base, borderWidth: 1 },
  slim: { marginVertical: 5 },
  icon: { marginLeft: -2 },
  label: { flexShrink: 1, fontWeight: 'bold' },
  pressed: { opacity: opacity.pressed },
  disabled: { opacity: opacity.disabled },
});
