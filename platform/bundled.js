// What the app ships with. metro.config.js gathers the files; each set loads at its first use.
import { toByteArray } from 'base64-js';
import { files } from './files';

export const bundled = {
  readBridge: async () => require('../.cache/bundled/bridge.json'),

  async copyProject(name, toFolder) {
    for (const [path, base64] of require('../.cache/bundled/projects.json')[name]) {
      await files.write(`${toFolder}/${path}`, toByteArray(base64));
    }
  },

  classSnapshot: () => require('../assets/classes/godot.json'),
};
