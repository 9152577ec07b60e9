import path from 'node:path';
import { capture, REPOSITORY } from './programs.js';

export const EXPO_CLI = path.join(REPOSITORY, 'node_modules/expo/bin/cli');

/** Runs Expo's command line without the network, and gives its output. */
export function runExpo(args, { cwd = REPOSITORY } = {}) {
  const env = { ...process.env, CI: '1', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };
  return capture(process.execPath, [EXPO_CLI, ...args], { cwd, env });
}
