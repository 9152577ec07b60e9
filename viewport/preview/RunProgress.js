import { ActivityIndicator, StyleSheet, View } from 'react-native';
import Label from '../../components/Label';
import { dark, space } from '../../global/theme';

/** Covers the engine's view while it has no game to show. */
export default function RunProgress({ message }) {
  return (
    <View role="progressbar" aria-label={message} style={styles.cover}>
      <ActivityIndicator size="large" color={dark.accent} />
      <Label style={styles.message}>{message}</Label>
    </View>
  );
}

const styles = StyleSheet.create({
  cover: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.md,
    padding: space.xl,
    backgroundColor: dark.ground,
  },
  message: { color: dark.text },
});
