import { useMemo } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import IconButton from '../components/IconButton';
import { useDialogs } from '../components/use-dialogs';
import { viewMenuItems } from '../core/view/view-menu';
import { useWorkspace } from '../global/hooks';
import { dark, sizes } from '../global/theme';

const LABEL = 'View options';

/** In 3D it lies over the overlay's compass, and a drag on it orbits. */
export default function ViewMenuButton({ viewport: { cameras }, is3D, style }) {
  const workspace = useWorkspace();
  const dialogs = useDialogs();
  const open = () => dialogs.menu({ title: 'View', items: viewMenuItems(workspace, cameras) });
  const orbit = useMemo(
    () =>
      Gesture.Pan()
        .runOnJS(true)
        .onChange(({ changeX, changeY }) => cameras.swipe([changeX, changeY]))
        .onEnd(cameras.remember),
    [cameras],
  );

  if (!is3D) return <IconButton onDark icon="grid" label={LABEL} style={style} onPress={open} />;
  return (
    <GestureDetector gesture={orbit}>
      <View collapsable={false}>
        <Pressable
          role="button"
          aria-label={LABEL}
          onPress={open}
          style={({ pressed }) => [styles.compass, pressed && styles.pressed]}
        />
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  compass: { width: sizes.target, height: sizes.target, borderRadius: sizes.target / 2 },
  pressed: { backgroundColor: dark.pressed },
});
