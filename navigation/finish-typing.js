import { Keyboard, Platform, TextInput } from 'react-native';

// On a phone the blur event comes back from the native side a frame or two later.
const BLUR_MS = 80;

/** Fields commit when they lose focus. Await this before saving, running or closing. */
export async function finishTyping() {
  const blursLater = Platform.OS !== 'web' && TextInput.State.currentlyFocusedInput();
  Keyboard.dismiss();
  if (blursLater) await new Promise((resolve) => setTimeout(resolve, BLUR_MS));
}
