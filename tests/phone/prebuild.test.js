import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';
import { runExpo } from '../../tools/setup/expo.js';
import { capture, REPOSITORY } from '../../tools/setup/programs.js';
import { temporaryFolder } from '../support/engine.js';

const ENGINE = '@borndotcom/react-native-godot';

const copy = temporaryFolder();
for (const name of ['app.json', 'package.json', 'index.js', 'assets', 'modules', 'plugins']) {
  fs.cpSync(path.join(REPOSITORY, name), path.join(copy, name), { recursive: true });
}
fs.symlinkSync(path.join(REPOSITORY, 'node_modules'), path.join(copy, 'node_modules'), 'junction');
await runExpo(['prebuild', '--no-install'], { cwd: copy });
// `npm run android` prebuilds every time, so a second pass must add nothing twice.
await runExpo(['prebuild', '--no-install', '--platform', 'android'], { cwd: copy });

const read = (name) => fs.readFileSync(path.resolve(copy, name), 'utf8');
const matches = (text, pattern) => [...text.matchAll(pattern)].map((match) => match[1]);

async function autolink(command, platform) {
  const cli = 'node_modules/expo/bin/autolinking';
  return JSON.parse(
    await capture(process.execPath, [cli, command, '-p', platform, '--json'], { cwd: copy }),
  );
}

const plist = read('ios/GameEditor/Info.plist');
const manifest = read('android/app/src/main/AndroidManifest.xml');
const androidModules = (await autolink('resolve', 'android')).modules;

test('iOS: phones and tablets, both landscape sides, Projects in Files', () => {
  for (const key of [
    'UIFileSharingEnabled',
    'LSSupportsOpeningDocumentsInPlace',
    'UIRequiresFullScreen',
  ]) {
    assert.match(plist, new RegExp(`<key>${key}</key>\\s*<true/>`));
  }
  assert.deepEqual(matches(plist, />UIInterfaceOrientation(?!Mask)(\w+)/g), [
    'LandscapeLeft',
    'LandscapeRight',
  ]);
  assert.match(read('ios/GameEditor.xcodeproj/project.pbxproj'), /TARGETED_DEVICE_FAMILY = "1,2"/);
  const pods = JSON.parse(read('ios/Podfile.properties.json'));
  assert.deepEqual([pods['ios.deploymentTarget'], pods['ios.useFrameworks']], ['15.5', undefined]);
});

test('Android: both landscape sides, and no restart when the screen changes', () => {
  assert.match(manifest, /android:screenOrientation="sensorLandscape"/);
  assert.match(manifest, /configChanges="[\w|]*\|uiMode\|smallestScreenSize\|density\|navigation"/);
});

test('Android: Gradle and the activity are set up for the engine, once', () => {
  const properties = read('android/gradle.properties');
  assert.match(properties, /^android.minSdkVersion=29$/m);
  assert.match(properties, /^reactNativeArchitectures=armeabi-v7a,arm64-v8a$/m);
  assert.match(properties, /^newArchEnabled=true$/m);
  assert.deepEqual(
    matches(
      read('android/build.gradle'),
      /(ndkVersion = "28\.1|libgodot-android\/4\.5|expo-root-project)/g,
    ),
    ['ndkVersion = "28.1', 'libgodot-android/4.5', 'expo-root-project'],
  );
  const activity = read('android/app/src/main/java/app/gameeditor/mobile/MainActivity.kt');
  assert.deepEqual(
    matches(activity, /(super\.onCreate|loadLibrary|RTNLibGodot\.getInstance\(\)\.init\(this\))/g),
    ['super.onCreate', 'loadLibrary', 'RTNLibGodot.getInstance().init(this)'],
  );
});

test("only the permissions that the app uses remain, its libraries' included", async () => {
  assert.deepEqual(matches(plist, /NS(\w+)UsageDescription/g), ['PhotoLibrary']);

  const { dependencies } = await autolink('react-native-config', 'android');
  const libraries = [
    ...androidModules.flatMap(({ projects }) => projects),
    ...Object.values(dependencies).map(({ platforms }) => platforms.android),
  ];
  const files = libraries.map(({ sourceDir }) => `${sourceDir}/src/main/AndroidManifest.xml`);
  const all = manifest + files.filter(fs.existsSync).map(read).join('');
  const removed = matches(manifest, /\.(\w+)" tools:node="remove"/g);
  const asked = new Set(matches(all, /<uses-permission[^>]*name="[\w.]+\.(\w+)"/g));
  assert.deepEqual([...asked].filter((name) => !removed.includes(name)).sort(), [
    'ACCESS_NETWORK_STATE',
    'ACCESS_WIFI_STATE',
    'BILLING',
    'INTERNET',
    'VIBRATE',
  ]);
});

test('the engine, its worklets, the ZIP library and the Projects provider are linked', async () => {
  for (const platform of ['ios', 'android']) {
    const { dependencies } = await autolink('react-native-config', platform);
    for (const name of [ENGINE, 'react-native-worklets-core', 'react-native-zip-archive']) {
      assert.ok(dependencies[name].platforms[platform], `${name} on ${platform}`);
    }
  }
  const { projects } = androidModules.find(
    ({ packageName }) => packageName === 'projects-provider',
  );
  const source = `${projects[0].sourceDir}/src/main`;
  const provider = read(`${source}/AndroidManifest.xml`);
  assert.match(provider, /permission="android.permission.MANAGE_DOCUMENTS"/);
  const [className] = matches(provider, /<provider\s+android:name="([\w.]+)"/g);
  assert.match(
    read(`${source}/java/${className.replaceAll('.', '/')}.java`),
    /extends DocumentsProvider/,
  );
});

test('the installed engine module has what the adapter calls', () => {
  const source = read(`node_modules/${ENGINE}/common/NativeGodotModule.cpp`);
  const adapter = read(path.join(REPOSITORY, 'platform/godot-thread.js'));
  const used = matches(adapter, /\b(?:RTNGodot|godot)\.(\w+)/g);
  assert.ok(used.includes('createGodotThreadFunction') && used.includes('onQuit'));
  assert.deepEqual(
    used.filter((name) => !source.includes(`"${name}"`)),
    [],
  );
});

test("a native build fetches the engine's binaries before it looks for them", () => {
  assert.match(read('ios/Podfile'), /download-prebuilt\.js[^]*use_native_modules!/);
  assert.match(read('android/build.gradle'), /download-prebuilt\.js[^]*libgodot-android/);
});

test('the ZIP library is patched on both platforms', () => {
  assert.match(read('ios/Podfile'), /post_install do \|installer\|\n.*SSZipArchive\.m/);
  const java = 'android/src/main/java/com/rnziparchive/RNZipArchiveModule.java';
  assert.match(read(`node_modules/react-native-zip-archive/${java}`), /setCancelAllTasks/);
});

test('prebuild leaves package.json alone', () => {
  assert.equal(read('package.json'), read(path.join(REPOSITORY, 'package.json')));
});
