import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useWorkspace } from '../../global/hooks';

// Long enough for the focus to pass from one field to another without the docks coming back.
const HANDOVER_MS = 60;

/** Which field is typed in: 'code', 'find' or null. The docks give way while there is one. */
export function useTypingField() {
  const { tabs } = useWorkspace();
  const [field, setField] = useState(null);

  useEffect(() => {
    if (field) return tabs.setTyping(true);
    const timer = setTimeout(() => tabs.setTyping(false), HANDOVER_MS);
    return () => clearTimeout(timer);
  }, [tabs, field]);

  useEffect(() => {
    // Android's Back hides the keyboard and leaves the field focused.
    const hiding =
      Platform.OS === 'android' &&
      Keyboard.addListener('keyboardDidHide', () => Keyboard.dismiss());
    return () => {
      if (hiding) hiding.remove();
      tabs.setTyping(false);
    };
  }, [tabs]);

  const propsFor = (name) => ({
    onFocus: () => setField(name),
    onBlur: () => setField((current) => (current === name ? null : current)),
  });
  return [field, propsFor];
}
