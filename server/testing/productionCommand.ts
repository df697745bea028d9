import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { packageFile } from '../core/packageFiles';

export const BUILT_ENTRY = process.env.QUICK_POLL_ENTRY ?? packageFile('dist/server/cli.js');
const ADDRESS = /(?:listening at|Open) (http:\/\/127\.0\.0\.1:\d+)/;

export type Environment = Record<string, string | undefined>;

/** Runs the built `quick-poll` as a process of its own, with no setting but those in `env`. */
export function runCommand(args: string[], env: Environment, entry = BUILT_ENTRY) {
  const child = spawn(process.execPath, [entry, ...args], { env, stdio: ['ignore', 'pipe', 'pipe'] });
  const lines: string[] = [];
  const output = () => lines.join('\n');
  /** The exit code, or null after a signal that it did not handle. */
  const exited = once(child, 'close').then(([code]) => code as number | null);

  const address = new Promise<string>(resolve => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({ input }).on('line', line => {
        lines.push(line);
        const url = ADDRESS.exec(line)?.[1];
        if (url) resolve(url);
      });
    }
  });

  const killOrphan = () => child.kill('SIGKILL');
  process.setMaxListeners(0).once('exit', killOrphan);
  void exited.then(() => process.off('exit', killOrphan));

  return {
    pid: child.pid!,
    exited,
    /** All that it has printed, on both streams. */
    output,
    logs: (): any[] => lines.filter(line => line.startsWith('{')).map(line => JSON.parse(line)),
    /** Its address, once it is listening. */
    listening: () =>
      Promise.race([address, exited.then(code => Promise.reject(new Error(`Exited with ${code}:\n${output()}`)))]),
    signal: (signal: NodeJS.Signals) => void child.kill(signal),
    /** SIGKILL is a crash, and SIGTERM a graceful stop. */
    kill(signal: NodeJS.Signals = 'SIGKILL') {
      child.kill(signal);
      return exited;
    },
  };
}

export type Running = ReturnType<typeof runCommand>;
