import { z } from 'zod';
import { UserError } from '../errors.js';
import { MAX_SCENE_BYTES, MIB } from '../limits.js';
import { extensionOf } from '../projects/res-paths.js';
import { readScriptHeader } from '../script/header.js';
import { readBinaryResource } from './binary-resource.js';
import { looseText } from './bytes.js';
import { readGlbHead } from './glb.js';
import { isBinaryResource, isTextResource } from './kinds.js';
import { canRefer, findReferences } from './references.js';

// A file up to this size is read once for all its facts. A larger one gives its head at first,
// and its references only when someone asks.
const HEAD_BYTES = 32 * 1024;

const maybeText = z.string().nullish();

/** What reading a file told us. `references` is absent until the whole file has been read. */
export const FACTS = z.object({
  uid: maybeText,
  resourceType: maybeText,
  rootNodeType: maybeText,
  scriptClass: maybeText,
  problem: maybeText,
  script: z
    .object({
      extends: maybeText,
      extendsPath: z.boolean(),
      icon: maybeText,
      isTool: z.boolean(),
      isAbstract: z.boolean(),
    })
    .optional(),
  references: z
    .array(z.object({ path: maybeText, uid: maybeText, required: z.boolean() }))
    .optional(),
});

function resourceIdentity(text) {
  const header = /^\uFEFF?[ \t]*\[gd_(scene|resource)\b[^\]]*/m.exec(text);
  if (!header) return {};
  return {
    uid: /\suid\s*=\s*"(uid:\/\/\w+)"/.exec(header[0])?.[1],
    resourceType: header[1] === 'scene' ? 'PackedScene' : /\stype="([^"]*)"/.exec(header[0])?.[1],
    rootNodeType: /\stype="(\w+)"/.exec(/^\[node .*/m.exec(text)?.[0] ?? '')?.[1],
    scriptClass: /\sscript_class="([^"]*)"/.exec(header[0])?.[1],
  };
}

const TEXT_IDENTITIES = new Map(
  Object.entries({
    uid: (text) => ({ uid: /uid:\/\/\w+/.exec(text)?.[0] }),
    import: (text) => ({
      uid: /^uid\s*=\s*"(uid:\/\/\w+)"/m.exec(text)?.[1],
      resourceType: /^type\s*=\s*"(\w+)"/m.exec(text)?.[1],
    }),
    gd(text) {
      const { className, ...script } = readScriptHeader(text);
      return { scriptClass: className, script };
    },
  }),
);

/** A function from a file's bytes to its UID, type and class; undefined if it has none. */
function identityReader(path) {
  if (isBinaryResource(path)) {
    return (bytes) => {
      const { uid, type, scriptClass } = readBinaryResource(bytes, path);
      return { uid, resourceType: type, scriptClass };
    };
  }
  const read = isTextResource(path) ? resourceIdentity : TEXT_IDENTITIES.get(extensionOf(path));
  return read && ((bytes) => read(looseText(bytes)));
}

export const hasIdentity = (path) => identityReader(path) !== undefined;

export async function listReferences(path, data, slicer) {
  const found = new Map();
  await slicer.each(findReferences(path, data), (reference) => {
    if (!reference) return;
    const key = `${reference.uid}${reference.path}`;
    if (reference.required || !found.has(key)) found.set(key, reference);
  });
  return [...found.values()];
}

// One unreadable file must not stop the index: its fault is kept and shown with the file.
async function orProblem(read) {
  try {
    return await read();
  } catch (error) {
    if (!(error instanceof UserError)) throw error;
    return { problem: error.message, references: [] };
  }
}

export const readIdentity = (files, { path, sizeBytes }, slicer) =>
  orProblem(async () => {
    const isWhole = sizeBytes <= HEAD_BYTES || isBinaryResource(path);
    // The tables of a binary resource lie at its start, well within this much.
    const length = isWhole ? 4 * MIB : HEAD_BYTES;
    const bytes = await files.readBytes(path, { offset: 0, length: Math.min(length, sizeBytes) });
    await slicer.pause();
    const facts = identityReader(path)(bytes);
    if (isWhole && canRefer(path)) facts.references = await listReferences(path, bytes, slicer);
    return facts;
  });

async function decodeInSlices(bytes, slicer) {
  const decoder = new TextDecoder();
  let text = '';
  for (let at = 0; at < bytes.length; at += HEAD_BYTES) {
    await slicer.pause();
    text += decoder.decode(bytes.subarray(at, at + HEAD_BYTES), { stream: true });
  }
  return text;
}

export const readReferences = (files, { path, sizeBytes }, slicer) =>
  orProblem(async () => {
    const isGlb = extensionOf(path) === 'glb';
    if (!isGlb && sizeBytes > MAX_SCENE_BYTES) {
      throw new UserError(`${path} is over ${MAX_SCENE_BYTES / MIB} MiB, so it is not searched.`);
    }
    const bytes = await (isGlb ? readGlbHead(files, path) : files.readBytes(path));
    const data = isGlb || isBinaryResource(path) ? bytes : await decodeInSlices(bytes, slicer);
    return { references: await listReferences(path, data, slicer) };
  });
