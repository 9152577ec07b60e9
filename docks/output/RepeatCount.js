import { StyleSheet } from 'react-native';
import Label from '../../components/Label';
import { colors, radius, type } from '../../global/theme';

export default function RepeatCount({ count }) {
  if (count < 2) return null;
  return <Label aria-label={`${count} times`} style={styles.count}>{`×${count}`}</Label>;
}

const styles = StyleSheet.create({
  count: {
    ...type.label,
    paddingHorizontal: 6,
    paddingVertical: 1,
    borderRadius: radius.base,
    overflow: 'hidden',
    backgroundColor: colors.disc,
  },
});
