import { HOLD_MS } from './use-row-drag';

const MENU_ACTION = [{ name: 'longpress', label: 'Show actions' }];

// A hold belongs to the list's gesture. Having this handler keeps it from counting as a tap too.
const leaveToList = () => {};

/** Props for a Pressable in a TreeList. `onMenu` stands in for a hold with a screen reader. */
export const holdableProps = (onMenu) => ({
  accessibilityActions: onMenu && MENU_ACTION,
  onAccessibilityAction: onMenu,
  delayLongPress: HOLD_MS,
  onLongPress: leaveToList,
});
