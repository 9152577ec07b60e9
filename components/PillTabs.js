import { Pressable, StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type } from '../global/theme';
import Icon from './Icon';
import Label from './Label';

/** `tabs` is `[{ value, label, icon?, iconOnly? }]`. With `fill` they share the width equally. */
export default function PillTabs({ tabs, value, onChange, fill, style }) {
  return (
    <View role="tablist" style={[styles.tabs, style]}>
      <View style={styles.track} />
      {tabs.map((tab) => {
        const active = tab.value === value;
        const ink = active ? colors.onFill : colors.heading;
        return (
          <Pressable
            key={tab.value}
            role="tab"
            aria-label={tab.label}
            aria-selected={active}
            onPress={() => onChange(tab.value)}
            style={[styles.target, fill && styles.fill]}
          >
            {({ pressed }) => (
              <View
                style={[
                  styles.pill,
                  (fill || tab.iconOnly) && styles.tight,
                  pressed && styles.pressed,
                  active && styles.active,
                ]}
              >
                {tab.icon && <Icon name={tab.icon} size={sizes.smallIcon} color={ink} />}
                {!tab.iconOnly && <Label style={[styles.label, { color: ink }]}>{tab.label}</Label>}
              </View>
            )}
          </Pressable>
        );
      })}
    </View>
  );
}

const INSET = 5;

const styles = StyleSheet.create({
  tabs: { flexDirection: 'row', userSelect: 'none' },
  track: {
    ...StyleSheet.absoluteFillObject,
    marginVertical: INSET,
    borderRadius: radius.pill,
    backgroundColor: colors.disc,
  },
  target: { height: sizes.target, minWidth: sizes.target, paddingVertical: INSET },
  fill: { flex: 1 },
  pill: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: 14,
    borderRadius: radius.pill,
  },
  tight: { paddingHorizontal: space.xs },
  pressed: { backgroundColor: colors.pressed },
  active: { backgroundColor: colors.heading },
  label: { ...type.strong, flexShrink: 1 },
});
