import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { space } from '../global/theme';
import { useKeyboardHeight } from './use-keyboard-height';

const CRAMPED_HEIGHT = 250;

/** The part of the window that is left for a dialog, and the padding that keeps it there. */
export function useDialogRoom() {
  const window = useWindowDimensions();
  const insets = useSafeAreaInsets();
  const bottom = Math.max(useKeyboardHeight(), insets.bottom);
  const cramped = window.height - insets.top - bottom < CRAMPED_HEIGHT;
  const margin = cramped ? space.xs : space.sm;
  return {
    cramped,
    width: window.width - insets.left - insets.right - 2 * space.sm,
    height: window.height - insets.top - bottom - 2 * margin,
    padding: {
      paddingTop: insets.top + margin,
      paddingBottom: bottom + margin,
      paddingLeft: insets.left + space.sm,
      paddingRight: insets.right + space.sm,
    },
  };
}
