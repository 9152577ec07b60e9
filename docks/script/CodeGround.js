import { useRef } from 'react';
import { Pressable, StyleSheet } from 'react-native';
import { offsetAt } from '../../core/script/editing/caret-moves';

/** Takes the touches that the input does not. `onTap` and `onHold` get the offset in the text. */
export default function CodeGround({ buffer, metrics, onTap, onHold }) {
  const touch = useRef(null);

  function begin({ nativeEvent: { locationX, locationY } }) {
    const line = Math.floor(locationY / metrics.lineHeight);
    const column = (locationX - metrics.inset) / metrics.letterWidth;
    touch.current = { offset: offsetAt(buffer, { line, column }), wasHeld: false };
  }

  function hold() {
    touch.current.wasHeld = true;
    onHold(touch.current.offset);
  }

  return (
    <Pressable
      accessible={false}
      tabIndex={-1}
      testID="code-ground"
      style={styles.ground}
      onPressIn={begin}
      onPress={() => onTap(touch.current?.offset ?? 0)}
      onLongPress={hold}
      // A browser would go on to click whatever the hold has put under the finger.
      onTouchEnd={(event) => touch.current?.wasHeld && event.cancelable && event.preventDefault()}
    />
  );
}

const styles = StyleSheet.create({
  ground: { ...StyleSheet.absoluteFillObject, cursor: 'auto', userSelect: 'none' },
});
