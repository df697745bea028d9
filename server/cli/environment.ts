import { z } from 'zod';
import { StartupError } from '../core/startupError';

export const port = z.coerce.number('must be a port number').int().min(0).max(65_535).default(3000);
export const databaseUrl = z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://');
export const secret = z.string().min(32, 'needs at least 32 characters; make one with: openssl rand -hex 32');
export const logLevel = z.enum(['debug', 'info', 'warn', 'error']);

/** Reads settings from the environment, and lists every fault at once. A blank value counts as missing. */
export function readEnvironment<Schema extends z.ZodType>(schema: Schema, env = process.env): z.output<Schema> {
  const given = Object.fromEntries(Object.entries(env).map(([name, value]) => [name, value?.trim() || undefined]));
  const read = schema.safeParse(given);
  if (read.success) return read.data;
  const faults = read.error.issues.map(({ path: [name], message }) =>
    given[String(name)] === undefined ? `  ${String(name)} is missing` : `  ${String(name)}: ${message}`,
  );
  throw new StartupError(['These settings need attention (see docs/operations.md):', ...new Set(faults)].join('\n'));
}
