import { Pressable, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import Icon from '../components/Icon';
import Label from '../components/Label';
import { useDialogs } from '../components/use-dialogs';
import { describeStage } from '../core/engine/stage/describe-stage';
import { useWorkspace } from '../global/hooks';
import { dark, opacity, radius, sizes, space } from '../global/theme';

/** The value being dragged, or else why there is no picture. A tap on a fault offers ways out. */
export default function StageLine({ viewport }) {
  const { scenes, services, stage, trusted } = useWorkspace();
  const dialogs = useDialogs();
  const scenePath = useStore(scenes.store, ({ tree }) => tree?.path);
  const readout = useStore(viewport.store, (state) => state.readout);
  const isThrough = useStore(viewport.cameras.store, ({ through }) => through !== null);
  const { line, detail, offersRecovery } = useStore(
    stage.store,
    useShallow((state) => describeStage(state, trusted, scenePath)),
  );

  async function explain() {
    const recover = () => services.editor.reopen({ recovery: true });
    const choices = [
      { label: 'Close' },
      { label: 'Try again', kind: 'secondary', value: stage.restart },
      ...(offersRecovery ? [{ label: 'Open in Recovery', kind: 'primary', value: recover }] : []),
    ];
    const action = await dialogs.choose({ title: line, message: detail, tone: 'warning', choices });
    if (action) await dialogs.attempt(action);
  }

  if (detail && !readout) {
    return (
      <Pressable
        role="button"
        aria-label={line}
        onPress={explain}
        style={({ pressed }) => [styles.chip, styles.fault, pressed && styles.pressed]}
      >
        <Icon name="alert-outline" size={18} color={dark.warning} />
        <View style={styles.words}>
          <Label style={styles.text}>{line}</Label>
          <Label style={[styles.text, styles.detail]}>{detail}</Label>
        </View>
      </Pressable>
    );
  }
  const text = readout ?? line ?? (isThrough ? 'Camera view. Swipe to leave it.' : null);
  return text ? (
    <View role="status" style={[styles.chip, styles.note]}>
      <Label numberOfLines={2} style={styles.text}>
        {text}
      </Label>
    </View>
  ) : null;
}

const styles = StyleSheet.create({
  chip: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.base,
    backgroundColor: dark.glass,
  },
  note: { pointerEvents: 'none' },
  fault: { minHeight: sizes.target, flexDirection: 'row', alignItems: 'center', gap: space.sm },
  pressed: { opacity: opacity.pressed },
  words: { flexShrink: 1 },
  text: { color: dark.text, fontSize: 12, fontVariant: ['tabular-nums'] },
  detail: { color: dark.caption },
});
