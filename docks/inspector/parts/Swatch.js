import { StyleSheet, View } from 'react-native';
import { hexOf } from '../../../core/inspector/values/colors';
import { colors, radius } from '../../../global/theme';

/** A colour over a dark and a light half, so that its transparency shows. */
export default function Swatch({ color, style }) {
  return (
    <View aria-hidden style={[styles.swatch, style]}>
      <View style={styles.half} />
      <View style={[StyleSheet.absoluteFill, { backgroundColor: hexOf(color) }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  swatch: {
    width: 18,
    height: 28,
    overflow: 'hidden',
    borderRadius: radius.small,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  half: { height: '50%', backgroundColor: colors.caption },
});
