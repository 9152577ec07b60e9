import fs from 'node:fs';
import { writeBridgePack } from '../../core/engine/bridge-pack.js';
import { BRIDGE_ROOT } from '../../core/engine/engine-paths.js';
import { createEngineSession } from '../../core/engine/engine-session.js';

const PART = 'value_judge.gd';
const PACK = 'Cache/value-judge.pck';

const STRING = String.raw`"[^"\\]*(?:\\[^][^"\\]*)*"`;
const RECORD = 'Object(MissingResource,"recording_properties":true,';
const TYPED_BY_SCRIPT = /(Array|Dictionary)\[[^\]]*Resource\s*\(/;

const outsideStrings = (pattern, change) => {
  const either = new RegExp(`${STRING}|${pattern}`, 'g');
  return (text) =>
    text.replace(either, (whole, ...groups) => (whole[0] === '"' ? whole : change(...groups)));
};

const withoutObjects = outsideStrings(
  String.raw`\bObject\s*\(\s*(\w+)\s*,`,
  (name) => `${RECORD}"original_class":"${name}",`,
);
const withoutTypes = outsideStrings(String.raw`\b(Array|Dictionary)\s*\[|\]\s*\(`, (opens) =>
  opens ? `${RECORD}"types":[` : '],"items":',
);
const withoutFiles = outsideStrings(
  String.raw`\b(\w*Resource)\s*\(((?:${STRING}|[^")])*)\)`,
  (kind, names) => {
    const name = Buffer.from(kind + names.replace(/[\s"]/g, '')).toString('hex');
    return `Resource("res://${name}.stand_in")`;
  },
);

/**
 * The same text with stand-ins for resources and objects, so that reading it runs no code of the
 * project. It is done to both texts of a pair, without our parser. A container that a script types
 * would refuse stand-ins, so it becomes a record of its types and items.
 */
function harmless(text) {
  const plain = withoutFiles(withoutObjects(text));
  return TYPED_BY_SCRIPT.test(text) ? withoutTypes(plain) : plain;
}

/** A real Godot that says which `[text, text]` pairs it reads as different values. */
export async function startValueJudge(adapters) {
  const source = fs.readFileSync(new URL(PART, import.meta.url), 'utf8');
  await writeBridgePack(adapters, PACK, {
    parts: [PART],
    extraFiles: { [`${BRIDGE_ROOT}/${PART}`]: source },
  });
  const session = createEngineSession(adapters.engine, adapters.files);
  await session.start({ mode: 'stage', packPath: PACK });
  return {
    unequal: (pairs) =>
      session.request('unequal', { pairs: pairs.map((pair) => pair.map(harmless)) }),
    stop: () => session.stop(),
  };
}
