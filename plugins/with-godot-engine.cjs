const { withMainActivity, withPodfile, withProjectBuildGradle } = require('expo/config-plugins');
const { prebuiltFiles } = require('@borndotcom/react-native-godot/package.json');
const insert = require('./insert-lines.cjs');

// The engine's C++ bindings are built with this NDK, and need its runtime library.
const NDK_VERSION = '28.1.13356709';
const { version } = prebuiltFiles.find(({ name }) => name === 'libgodot-android');
const PACKAGE = '../node_modules/@borndotcom/react-native-godot';
const MAVEN_FOLDER = `$rootDir/${PACKAGE}/android/libs/libgodot-android/${version}`;

// The engine's binaries are not in its package. A native build fetches them, however it is started.
const DOWNLOADER = `${PACKAGE}/scripts/download-prebuilt.js`;

const PODFILE_LINES = `system('node', File.join(__dir__, '${DOWNLOADER}'), exception: true)

`;

const GRADLE_LINES = `providers.exec { commandLine("node", "$rootDir/${DOWNLOADER}") }.result.get()

ext.ndkVersion = "${NDK_VERSION}"

allprojects {
  repositories {
    maven { url = uri("${MAVEN_FOLDER}") }
  }
}

`;

// React Native loads the library too, but on another thread and perhaps after this call.
const ACTIVITY_LINES = `    System.loadLibrary("rtngodot")
    com.rtngodot.RTNLibGodot.getInstance().init(this)
`;

/** What the embedded Godot needs of the native projects. */
module.exports = function withGodotEngine(config) {
  const gradle = insert(GRADLE_LINES, /(?=apply plugin: "expo-root-project")/);
  const activity = insert(ACTIVITY_LINES, /(?<=super\.onCreate\(\w+\)\r?\n)/);
  const podfile = insert(PODFILE_LINES, /(?=^prepare_react_native_project!)/m);
  return withPodfile(withMainActivity(withProjectBuildGradle(config, gradle), activity), podfile);
};
