// Writes assets/notices.json, which Settings shows, from the engine, the examples and the packages.
import fs from 'node:fs';
import path from 'node:path';
import { EXAMPLES } from '../core/projects/examples.js';
import { packageNotices } from './notices/package-notices.js';
import { startEditor } from './setup/godot-editor.js';
import { REPOSITORY } from './setup/programs.js';
import { temporaryFolder } from './setup/temporary.js';

const read = (file) => fs.readFileSync(path.join(REPOSITORY, file), 'utf8');

async function askEngine() {
  const script = path.join(REPOSITORY, 'tools/notices/engine_notices.gd');
  const { ended } = await startEditor(temporaryFolder(), ['--script', script]);
  return JSON.parse((await ended).stdout);
}

const engine = await askEngine();

function engineNotice({ name, parts }) {
  const holders = new Set(parts.flatMap((part) => part.copyright));
  const kinds = [...new Set(parts.flatMap((part) => part.license.split(/ (?:and|or) /)))];
  const lines = [...holders].map((holder) => `Copyright ${holder}`);
  const text = [...lines, ...kinds.map((kind) => engine.licences[kind] ?? kind)].join('\n\n');
  return { name, licence: kinds.join(', ').replace('Expat', 'MIT'), text };
}

const GROUPS = {
  engine: engine.parts.map(engineNotice),
  examples: EXAMPLES.map(({ title, bundlePath }) => ({
    name: title,
    licence: 'Source, art and sound',
    text: read(`assets/${bundlePath}/LICENSE.txt`),
  })),
  fonts: [
    {
      name: 'IBM Plex Mono',
      licence: 'OFL-1.1',
      text: read('node_modules/@expo-google-fonts/ibm-plex-mono/LICENSE_FONT'),
    },
    {
      name: 'Material Design Icons',
      licence: 'Apache-2.0',
      text: `By the Pictogrammers group.\n\n${engine.licences['Apache-2.0']}`,
    },
  ],
  libraries: packageNotices(),
};

// Most paragraphs occur in many notices, so each is stored once. They are unwrapped to fit a phone.
const texts = new Map();
function indexOf(paragraph) {
  if (!texts.has(paragraph)) texts.set(paragraph, texts.size);
  return texts.get(paragraph);
}

const notices = Object.entries(GROUPS).flatMap(([group, members]) =>
  members.map(({ name, licence, text }) => {
    const paragraphs = text.trim().split(/\n\s*\n/);
    const parts = paragraphs.map((paragraph) => indexOf(paragraph.trim().replace(/\s+/g, ' ')));
    return { group, name, licence, parts };
  }),
);

const json = JSON.stringify({ notices, texts: [...texts.keys()] });
fs.writeFileSync(path.join(REPOSITORY, 'assets/notices.json'), `${json}\n`);
console.log(`Wrote ${notices.length} notices to assets/notices.json.`);
