import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { colors, radius, sizes, space, type } from '../../global/theme';
import { itemMenu } from './field-menu';

/** A heading that folds. A dot says that something under it has been changed. */
export default function GroupRow({ row: { id, label, isOpen, isFixed, hasChanges, item } }) {
  const { inspector } = useWorkspace();
  const dialogs = useDialogs();
  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${label} group`}
        aria-expanded={isOpen}
        accessibilityHint={hasChanges ? 'Has changes' : undefined}
        disabled={isFixed}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        onPress={() => inspector.setOpen(id, !isOpen)}
      >
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={sizes.smallIcon} />
        <Label numberOfLines={label.includes(' ') ? 2 : 1} style={styles.label}>
          {label}
        </Label>
        {hasChanges && <View style={styles.dot} />}
      </Pressable>
      {item && (
        <IconButton
          icon="dots-vertical"
          label={`${label} actions`}
          size={sizes.smallIcon}
          style={styles.menu}
          onPress={() => dialogs.menu({ title: label, items: itemMenu(inspector, item) })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  main: {
    flex: 1,
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    borderRadius: radius.base,
    userSelect: 'none',
  },
  pressed: { backgroundColor: colors.pressed },
  label: { ...type.strong, flexShrink: 1, fontSize: 13 },
  dot: {
    width: 6,
    height: 6,
    margin: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  menu: { marginRight: -space.xs },
});
