// Writes the examples' sounds and models: node tools/art/build.js
import { writeFileSync } from 'node:fs';
import * as characters from './characters.js';
import { encodeGlb } from './glb.js';
import * as scenery from './scenery.js';
import { encodeWav, SOUNDS } from './sounds.js';

const EXAMPLES = new URL('../../assets/examples/', import.meta.url);

for (const [name, notes] of Object.entries(SOUNDS)) {
  for (const example of ['platformer2d', 'platformer3d']) {
    writeFileSync(new URL(`${example}/sounds/${name}.wav`, EXAMPLES), encodeWav(notes));
  }
}

for (const [name, model] of Object.entries({ ...characters, ...scenery })) {
  writeFileSync(new URL(`platformer3d/models/${name}.glb`, EXAMPLES), encodeGlb(model));
}
