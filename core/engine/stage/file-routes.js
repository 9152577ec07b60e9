// How each kind of project file reaches the stage.
import { isTextResource, kindOf } from '../../files/kinds.js';
import { extensionOf } from '../../projects/res-paths.js';
import { namesEditorClass } from '../../script/editor-classes.js';
import { readScriptHeader } from '../../script/header.js';
import { isMedia } from '../import-options.js';

/**
 * - 'document' and 'shader': built from the app's own parse.
 * - 'medium': decoded by the bridge from the project folder.
 * - 'silence': the stage makes no sound, so an empty stream stands in.
 * - 'packed': loaded by the engine itself, which only a trusted project allows.
 * - 'missing', 'withheld' (by Recovery) and 'unused' (the game's own scripts): it stays away.
 */
export function routeOf({ catalog, trusted }, path) {
  const entry = catalog.get(path);
  if (!entry) return 'missing';
  if (isTextResource(path)) return 'document';
  if (kindOf(path) === 'shader') return 'shader';
  if (kindOf(path) === 'audio') return 'silence';
  // The engine's FBX reader hands the image paths in a file to the resource loader.
  if (!trusted && extensionOf(path) === 'fbx') return 'withheld';
  if (isMedia(path)) return 'medium';
  if (path.endsWith('.cs') || (kindOf(path) === 'script' && !entry.isTool)) return 'unused';
  return trusted ? 'packed' : 'withheld';
}

/** A @tool script runs on the stage, unless it names a class that only Godot's editor has. */
export const isStageScript = (classes, text) =>
  readScriptHeader(text).isTool && !namesEditorClass(classes, text);
