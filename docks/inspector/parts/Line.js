import { StyleSheet, View } from 'react-native';
import IconButton from '../../../components/IconButton';
import { colors, sizes, space } from '../../../global/theme';

/** A field's main line, with Revert or its menu's button at the end. `onMenu` always shows that. */
export default function Line({ row, editing, onMenu, children }) {
  const { title, item, isExtra } = row.field;
  const hasMenu = onMenu || item || isExtra;
  const button = hasMenu
    ? {
        icon: 'dots-vertical',
        label: `${title} actions`,
        onPress: onMenu ?? (() => editing.openMenu()),
      }
    : row.isChanged && { icon: 'restore', label: `Revert ${title}`, onPress: editing.revert };
  return (
    <View style={styles.line}>
      <View style={styles.main}>{children}</View>
      {button && (
        <IconButton
          size={sizes.smallIcon}
          color={row.isChanged ? colors.accentStrong : undefined}
          style={styles.button}
          {...button}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  main: { flex: 1 },
  button: { marginRight: -space.xs },
});
