import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { space, type } from '../global/theme';
import Button from './Button';
import Disc from './Disc';

/**
 * `actions` are Button props; the first is the main one. `compact` fits a narrow dock, and a null
 * `icon` a low one.
 */
export default function EmptyState({
  icon,
  title,
  message,
  actions = [],
  tone = 'neutral',
  compact,
  style,
}) {
  return (
    <ScrollView
      style={style}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, compact && styles.compact]}
    >
      {icon !== null && <Disc icon={icon} tone={tone} size={compact ? 44 : 72} />}
      {title ? (
        <Text style={[compact ? type.strong : type.heading, styles.words]}>{title}</Text>
      ) : null}
      {message ? (
        <Text style={[compact ? type.caption : type.paragraph, styles.words]}>{message}</Text>
      ) : null}
      {actions.length > 0 && (
        <View style={styles.actions}>
          {actions.map((action, index) => (
            <Button
              key={action.label}
              kind={index === 0 ? 'primary' : 'outline'}
              style={styles.action}
              {...action}
            />
          ))}
        </View>
      )}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.lg,
  },
  compact: { padding: space.sm },
  words: { maxWidth: 380, textAlign: 'center' },
  actions: {
    alignSelf: 'stretch',
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    gap: space.sm,
    marginTop: space.xs,
  },
  action: { maxWidth: '100%' },
});
