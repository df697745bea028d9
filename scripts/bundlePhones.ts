import { existsSync, mkdirSync, readFileSync, statSync } from 'node:fs';
import { join } from 'node:path';
import { browserSizes } from './bundlePhones/browserSizes';
import { bundleFaults } from './bundlePhones/bundleFaults';
import { compileBundle } from './bundlePhones/compileBundle';

const OUT_DIR = 'dist/phones';
const WEB_DIR = 'dist/web';

const kilobytes = (bytes: number): string => `${Math.round(bytes / 1000).toLocaleString('en')} kB`;

mkdirSync(OUT_DIR, { recursive: true });
for (const platform of ['ios', 'android'] as const) {
  const { script, sourceMap, bytecode } = compileBundle(platform, OUT_DIR);
  const bytecodeBytes = statSync(bytecode).size;
  console.log(`${platform}: ${kilobytes(bytecodeBytes)} of Hermes bytecode`);

  const { sections } = JSON.parse(readFileSync(sourceMap, 'utf8'));
  for (const fault of bundleFaults({ script: readFileSync(script, 'utf8'), bytecodeBytes, sections })) {
    console.error(`${platform}: ${fault}`);
    process.exitCode = 1;
  }
}

if (existsSync(join(WEB_DIR, 'index.html'))) {
  const { firstLoad, total } = browserSizes(WEB_DIR);
  console.log(`browser: ${kilobytes(firstLoad)} of gzipped JavaScript at first load, ${kilobytes(total)} in all`);
} else {
  console.log(`browser: not measured, since ${WEB_DIR} has not been built`);
}
