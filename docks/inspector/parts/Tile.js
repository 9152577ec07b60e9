import { Pressable, StyleSheet } from 'react-native';
import Label from '../../../components/Label';
import { colors, opacity, radius, sizes, space } from '../../../global/theme';

/** One cell of a grid of choices. `badge` is a short text in its corner. */
export default function Tile({ label, selected, badge, style, children, ...props }) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      aria-selected={selected}
      style={({ pressed }) => [
        styles.tile,
        selected && styles.selected,
        pressed && styles.pressed,
        style,
      ]}
      {...props}
    >
      {children}
      {badge ? (
        <Label style={[styles.badge, selected && styles.selectedBadge]}>{badge}</Label>
      ) : null}
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    minWidth: sizes.target,
    minHeight: sizes.target,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    borderRadius: radius.base,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
    userSelect: 'none',
  },
  selected: { borderWidth: 2, borderColor: colors.accent, backgroundColor: colors.selection },
  pressed: { opacity: opacity.pressed },
  badge: {
    position: 'absolute',
    top: 0,
    left: 0,
    paddingHorizontal: space.xs,
    borderBottomRightRadius: radius.small,
    fontSize: 11,
    color: colors.onFill,
    backgroundColor: colors.heading,
  },
  selectedBadge: { backgroundColor: colors.accentStrong },
});

export const GRID = { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs };
