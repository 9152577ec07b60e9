import { StyleSheet } from 'react-native';
import Label from '../../../components/Label';
import { colors, space, type } from '../../../global/theme';

export default function SectionTitle({ children }) {
  return (
    <Label role="heading" style={styles.title}>
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({
  title: {
    ...type.label,
    marginVertical: 2,
    paddingVertical: space.xs,
    paddingHorizontal: 10,
    backgroundColor: colors.disc,
  },
});
