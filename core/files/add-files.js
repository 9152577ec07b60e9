import { folded } from '../adapters/app-paths.js';
import { formatBytes } from '../amounts.js';
import { UserError } from '../errors.js';
import {
  extensionOf,
  fileName,
  folderOf,
  isWithin,
  joinPath,
  PROJECT_FILE,
} from '../projects/res-paths.js';
import { readGlbHead } from './glb.js';
import { formatProblem, HEAD_BYTES, needsRedrawing, truthfulName } from './media-checks.js';
import { allowedName, clashOf, freeName } from './names.js';
import { findReferences, rewriteReferences } from './references.js';

const WITH_SIDE_FILES = ['gltf', 'glb', 'obj', 'mtl', 'fnt'];

const hasSideFiles = (name) => WITH_SIDE_FILES.includes(extensionOf(name));
const nameKey = (path) => folded(allowedName(fileName(path)));

/** Copies a picked file to a private place and looks at it: `{ name, staged, problem }`. */
async function receive(files, change, picked) {
  const staged = change.scratch();
  await picked.copyTo(staged);
  const head = await files.readBytes(staged, { offset: 0, length: HEAD_BYTES });
  const name = allowedName(truthfulName(picked.name, head));
  const problem = formatProblem(name, head);
  const arrival = { key: nameKey(picked.name), name, staged, problem };
  if (!picked.upright || !needsRedrawing(name, head)) return arrival;
  try {
    const redrawn = await receive(files, change, { ...(await picked.upright()), upright: null });
    return { ...redrawn, key: arrival.key };
  } catch (error) {
    const advice = `It could not be turned upright: ${error.message}`;
    return { ...arrival, problem: problem ?? { advice, kept: false } };
  }
}

/** The paths of the files that a model or bitmap font at `path` needs beside it. */
async function sideFilesOf(files, { name, staged }, path) {
  if (!hasSideFiles(name)) return [];
  const reader = { readBytes: (_, range) => files.readBytes(staged, range) };
  const isGlb = extensionOf(name) === 'glb';
  const bytes = await (isGlb ? readGlbHead(reader, name) : files.readBytes(staged));
  return [...new Set([...findReferences(path, bytes)].flatMap((found) => found?.path ?? []))];
}

/** The files worth keeping, each with its `path`, `choice` and `needs`; null if cancelled. */
async function placeAll({ catalog, services }, folder, received, { onClash, wanted = [] }) {
  // A file goes where a model names it, so those that name others are placed first.
  const rank = ({ name }) => WITH_SIDE_FILES.indexOf(extensionOf(name)) + 1 || Infinity;
  const arrivals = received
    .filter(({ problem }) => !problem || problem.kept)
    .sort((a, b) => rank(a) - rank(b) || 0);
  const places = new Map(wanted.map((path) => [nameKey(path), path]));
  const taken = new Set();

  for (const arrival of arrivals) {
    const place = places.get(arrival.key);
    const home = place ? folderOf(place) : folder;
    if (place && nameKey(arrival.name) === arrival.key) arrival.name = allowedName(fileName(place));
    const isTaken = (name) => taken.has(folded(joinPath(home, name)));
    const clash = !isTaken(arrival.name) && clashOf(catalog, home, arrival.name);
    const isReplaceable = catalog.get(clash) && clash !== PROJECT_FILE;
    arrival.choice = isReplaceable ? await onClash(clash) : 'keep';
    if (!['replace', 'keep', 'skip'].includes(arrival.choice)) return null;

    const name = freeName(arrival.name, (other) => isTaken(other) || clashOf(catalog, home, other));
    arrival.path = arrival.choice === 'keep' ? joinPath(home, name) : clash;
    taken.add(folded(arrival.path));

    arrival.needs = await sideFilesOf(services.files, arrival, arrival.path);
    for (const path of arrival.needs.filter((needed) => isWithin(needed, home))) {
      if (!places.has(nameKey(path))) places.set(nameKey(path), path);
    }
  }
  return arrivals;
}

/**
 * Brings picked files, `[{ name, size, copyTo }]`, into `folder`: all of them or none.
 *   onClash(path)  gives 'replace', 'keep' (both) or 'skip'; anything else cancels
 *   onProgress({ name, fraction }), signal
 *   wanted         paths that were missing before, for picked files of the same names
 * Gives `{ added: [path], missing: [{ path, user }], notes: [{ name, advice, kept }] }`, or null
 * if cancelled.
 */
export async function addFiles(workspace, { change, trash }, folder, picked, options) {
  const { onProgress, signal } = options;
  const { catalog } = workspace;
  const { files } = workspace.services;
  const totalBytes = picked.reduce((sum, { size }) => sum + (size ?? 0), 0);
  if (totalBytes > (await files.freeBytes())) {
    throw new UserError(`There is not enough free space: they need ${formatBytes(totalBytes)}.`);
  }

  const received = [];
  for (const [index, file] of picked.entries()) {
    onProgress?.({ name: file.name, fraction: index / picked.length });
    received.push(await receive(files, change, file));
    if (signal?.aborted) return null;
  }

  const arrivals = await placeAll(workspace, folder, received, options);
  if (!arrivals) return null;

  const pathsByName = new Map(arrivals.map(({ key, path }) => [key, path]));
  const locate = (path) => pathsByName.get(nameKey(path)) ?? path;
  const redirect = (reference) => ({ ...reference, path: locate(reference.path) });
  const added = arrivals.filter(({ choice }) => choice !== 'skip');
  for (const { path, staged, needs } of added) {
    if (needs.every((needed) => locate(needed) === needed)) continue;
    await files.write(staged, rewriteReferences(path, await files.readBytes(staged), redirect));
  }

  const moves = [];
  for (const { path, staged, choice } of added) {
    if (choice === 'replace') moves.push(...(await trash.plan([path])).moves);
    moves.push([staged, path]);
  }
  await change.apply({ moves });
  await catalog.refresh(added.map(({ path }) => path));
  return {
    added: added.map(({ path }) => path),
    missing: added.flatMap(({ path: user, needs }) =>
      needs
        .filter((path) => !catalog.resolve({ path: locate(path) }))
        .map((path) => ({ path, user })),
    ),
    notes: received.flatMap(({ name, problem }) => (problem ? { name, ...problem } : [])),
  };
}
