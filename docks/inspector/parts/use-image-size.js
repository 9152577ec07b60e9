import { useEffect, useState } from 'react';
import { Image } from 'react-native';

/** `{ width, height }` in pixels, `{ isUnreadable }` for a damaged image, or null until known. */
export function useImageSize(uri) {
  const [known, setKnown] = useState(null);
  useEffect(() => {
    if (!uri) return;
    Image.getSize(
      uri,
      (width, height) => setKnown({ uri, width, height }),
      () => setKnown({ uri, isUnreadable: true }),
    );
  }, [uri]);
  return uri && known?.uri === uri ? known : null;
}
