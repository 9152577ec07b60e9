import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space, type } from '../global/theme';
import Dialog from './Dialog';
import Icon from './Icon';
import Label from './Label';
import Row from './Row';
import { useDialogRoom } from './use-dialog-room';

const COLUMN_WIDTH = 220;
const MIN_COLUMN_WIDTH = 150;
const MIN_WIDTH = 320;
const HEADING_HEIGHT = 22;
const FRAME_HEIGHT = 60;
const COMFORTABLE_HEIGHT = 520;

function groupBySection(items) {
  const sections = new Map();
  for (const item of items) {
    sections.set(item.section, [...(sections.get(item.section) ?? []), item]);
  }
  return [...sections].map(([name, members]) => ({ name, items: members }));
}

/** The fewest columns that show every item at once, or else the most that stay readable. */
function countColumns(sections, room) {
  const heightIn = (columns) =>
    sections.reduce(
      (sum, { name, items }) =>
        sum + (name ? HEADING_HEIGHT : 0) + Math.ceil(items.length / columns) * sizes.row,
      FRAME_HEIGHT,
    );
  const choices = [1, 2, 3, 4].filter((n) => n === 1 || n * MIN_COLUMN_WIDTH <= room.width);
  const fits = (columns) => heightIn(columns) <= Math.min(room.height, COMFORTABLE_HEIGHT);
  return choices.find(fits) ?? Math.min(choices.length, 3);
}

/** An item is `{ label, icon?, detail?, section?, checked?, disabled?, destructive? }`. */
export default function MenuDialog({ title, items, onClose }) {
  const sections = groupBySection(items.filter(Boolean));
  const columns = countColumns(sections, useDialogRoom());
  return (
    <Dialog
      title={title}
      width={Math.max(MIN_WIDTH, columns * COLUMN_WIDTH)}
      bodyStyle={styles.body}
      onClose={onClose}
    >
      {sections.map(({ name, items: members }) => (
        <View key={name ?? ''} role="menu" aria-label={name} style={styles.section}>
          {name ? (
            <View style={styles.heading}>
              <Label style={type.caption}>{name}</Label>
              <View style={styles.rule} />
            </View>
          ) : null}
          {members.map((item, index) => (
            <Row
              key={index}
              role="menuitem"
              title={item.label}
              subtitle={item.detail}
              icon={item.icon ?? (item.destructive ? 'trash-can-outline' : undefined)}
              iconColor={item.destructive ? colors.error : item.iconColor}
              titleStyle={[item.destructive && styles.destructive, item.checked && styles.checked]}
              selected={item.checked}
              disabled={item.disabled}
              style={[styles.item, { width: `${Math.floor(1000 / columns) / 10}%` }]}
              onPress={() => onClose(item)}
            >
              {item.checked ? (
                <Icon name="check" size={18} color={colors.accentStrong} style={styles.check} />
              ) : null}
            </Row>
          ))}
        </View>
      ))}
    </Dialog>
  );
}

const styles = StyleSheet.create({
  body: { gap: 0, paddingHorizontal: space.sm, paddingBottom: space.sm },
  section: { flexDirection: 'row', flexWrap: 'wrap' },
  heading: {
    width: '100%',
    height: HEADING_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.sm,
  },
  rule: { flex: 1, height: 1, backgroundColor: colors.divider },
  item: { borderRadius: radius.base, overflow: 'hidden' },
  destructive: { color: colors.error },
  checked: { marginRight: space.xl },
  check: { position: 'absolute', right: space.sm, pointerEvents: 'none' },
});
