import os from 'node:os';
import { gatherBundledFiles } from './setup/bundled-files.js';
import { setUpPackages } from './setup/packages.js';
import { exitOnSignals, fail } from './setup/programs.js';
import { runJob } from './test/run-job.js';

exitOnSignals();
setUpPackages();
gatherBundledFiles();
const { STEPS } = await import('./test/steps.js');

const [stepName, filter = ''] = process.argv.slice(2);
if (stepName && !Object.hasOwn(STEPS, stepName)) {
  fail(`There is no step named "${stepName}". The steps are: ${Object.keys(STEPS).join(', ')}.`);
}
const steps = stepName ? [STEPS[stepName]] : Object.values(STEPS);
const queue = steps.flatMap((step) => step.jobs()).filter((job) => job.name.includes(filter));
if (queue.length === 0) fail(`There is nothing to run for "${process.argv.slice(2).join(' ')}".`);

const total = { passed: 0, failed: 0, failures: [] };

function record(name, { passed, failed, output }, startedAt) {
  total.passed += passed;
  total.failed += failed;
  if (failed) total.failures.push(name);
  const seconds = ((Date.now() - startedAt) / 1000).toFixed(1);
  console.log(
    `${failed ? 'FAIL' : 'ok  '} ${name} (${passed} of ${passed + failed}, ${seconds} s)`,
  );
  if (failed) console.log(output);
}

// One at a time, since two of them may both need the system's package manager.
for (const setUp of new Set(steps.flatMap((step) => step.needs))) {
  const startedAt = Date.now();
  await setUp().catch(({ message }) =>
    record('set-up', { passed: 0, failed: 1, output: message }, startedAt),
  );
}

async function work() {
  while (queue.length > 0) {
    const [job, startedAt] = [queue.shift(), Date.now()];
    record(job.name, await runJob(job), startedAt);
  }
}
await Promise.all(Array.from({ length: Math.min(os.availableParallelism(), 4) }, work));

console.log(total.failures.map((name) => `\nFailed: ${name}`).join(''));
console.log(`${total.passed} passed, ${total.failed} failed`);
process.exitCode = total.failed > 0 ? 1 : 0;
