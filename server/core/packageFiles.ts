import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';

// The package names itself, which finds its root from the source and from the build alike.
const MANIFEST = 'quick-poll/package.json';
const load = createRequire(import.meta.url);

export const VERSION: string = load(MANIFEST).version;

export function packageFile(path: string): string {
  return join(dirname(load.resolve(MANIFEST)), path);
}
