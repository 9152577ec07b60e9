import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readDeclarations } from '../../../core/script/declarations.js';
import { readScriptHeader } from '../../../core/script/header.js';
import { detectIndent } from '../../../core/script/text-style.js';

const HEADERS = {
  '\uFEFF@tool\r\n# c\r\nextends Node2D\r\nclass_name A': {
    isTool: true,
    extends: 'Node2D',
    className: 'A',
  },
  '@icon("a (1).svg") class_name A extends B.C': {
    icon: 'a (1).svg',
    className: 'A',
    extends: 'B.C',
  },
  '"""\nclass_name Doc\n"""\nextends "../b.gd"; class_name A': {
    extends: '../b.gd',
    extendsPath: true,
    className: 'A',
  },
  '@abstract\nclass_name A': { className: 'A', isAbstract: true },
  'class_name A\n@abstract class B:\n\textends Node': { className: 'A' },
  '# @tool\nvar a\nextends Node': {},
};

for (const [text, expected] of Object.entries(HEADERS)) {
  test(`the header of ${JSON.stringify(text)}`, () => {
    assert.deepEqual(readScriptHeader(text), { ...readScriptHeader(''), ...expected });
  });
}

const SCRIPT = `extends Node
signal hit(by: Node, damage)
enum Mood { CALM, ANGRY = 1 << 2 }
@export_group("Moving")
const TOP = 9
## How fast it goes,
## in pixels.
@export_range(0, TOP)
var speeds: Array[int] = [1, # slow
	2]:
	set(value):
		var local = value
static var count := 0; var other: set = go

func go(far: float = f(1, 2)) -> Array[Node]:
	var text = """
func not_a_function():
"""
	var list = [
1]
	var local

class Inner extends Resource:
	func a():
		pass

		var local
	var own
func last(): pass`;

for (const [form, text] of Object.entries({
  plain: SCRIPT,
  'BOM and CRLF': `\uFEFF${SCRIPT.replaceAll('\n', '\r\n')}`,
})) {
  test(`a ${form} script’s members are read, and its locals are not`, () => {
    const { variables, functions, enums, signals, classes } = readDeclarations(text);
    const names = (members) => members.map(({ name }) => name);
    assert.deepEqual(variables[0], {
      name: 'speeds',
      type: 'Array[int]',
      initializer: '[1, 2]',
      line: 9,
      annotations: [
        { name: 'export_group', args: ['"Moving"'] },
        { name: 'export_range', args: ['0', 'TOP'] },
      ],
      isStatic: false,
      doc: 'How fast it goes, in pixels.',
    });
    assert.deepEqual(
      variables.slice(1).map(({ name, type, isStatic }) => [name, type, isStatic]),
      [
        ['count', null, true],
        ['other', null, false],
      ],
    );
    assert.deepEqual(
      functions.map(({ name, line, returnType }) => [name, line, returnType]),
      [
        ['go', 15, 'Array[Node]'],
        ['last', 29, null],
      ],
    );
    assert.deepEqual(functions[0].params, [{ name: 'far', type: 'float', initializer: 'f(1, 2)' }]);
    assert.deepEqual(enums[0].values[1], { name: 'ANGRY', initializer: '1 << 2' });
    assert.deepEqual(names(signals[0].params), ['by', 'damage']);
    assert.deepEqual([classes[0].extends, ...names(classes[0].variables)], ['Resource', 'own']);
  });
}

test('a file’s indentation is that of its first block', () => {
  assert.equal(detectIndent('extends Node\n'), '\t');
  assert.equal(detectIndent('func a():\r\n  pass'), '  ');
  assert.equal(detectIndent('var a = [\n  1]\n  # b\nfunc c():\n\tpass'), '\t');
  assert.equal(detectIndent('/*\n * a\n */\nvoid b() {\n    c;\n}'), '    ');
});
