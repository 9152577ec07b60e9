import {
  Canvas,
  FilterMode,
  Image as Picture,
  MipmapMode,
  Text as Glyphs,
  useFont,
  useImage,
} from '@shopify/react-native-skia';
import { Image } from 'expo-image';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { thumbnailUri } from '../../core/files/choices';
import { extensionOf } from '../../core/projects/res-paths';
import { useWorkspace } from '../../global/hooks';
import { colors, dark, radius, space } from '../../global/theme';
import Notice from '../../components/Notice';

const [WIDTH, HEIGHT] = [224, 152];
const SAMPLE_LINES = ['Aa Bb Gg Qq', 'Level up!', '0123456789'];
const SAMPLE_SIZE = 28;
const CRISP = { filter: FilterMode.Nearest, mipmap: MipmapMode.None };

// The system's image view blurs what it enlarges, which spoils pixel art.
function PixelArt({ uri }) {
  const image = useImage(uri);
  return (
    <Canvas style={styles.content}>
      <Picture image={image} width={WIDTH} height={HEIGHT} fit="contain" sampling={CRISP} />
    </Canvas>
  );
}

function ImageSample({ uri, isVector, onMeasure }) {
  const [look, setLook] = useState('smooth');
  function measure({ source: { width, height } }) {
    onMeasure({ width, height });
    if (!isVector && width <= WIDTH && height <= HEIGHT) setLook('crisp');
  }
  if (look === 'failed') return <Notice tone="error" message="This picture cannot be read." />;
  if (look === 'crisp') return <PixelArt uri={uri} />;
  return (
    <Image
      source={{ uri }}
      cachePolicy="none"
      contentFit="contain"
      allowDownscaling={false}
      style={styles.content}
      onLoad={measure}
      onError={() => setLook('failed')}
    />
  );
}

function FontSample({ uri }) {
  const font = useFont(uri, SAMPLE_SIZE);
  return (
    <Canvas style={styles.content}>
      {SAMPLE_LINES.map((text, line) => (
        <Glyphs
          key={text}
          text={text}
          font={font}
          x={space.xs}
          y={40 + 46 * line}
          color={colors.onFill}
        />
      ))}
    </Canvas>
  );
}

/** An image, or a few words in a font. `onMeasure` gets an image's `{ width, height }`. */
export default function FilePreview({ item, onMeasure }) {
  const workspace = useWorkspace();
  const extension = extensionOf(item.path);
  const uri = thumbnailUri(workspace, item);
  if (!uri && !(item.kind === 'font' && ['ttf', 'otf'].includes(extension))) return null;
  return (
    <View accessible role="img" aria-label="Preview" style={styles.frame}>
      {uri ? (
        <ImageSample uri={uri} isVector={extension === 'svg'} onMeasure={onMeasure} />
      ) : (
        <FontSample uri={workspace.files.uri(item.path)} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {
    width: WIDTH + 2 * space.sm,
    height: HEIGHT + 2 * space.sm,
    justifyContent: 'center',
    padding: space.sm,
    borderRadius: radius.base,
    backgroundColor: dark.raised,
    pointerEvents: 'none',
  },
  content: { width: WIDTH, height: HEIGHT },
});
