import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MAX_SCRIPT_BYTES } from '../../../core/limits.js';
import { stepLines, stepSideways } from '../../../core/script/editing/caret-moves.js';
import * as lines from '../../../core/script/editing/line-commands.js';
import { openMarked } from '../../support/script-editor.js';
import { fixture, openTestWorkspace } from '../../support/workspace.js';

const workspace = await openTestWorkspace(fixture('cases/text-forms'));
after(workspace.close);
const open = (marked, path) => openMarked(workspace, marked, path);

const TYPED = {
  'a block is indented': ['func a():|', '\nif b:\nc\nd', 'func a():\n\tif b:\n\t\tc\n\t\td|'],
  'a colon before a comment opens a block': ['if a: # why|', '\n', 'if a: # why\n\t|'],
  'a colon in a comment does not': ['# note:|', '\n', '# note:\n|'],
  'a line break in brackets opens them up': ['\tvar a = [|]', '\n', '\tvar a = [\n\t\t|\n\t]'],
  'a line break in a string is left alone': ['\ta = """b:|"""', '\n', '\ta = """b:\n|"""'],
  'brackets and quotes pair': ['|', 'f(["', 'f(["|"])'],
  'their closing halves are typed over': ['|', 'f(["a"], {})', 'f(["a"], {})|'],
  'a bracket that is needed is not typed over': ['f(g(|)', ')', 'f(g()|)'],
  'no pair before a word': ['|a', '(', '(|a'],
  'no pair in a comment': ['# |', "it's (", "# it's (|"],
  'no pair in a string': ['"|"', "it's :(", '"it\'s :(|"'],
  'an escaped quote stays in its string': ['|', '"a\\"b"', '"a\\"b"|'],
  'triple quotes pair': ['|', '"""a', '"""a|"""'],
  'a triple-quoted string typed in full': ['|', '"""a\nb"""', '"""a\nb"""|'],
  'a quoted node path typed in full': ['|', '$"A b".c', '$"A b".c|'],
  'a selection is wrapped': ['a = |b + c|', '(', 'a = (|b + c|)'],
  'a selection is replaced by its own first letter': ['|aaa|', 'a', 'a|'],
  'Backspace takes an empty pair': ['f|', '("\b\b', 'f|'],
  'Backspace takes a whole tab': ['\t\t|a', '\b', '\t|a'],
  'Backspace takes a level of spaces': ['a:\n  b:\n    |c', '\b', 'a:\n  b:\n  |c'],
  'a space beside a tab is a space': ['\t|\ta', ' ', '\t |\ta'],
  'a typed tab is the file’s indent': ['a:\n  b\n|', '\t', 'a:\n  b\n  |'],
  'curly quotes are straightened': ['|', '“a” # it’s', '"a" # it\'s|'],
  'emoji and other scripts are whole': ['"|"', '😀😁日本é', '"😀😁日本é|"'],
};

for (const [name, [before, keys, expected]] of Object.entries(TYPED)) {
  test(name, async () => {
    const editor = await open(before);
    editor.phone.type(keys);
    assert.equal(editor.marked(), expected);
  });
}

const COMMANDS = [
  ['|a\n\nb\n|c', lines.indentLines, '|\ta\n\n\tb\n|c'],
  ['\t\ta|b', lines.outdentLines, '\ta|b'],
  ['a|b', lines.outdentLines, 'a|b'],
  ['\ti|f a:\n\t\tb|', lines.toggleComment, '\t# i|f a:\n\t# \tb|'],
  ['\t# i|f a:\n\t#\tb|', lines.toggleComment, '\ti|f a:\n\t\tb|'],
  ['a\nb|', lines.moveLines, 'b|\na', -1],
  ['|a\nb|\nc', lines.moveLines, 'c\n|a\nb|', 1],
  ['a|\nb', lines.moveLines, 'a|\nb', -1],
  ['a|b\nc', lines.duplicateLines, 'ab\na|b\nc'],
  ['a:\n\tb\n    c|"""\n    d"""', lines.matchIndentation, 'a:\n\tb\n\tc|"""\n    d"""'],
  ['a:\n\tb\nc:\n  d:\n    e|', lines.matchIndentation, 'a:\n\tb\nc:\n\td:\n\t\te|'],
  ['a:\n    b\n#    c|', lines.toggleComment, 'a:\n    b\n    c|'],
  ['a\nb|\nc', lines.deleteLines, 'a\n|c'],
  ['a\n|b\nc|', lines.deleteLines, 'a|'],
];

