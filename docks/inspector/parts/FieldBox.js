import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Label from '../../../components/Label';
import { colors, radius, sizes, space, type } from '../../../global/theme';
import { useRowWidth, WIDE } from '../use-inspector';

const ROOM_FOR_ICON = 140;

/**
 * The tappable box of a field, with its label and its value as `text`. `name` is what a screen
 * reader calls it, where the label alone would not do. `isFaint` is for a value that is not set.
 */
export default function FieldBox({
  label,
  name = label,
  text,
  icon,
  leading,
  isFaint,
  labelStyle,
  textStyle,
  isInline,
  isTight,
  isMarked,
  isBesideButton,
  style,
  ...props
}) {
  const width = useRowWidth();
  const inline = isInline ?? width >= WIDE;
  return (
    <Pressable
      role="button"
      aria-label={name}
      aria-valuetext={text}
      style={[styles.target, style]}
      {...props}
    >
      {({ pressed }) => (
        <View
          style={[
            styles.box,
            isTight && styles.tightBox,
            pressed && styles.pressed,
            isMarked && styles.marked,
          ]}
        >
          {!inline && leading}
          <View style={[styles.words, inline && styles.inline]}>
            <Label style={[styles.label, inline && styles.inlineLabel, labelStyle]}>{label}</Label>
            {inline && leading}
            <Label
              style={[styles.text, isTight && styles.tightText, isFaint && styles.faint, textStyle]}
            >
              {text}
            </Label>
          </View>
          {icon && width - (isBesideButton ? sizes.target : 0) >= ROOM_FOR_ICON && (
            <Icon name={icon} size={16} color={colors.caption} />
          )}
        </View>
      )}
    </Pressable>
  );
}

/** The props of the FieldBox that stands for a whole row. */
export const boxOf = (row, editing, text) => ({
  label: row.field.label,
  name: row.field.title,
  text: row.isMixed ? 'Mixed' : text,
  isBesideButton: row.isChanged || Boolean(row.field.item),
  isFaint: row.isMixed || row.isUnset,
  onLongPress: () => editing.openMenu(),
});

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.target + 2,
    minWidth: sizes.target,
    paddingVertical: 2,
    userSelect: 'none',
  },
  box: {
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 6,
    borderRadius: radius.base,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.page,
  },
  tightBox: { paddingLeft: space.xs, paddingRight: 0 },
  tightText: { fontSize: 12 },
  pressed: { backgroundColor: colors.pressed },
  marked: { borderColor: colors.accent, backgroundColor: colors.accentSoft },
  words: { flex: 1 },
  inline: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  label: type.caption,
  inlineLabel: { flexShrink: 0, maxWidth: '72%', marginRight: 'auto' },
  text: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  faint: { color: colors.caption, fontStyle: 'italic' },
});
