import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import TreeRow from '../../components/TreeRow';
import { colors, nodeColors, sizes } from '../../global/theme';

const MARKS = [
  { key: 'warned', icon: 'alert', label: 'has a warning', color: colors.warning },
  { key: 'script', icon: 'script-text-outline', label: 'has a script' },
  { key: 'instance', icon: 'movie-open-outline', label: 'instance' },
  { key: 'unique', icon: 'percent-outline', label: 'unique name' },
  { key: 'signals', icon: 'access-point', label: 'has signal connections' },
  { key: 'groups', icon: 'tag-outline', label: 'in groups' },
  { key: 'locked', icon: 'lock-outline', label: 'locked' },
  { key: 'grouped', icon: 'group', label: 'children grouped' },
  { key: 'hidden', icon: 'eye-off-outline', label: 'hidden' },
];

/** All props but `act(action, id)` are plain values, so an edit draws only the rows that it changes. */
export default memo(function NodeRow({ id, name, type, act, slots, checked, ...row }) {
  const flags = { ...row, hidden: row.visible === false };
  const buttons = [
    row.visible !== undefined && {
      key: 'hidden',
      icon: row.visible ? 'eye-outline' : 'eye-off-outline',
      label: `${row.visible ? 'Hide' : 'Show'} ${name}`,
    },
    row.warned && { ...MARKS[0], label: `Warning on ${name}` },
    row.script && { ...MARKS[1], label: `Open script of ${name}` },
  ]
    .filter(Boolean)
    .slice(0, checked === undefined ? slots : 0);
  const marks = MARKS.filter(({ key }) => flags[key]);
  const small = marks.filter(({ key }) => !buttons.some((button) => button.key === key));
  const box = checked ? 'checkbox-marked' : 'checkbox-blank-outline';

  return (
    <TreeRow
      inset={row.inset}
      folded={row.folded}
      selected={row.selected}
      icon={checked === undefined ? row.icon : box}
      iconColor={checked ? colors.accent : nodeColors[row.family]}
      title={name}
      titleStyle={[row.foreign && styles.foreign, (row.dimmed || flags.hidden) && styles.dimmed]}
      hint={[type, ...marks.map((mark) => mark.label)].join(', ')}
      detail={
        small.length > 0 && (
          <View style={styles.marks}>
            {small.map(({ key, icon, color = colors.caption }) => (
              <View key={key} testID={`${name} ${key}`}>
                <Icon name={icon} size={13} color={color} />
              </View>
            ))}
          </View>
        )
      }
      onPress={() => act('press', id)}
      onFold={() => act('fold', id)}
      onMenu={() => act('menu', id)}
    >
      {buttons.reverse().map(({ key, color = colors.caption, ...button }) => (
        <IconButton
          key={key}
          {...button}
          color={color}
          size={sizes.smallIcon}
          onPress={() => act(key, id)}
        />
      ))}
    </TreeRow>
  );
});

const styles = StyleSheet.create({
  marks: { flexDirection: 'row', gap: 3 },
  foreign: { fontStyle: 'italic', color: colors.warning },
  dimmed: { color: colors.placeholder },
});
