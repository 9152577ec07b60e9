import { useMemo } from 'react';
import { PixelRatio, Platform, useWindowDimensions } from 'react-native';
import { z } from 'zod';
import { definePref } from '../../core/app/prefs';
import { usePref } from '../../global/hooks';
import { fonts } from '../../global/theme';

export const TEXT_SIZES = [10, 12, 14, 16, 18, 22];
export const CODE_TEXT_SIZE = definePref('codeTextSize', z.literal(TEXT_SIZES), 14);

/** `{ fontSize, lineHeight, textStyle }`, shared by the input and all that must line up with it. */
export function useCodeMetrics() {
  const [size] = usePref(CODE_TEXT_SIZE);
  const { fontScale } = useWindowDimensions();

  return useMemo(() => {
    const fontSize = Math.round(size * fontScale);
    const isAndroid = Platform.OS === 'android';
    const points = Math.round(fontSize * 1.45);
    // Android rounds each line up to whole pixels, which would add up over many lines.
    const lineHeight = isAndroid ? PixelRatio.roundToNearestPixel(points) : points;
    const textStyle = {
      fontFamily: fonts.mono,
      fontSize,
      lineHeight: isAndroid ? lineHeight - 0.001 : lineHeight,
      includeFontPadding: false,
      textAlign: 'left',
      writingDirection: 'ltr',
    };
    return { fontSize, lineHeight, textStyle };
  }, [size, fontScale]);
}
