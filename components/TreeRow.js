import { Pressable, StyleSheet, View } from 'react-native';
import { colors, sizes } from '../global/theme';
import { holdableProps } from './holdable-props';
import Icon from './Icon';
import Label from './Label';

const CHEVRON = 18;

/**
 * A row of a TreeList. `folded` is undefined for a row with nothing under it. `detail` is a second
 * line, `children` are controls at the right, and `onMenu` stands in for a hold with a screen reader.
 */
export default function TreeRow({
  inset = 0,
  folded,
  onFold,
  icon,
  iconColor,
  leading,
  title,
  titleStyle,
  hint,
  detail,
  selected,
  onPress,
  onMenu,
  children,
}) {
  return (
    <View role="listitem" style={[styles.row, selected && styles.selected]}>
      <Pressable
        role="button"
        aria-label={title}
        aria-selected={selected}
        accessibilityHint={hint}
        {...holdableProps(onMenu)}
        onPress={onPress}
        style={({ pressed }) => [
          styles.main,
          { paddingLeft: inset + CHEVRON },
          pressed && styles.pressed,
        ]}
      >
        {leading ?? <Icon name={icon} size={20} color={iconColor} />}
        <View style={styles.words}>
          <Label style={[selected && styles.selectedTitle, titleStyle]}>{title}</Label>
          {detail}
        </View>
      </Pressable>
      {folded !== undefined && (
        <Pressable
          role="button"
          aria-label={`${folded ? 'Unfold' : 'Fold'} ${title}`}
          aria-expanded={!folded}
          onPress={onFold}
          style={({ pressed }) => [
            styles.fold,
            { paddingLeft: inset, width: Math.max(sizes.target, inset + CHEVRON + 10) },
            pressed && styles.pressed,
          ]}
        >
          <Icon name={folded ? 'chevron-right' : 'chevron-down'} size={CHEVRON} />
        </Pressable>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.row, flexDirection: 'row', userSelect: 'none' },
  main: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: 6 },
  fold: { position: 'absolute', height: sizes.row, justifyContent: 'center' },
  words: { flex: 1, overflow: 'hidden' },
  selected: { backgroundColor: colors.selection },
  selectedTitle: { fontWeight: '600' },
  pressed: { backgroundColor: colors.pressed },
});
