import {fileURLToPath} from 'node:url';
import type {InlineConfig, ServerOptions} from 'vite';

export type Mode = 'development' | 'production';

// `.web.js` lets libraries pick their own web builds. Our code has no such twins.
const extensions = ['.web.js', '.mjs', '.js', '.ts', '.tsx', '.json'];

// Some React Native libraries publish JSX in `.js` files.
const moduleTypes = {'.js': 'jsx'} as const;

export function viteConfig(mode: Mode): InlineConfig {
  const define = {
    global: 'globalThis',
    __DEV__: String(mode === 'development'),
  };
  return {
    configFile: false,
    root: fileURLToPath(new URL('.', import.meta.url)),
    cacheDir: '.vite',
    mode,
    logLevel: 'warn',
    clearScreen: false,
    define: {...define, 'process.env.NODE_ENV': JSON.stringify(mode)},
    oxc: {jsx: {runtime: 'automatic', development: mode === 'development'}},
    resolve: {
      extensions,
      alias: [{find: /^react-native$/, replacement: 'react-native-web'}],
    },
    optimizeDeps: {
      rolldownOptions: {
        moduleTypes,
        resolve: {extensions},
        transform: {define},
      },
    },
    build: {
      emptyOutDir: true,
      minify: mode === 'production',
      reportCompressedSize: false,
      chunkSizeWarningLimit: Infinity,
      rolldownOptions: {moduleTypes},
    },
  };
}

/** Serves on loopback, with the server's API on the same origin. */
export function inFrontOf(
  serverUrl: string,
  port: number,
): Pick<ServerOptions, 'host' | 'port' | 'strictPort' | 'proxy'> {
  return {
    host: '127.0.0.1',
    port,
    strictPort: true,
    proxy: {'/api/': {target: serverUrl, ws: true}, '/health': serverUrl},
  };
}
