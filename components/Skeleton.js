import { StyleSheet, View } from 'react-native';
import { colors, radius, sizes, space } from '../global/theme';

const LINE_WIDTHS = ['62%', '44%', '74%', '52%'];

/** Stands in for rows that are loading, or with `cards` for list cards. */
export default function Skeleton({ rows = 4, cards, style }) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      style={[styles.list, cards && styles.cards, style]}
    >
      {Array.from({ length: rows }, (_, index) => (
        <View key={index} style={[styles.row, cards && styles.card]}>
          <View style={[styles.disc, cards && styles.largeDisc]} />
          <View style={styles.lines}>
            <View style={[styles.line, { width: LINE_WIDTHS[index % LINE_WIDTHS.length] }]} />
            {cards && <View style={[styles.line, styles.subtitle]} />}
          </View>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { flexShrink: 1, overflow: 'hidden' },
  cards: { gap: space.sm },
  row: {
    minHeight: sizes.row,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    paddingHorizontal: space.md,
  },
  card: {
    paddingVertical: space.md,
    borderWidth: 1,
    borderColor: colors.skeleton,
    borderRadius: radius.base,
    backgroundColor: colors.surface,
  },
  disc: { width: 20, height: 20, borderRadius: 25, backgroundColor: colors.skeleton },
  largeDisc: { width: 50, height: 50 },
  lines: { flex: 1, gap: space.sm },
  line: { height: 12, borderRadius: radius.small, backgroundColor: colors.skeleton },
  subtitle: { width: '32%', height: 10 },
});
