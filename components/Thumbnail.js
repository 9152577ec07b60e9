import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, fileColors, radius } from '../global/theme';
import Icon from './Icon';

export const KIND_ICONS = {
  folder: 'folder',
  scene: 'movie-open-outline',
  script: 'script-text-outline',
  shader: 'gradient-horizontal',
  resource: 'package-variant-closed',
  image: 'image-outline',
  model: 'cube-outline',
  audio: 'music-note',
  font: 'format-font',
  text: 'file-document-outline',
  other: 'file-outline',
};

/** A file's picture where `uri` gives one, else its kind's icon. `version` changes with the file. */
export default function Thumbnail({ kind, uri, version, size = 28 }) {
  const [failed, setFailed] = useState(null);
  const key = `${uri} ${version}`;
  return (
    <View aria-hidden style={[styles.frame, { width: size, height: size }]}>
      {uri && failed !== key ? (
        <Image
          key={key}
          source={{ uri }}
          cachePolicy="none"
          contentFit="contain"
          style={styles.picture}
          onError={() => setFailed(key)}
        />
      ) : (
        <Icon
          name={KIND_ICONS[kind] ?? KIND_ICONS.other}
          size={Math.max(20, size * 0.7)}
          color={fileColors[kind] ?? fileColors.other}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', pointerEvents: 'none' },
  picture: {
    ...StyleSheet.absoluteFillObject,
    borderWidth: 1,
    borderColor: colors.skeleton,
    borderRadius: radius.small,
    backgroundColor: colors.skeleton,
  },
});
