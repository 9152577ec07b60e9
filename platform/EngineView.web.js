import { useEffect, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { frames, requestFrame } from './engine.web';

const PLACE_BYTES = 16;
const CANVAS_STYLE = { width: '100%', height: '100%' };

async function draw(canvas, frame) {
  const [x, y, width, height] = new Float32Array(frame.buffer, 0, 4);
  const picture = await createImageBitmap(new Blob([frame.subarray(PLACE_BYTES)]));
  if (frames.getState().frame) {
    // Setting the size clears an opaque canvas to black, which makes a letterbox's bars.
    canvas.width = Math.round(picture.width / width);
    canvas.height = Math.round(picture.height / height);
    const context = canvas.getContext('2d', { alpha: false });
    context.drawImage(picture, Math.round(x * canvas.width), Math.round(y * canvas.height));
    canvas.hidden = false;
  }
  picture.close();
}

/** Shows the engine's picture in `rect`. Until there is one, only `style`'s background shows. */
export default function EngineView({ rect, style }) {
  const canvas = useRef(null);

  useEffect(
    () =>
      frames.subscribe(({ frame }) => {
        if (frame) draw(canvas.current, frame).finally(() => requestAnimationFrame(requestFrame));
        else canvas.current.hidden = true;
      }),
    [],
  );

  const place = rect && { left: rect.x, top: rect.y, width: rect.width, height: rect.height };
  return (
    <View aria-hidden style={[styles.view, style, place ?? styles.away]}>
      <canvas ref={canvas} data-testid="engine-picture" hidden style={CANVAS_STYLE} />
    </View>
  );
}

const styles = StyleSheet.create({
  view: { position: 'absolute', pointerEvents: 'none' },
  away: { display: 'none' },
});
