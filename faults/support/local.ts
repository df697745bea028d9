import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { onTestFinished } from 'vitest';
import { Client } from '../../server/testing/client';
import { runCommand, type Environment, type Running } from '../../server/testing/productionCommand';

/** A data folder for the running test, and real `quick-poll local` processes on it. */
export function localFolder() {
  const dataDir = mkdtempSync(join(tmpdir(), 'quick-poll-local-'));
  const processes: Running[] = [];
  onTestFinished(async () => {
    await Promise.all(processes.map(running => running.kill()));
    rmSync(dataDir, { recursive: true, force: true });
  });

  function run(changes: Environment = {}) {
    const running = runCommand(['local'], { PORT: '0', DATA_DIR: dataDir, ...changes });
    processes.push(running);
    return running;
  }

  async function start(changes?: Environment) {
    const running = run(changes);
    const url = await running.listening();
    return { ...running, url, visitor: new Client(url) };
  }

  return { dataDir, processes, run, start };
}
