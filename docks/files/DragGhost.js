import { useRef, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import Label from '../../components/Label';
import { fileDrag } from '../../global/drop-targets';
import { measureInApp } from '../../global/measure-in-app';
import { colors, radius, shadow, space, type } from '../../global/theme';
import { shortName } from './describe-item';
import { ghostWords } from './file-drag';
import FileMark from './FileMark';

const MAX_WIDTH = 200;
// It floats above the finger, which would hide it.
const [LEAD, RISE] = [24, 76];

export default function DragGhost() {
  const { file, x, y, over } = useStore(fileDrag);
  const { title, folder } = useStore(ghostWords);
  const layer = useRef(null);
  const [frame, setFrame] = useState({ x: 0, y: 0, width: Infinity });
  const measure = () => measureInApp(layer.current, setFrame);
  const transform = [
    { translateX: Math.max(0, Math.min(x - frame.x - LEAD, frame.width - MAX_WIDTH)) },
    { translateY: Math.max(0, y - frame.y - RISE) },
  ];

  return (
    <View ref={layer} collapsable={false} style={styles.layer} onLayout={measure}>
      {file && (
        <View style={[styles.ghost, (over || folder) && styles.welcome, { transform }]}>
          <FileMark item={file} size={32} />
          <View style={styles.words}>
            <Label style={type.strong}>{title}</Label>
            {folder && <Label style={type.caption}>Move to {shortName(folder)}</Label>}
          </View>
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { ...StyleSheet.absoluteFillObject, alignItems: 'flex-start', pointerEvents: 'none' },
  ghost: {
    ...shadow,
    maxWidth: MAX_WIDTH,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.xs,
    paddingRight: space.md,
    borderWidth: 2,
    borderColor: colors.border,
    borderRadius: radius.base,
    backgroundColor: colors.surface,
  },
  welcome: { borderColor: colors.accent },
  words: { flexShrink: 1 },
});
