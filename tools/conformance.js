import { parseArgs } from 'node:util';
import { setUpPackages } from './setup/packages.js';
import { exitOnSignals, fail } from './setup/programs.js';

const USAGE =
  'Usage: npm run conformance -- [--run [--reference [--frames <folder>]]] [--json] <folder or zip>…';
const FLAGS = {
  run: { type: 'boolean' },
  reference: { type: 'boolean' },
  frames: { type: 'string' },
  json: { type: 'boolean' },
};

function printForPeople({ project, files, identical, scenes, scenesOpened, ran, errors }) {
  const counts = `${identical}/${files} files identical, ${scenesOpened}/${scenes} scenes opened`;
  console.log(`${errors.length ? 'FAIL' : 'ok  '} ${project}: ${counts}${ran ? ', ran' : ''}`);
  for (const { file, line, message } of errors) {
    console.log(`       ${[file, line].filter(Boolean).join(':')} ${message}`);
  }
}

async function main() {
  const { values: flags, positionals } = parseArgs({ options: FLAGS, allowPositionals: true });
  const lacksFlag = (flags.reference && !flags.run) || (flags.frames && !flags.reference);
  if (positionals.length === 0 || lacksFlag) fail(USAGE);
  exitOnSignals();
  setUpPackages();
  // npm runs a script in the package's folder; paths are meant from where it was called.
  process.chdir(process.env.npm_lifecycle_event === 'conformance' ? process.env.INIT_CWD : '.');
  const { checkAll } = await import('./conformance/check-all.js');

  const reports = [];
  for await (const report of checkAll(positionals, flags)) {
    reports.push(report);
    if (flags.json) console.log(JSON.stringify(report));
    else printForPeople(report);
  }
  const sum = (field) => reports.reduce((total, report) => total + report[field], 0);
  const failed = reports.filter(({ errors }) => errors.length > 0).length;
  const files = `${sum('identical')} of ${sum('files')} files identical`;
  if (!flags.json) console.log(`\n${files}; ${failed} of ${reports.length} projects failed`);
  process.exitCode = failed > 0 ? 1 : 0;
}

await main().catch((error) => fail(error.message));
