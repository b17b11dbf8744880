import {
  createLogger,
  createServer,
  type Logger,
  type Plugin,
  type ViteDevServer,
} from 'vite';
import {PANEL_STATE_PATH, type PanelState} from './panel/PanelState';
import {inFrontOf, viteConfig} from './viteConfig';

function panelStatePlugin(panelState: () => PanelState): Plugin {
  return {
    name: 'panel-state',
    configureServer({middlewares}) {
      middlewares.use(PANEL_STATE_PATH, (_, response) => {
        response
          .setHeader('content-type', 'application/json')
          .end(JSON.stringify(panelState()));
      });
    },
  };
}

/** A tab that closes resets its live connection, which Vite would report as an error. */
function calmLogger(): Logger {
  const logger = createLogger('warn', {allowClearScreen: false});
  return {
    ...logger,
    error(message, options) {
      if (!message.includes('ws proxy')) logger.error(message, options);
    },
  };
}

/** The app and the dev panel, reloaded as their source changes. */
export async function startLivePreview(
  serverUrl: string,
  port: number,
  panelState: () => PanelState,
): Promise<ViteDevServer> {
  const preview = await createServer({
    ...viteConfig('development'),
    server: {
      ...inFrontOf(serverUrl, port),
      warmup: {clientFiles: ['./phone.ts']},
    },
    customLogger: calmLogger(),
    plugins: [panelStatePlugin(panelState)],
  });
  return preview.listen();
}
