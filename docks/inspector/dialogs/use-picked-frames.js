import { useState } from 'react';
import { countOf } from '../../../core/amounts';

/** Frames in the order that they were tapped, with the props for their dialog and their tiles. */
export function usePickedFrames() {
  const [picked, setPicked] = useState([]);
  const confirmLabel = `Add ${countOf(picked.length, 'frame')}`;
  function tileProps(key) {
    const place = picked.indexOf(key) + 1;
    const onPress = () =>
      setPicked(place ? picked.filter((other) => other !== key) : [...picked, key]);
    return { selected: place > 0, badge: place, onPress };
  }
  return {
    setPicked,
    tileProps,
    dialogProps: { confirmLabel, result: picked, isReady: picked.length > 0 },
  };
}
