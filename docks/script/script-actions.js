import { Keyboard } from 'react-native';
import { stepLines, stepSideways } from '../../core/script/editing/caret-moves';
import {
  deleteLines,
  duplicateLines,
  indentLines,
  matchIndentation,
  moveLines,
  outdentLines,
  toggleComment,
} from '../../core/script/editing/line-commands';
import { caretAt } from '../../core/script/editing/typing';
import {
  chooseTextSize,
  goToDefinition,
  goToFunction,
  goToLine,
  newScript,
  openScript,
  searchFiles,
} from './script-dialogs';

// `Mod` is Ctrl or Cmd. Only the browser reports these; a phone's input reports plain keys alone.
const SHORTCUTS = {
  'Mod+S': 'save',
  'Mod+Z': 'undo',
  'Mod+Shift+Z': 'redo',
  'Mod+Y': 'redo',
  'Mod+F': 'find',
  'Mod+Shift+F': 'searchFiles',
  'Mod+G': 'goToLine',
  'Mod+B': 'run',
  F5: 'run',
  'Mod+/': 'comment',
  'Mod+K': 'comment',
  'Mod+Shift+D': 'duplicate',
  'Mod+Shift+K': 'deleteLines',
  'Alt+ARROWUP': 'moveUp',
  'Alt+ARROWDOWN': 'moveDown',
  'Mod+HOME': 'top',
  'Mod+END': 'bottom',
  TAB: 'completeOrIndent',
  'Shift+TAB': 'outdent',
  ESCAPE: 'done',
};

/** The name of the action that a key event stands for, if any. */
export function shortcutOf({ key, ctrlKey, metaKey, shiftKey, altKey, isComposing }) {
  if (isComposing || shiftKey === undefined) return undefined;
  const parts = [
    (ctrlKey || metaKey) && 'Mod',
    altKey && 'Alt',
    shiftKey && 'Shift',
    key.toUpperCase(),
  ];
  return SHORTCUTS[parts.filter(Boolean).join('+')];
}

/**
 * All that the toolbar, the menu and the keys can do, as `{ name: { label, icon, onPress } }`.
 * `context` is `{ workspace, dialogs, editor, openFind }`.
 */
export function createScriptActions(context) {
  const { workspace, dialogs, editor } = context;
  const { clipboard } = workspace.services;
  const action = (label, icon, act, repeats) => ({
    label,
    icon,
    repeats,
    onPress: () => dialogs.attempt(() => act(context)),
  });
  const command = (label, icon, ...rest) => action(label, icon, () => editor.run(label, ...rest));
  const arrow = (side, step, direction) =>
    action(`Caret ${side}`, `arrow-${side}`, () => editor.select(step(editor, direction)), true);

  function completeOrIndent() {
    const choice = editor.assistant?.suggest().choices[0];
    return choice ? editor.accept(choice) : editor.run('Indent', indentLines);
  }

  return {
    undo: action('Undo', 'undo', editor.undo),
    redo: action('Redo', 'redo', editor.redo),
    paste: action('Paste', 'content-paste', async () => editor.paste(await clipboard.read())),
    copy: action('Copy', 'content-copy', () => clipboard.write(editor.selectedText())),
    done: action('Done', 'keyboard-close', () => Keyboard.dismiss()),
    save: action('Save', 'content-save-outline', () => workspace.documents.save(editor.path)),
    run: action('Run', 'play', workspace.scripts.askToRun),

    left: arrow('left', stepSideways, -1),
    right: arrow('right', stepSideways, 1),
    up: arrow('up', stepLines, -1),
    down: arrow('down', stepLines, 1),
    top: action('Start of file', 'arrow-collapse-up', () => editor.select(caretAt(0))),
    bottom: action('End of file', 'arrow-collapse-down', () => editor.select(caretAt(Infinity))),

    indent: command('Indent', 'format-indent-increase', indentLines),
    outdent: command('Outdent', 'format-indent-decrease', outdentLines),
    completeOrIndent: action('Complete', 'keyboard-tab', completeOrIndent),
    comment: command('Toggle comment', 'comment-outline', toggleComment),
    moveUp: command('Move lines up', 'transfer-up', moveLines, -1),
    moveDown: command('Move lines down', 'transfer-down', moveLines, 1),
    duplicate: command('Duplicate lines', 'content-duplicate', duplicateLines),
    deleteLines: command('Delete lines', 'playlist-remove', deleteLines),
    matchIndentation: command('Fix mixed indentation', 'format-align-left', matchIndentation),

    find: action('Find and replace', 'magnify', context.openFind),
    searchFiles: action('Search in files', 'text-search', searchFiles),
    goToLine: action('Go to line', 'pound', goToLine),
    goToFunction: action('Go to function', 'function', goToFunction),
    goToDefinition: action('Go to definition', 'target', goToDefinition),
    textSize: action('Text size', 'format-size', chooseTextSize),
    openScript: action('Open a script', 'folder-open-outline', openScript),
    newScript: action('New script', 'file-plus-outline', newScript),
  };
}
