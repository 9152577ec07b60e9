import { ScrollView, StyleSheet, Text, View } from 'react-native';
import { space, tones, type } from '../global/theme';
import Button from './Button';
import Icon from './Icon';

/** `actions` are Button props; the first is the main one. `compact` fits a narrow dock. */
export default function EmptyState({
  icon,
  title,
  message,
  actions = [],
  tone = 'neutral',
  compact,
  style,
}) {
  const { color, ground, icon: toneIcon } = tones[tone];
  const disc = compact ? 44 : 72;
  return (
    <ScrollView
      style={style}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, compact && styles.compact]}
    >
      <View style={[styles.disc, { width: disc, height: disc, backgroundColor: ground }]}>
        <Icon name={icon ?? toneIcon} size={disc * 0.55} color={color} />
      </View>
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
  disc: { alignItems: 'center', justifyContent: 'center', borderRadius: 36 },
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
