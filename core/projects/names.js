import { z } from 'zod';
import { folded } from '../adapters/app-paths.js';

const MAX_NAME_LENGTH = 64;

// A disk takes 255 bytes in a name; this leaves room for " (999)" and ".zip".
const MAX_FOLDER_BYTES = 240;
const FORBIDDEN = /[^\p{L}\p{M}\p{Nd} _-]+/gu;
const COPY_NUMBER = / \(\d{1,3}\)$/;

const lengthOf = (text) => [...text].length;
const shorten = (text, length) => [...text].slice(0, length).join('').trim();
const fitsDisk = (name) => new TextEncoder().encode(name).length <= MAX_FOLDER_BYTES;
const firstProblem = (schema, text) => schema.safeParse(text).error?.issues[0].message;

const nameSchema = z
  .string()
  .trim()
  .min(1, 'Enter a name.')
  .refine(
    (name) => lengthOf(name) <= MAX_NAME_LENGTH,
    `Use at most ${MAX_NAME_LENGTH} characters.`,
  );

const folderSchema = nameSchema
  .refine((name) => name.search(FORBIDDEN) < 0, 'Use only letters, digits, spaces, - and _.')
  .refine(fitsDisk, 'Use a shorter name.');

const isTaken = (folder, taken) => taken.some((other) => folded(other) === folded(folder));

/** Each of these three gives the reason why a name will not do, or undefined. */
export const projectNameProblem = (name) => firstProblem(nameSchema, name);

export const clashProblem = (folder, taken) =>
  isTaken(folder, taken) ? `Projects already has a folder named “${folder}”.` : undefined;

export const folderNameProblem = (folder, taken) =>
  firstProblem(folderSchema, folder) ?? clashProblem(folder.trim(), taken);

/** The nearest allowed folder name. The app's own " (2)" ending is kept. */
export function folderNameFor(name) {
  const ending = name.trim().match(COPY_NUMBER)?.[0] ?? '';
  const words = name.trim().replace(COPY_NUMBER, '').normalize('NFC').replace(/['’]/g, '');
  let folder = shorten(words.replace(FORBIDDEN, ' ').replace(/ +/g, ' '), MAX_NAME_LENGTH);
  while (!fitsDisk(folder)) folder = shorten(folder, -1);
  return (folder || 'Project') + ending;
}

export function freeFolderName(folder, taken) {
  const base = folder.replace(COPY_NUMBER, '');
  let name = folder;
  for (let number = 2; isTaken(name, taken); number++) name = `${base} (${number})`;
  return name;
}

/** The name in the list. A second copy shows its folder's number, with its files unchanged. */
export function listedName(storedName, folder) {
  const name = storedName?.replace(/\s+/g, ' ').trim() || folder;
  const ending = folder.match(COPY_NUMBER)?.[0];
  if (!ending) return shorten(name, MAX_NAME_LENGTH) || 'Project';
  return shorten(name.replace(COPY_NUMBER, ''), MAX_NAME_LENGTH - ending.length) + ending;
}
