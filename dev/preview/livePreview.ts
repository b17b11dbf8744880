import {createServer, type Plugin, type ViteDevServer} from 'vite';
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
    plugins: [panelStatePlugin(panelState)],
  });
  return preview.listen();
}
