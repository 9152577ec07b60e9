import { PNG } from 'pngjs';
import { openTestWorkspace } from './workspace.js';

/** A test workspace that closes when the test `t` ends. */
export async function openFor(t, source, options) {
  const workspace = await openTestWorkspace(source, options);
  t.after(workspace.close);
  return workspace;
}

/** A scene that uses these paths. */
export const sceneUsing = (...paths) =>
  `[gd_scene format=3]\n\n${paths
    .map((used, index) => `[ext_resource type="Resource" path="${used}" id="${index + 1}"]\n`)
    .join('')}\n[node name="Root" type="Node2D"]\n`;

export function pngOf(width, height = width) {
  const picture = new PNG({ width, height });
  picture.data.fill(255);
  return PNG.sync.write(picture);
}

/** The start of a JPEG whose EXIF block holds this orientation. */
export const exifHeader = (orientation) =>
  Buffer.from(
    `ffd8ffe100224578696600004d4d002a0000000800010112000300000001000${orientation}000000000000`,
    'hex',
  );
