import fs from 'node:fs';
import path from 'node:path';
import { REPOSITORY } from '../setup/programs.js';

// Dependencies of Expo and React Native that build the app and are no part of it.
const BUILD_TOOLS =
  /^(@babel\/(?!runtime)|@types\/|@jest\/|@expo\/(?!vector-icons)|@react-native\/(community|codegen|gradle)|babel-|metro|jest-|expo-modules-autolinking|(glob|yargs|commander|chalk)$)/;

const read = (...parts) => fs.readFileSync(path.join(REPOSITORY, ...parts), 'utf8');
const manifestOf = (folder) => JSON.parse(read(folder, 'package.json'));

function licenceFileOf(folder) {
  const names = fs.readdirSync(path.join(REPOSITORY, folder));
  const name = names.find((file) => /^licen[cs]e(-mit)?(\.(md|txt))?$/i.test(file));
  return name && read(folder, name);
}

function shippedFolders() {
  const folders = new Set(['.']);
  for (const folder of folders) {
    for (const name of Object.keys(manifestOf(folder).dependencies ?? {})) {
      const places = [path.join(folder, 'node_modules', name), path.join('node_modules', name)];
      const found = places.find((place) => fs.existsSync(path.join(REPOSITORY, place)));
      if (found && !BUILD_TOOLS.test(name)) folders.add(found);
    }
  }
  return [...folders].slice(1);
}

const homeOf = ({ repository }) =>
  (repository?.url ?? repository ?? '').replace(/^git\+|\.git$/g, '');

/** `{ name, licence, text }` for each package that the app ships with. */
export function packageNotices() {
  const packages = shippedFolders().map((folder) => ({
    ...manifestOf(folder),
    text: licenceFileOf(folder),
  }));
  const notices = packages.map((manifest) => {
    const { name, license, author } = manifest;
    // Packages of one repository often leave the licence file to its main package.
    const sibling = packages.find(
      (other) => other.text && homeOf(other) && homeOf(other) === homeOf(manifest),
    );
    const by = author ? `By ${author.name ?? author}. ` : '';
    const text = manifest.text ?? sibling?.text ?? `${by}Released under the ${license} licence.`;
    return [name, { name, licence: license, text }];
  });
  return [...new Map(notices).values()].sort((a, b) => a.name.localeCompare(b.name));
}
