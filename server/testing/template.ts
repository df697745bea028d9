import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pino } from 'pino';
import type { TestProject } from 'vitest/node';
import { startLocal } from '../local/startLocal';

declare module 'vitest' {
  interface ProvidedContext {
    templateDir?: string;
  }
}

/** Making an embedded database and the stand-ins' keys takes seconds, so each test file copies this data folder. */
export default async function makeTemplate(project: TestProject) {
  if (process.env.TEST_DATABASE_URL) return;
  const dataDir = mkdtempSync(join(tmpdir(), 'quick-poll-template-'));
  const log = pino({ level: 'silent' });
  await (await startLocal({ port: 0, dataDir, databaseUrl: undefined, webDir: dataDir, log })).close();
  project.provide('templateDir', dataDir);
  return () => rmSync(dataDir, { recursive: true });
}
