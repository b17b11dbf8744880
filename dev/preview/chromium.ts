import {existsSync} from 'node:fs';
import path from 'node:path';
import {
  chromium,
  type Browser,
  type BrowserContextOptions,
} from '@playwright/test';

/** A small phone, set to another zone than the operator's. */
export const smallPhone = {
  viewport: {width: 360, height: 740},
  timezoneId: 'Asia/Seoul',
  reducedMotion: 'reduce',
} satisfies BrowserContextOptions;

function findChromium(): string {
  const onPath = (process.env.PATH ?? '')
    .split(path.delimiter)
    .flatMap(folder =>
      ['chromium', 'chromium-browser', 'google-chrome'].map(name =>
        path.join(folder, name),
      ),
    );
  const found = process.env.CHROMIUM_PATH ?? onPath.find(existsSync);
  if (!found) {
    throw new Error(
      'Chromium is not on PATH: install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

export function launchChromium(): Promise<Browser> {
  return chromium.launch({
    executablePath: findChromium(),
    args: ['--disable-gpu', '--disable-quic', '--disable-sync'],
  });
}
