// The frames of one SpriteFrames animation: an Array of `{ duration, texture }` dictionaries.
import { variant } from '../formats/variant.js';
import { descendants } from '../scene/scene-tree.js';
import { link, newResource } from './links.js';
import { describeResource } from './resources.js';
import { nodeSubject } from './subject.js';
import { entryOf, withEntries } from './values/dictionaries.js';

export const withDuration = (frame, duration) =>
  withEntries(frame, { duration: variant('float', duration) });

const frameOf = (texture) => withEntries(withDuration(undefined, 1), { texture });

export const framesFromFiles = (paths) => paths.map((path) => frameOf(link(path)));

/** The cells are numbered along the rows of a sheet that is `width` by `height` pixels. */
export function framesFromSheet(path, { width, height, columns, rows }, cells) {
  const size = [Math.floor(width / columns), Math.floor(height / rows)];
  return cells.map((cell) => {
    const corner = [(cell % columns) * size[0], Math.floor(cell / columns) * size[1]];
    const region = variant('Rect2', [...corner, ...size]);
    return frameOf(newResource('AtlasTexture', Object.entries({ atlas: link(path), region })));
  });
}

export function describeFrame(workspace, frame) {
  const texture = entryOf(frame, 'texture');
  const look =
    texture?.type === 'Resource' ? describeResource(workspace, texture) : { title: 'Empty' };
  return { ...look, duration: Number(entryOf(frame, 'duration')?.value ?? 1) };
}

/** The edits that keep the open scene's sprites on an animation that one of `edits` renames. */
export function followRenames(workspace, edits) {
  const isRename = ({ subject, key }) => subject.type === 'SpriteFrames' && key.endsWith('/name');
  return edits.filter(isRename).flatMap(({ subject: frames, key, value }) =>
    descendants(workspace.scenes.store.getState().tree?.root, (node) => node.editable)
      .map((node) => nodeSubject(workspace, node))
      .filter(
        (sprite) =>
          sprite.own('sprite_frames') && sprite.resourceIn('sprite_frames')?.id === frames.id,
      )
      .flatMap((sprite) =>
        ['animation', 'autoplay']
          .filter((name) => sprite.raw(name)?.value === frames.value(key).value)
          .map((name) => ({
            subject: sprite,
            key: name,
            value: variant(sprite.raw(name).type, value.value),
          })),
      ),
  );
}
