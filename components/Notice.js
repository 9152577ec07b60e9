import { StyleSheet, Text, View } from 'react-native';
import { radius, sizes, space, tones } from '../global/theme';
import Icon from './Icon';

/** A tinted line or paragraph with its tone's icon. `children` (buttons) sit at the right. */
export default function Notice({
  tone = 'info',
  icon,
  message,
  numberOfLines,
  slim,
  children,
  style,
}) {
  const { color, ground, icon: toneIcon } = tones[tone];
  return (
    <View style={[styles.notice, { backgroundColor: ground }, style]}>
      <Icon name={icon ?? toneIcon} size={sizes.smallIcon} color={color} />
      <Text numberOfLines={numberOfLines} style={[styles.message, slim && styles.slim, { color }]}>
        {message}
      </Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: 10,
    borderRadius: radius.base,
  },
  message: { flex: 1, minWidth: 0, marginVertical: 6, fontSize: 13, lineHeight: 18 },
  slim: { marginVertical: 3 },
});
