import { Pressable, StyleSheet, View } from 'react-native';
import { colors, opacity, sizes, space, type } from '../global/theme';
import Icon from './Icon';
import Label from './Label';

/**
 * A 44-high row. `leading` stands in for the icon; `children` sit at the right, outside the
 * pressable part, so they may be controls of their own.
 */
export default function Row({
  icon,
  iconColor,
  leading,
  title,
  titleStyle,
  subtitle,
  selected,
  disabled,
  children,
  style,
  ...props
}) {
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} size={20} color={iconColor} />)}
      <View style={styles.words}>
        <Label style={[selected && styles.selectedTitle, titleStyle]}>{title}</Label>
        {subtitle ? <Label style={type.caption}>{subtitle}</Label> : null}
      </View>
    </>
  );
  return (
    <View style={[styles.row, selected && styles.selected, disabled && styles.disabled, style]}>
      {props.onPress || props.onLongPress ? (
        <Pressable
          role="button"
          aria-label={title}
          accessibilityHint={subtitle || undefined}
          aria-selected={selected}
          disabled={disabled}
          style={({ pressed }) => [styles.main, pressed && styles.pressed]}
          {...props}
        >
          {content}
        </Pressable>
      ) : (
        <View style={styles.main}>{content}</View>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { height: sizes.row, flexDirection: 'row', alignItems: 'center', userSelect: 'none' },
  main: {
    flex: 1,
    alignSelf: 'stretch',
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingHorizontal: space.sm,
  },
  words: { flex: 1 },
  selected: { backgroundColor: colors.selection },
  selectedTitle: { fontWeight: '600' },
  pressed: { backgroundColor: colors.pressed },
  disabled: { opacity: opacity.disabled },
});
