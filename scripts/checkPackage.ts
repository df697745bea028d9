// Installs the package outside the checkout and runs the main job on it. The source is the tarball
// that `npm pack` makes, or the argument, such as a git URL.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { VERSION } from '../server/core/packageFiles';
import { runCommand } from '../server/testing/productionCommand';
import { checkMainJob } from './checkPackage/mainJob';

const folder = mkdtempSync(join(tmpdir(), 'quick-poll-package-'));
const project = join(folder, 'project');
const home = join(folder, 'home');

const run = (program: string, ...args: string[]): string =>
  execFileSync(program, args, { encoding: 'utf8', stdio: ['ignore', 'pipe', 'inherit'] }).trim();
const installedFiles = (): string[] => readdirSync(project, { recursive: true, encoding: 'utf8' }).sort();

function pack(): string {
  run('npm', 'pack', '--loglevel=error', '--pack-destination', folder);
  return join(folder, `quick-poll-${VERSION}.tgz`);
}

try {
  const source = process.argv[2] ?? pack();
  console.log(`Installing ${source}`);
  run('npm', 'install', '--prefix', project, '--no-audit', '--no-fund', source);
  const files = installedFiles();
  const appPackages = files.filter(path => /node_modules[\\/](@?react[^\\/]*|metro)$/.test(path));
  assert.deepEqual(appPackages, [], "The server's install pulled in the app's packages.");

  const command = join(project, 'node_modules/.bin/quick-poll');
  assert.equal(run(command, '--version'), VERSION);
  assert.match(run(command, '--help'), /local.*serve.*check.*moderate.*stats/s);
  assert.ok(files.includes('node_modules/quick-poll/quick-poll.example.env'), 'The example settings are not shipped.');

  const local = runCommand(['local'], { PORT: '0', HOME: home }, command);
  try {
    await checkMainJob(await local.listening());
  } finally {
    await local.kill('SIGINT');
    console.log(local.output());
  }
  assert.equal(await local.exited, 0);
  assert.ok(existsSync(join(home, '.quick-poll/database')), 'The data is not in ~/.quick-poll.');
  const stats = runCommand(['stats', '--local'], { HOME: home }, command);
  assert.equal(await stats.exited, 0, stats.output());
  assert.deepEqual(installedFiles(), files, 'Local mode wrote into the package.');
  console.log('The installed package runs the main job.');
} finally {
  rmSync(folder, { recursive: true, force: true });
}
