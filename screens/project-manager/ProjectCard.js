import dayjs from 'dayjs';
import { Image } from 'expo-image';
import { useState } from 'react';
import { ActivityIndicator, Pressable, StyleSheet, Text, View } from 'react-native';
import Badge from '../../components/Badge';
import Disc from '../../components/Disc';
import IconButton from '../../components/IconButton';
import Label from '../../components/Label';
import { rendererName } from '../../core/projects/project-summary';
import { useServices } from '../../global/hooks';
import { card, colors, sizes, space, type } from '../../global/theme';

function describeOpened(time) {
  if (!time) return 'Not opened yet';
  const opened = dayjs(time);
  return opened.format(
    opened.isSame(dayjs(), 'day') ? '[Opened today,] HH:mm' : '[Opened] D MMM YYYY',
  );
}

function ProjectIcon({ problem, iconPath }) {
  const { files } = useServices();
  const [failed, setFailed] = useState(false);
  if (problem) return <Disc tone="error" />;
  if (failed || !iconPath) return <Disc icon="gamepad-variant" color={colors.accent} />;
  return (
    <Image
      source={{ uri: files.uri(iconPath) }}
      cachePolicy="none"
      style={styles.icon}
      onError={() => setFailed(true)}
    />
  );
}

export default function ProjectCard({ project, hasNamesake, busy, onOpen, onMenu }) {
  const { name, problem, renderer, trusted, lastOpenedAt } = project;
  const opened = describeOpened(lastOpenedAt);
  return (
    <View style={styles.card}>
      <Pressable
        role="button"
        aria-label={`Open ${name}`}
        accessibilityHint={problem ?? opened}
        aria-busy={busy}
        onPress={onOpen}
        onLongPress={onMenu}
        style={({ pressed }) => [styles.main, pressed && styles.pressed]}
      >
        <ProjectIcon key={project.iconPath} {...project} />
        <View style={styles.words}>
          <Text numberOfLines={1} style={type.subheading}>
            {name}
          </Text>
          {hasNamesake && <Label style={type.caption}>{project.folderPath}</Label>}
          {problem ? (
            <Text numberOfLines={3} style={styles.problem}>
              {problem}
            </Text>
          ) : (
            <View style={styles.facts}>
              <Text style={type.caption}>{opened}</Text>
              <Badge label={rendererName(renderer)} />
              {!trusted && <Badge tone="warning" icon="shield-alert-outline" label="Untrusted" />}
            </View>
          )}
        </View>
        {busy && <ActivityIndicator color={colors.accent} />}
      </Pressable>
      <IconButton
        icon="dots-vertical"
        label={`Actions for ${name}`}
        style={styles.menu}
        onPress={onMenu}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  card: { ...card, justifyContent: 'center', userSelect: 'none' },
  main: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: space.md,
    paddingRight: sizes.target + space.xs,
  },
  pressed: { backgroundColor: colors.pressed },
  icon: { width: 50, height: 50, borderRadius: 25, backgroundColor: colors.disc },
  words: { flex: 1, gap: space.xs },
  facts: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: 6,
    rowGap: space.xs,
  },
  problem: { ...type.caption, color: colors.error },
  menu: { position: 'absolute', right: space.xs },
});
