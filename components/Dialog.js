import { Keyboard, Pressable, ScrollView, StyleSheet, Text, View } from 'react-native';
import { colors, radius, shadow, sizes, space, tones, type } from '../global/theme';
import Button from './Button';
import Icon from './Icon';
import IconButton from './IconButton';
import Label from './Label';
import { useDialogRoom } from './use-dialog-room';

const CRAMPED_WIDTH = 620;
const MAX_HEIGHT = 640;

/**
 * The card that `dialogs.show` puts on screen. `actions` are Button props, the main one last.
 * With `scroll={false}` the body takes all the height there is, for a list of its own.
 * `holdsInput` stops a stray tap on the scrim from closing it. `header` sits beside the title.
 */
export default function Dialog({
  title,
  icon,
  tone,
  message,
  header,
  actions = [],
  onClose,
  holdsInput,
  scroll = true,
  width = 440,
  bodyStyle,
  children,
}) {
  const { cramped, height, padding } = useDialogRoom();
  const titleIcon = icon ?? tones[tone]?.icon;
  // A title may end in its verb, after a long name.
  const titleLines = header ? 1 : 3;
  const shown = actions.filter(Boolean);
  const buttons = shown.map((action, index) => (
    <Button
      key={action.label}
      kind={index === shown.length - 1 ? 'primary' : 'quiet'}
      slim={cramped}
      style={!cramped && (shown.length > 2 ? styles.growing : styles.equal)}
      {...action}
    />
  ));

  function pressScrim() {
    if (Keyboard.isVisible()) Keyboard.dismiss();
    else if (!holdsInput) onClose?.();
  }

  return (
    <View style={[styles.scrim, padding]}>
      <Pressable aria-hidden tabIndex={-1} style={StyleSheet.absoluteFill} onPress={pressScrim} />
      <View
        role="dialog"
        aria-modal
        aria-label={title}
        onAccessibilityEscape={() => onClose?.()}
        style={[
          styles.card,
          { maxWidth: cramped ? Math.max(width, CRAMPED_WIDTH) : width },
          { [scroll ? 'maxHeight' : 'height']: Math.min(height, MAX_HEIGHT) },
        ]}
      >
        <View style={styles.header}>
          {titleIcon && <Icon name={titleIcon} color={tones[tone]?.color ?? colors.accent} />}
          <Label role="heading" numberOfLines={cramped ? 1 : titleLines} style={styles.title}>
            {title}
          </Label>
          {header && <View style={styles.beside}>{header}</View>}
          {/* Above a phone's keyboard there is room for two rows, so the buttons join this one. */}
          {cramped && buttons}
          {onClose && shown.length === 0 && (
            <IconButton icon="close" label="Close" style={styles.close} onPress={() => onClose()} />
          )}
        </View>
        {scroll ? (
          <ScrollView
            style={styles.scroller}
            contentContainerStyle={[styles.body, cramped && styles.crampedBody, bodyStyle]}
            keyboardShouldPersistTaps="handled"
          >
            {message ? <Text style={type.paragraph}>{message}</Text> : null}
            {children}
          </ScrollView>
        ) : (
          <View style={[styles.equal, bodyStyle]}>{children}</View>
        )}
        {!cramped && shown.length > 0 && <View style={styles.footer}>{buttons}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scrim: {
    ...StyleSheet.absoluteFillObject,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
  },
  card: {
    ...shadow,
    width: '100%',
    borderRadius: radius.dialog,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
  header: {
    minHeight: sizes.target + space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
  },
  title: { ...type.heading, flexGrow: 1, flexShrink: 1, minWidth: 0, marginVertical: space.sm },
  beside: { flexGrow: 20, flexBasis: 180, marginLeft: space.xs },
  close: { marginLeft: -space.xs, marginRight: -space.md },
  scroller: { flexGrow: 0 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingBottom: space.md },
  crampedBody: { gap: space.sm, paddingBottom: space.sm },
  footer: {
    flexDirection: 'row',
    gap: space.sm,
    paddingTop: space.xs,
    paddingBottom: space.md,
    paddingHorizontal: space.lg,
  },
  equal: { flex: 1 },
  growing: { flexGrow: 1, flexShrink: 1 },
});
