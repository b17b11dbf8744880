import {mkdtemp} from 'node:fs/promises';
import type {AddressInfo} from 'node:net';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {build, preview} from 'vite';
import {inFrontOf, viteConfig, type Mode} from './viteConfig';

/** Bundles the preview into a new temporary folder, which the caller removes. */
export async function buildPreview(mode: Mode): Promise<string> {
  const outDir = await mkdtemp(path.join(tmpdir(), 'sanh-preview-'));
  const config = viteConfig(mode);
  await build({...config, logLevel: 'error', build: {...config.build, outDir}});
  return outDir;
}

export interface ServedPreview {
  url: string;
  stop(): Promise<void>;
}

export async function servePreview(
  outDir: string,
  serverUrl: string,
): Promise<ServedPreview> {
  const served = await preview({
    configFile: false,
    logLevel: 'silent',
    build: {outDir},
    preview: inFrontOf(serverUrl, 0),
  });
  const {port} = served.httpServer.address() as AddressInfo;
  return {url: `http://127.0.0.1:${port}`, stop: () => served.close()};
}
