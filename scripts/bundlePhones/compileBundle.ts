import { execFileSync } from 'node:child_process';
import { join } from 'node:path';

const HERMESC: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

interface CompiledBundle {
  script: string;
  sourceMap: string;
  bytecode: string;
}

/** The two steps of a release build that need no SDK, with the flags that Gradle passes. */
export function compileBundle(platform: 'ios' | 'android', outDir: string): CompiledBundle {
  const script = join(outDir, `${platform}.js`);
  const sourceMap = `${script}.map`;
  const bytecode = join(outDir, `${platform}.hbc`);
  const run = (command: string, flags: string[]): unknown =>
    execFileSync(command, flags, { stdio: ['ignore', 'ignore', 'inherit'] });

  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    `--platform=${platform}`,
    '--entry-file=index.js',
    '--dev=false',
    '--minify=false',
    `--bundle-output=${script}`,
    `--assets-dest=${join(outDir, platform)}`,
    `--sourcemap-output=${sourceMap}`,
  ]);
  const hermesc = join('node_modules/hermes-compiler/hermesc', HERMESC[process.platform] ?? 'linux64-bin/hermesc');
  run(hermesc, ['-w', '-O', '-emit-binary', '-output-source-map', '-out', bytecode, script]);
  return { script, sourceMap, bytecode };
}
