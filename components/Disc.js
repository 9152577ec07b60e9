import { StyleSheet, View } from 'react-native';
import { tones } from '../global/theme';
import Icon from './Icon';

/** An icon on a round, tinted ground. */
export default function Disc({ icon, tone = 'neutral', size = 50, color }) {
  const look = tones[tone];
  const shape = { width: size, height: size, borderRadius: size / 2 };
  return (
    <View style={[styles.disc, shape, { backgroundColor: look.ground }]}>
      <Icon name={icon ?? look.icon} size={Math.round(size * 0.54)} color={color ?? look.color} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { alignItems: 'center', justifyContent: 'center' },
});
