import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

// Only iOS announces the keyboard before it moves.
const WHEN = Platform.OS === 'ios' ? 'Will' : 'Did';

/** How much of the window the keyboard covers, from its bottom edge. The window never resizes. */
export function useKeyboardHeight() {
  const [height, setHeight] = useState(() =>
    Keyboard.isVisible() ? Keyboard.metrics().height : 0,
  );
  const { bottom } = useSafeAreaInsets();

  useEffect(() => {
    const listeners = [
      Keyboard.addListener(`keyboard${WHEN}Show`, (event) =>
        setHeight(event.endCoordinates.height),
      ),
      Keyboard.addListener(`keyboard${WHEN}Hide`, () => setHeight(0)),
    ];
    return () => listeners.forEach((listener) => listener.remove());
  }, []);

  // Android measures from the top of its navigation bar.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
