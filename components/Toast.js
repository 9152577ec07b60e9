import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadow, sizes, space, type } from '../global/theme';
import Button from './Button';
import Icon from './Icon';
import { useDialogRoom } from './use-dialog-room';

const SHOWN_MS = 3000;
const SHOWN_WITH_ACTION_MS = 7000;
const MS_PER_LETTER = 60;

export default function Toast({ message, icon, action, overDialog, onDone }) {
  const { cramped, padding } = useDialogRoom();
  // It keeps clear of a dialog's buttons, which are at the foot unless the dialog is cramped.
  const place = overDialog && [styles.front, !cramped && styles.top];

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(
      onDone,
      Math.max(action ? SHOWN_WITH_ACTION_MS : SHOWN_MS, message.length * MS_PER_LETTER),
    );
    return () => clearTimeout(timer);
  }, [message, action, onDone]);

  return (
    <View style={[styles.layer, padding, place]}>
      <View role="status" style={[styles.toast, !action && styles.untouchable]}>
        {icon && <Icon name={icon} size={sizes.smallIcon} color={colors.onFill} />}
        <Text style={styles.message}>{message}</Text>
        {action && <Button kind="secondary" style={styles.action} {...action} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  front: { zIndex: 1 },
  top: { justifyContent: 'flex-start' },
  toast: {
    ...shadow,
    maxWidth: 520,
    minHeight: sizes.target,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    marginBottom: space.sm,
    paddingHorizontal: space.lg,
    borderRadius: radius.base,
    backgroundColor: colors.heading,
  },
  untouchable: { pointerEvents: 'none' },
  message: { ...type.body, flexShrink: 1, marginVertical: space.sm, color: colors.onFill },
  action: { marginRight: -space.md },
});
