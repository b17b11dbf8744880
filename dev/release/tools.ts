import {execFile} from 'node:child_process';
import {createRequire} from 'node:module';
import {dirname, join, resolve} from 'node:path';
import {promisify} from 'node:util';

export const ROOT = resolve(import.meta.dirname, '../..');
export const APP = join(ROOT, 'app');

export const platforms = ['android', 'ios'] as const;
export type Platform = (typeof platforms)[number];

const run = promisify(execFile);

const hermescBuilds: Partial<Record<NodeJS.Platform, string>> = {
  darwin: 'osx-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

function folderOf(library: string): string {
  const {resolve: find} = createRequire(join(APP, 'package.json'));
  return dirname(find(`${library}/package.json`));
}

/** Runs a command of React Native's CLI, and returns what it printed. */
export async function reactNative(
  command: string,
  options: Record<string, string> = {},
): Promise<string> {
  const cli = join(folderOf('react-native'), 'cli.js');
  const flags = Object.entries(options).map(([key, to]) => `--${key}=${to}`);
  const {stdout} = await run(process.execPath, [cli, command, ...flags], {
    cwd: APP,
    // These bundles are thrown away, so any address will do.
    env: {...process.env, SANH_SERVER_URL: 'https://sanh.example'},
  });
  return stdout;
}

/** Compiles a bundle to bytecode, as a release build does. */
export async function hermesc(bundle: string, output: string): Promise<void> {
  const build = hermescBuilds[process.platform] ?? 'linux64-bin/hermesc';
  const compiler = join(folderOf('hermes-compiler'), 'hermesc', build);
  await run(compiler, ['-w', '-O', '-emit-binary', '-out', output, bundle]);
}
