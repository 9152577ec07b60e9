import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import { space } from '../../global/theme';

const HOLD_MS = 150;

/** The game's actions that have no place under a thumb, between the stick and the buttons. */
export default function ExtraButtons({ input, extras }) {
  return (
    <View style={styles.tray}>
      <ScrollView style={styles.scroll} contentContainerStyle={styles.buttons}>
        {extras.map((extra) => (
          <Button
            key={JSON.stringify(extra.input)}
            kind="dark"
            label={extra.label}
            icon={extra.input.key && 'keyboard-outline'}
            delayLongPress={HOLD_MS}
            onPress={() => [1, 0].forEach((strength) => input.press(extra.input, strength))}
            onLongPress={() => input.press(extra.input, 1)}
            onPressOut={() => input.press(extra.input, 0)}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    left: 140,
    right: 212,
    bottom: 0,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  scroll: { maxHeight: 120, maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
});
