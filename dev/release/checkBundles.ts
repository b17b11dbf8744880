import {mkdtemp, readFile, rm, stat} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join, relative, resolve} from 'node:path';
import {inMegabytes} from '@sanh/common/rules/limits';
import {
  APP,
  hermesc,
  platforms,
  reactNative,
  ROOT,
  type Platform,
} from './tools';

interface Autolinking {
  project: Partial<Record<Platform, object>>;
  dependencies: Record<string, {platforms: Record<Platform, object | null>}>;
}

const NOT_FOR_PHONES = /^(dev|test|server|app[\\/]__tests__)[\\/]/;

function refuse(problem: string, culprits: string[]): void {
  if (culprits.length) {
    throw new Error(`${problem}:\n  ${culprits.join('\n  ')}`);
  }
}

async function checkAutolinking(): Promise<void> {
  const config = JSON.parse(await reactNative('config')) as Autolinking;
  const libraries = Object.entries(config.dependencies);
  refuse(
    'No native project was found for',
    platforms.filter(platform => !config.project[platform]),
  );
  for (const platform of platforms) {
    refuse(
      `These libraries do not link on ${platform}`,
      libraries
        .filter(([, library]) => !library.platforms[platform])
        .map(([name]) => name),
    );
  }
  console.log(`autolinking: ${libraries.length} libraries on both platforms`);
}

async function checkCodegen(folder: string): Promise<void> {
  await reactNative('codegen', {platform: 'all', outputPath: folder});
  console.log('codegen: generated for both platforms');
}

async function checkBundle(platform: Platform, folder: string): Promise<void> {
  const bundle = join(folder, `${platform}.js`);
  const map = join(folder, `${platform}.map`);
  const bytecode = join(folder, `${platform}.hbc`);
  await reactNative('bundle', {
    platform,
    dev: 'false',
    minify: 'false',
    'entry-file': 'index.js',
    'bundle-output': bundle,
    'sourcemap-output': map,
  });

  const {sources} = JSON.parse(await readFile(map, 'utf8')) as {
    sources: string[];
  };
  refuse(
    `The ${platform} release bundle holds code that must not ship`,
    sources
      .map(source => relative(ROOT, resolve(APP, source)))
      .filter(source => NOT_FOR_PHONES.test(source)),
  );

  await hermesc(bundle, bytecode);
  const size = inMegabytes((await stat(bytecode)).size).toFixed(1);
  console.log(`${platform}: ${sources.length} modules, ${size} MB of bytecode`);
}

const folder = await mkdtemp(join(tmpdir(), 'sanh-bundles-'));
try {
  await checkAutolinking();
  await checkCodegen(folder);
  for (const platform of platforms) await checkBundle(platform, folder);
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
} finally {
  await rm(folder, {recursive: true});
}
