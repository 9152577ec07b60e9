import { Pressable, StyleSheet } from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import { colors, opacity, radius, sizes, space } from '../../../global/theme';

const ICONS = { true: 'checkbox-marked', false: 'checkbox-blank-outline', mixed: 'minus-box' };

/** A tick box takes half the width of a switch, which a narrow dock needs for the label. */
export default function CheckRow({ label, checked, disabled, onChange, style, ...props }) {
  return (
    <Pressable
      role="checkbox"
      aria-label={label}
      aria-checked={checked}
      disabled={disabled}
      onPress={() => onChange(checked !== true)}
      style={({ pressed }) => [
        styles.row,
        pressed && styles.pressed,
        disabled && styles.disabled,
        style,
      ]}
      {...props}
    >
      <Icon name={ICONS[checked]} color={checked ? colors.accent : colors.caption} />
      <Label numberOfLines={label.includes(' ') ? 3 : 1} style={styles.label}>
        {label}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingLeft: 3,
    borderRadius: radius.base,
    userSelect: 'none',
  },
  label: { flex: 1, fontSize: 13 },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
});
