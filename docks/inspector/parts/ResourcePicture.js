import { Image, StyleSheet, View } from 'react-native';
import Icon from '../../../components/Icon';
import Thumbnail from '../../../components/Thumbnail';
import { nodeColors, tones } from '../../../global/theme';
import { useImageSize } from './use-image-size';

/** A resource as `describeResource` gives it: its picture, its part of a sheet, or its icon. */
export default function ResourcePicture({ look: { uri, region, icon, isMissing }, size }) {
  const isPart = region?.[2] > 0 && region[3] > 0;
  const sheet = useImageSize(isPart ? uri : null);
  if (isMissing) return <Icon name={tones.error.icon} size={18} color={tones.error.color} />;
  if (!uri)
    return <Icon name={icon ?? 'image-off-outline'} size={18} color={nodeColors.resource} />;
  if (!isPart) return <Thumbnail kind="image" uri={uri} size={size} />;

  const scale = size / Math.max(region[2], region[3]);
  const [left, top, width, height] = region.map((length) => length * scale);
  return (
    <View aria-hidden style={[styles.window, { width, height }]}>
      {sheet?.width > 0 && (
        <Image
          source={{ uri }}
          style={{
            left: -left,
            top: -top,
            width: sheet.width * scale,
            height: sheet.height * scale,
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  window: { overflow: 'hidden', pointerEvents: 'none' },
});
