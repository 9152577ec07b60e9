import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Thumbnail from '../../components/Thumbnail';
import { thumbnailOf } from '../../core/files/choices';
import { useWorkspace } from '../../global/hooks';
import { colors, radius } from '../../global/theme';

/** An item's thumbnail, with a badge if it is ticked or is the main scene. */
export default function FileMark({ item, size, isMain, checked }) {
  const workspace = useWorkspace();
  return (
    <View>
      <Thumbnail {...thumbnailOf(workspace, item)} size={size} />
      {(checked || isMain) && (
        <View style={[styles.badge, checked && styles.checked]}>
          <Icon name={checked ? 'check-bold' : 'play'} size={12} color={colors.onFill} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    position: 'absolute',
    right: -3,
    bottom: -3,
    padding: 1,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.pill,
    backgroundColor: colors.accentStrong,
  },
  checked: { backgroundColor: colors.heading },
});
