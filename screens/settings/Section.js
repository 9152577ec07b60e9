import { StyleSheet, Text, View } from 'react-native';
import Disc from '../../components/Disc';
import { card, colors, space, type } from '../../global/theme';

export default function Section({ icon, title, text, children }) {
  return (
    <View style={styles.section}>
      <View style={styles.heading}>
        <Disc icon={icon} size={32} color={colors.accent} />
        <Text role="heading" style={styles.title}>
          {title}
        </Text>
      </View>
      {text ? <Text style={styles.text}>{text}</Text> : null}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { ...card, gap: space.sm, paddingVertical: space.md, paddingHorizontal: space.lg },
  heading: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  title: { ...type.subheading, flex: 1 },
  text: { ...type.paragraph, color: colors.caption },
});
