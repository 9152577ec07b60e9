import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import Label from '../../components/Label';
import { holdableProps } from '../../components/holdable-props';
import { fileName } from '../../core/projects/res-paths';
import { colors, radius, space, type } from '../../global/theme';
import { describeItem } from './describe-item';
import FileMark from './FileMark';

export const TILE_WIDTH = 70;
export const TILE_HEIGHT = 88;
const PICTURE = 48;

// A name has no spaces, so it would otherwise wrap in the middle of a word.
const withBreaks = (name) => name.replaceAll('_', '_\u200b').replaceAll('.', '\u200b.');

export default function FileTile({ item, width, isMain, selected, selecting, onPress, onMenu }) {
  const name = fileName(item.upFrom ?? item.path);
  return (
    <Pressable
      role="button"
      aria-label={item.upFrom ? `Leave ${name}` : name}
      aria-selected={selected}
      accessibilityHint={describeItem(item, isMain)}
      {...holdableProps(onMenu)}
      onPress={onPress}
      style={({ pressed }) => [
        styles.tile,
        { width },
        selected && styles.selected,
        pressed && styles.pressed,
      ]}
    >
      {item.upFrom ? (
        <View style={styles.up}>
          <Icon name="arrow-up-left" size={26} />
        </View>
      ) : (
        <FileMark item={item} size={PICTURE} isMain={isMain} checked={selecting && selected} />
      )}
      <Label
        numberOfLines={2}
        maxFontSizeMultiplier={1.15}
        style={[styles.name, item.upFrom && type.label]}
      >
        {withBreaks(name)}
      </Label>
    </Pressable>
  );
}

const styles = StyleSheet.create({
  tile: {
    height: TILE_HEIGHT,
    alignItems: 'center',
    gap: 2,
    paddingTop: 6,
    paddingHorizontal: space.xs / 2,
    borderRadius: radius.base,
    userSelect: 'none',
  },
  up: {
    width: PICTURE,
    height: PICTURE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: PICTURE / 2,
    backgroundColor: colors.disc,
  },
  name: { maxWidth: '100%', fontSize: 12, lineHeight: 15, textAlign: 'center' },
  selected: { backgroundColor: colors.selection },
  pressed: { backgroundColor: colors.pressed },
});
