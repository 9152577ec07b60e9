import assert from 'node:assert/strict';
import { createRequire } from 'node:module';
import { test } from 'node:test';
import { createClassDb } from '../../../core/classes/class-db.js';
import { classLook } from '../../../core/classes/class-look.js';

const require = createRequire(import.meta.url);
const classSnapshot = () => require('../../../assets/classes/godot.json');
const GLYPHS =
  '@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json';

test('the description is read on first use, and a class may change what it inherits', (t) => {
  const bundled = { classSnapshot: t.mock.fn(classSnapshot) };
  const classes = createClassDb({ bundled });
  assert.equal(bundled.classSnapshot.mock.callCount(), 0);
  assert.deepEqual(classes.lineageOf('Label'), [
    'Label',
    'Control',
    'CanvasItem',
    'Node',
    'Object',
  ]);
  assert.deepEqual(
    ['Control', 'Label'].map((name) => classes.defaultOf(name, 'mouse_filter').value),
    [0, 2],
  );
  assert.equal(classes.defaultOf('CanvasItem', 'visible').value, true);
  assert.equal(classes.propertyOf('Sprite2D', 'region_rect').group.name, 'Region');
  assert.equal(classes.methodsOf('Vector2').find(({ name }) => name === 'dot').returns, 'float');
  assert.equal(bundled.classSnapshot.mock.callCount(), 1);
});

test('a name that is no class has nothing, even one that JavaScript knows', () => {
  const classes = createClassDb({ bundled: { classSnapshot } });
  for (const name of ['Rope', 'constructor', '__proto__', undefined]) {
    assert.equal(classes.has(name), false);
    assert.deepEqual([classes.propertiesOf(name), classes.methodsOf(name)], [[], []]);
    assert.equal(classLook(classes, name).family, 'unknown');
  }
});

test('every class has an icon that the font holds', () => {
  const classes = createClassDb({ bundled: { classSnapshot } });
  const icons = new Set(classes.names().map((name) => classLook(classes, name).icon));
  assert.deepEqual(
    [...icons].filter((icon) => !require(GLYPHS)[icon]),
    [],
  );
});
