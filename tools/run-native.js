import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { EXPO_CLI } from './setup/expo.js';
import { setUpPackages } from './setup/packages.js';
import { fail, findProgram, progress, REPOSITORY } from './setup/programs.js';

const ENGINE_DOWNLOADER =
  'node_modules/@borndotcom/react-native-godot/scripts/download-prebuilt.js';
const STUDIO_SDKS = ['Library/Android/sdk', 'Android/Sdk', 'AppData/Local/Android/Sdk'];

const TOOLCHAINS = {
  ios: {
    isPresent: () => process.platform === 'darwin' && findProgram('xcodebuild'),
    need: 'a Mac with Xcode',
  },
  android: {
    isPresent: () =>
      process.env.ANDROID_HOME ||
      process.env.ANDROID_SDK_ROOT ||
      STUDIO_SDKS.some((folder) => fs.existsSync(path.join(os.homedir(), folder))),
    need: 'the Android SDK (set ANDROID_HOME to it)',
  },
};

function run(...args) {
  const { status } = spawnSync(process.execPath, args, { cwd: REPOSITORY, stdio: 'inherit' });
  if (status !== 0) process.exit(status ?? 1);
}

const [platform, ...options] = process.argv.slice(2);
const { isPresent, need } = TOOLCHAINS[platform];
if (!isPresent())
  fail(`This build needs ${need}. "npm start" runs the app in a browser without it.`);

setUpPackages();
run('node_modules/patch-package/index.js', '--error-on-fail');
progress("Fetching the engine's phone libraries (once)");
run(ENGINE_DOWNLOADER);
// `expo run` leaves an existing native project as it is, so changes to app.json are applied first.
run(EXPO_CLI, 'prebuild', '--platform', platform, '--no-install');
run(EXPO_CLI, `run:${platform}`, ...options);
