import fs from 'node:fs';
import path from 'node:path';
import { PNG } from 'pngjs';

const GAP = 8;

/** Writes one PNG for a project: our frame at the left and Godot's at the right. */
export function saveSideBySide(folder, project, pngs) {
  const [left, right] = pngs.map((png) => PNG.sync.read(png));
  const both = new PNG({
    width: left.width + GAP + right.width,
    height: Math.max(left.height, right.height),
  });
  PNG.bitblt(left, both, 0, 0, left.width, left.height, 0, 0);
  PNG.bitblt(right, both, 0, 0, right.width, right.height, left.width + GAP, 0);
  const name = project.match(/[\p{L}\p{N}_]+/gu)?.join('-') ?? 'project';
  fs.mkdirSync(folder, { recursive: true });
  fs.writeFileSync(path.join(folder, `${name}.png`), PNG.sync.write(both));
}
