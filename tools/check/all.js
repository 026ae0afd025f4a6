// `npm test`: every check, in order of cost, and one count at the end.
import {spawnSync} from 'node:child_process';
import {existsSync, mkdirSync, readFileSync, rmSync} from 'node:fs';
import {resolve} from 'node:path';
import {ensureChromium} from '../setup/chromium.js';

const REPORT = resolve('out/report.json');

const STEPS = [
  {name: 'Lint', command: 'npm run -s lint'},
  {
    name: 'Jest',
    command: `npx jest --json --outputFile "${REPORT}"`,
    count: report => [report.numPassedTests, report.numFailedTests, report.numPendingTests],
  },
  {
    name: 'Browser journeys',
    command: 'npx playwright test -c e2e --reporter list,json',
    count: ({stats}) => [stats.expected, stats.unexpected, stats.skipped],
  },
  {name: 'Release bundles', command: 'node tools/check/bundles.js'},
];

ensureChromium();
mkdirSync('out', {recursive: true});
const totals = {passed: 0, failed: 0, skipped: 0};

for (const {name, command, count} of STEPS) {
  console.log(`\n== ${name}`);
  rmSync(REPORT, {force: true});
  const env = {...process.env, PLAYWRIGHT_JSON_OUTPUT_FILE: REPORT};
  const ok = spawnSync(command, {shell: true, stdio: 'inherit', env}).status === 0;
  const [passed, failed, skipped] =
    count && existsSync(REPORT)
      ? count(JSON.parse(readFileSync(REPORT, 'utf8')))
      : [Number(ok), 0, 0];
  totals.passed += passed;
  totals.failed += ok ? 0 : Math.max(failed, 1);
  totals.skipped += skipped;
}

if (!process.env.TEST_DATABASE_URL)
  console.log('\nThe PostgreSQL tests were skipped. Set TEST_DATABASE_URL to run them.');
console.log(`\n${totals.passed} passed, ${totals.failed} failed, ${totals.skipped} skipped`);
process.exitCode = totals.failed ? 1 : 0;
