import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, test } from 'node:test';
import { readBridge, readTree } from '../../host/disk-bundled.js';
import { runExpo } from '../../tools/setup/expo.js';
import { REPOSITORY } from '../../tools/setup/programs.js';
import { temporaryFolder } from '../support/engine.js';

const PROJECTS = ['examples/platformer2d', 'examples/platformer3d', 'templates/2d', 'templates/3d'];
const FONTS = [
  '@expo-google-fonts/ibm-plex-mono/400Regular/IBMPlexMono_400Regular.ttf',
  '@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf',
];
const DESKTOP_ONLY =
  /^\/(host|tools|tests)\/|^\/(?!node_modules).*(\.web|host-link)\.js$|\/(react-native-web|react-dom|canvaskit-wasm|ws)\//;

// Hermes's compiler, which also checks the syntax and every regular expression, has no Arm Linux build.
const bytecode = process.platform === 'linux' && process.arch !== 'x64' ? ['--no-bytecode'] : [];
const output = temporaryFolder();
await runExpo([
  'export',
  '-p',
  'ios',
  '-p',
  'android',
  '--source-maps',
  ...bytecode,
  '--output-dir',
  output,
]);

const read = (name) => fs.readFileSync(path.resolve(output, name));
const { fileMetadata } = JSON.parse(read('metadata.json'));

for (const platform of ['ios', 'android']) {
  describe(`the ${platform} bundle`, () => {
    const { bundle, assets } = fileMetadata[platform];
    const bytes = read(bundle);
    const holds = (text) => bytes.includes(text);
    const { sources } = JSON.parse(read(`${bundle}.map`));

    test('holds every file of the examples, the templates and the bridge', () => {
      for (const [name, data] of PROJECTS.flatMap((project) => readTree(`assets/${project}`))) {
        assert.ok(holds(name) && holds(data.toString('base64')), name);
      }
      assert.deepEqual(
        Object.keys(readBridge()).filter((name) => !holds(name)),
        [],
      );
      assert.ok(holds('Engine.register_singleton'));
      assert.ok(holds('AnimatableBody2D'), 'the class snapshot');
    });

    test('holds the two fonts and no other', () => {
      const fonts = new Set(assets.filter(({ ext }) => ext === 'ttf').map((asset) => asset.path));
      const nameOf = (font) =>
        FONTS.find((name) => read(font).equals(read(path.join(REPOSITORY, 'node_modules', name))));
      assert.deepEqual([...fonts].map(nameOf).sort(), FONTS);
    });

    test("holds the phone's adapters and none of the desktop's code", () => {
      for (const name of ['files', 'zip', 'engine', 'EngineView']) {
        assert.ok(sources.includes(`/platform/${name}.native.js`), name);
      }
      assert.deepEqual(
        sources.filter((source) => DESKTOP_ONLY.test(source)),
        [],
      );
      assert.deepEqual(['host.json', 'GAME_EDITOR_HOST'].filter(holds), []);
    });

    test('sells through the real store only', () => {
      const texts = ['game_preview', 'Test store: nothing is charged', 'Bought on another device'];
      assert.deepEqual(texts.filter(holds), ['game_preview']);
    });
  });
}