for (const [before, command, expected, argument] of COMMANDS) {
  test(`${command.name} on ${JSON.stringify(before)}, and its undo`, async () => {
    const editor = await open(before);
    editor.run('Command', command, argument);
    assert.equal(editor.marked(), expected);
    editor.undo();
    assert.equal(editor.marked(), before);
  });
}

test('item.gd gets new lines with four spaces and CRLF, and keeps every other byte', async () => {
  const original = workspace.onDisk('res://item.gd');
  const editor = await open(`${original}|`, 'res://item.gd');
  editor.phone.type('\n\bfunc free_of_charge():\nreturn');
  await workspace.documents.save('res://item.gd');
  assert.equal(
    workspace.onDisk('res://item.gd'),
    `${original}\r\nfunc free_of_charge():\r\n    return`,
  );
});

test('a byte order mark, mixed line ends and odd characters survive typing', async () => {
  const editor = await open('\uFEFF|a\r\nb\nc\u2028\rd\r\n');
  assert.equal(editor.phone.value(), 'a\nb\nc\uFFFD\uFFFDd\n');
  editor.phone.type('x\n');
  editor.phone.select(10);
  editor.phone.type('y');
  assert.equal(editor.saved(), '\uFEFFx\r\na\r\nb\nc\u2028\rdy\r\n');
});

test('typing is undone a word at a time, with its caret, and redone', async () => {
  const editor = await open('# top\n|');
  editor.phone.type('var speed = 10\b\b');
  const steps = ['var speed = |', 'var speed = 10|', 'var speed = |', 'var |', '|'];
  editor.phone.select(0);
  for (const step of steps.slice(1)) {
    editor.undo();
    assert.equal(editor.marked(), `# top\n${step}`);
  }
  for (const step of steps.reverse().slice(1)) {
    editor.redo();
    assert.equal(editor.marked(), `# top\n${step}`);
  }
});

for (const [way, paste] of Object.entries({
  toolbar: (editor, text) => editor.paste(text),
  system: ({ phone }, text) => phone.enter(text),
})) {
  test(`the ${way}'s Paste is verbatim and one undo step`, async () => {
    const pasted = 'if (“a”):\n\tb -- c\n    d';
    const editor = await open('\t|');
    editor.phone.type('x');
    paste(editor, pasted);
    editor.phone.type('y');
    assert.equal(editor.marked(), `\tx${pasted}y|`);
    editor.undo();
    editor.undo();
    assert.equal(editor.marked(), '\tx|');
  });
}

test('what the system copied gets its tabs back when pasted, also in another file', async () => {
  const source = await open('if a:\n\tb\n\t\tc\n|');
  source.phone.select(6, 21);
  const copied = source.phone.value().slice(6, 21);
  source.phone.type('\b');
  const target = await open('|');
  target.phone.enter(copied);
  target.phone.catchUp();
  assert.equal(target.marked(), '\tb\n\t\tc|');
});

test('the caret keys step over whole characters and keep their column', async () => {
  const characters = ['\t', '👨‍👩‍👧', 'e\u0301', '🇫🇷', '🇩🇪', '👍🏽'];
  const editor = await open(`|${characters.join('')}`);
  for (let passed = 1; passed <= characters.length; passed++) {
    editor.select(stepSideways(editor, 1));
    assert.equal(editor.selection.start, characters.slice(0, passed).join('').length);
  }
  const column = await open('\ta|b\n1234567');
  column.select(stepLines(column, 1));
  assert.equal(column.marked(), '\tab\n12345|67');
});

test('a paste past the size limit is refused, with the reason', async () => {
  const editor = await open('a|');
  editor.paste('b '.repeat(MAX_SCRIPT_BYTES / 2));
  assert.equal(editor.marked(), 'a|');
  assert.match(workspace.store.getState().notices.at(-1), /limit of 2 MiB/);
});
