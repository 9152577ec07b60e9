import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';
import { UserError } from '../../core/errors.js';
import { makeOnce, USER_CACHE } from './cache.js';
import { isDebian, unpackPackages } from './debian.js';
import { setUpDisplay } from './display.js';
import { RELEASE, releaseBinary, unpackRelease } from './godot-release.js';
import { capture, findProgram, progress } from './programs.js';

const DEBIAN_SUITE = 'forky';
const GRAPHICS = ['libgl1', 'libglx-mesa0', 'libgl1-mesa-dri', 'libegl1'];
const INSTALLED = ['godot', 'godot4', '/Applications/Godot.app/Contents/MacOS/Godot'];
const HOW_TO_GET =
  'Install Godot 4.5 or newer from godotengine.org/download, then put it on PATH or set GODOT to it.';

/**
 * Asks a binary what it is. A program is `{ file, args, env, version, isEditor, takesMainPack }`,
 * and is run as `file ...args`.
 */
async function examine(file, args = [], env = {}) {
  const options = { env: { ...process.env, ...env }, cwd: os.tmpdir(), timeout: 60000 };
  const help = await capture(file, [...args, '--headless', '--help'], options);
  const [, version, major, minor] = /Godot Engine.*? v((\d+)\.(\d+)(?:\.\d+)?)/.exec(help) ?? [];
  if (!version) throw new Error(`${file} is not Godot.`);
  if (major !== '4' || Number(minor) < 5) throw new Error(`${file} is Godot ${version}.`);
  const [isEditor, takesMainPack] = ['--editor', '--main-pack'].map((flag) => help.includes(flag));
  return { file, args, env, version, isEditor, takesMainPack };
}

async function fromDebian(name) {
  const root = await makeOnce(path.join(USER_CACHE, `godot-${DEBIAN_SUITE}`), (draft) => {
    progress(`Fetching Godot from Debian's ${DEBIAN_SUITE} suite into ${USER_CACHE} (once)`);
    return unpackPackages(DEBIAN_SUITE, ['godot', 'godot-template-debug', ...GRAPHICS], draft);
  });
  const child = (folder, pattern) =>
    path.join(
      folder,
      fs.readdirSync(folder).find((entry) => pattern.test(entry)),
    );
  // These binaries need their own suite's C library, so they start through its loader.
  const libraries = child(path.join(root, 'usr/lib'), /-linux-gnu/);
  const search = `${libraries}:${libraries}/pulseaudio`;
  const args = ['--library-path', search, path.join(root, 'usr/bin', name)];
  return examine(child(libraries, /^ld-linux/), args, {
    LIBGL_DRIVERS_PATH: `${libraries}/dri`,
    // Two versions of Mesa that share a shader cache resize its index under each other.
    MESA_SHADER_CACHE_DIR: path.join(root, 'shader-cache'),
  });
}

async function fromRelease() {
  const folder = await makeOnce(path.join(USER_CACHE, `godot-${RELEASE}`), (draft) => {
    progress(`Fetching the official Godot ${RELEASE} into ${USER_CACHE} (once)`);
    return unpackRelease(draft);
  });
  return examine(releaseBinary(folder));
}

async function fromSetting() {
  const file = findProgram(process.env.GODOT);
  if (!file) throw new Error(`GODOT is set to ${process.env.GODOT}, which is not a file.`);
  return examine(file);
}

async function search(needsEditor) {
  const installed = INSTALLED.map((name) => findProgram(name));
  const sources = [
    process.env.GODOT && fromSetting,
    ...installed.map((file) => file && (() => examine(file))),
    isDebian() && (() => fromDebian(needsEditor ? 'godot' : 'godot-template-debug')),
    fromRelease,
  ];
  const failures = [];
  for (const source of sources.filter(Boolean)) {
    try {
      const program = await source();
      if (program.isEditor || !needsEditor) return program;
    } catch (error) {
      progress(error.message.trim());
      failures.push(error);
    }
  }
  throw new UserError(`Godot was not found. ${HOW_TO_GET}`, { cause: failures });
}

let engine;
let editor;

/** The Godot that runs packs: a debug template, as on the phone, where one can be had. */
const setUpGodot = () => (engine ??= search(false));

/** Godot's own editor, which is the reference in tests and the peer in benchmarks. */
export const setUpGodotEditor = () => (editor ??= search(true));

/** The program for `createProcessEngine`. Without `pictures` it is headless and draws nothing. */
export async function setUpEngine({ pictures = false, maxFps = 60 } = {}) {
  const godot = await setUpGodot();
  if (!pictures) return { ...godot, args: [...godot.args, '--headless'] };
  const display = await setUpDisplay();
  const args = [...godot.args, ...display.args, '--max-fps', String(maxFps)];
  return { ...godot, args, env: { ...godot.env, ...display.env } };
}
