import { PNG } from 'pngjs';

/** `{ width, height, data, png, pixel(x, y) }` of PNG bytes; a pixel is `[r, g, b]` up to 255. */
export function decodePicture(png) {
  const { width, height, data } = PNG.sync.read(png);
  function pixel(x, y) {
    const start = (Math.floor(y) * width + Math.floor(x)) * 4;
    return [...data.subarray(start, start + 3)];
  }
  return { width, height, data, png, pixel };
}
