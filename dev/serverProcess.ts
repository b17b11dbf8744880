import {execSync, spawn} from 'node:child_process';
import {once} from 'node:events';
import {createInterface} from 'node:readline';
import {text} from 'node:stream/consumers';
import type {Environment} from '@sanh/server/platform/settings';
import manifest from '../package.json' with {type: 'json'};

export interface ServerProcess {
  url: string;
  pid: number;
  /** Resolves with the exit code, once the process has ended. */
  signal(name: NodeJS.Signals): Promise<number | null>;
}

export function buildServer(): void {
  execSync('npm run build', {stdio: 'pipe'});
}

/** Runs the built server as production does. Rejects with its words if it will not start. */
export async function startServerProcess(
  settings: Environment,
): Promise<ServerProcess> {
  const child = spawn(manifest.scripts.start, {
    shell: true,
    env: {...process.env, PORT: '0', ...settings, LOG_LEVEL: 'info'},
  });
  const complaints = text(child.stderr);
  const closed = once(child, 'close');

  for await (const line of createInterface(child.stdout)) {
    const {port, pid} = JSON.parse(line) as {port?: number; pid: number};
    if (!port) continue;
    // Unread, the log would fill its pipe and stall the server.
    setImmediate(() => child.stdout.resume());
    return {
      url: `http://127.0.0.1:${port}`,
      pid,
      async signal(name) {
        child.kill(name);
        await closed;
        return child.exitCode;
      },
    };
  }
  await closed;
  throw new Error(`exit ${child.exitCode}: ${(await complaints).trim()}`);
}
