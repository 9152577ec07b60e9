import { useState } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import { overlay, radius, space } from '../../global/theme';

// The stick and the buttons keep this much of each side.
const THUMB_ROOM = 180;
const HOLD_MS = 150;

/** The game's actions that have no place under a thumb, in a tray at the foot of the screen. */
export default function ExtraButtons({ input, extras }) {
  const [isOpen, setOpen] = useState(false);
  if (extras.length === 0) return null;
  return (
    <View style={styles.tray}>
      {isOpen && (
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
      )}
      <IconButton
        onDark
        icon={isOpen ? 'chevron-down' : 'chevron-up'}
        label={isOpen ? 'Fewer game buttons' : 'More game buttons'}
        onPress={() => setOpen(!isOpen)}
        style={styles.handle}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  tray: {
    position: 'absolute',
    left: THUMB_ROOM,
    right: THUMB_ROOM,
    bottom: 0,
    alignItems: 'center',
    gap: space.xs,
    pointerEvents: 'box-none',
  },
  scroll: { maxHeight: 164, maxWidth: '100%' },
  buttons: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center', gap: space.xs },
  handle: { borderRadius: radius.base, backgroundColor: overlay.control },
});
