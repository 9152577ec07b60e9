import { useState } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import TextField from '../../components/TextField';
import { classLook } from '../../core/classes/class-look';
import { useWorkspace } from '../../global/hooks';
import { colors, nodeColors, sizes, space, type } from '../../global/theme';
import CheckRow from './parts/CheckRow';
import { useInspector, useRowWidth } from './use-inspector';

const ROOM_FOR_ICON = 150;

function Title({ crumbs }) {
  const { classes, inspector } = useWorkspace();
  const hasRoom = useRowWidth() >= ROOM_FOR_ICON;
  const { title, className, type: engineClass, nodes } = crumbs.at(-1);
  const parent = crumbs.at(-2);
  const { icon, family } = classLook(classes, engineClass);
  const kind = className === title ? engineClass : className;
  const caption = parent ? `in ${parent.title}` : kind;
  const words = (
    <View style={styles.fill}>
      <Label role="heading" style={type.strong}>
        {title}
      </Label>
      {caption ? <Label style={type.caption}>{caption}</Label> : null}
    </View>
  );
  if (nodes > 0) {
    return (
      <View style={[styles.title, styles.inset]}>
        {engineClass && hasRoom && <Icon name={icon} size={20} color={nodeColors[family]} />}
        {words}
      </View>
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`Back to ${parent?.title ?? 'scene'}`}
      style={({ pressed }) => [styles.title, pressed && styles.pressed]}
      onPress={() => inspector.backTo(crumbs.length - 2)}
    >
      <Icon name="chevron-left" color={colors.accent} />
      {words}
    </Pressable>
  );
}

/** What is being inspected, with the way back. Search takes its place while it is open. */
export default function InspectorHeader({ crumbs, canFilter }) {
  const { inspector } = useWorkspace();
  const query = useInspector((state) => state.query);
  const changedOnly = useInspector((state) => state.changedOnly);
  const [isAsked, setAsked] = useState(false);
  const isOpen = canFilter && (isAsked || query !== '' || changedOnly);

  function filter(changes) {
    setAsked(true);
    inspector.setFilter(changes);
  }

  function toggle() {
    setAsked(!isOpen);
    inspector.setFilter({ query: '', changedOnly: false });
  }

  return (
    <View style={styles.header}>
      <View style={styles.line}>
        {isOpen ? (
          <TextField
            hideLabel
            role="searchbox"
            autoFocus={isAsked}
            label="Property name"
            placeholder="Search"
            returnKeyType="search"
            value={query}
            style={styles.search}
            onChangeText={(text) => filter({ query: text })}
          />
        ) : (
          <Title crumbs={crumbs} />
        )}
        {canFilter && (
          <IconButton
            icon={isOpen ? 'close' : 'magnify'}
            label={isOpen ? 'Close property search' : 'Search properties'}
            onPress={toggle}
          />
        )}
      </View>
      {isOpen && (
        <CheckRow
          role="switch"
          label="Changed only"
          checked={changedOnly}
          style={styles.switch}
          onChange={(isOn) => filter({ changedOnly: isOn })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { borderBottomWidth: 1, borderColor: colors.divider },
  line: { flexDirection: 'row', alignItems: 'center' },
  title: {
    flex: 1,
    height: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    userSelect: 'none',
  },
  inset: { gap: 6, paddingLeft: space.sm },
  pressed: { backgroundColor: colors.pressed },
  fill: { flex: 1 },
  search: { flex: 1, marginTop: space.xs, marginLeft: space.xs },
  switch: { marginHorizontal: space.xs },
});
