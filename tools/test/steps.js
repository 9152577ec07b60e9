import fs from 'node:fs';
import path from 'node:path';
import { setUpBrowser } from '../setup/browser.js';
import { setUpEngine, setUpGodotEditor } from '../setup/godot.js';
import { REPOSITORY } from '../setup/programs.js';
import { buildWeb } from '../setup/web-build.js';

const CORPUS = '../shared/corpus';

const sum = (text, pattern) =>
  [...text.matchAll(pattern)].reduce((total, [, count]) => total + Number(count), 0);

// A skipped test proves nothing, so both of these count it as failed.
export const countNodeTests = (output) => ({
  passed: sum(output, /^ℹ pass (\d+)$/gm),
  failed: sum(output, /^ℹ (?:fail|cancelled|skipped|todo) (\d+)$/gm),
});

function countJestTests(output) {
  const summary = /^Tests: .*$/m.exec(output)?.[0] ?? '';
  return {
    passed: sum(summary, /(\d+) passed/g),
    failed: sum(summary, /(\d+) (?:failed|skipped|todo)/g),
  };
}

const exists = (name) => fs.existsSync(path.join(REPOSITORY, name));

const nodeTests = (folder) => () =>
  fs
    .readdirSync(path.join(REPOSITORY, 'tests'), { recursive: true })
    .map((name) => `tests/${name.replaceAll(path.sep, '/')}`)
    .filter((name) => name.startsWith(`tests/${folder}/`) && name.endsWith('.test.js'))
    .sort()
    .map((name) => ({ name, args: ['--test-reporter=spec', name], count: countNodeTests }));

const screens = () =>
  ['ios', 'android'].map((preset) => ({
    name: `tests/screens (${preset})`,
    args: ['node_modules/jest/bin/jest.js', '--ci', '--runInBand', '--selectProjects', preset],
    count: countJestTests,
  }));

const lint = () => [
  { name: 'ESLint', args: ['node_modules/eslint/bin/eslint.js', '--max-warnings', '0', '.'] },
  { name: 'Prettier', args: ['node_modules/prettier/bin/prettier.cjs', '--check', '.'] },
];

const conformance = () =>
  exists(CORPUS)
    ? [{ name: `conformance of ${CORPUS}`, args: ['tools/conformance.js', CORPUS] }]
    : [];

const ENGINE = [() => setUpEngine({ pictures: true }), setUpGodotEditor];

/**
 * The steps, those with the longest single jobs first. A job is `{ name, args (Node's), count }`;
 * one without `count` is a single check.
 */
export const STEPS = {
  lint: { needs: [], jobs: lint },
  phone: { needs: [], jobs: nodeTests('phone') },
  screens: { needs: ENGINE, jobs: screens },
  conformance: { needs: ENGINE, jobs: conformance },
  browser: { needs: [...ENGINE, setUpBrowser, buildWeb], jobs: nodeTests('browser') },
  engine: { needs: ENGINE, jobs: nodeTests('engine') },
  unit: { needs: [], jobs: nodeTests('unit') },
};
