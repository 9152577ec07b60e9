import { createContext, useContext } from 'react';
import { Dimensions, Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import { useDialogs } from '../../components/use-dialogs';
import { useWorkspace } from '../../global/hooks';
import { colors, radius, sizes, space, type } from '../../global/theme';
import { itemMenu } from './field-menu';

const ROOM_TO_OPEN = 3 * sizes.row;

/** Gives `reveal(id)`, which scrolls a row to the top once the list has changed. */
export const RevealContext = createContext(null);

/** A heading that folds. A dot says that something under it has been changed. */
export default function GroupRow({ row: { id, label, note, isOpen, isFixed, hasChanges, item } }) {
  const { inspector } = useWorkspace();
  const dialogs = useDialogs();
  const reveal = useContext(RevealContext);

  function toggle(event) {
    const roomBelow = Dimensions.get('window').height - event?.nativeEvent.pageY;
    if (!isOpen && roomBelow < ROOM_TO_OPEN) reveal(id);
    inspector.setOpen(id, !isOpen);
  }

  return (
    <View style={styles.row}>
      <Pressable
        role="button"
        aria-label={`${label} group`}
        aria-expanded={isOpen}
        accessibilityHint={hasChanges ? 'Has changes' : undefined}
        disabled={isFixed}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
        onPress={toggle}
      >
        <Icon name={isOpen ? 'chevron-down' : 'chevron-right'} size={sizes.smallIcon} />
        <View style={styles.words}>
          <Label numberOfLines={label.includes(' ') ? 2 : 1} style={styles.label}>
            {label}
          </Label>
          {note && !isOpen ? <Label style={type.caption}>{note}</Label> : null}
        </View>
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
  words: { flexShrink: 1 },
  label: { ...type.strong, fontSize: 13 },
  dot: {
    width: 6,
    height: 6,
    margin: space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
  menu: { marginRight: -space.xs },
});
