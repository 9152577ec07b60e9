import { useEffect, useState } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { createDialogs } from './create-dialogs';
import FaultBoundary from './FaultBoundary';
import Toast from './Toast';
import { DialogsContext } from './use-dialogs';

/**
 * Draws dialogs over the app as ordinary views. Native modals cannot stack on iOS, and a picker
 * or share sheet cannot open while one of them is closing.
 */
export default function DialogHost({ children }) {
  const [dialogs] = useState(createDialogs);
  const { stack, toast } = useStore(dialogs.store);
  const top = stack.at(-1);
  // Only news from the open dialog shows over it, and never with a button that could take its taps.
  const overDialog = Boolean(top) && toast?.id > top.id && !toast.action;

  useEffect(() => {
    if (!top || Platform.OS !== 'android') return undefined;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      top.close();
      return true;
    });
    return () => listener.remove();
  }, [top]);

  function giveUp(entry, { message }) {
    entry.close();
    dialogs.alert({ title: 'That could not be shown', tone: 'error', message });
  }

  return (
    <DialogsContext value={dialogs}>
      <View collapsable={false} aria-hidden={Boolean(top)} style={styles.app}>
        {children}
      </View>
      {toast && (
        <Toast key={toast.id} {...toast} overDialog={overDialog} onDone={dialogs.hideToast} />
      )}
      {stack.map((entry) => (
        <View
          key={entry.id}
          collapsable={false}
          aria-hidden={entry !== top}
          style={StyleSheet.absoluteFill}
        >
          <FaultBoundary onFault={(error) => giveUp(entry, error)}>{entry.element}</FaultBoundary>
        </View>
      ))}
    </DialogsContext>
  );
}

const styles = StyleSheet.create({
  app: { flex: 1 },
});
