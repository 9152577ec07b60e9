import { StyleSheet, View } from 'react-native';
import { radius, space, tones, type } from '../global/theme';
import Icon from './Icon';
import Label from './Label';

export default function Badge({ label, icon, tone = 'neutral' }) {
  const { color, ground } = tones[tone];
  return (
    <View style={[styles.badge, { backgroundColor: ground }]}>
      {icon && <Icon name={icon} size={13} color={color} />}
      <Label style={[styles.label, { color }]}>{label}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 3,
    paddingHorizontal: space.sm,
    paddingVertical: 2,
    borderRadius: radius.pill,
  },
  label: { ...type.label, fontSize: 11 },
});
