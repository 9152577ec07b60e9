import path from 'node:path';
import { getDefaultConfig } from 'expo/metro-config.js';
import { gatherBundledFiles } from './tools/setup/bundled-files.js';

// Nothing in these folders may reach a bundle, and Metro starts sooner without them.
const NOT_THE_APP = ['host', 'tools', 'tests', 'dist', 'Projects'];

function within(folder) {
  const prefix = path.join(import.meta.dirname, folder, path.sep);
  return new RegExp(`^${prefix.replace(/[^\w/]/g, '\\$&')}`);
}

gatherBundledFiles();

const config = getDefaultConfig(import.meta.dirname);
config.resolver.blockList.push(...NOT_THE_APP.map(within));

export default config;
