// Runs the server's tests and the app's side by side. Each run has stretches that leave cores idle: Vitest waits on
// timers and on its last long files, and every further Jest worker would only compile React Native once more.
import { spawn } from 'node:child_process';
import { once } from 'node:events';

// With every core taken, collecting garbage less often and on one thread saves a tenth of the run.
const FLAGS = ['--single-threaded-gc', '--max-semi-space-size=64'];

const forWorkers = FLAGS.map(flag => `--execArgv=${flag}`);
const vitest = spawn(process.execPath, ['node_modules/vitest/vitest.mjs', 'run', ...forWorkers], { stdio: 'inherit' });
const jest = spawn(process.execPath, [...FLAGS, 'node_modules/jest/bin/jest.js', '--maxWorkers=50%']);

// Jest's report is held back, so that the two do not mix.
/** @type {Buffer[]} */
const report = [];
for (const stream of [jest.stdout, jest.stderr]) stream.on('data', chunk => report.push(chunk));

const ends = await Promise.all([vitest, jest].map(run => once(run, 'close')));
process.stdout.write(Buffer.concat(report));
process.exitCode = ends.every(([status]) => status === 0) ? 0 : 1;
