import { Image, Pressable, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import Button from '../../components/Button';
import Label from '../../components/Label';
import { useDialogs } from '../../components/use-dialogs';
import { EXAMPLES } from '../../core/projects/examples';
import { card, dark, opacity, space, type } from '../../global/theme';
import { showLicence } from '../settings/licences';
import PaneHeading from './PaneHeading';

const COVERS = {
  platformer2d: require('../../assets/examples/platformer2d/cover.png'),
  platformer3d: require('../../assets/examples/platformer3d/cover.png'),
};

export default function ExampleShelf({ onCopy }) {
  const dialogs = useDialogs();
  const width = Math.min(Math.max(useWindowDimensions().width * 0.32, 232), 400);

  async function describe(example) {
    const choice = await dialogs.choose({
      title: example.title,
      message: `${example.summary} A copy is yours to change, and the original stays as it is.`,
      choices: [
        { label: 'Cancel' },
        { label: 'Licence', value: 'licence' },
        { label: 'Copy Example', value: 'copy' },
      ],
    });
    if (choice === 'licence') showLicence(dialogs, example.title);
    if (choice === 'copy') onCopy(example);
  }

  return (
    <View style={[styles.shelf, { width }]}>
      <PaneHeading title="Examples" />
      <ScrollView contentContainerStyle={styles.cards}>
        {EXAMPLES.map((example) => (
          <View key={example.id} style={[styles.card, { maxHeight: width * 0.68 }]}>
            <Pressable
              role="button"
              aria-label={`About ${example.title}`}
              onPress={() => describe(example)}
              style={({ pressed }) => [styles.frame, pressed && styles.pressed]}
            >
              <Image source={COVERS[example.id]} resizeMode="cover" style={styles.cover} />
            </Pressable>
            <View style={styles.footer}>
              <Label style={styles.title}>{example.title}</Label>
              <Button
                kind="text"
                icon="content-copy"
                label="Copy"
                aria-label={`Copy Example: ${example.title}`}
                onPress={() => onCopy(example)}
              />
            </View>
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  shelf: { paddingRight: space.lg },
  cards: { flexGrow: 1, gap: space.sm, paddingBottom: space.md },
  card: { ...card, flex: 1, minHeight: 100 },
  frame: { flex: 1, backgroundColor: dark.raised },
  cover: { position: 'absolute', width: '100%', height: '100%' },
  pressed: { opacity: opacity.pressed },
  footer: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.md },
  title: { ...type.strong, flex: 1 },
});
