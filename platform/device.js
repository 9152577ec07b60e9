import NetInfo from '@react-native-community/netinfo';
import * as Clipboard from 'expo-clipboard';
import * as Haptics from 'expo-haptics';
import * as ScreenOrientation from 'expo-screen-orientation';
import { Platform } from 'react-native';

export { default as storage } from '@react-native-async-storage/async-storage';
export { randomUUID as newId } from 'expo-crypto';

/** For what only a phone has, and what a phone may refuse without harm. */
const onPhone = (name, action) => async () => {
  if (Platform.OS === 'web') return;
  await action().catch((error) => console.warn(`${name} was refused: ${error.message}`));
};

// Left alone, NetInfo polls a third party's server. The system's own answer is enough.
NetInfo.configure({ reachabilityShouldRun: () => false });

export const network = {
  isOnline: async () => (await NetInfo.fetch()).isConnected !== false,
};

export const clipboard = {
  read: () => Clipboard.getStringAsync(),
  write: (text) => Clipboard.setStringAsync(text),
};

export const haptics = { tick: onPhone('Haptic feedback', Haptics.selectionAsync) };

export const lockLandscape = onPhone('The landscape lock', () =>
  ScreenOrientation.lockAsync(ScreenOrientation.OrientationLock.LANDSCAPE),
);
