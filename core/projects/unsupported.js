import { folded } from '../adapters/app-paths.js';
import { nameSome } from '../amounts.js';
import { COMPATIBILITY, RENDERER_KEY, rendererName } from './project-summary.js';

/** The version of the engine inside the phone app. */
const ENGINE_VERSION = '4.5';

const FILE_RULES = [
  { pattern: /\.cs$/i, says: 'C# (.NET) scripts will not run' },
  { pattern: /\.(gdextension|gdnlib)$/i, says: 'Native extensions will not load' },
  { pattern: /^addons\/.+\/plugin\.cfg$/i, says: 'Editor plugins are kept, but never run here' },
  { pattern: /\.(blend|dae)$/i, says: 'These models will not show until exported as glTF' },
];
const GUESSED_NAMES =
  'These names are not UTF-8 in the ZIP. If misspelt, scenes will not find them';

function isNewerThanEngine(version) {
  const [major, minor] = version.split('.').map(Number);
  const [ourMajor, ourMinor] = ENGINE_VERSION.split('.').map(Number);
  return major === ourMajor ? minor > ourMinor : major > ourMajor;
}

const warning = (says, entries) =>
  entries.length > 0 ? [`${says}: ${nameSome(entries.map(({ path }) => path))}`] : [];

export const warningsAboutFiles = (entries) => [
  ...FILE_RULES.flatMap(({ pattern, says }) =>
    warning(
      says,
      entries.filter(({ path }) => pattern.test(path)),
    ),
  ),
  ...warning(
    GUESSED_NAMES,
    entries.filter(({ isGuessed }) => isGuessed),
  ),
];

/** A phone cannot tell which of a ZIP's `entries` are links, but only those have not `arrived`. */
export function warningsAboutLinks(entries, arrived) {
  const paths = new Set(arrived.map(({ path }) => folded(path)));
  const links = entries.filter(({ path }) => !paths.has(folded(path)));
  return warning('Symbolic links were left out', links);
}

export function warningsAboutSettings({ problem, renderer, features }) {
  if (problem) return [problem];
  const version = features.find((feature) => /^\d+\.\d+$/.test(feature));
  return [
    renderer !== COMPATIBILITY &&
      `The renderer was switched from ${rendererName(renderer)} to Compatibility, so some effects may look different.`,
    version &&
      isNewerThanEngine(version) &&
      `Made with Godot ${version}. The engine on phones is ${ENGINE_VERSION}, so newer features may not run.`,
  ].filter(Boolean);
}

/** The one change that import makes. A key that overrides the renderer for phones follows it. */
export async function switchRenderer(settings) {
  if (settings.problem || settings.renderer === COMPATIBILITY) return;
  const override = `${RENDERER_KEY}.mobile`;
  await settings.write({
    [RENDERER_KEY]: COMPATIBILITY,
    ...(settings.has(override) && { [override]: COMPATIBILITY }),
  });
}
