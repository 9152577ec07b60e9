import { StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import { sizes, space, type } from '../../global/theme';

export default function PaneHeading({ title, children }) {
  return (
    <View style={styles.heading}>
      <Label role="heading" style={styles.title}>
        {title}
      </Label>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { height: sizes.target + space.lg, flexDirection: 'row', alignItems: 'center' },
  title: { ...type.heading, flex: 1 },
});
