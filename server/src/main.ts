import {runCommand, stopRequested} from './commands/runCommand';
import {openContext} from './platform/openContext';
import {realWorld} from './platform/realWorld';
import {serve} from './serve';

await runCommand(async () => {
  const ctx = await openContext(realWorld(process.env));
  const stopping = stopRequested();
  const server = await serve(ctx);
  ctx.log.info({port: server.port}, 'Sảnh is listening');

  await stopping;
  ctx.log.info('Draining');
  await server.stop();
});
