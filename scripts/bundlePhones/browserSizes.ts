import { readdirSync, readFileSync } from 'node:fs';
import { basename, join } from 'node:path';
import { gzipSync } from 'node:zlib';

/** Gzipped bytes of JavaScript. The first load is every script that the page names or preloads. */
export function browserSizes(webDir: string): { firstLoad: number; total: number } {
  const page = readFileSync(join(webDir, 'index.html'), 'utf8');
  const scripts = readdirSync(webDir, { recursive: true, encoding: 'utf8' }).filter(file => file.endsWith('.js'));
  const sizeOf = (files: string[]): number =>
    files.reduce((sum, file) => sum + gzipSync(readFileSync(join(webDir, file))).length, 0);
  return { firstLoad: sizeOf(scripts.filter(file => page.includes(basename(file)))), total: sizeOf(scripts) };
}
