import { StyleSheet, useWindowDimensions, View } from 'react-native';
import EmptyState from '../components/EmptyState';
import { colors } from '../global/theme';

/** Covers the app while the system forces a portrait window. It stays mounted and loses nothing. */
export default function LandscapeOnly({ children }) {
  const { width, height } = useWindowDimensions();
  const portrait = height > width;
  return (
    <>
      <View collapsable={false} aria-hidden={portrait} style={styles.app}>
        {children}
      </View>
      {portrait && (
        <EmptyState
          icon="phone-rotate-landscape"
          title="Game Editor needs a wider window"
          message="Turn the device sideways or widen the window. Your work is just as you left it."
          style={styles.cover}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
  cover: { ...StyleSheet.absoluteFillObject, backgroundColor: colors.surface },
});
