import { execFile } from 'node:child_process';
import { mkdirSync, readFileSync, writeFileSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { promisify } from 'node:util';
import { expect } from 'vitest';
import { BUILT_ENTRY, type Environment, type Running } from '../../server/testing/productionCommand';
import type { Site } from './site';

/** What a command that refused to start, or to do its work, printed. */
export async function refusalOf(running: Running) {
  expect(await Promise.race([running.exited, running.listening()]), running.output()).toBe(1);
  expect(running.output()).not.toMatch(/^\s+at /m);
  return running.output();
}

/** What a command that succeeded printed. */
export async function outputOf(running: Running) {
  expect(await running.exited, running.output()).toBe(0);
  return running.output();
}

/** Runs the shell block under a heading of the operations page, as it is written there. */
export function runDocumented(site: Site, heading: string, settings: Environment) {
  const section = readFileSync('docs/operations.md', 'utf8').split(`# ${heading}\n`)[1]!;
  const commands = section.split('```sh\n')[1]!.split('```')[0]!;
  const bin = join(site.folder, 'bin');
  mkdirSync(bin, { recursive: true });
  writeFileSync(join(bin, 'quick-poll'), `#!/bin/sh\nexec "${process.execPath}" "${BUILT_ENTRY}" "$@"`, {
    mode: 0o755,
  });
  const PATH = [bin, site.postgres.program(''), process.env.PATH].join(delimiter);
  return promisify(execFile)('sh', ['-ec', commands], { cwd: site.folder, env: { PATH, ...settings } });
}
