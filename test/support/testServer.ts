import {wireRequest} from '@sanh/common/api/request';
import {runDailyJob} from '@sanh/server/areas';
import {today} from '@sanh/server/platform/context';
import {createLog} from '@sanh/server/platform/log';
import {openContext} from '@sanh/server/platform/openContext';
import {serve} from '@sanh/server/serve';
import {afterAll, beforeEach} from 'vitest';
import {createScratchDatabase} from '../../dev/databases';
import {NEVER, startDevWorld} from '../../dev/devWorld';

/** The real server, in this process, on a database of its own. */
export async function startTestServer(settings = {}) {
  const database = await createScratchDatabase();
  const world = await startDevWorld({
    DATABASE_URL: database.url,
    PORT: '0',
    DAILY_JOB_CRON: NEVER,
    ...settings,
  });
  const logLines = [];
  const ctx = await openContext({
    ...world,
    log: createLog('info', {write: line => logLines.push(line)}),
  });
  const running = await serve(ctx);
  const url = `http://127.0.0.1:${running.port}`;

  return {
    ...callsTo(url, () => ({})),
    url,
    ctx,
    logLines,
    clock: world.clock,
    mail: world.mail,
    sms: world.sms,
    today: () => today(ctx),
    runDailyJob: () => runDailyJob(ctx),
    async stop() {
      await running.stop();
      await world.mail.stop();
      await database.drop();
    },
  };
}

/** One server for a whole test file. A test that fails prints the errors it logged. */
export async function serverForFile(settings = {}) {
  const server = await startTestServer(settings);
  beforeEach(({onTestFailed}) => {
    const from = server.logLines.length;
    onTestFailed(() => printErrors(server.logLines.slice(from)));
  });
  afterAll(() => server.stop());
  return server;
}

export function printErrors(logLines) {
  for (const line of logLines) {
    if (JSON.parse(line).level >= 40) console.error(line);
  }
}

/** Calls to the API at `url`, each with the headers that `headersFor` gives it. */
export function callsTo(url, headersFor) {
  async function send(path, {method = 'GET', body, headers} = {}) {
    return fetch(url + path, {
      method,
      body,
      headers: {...(await headersFor({method, path, body})), ...headers},
    });
  }

  async function bodyOf(response) {
    const body = response.status === 204 ? undefined : await response.json();
    if (response.ok) return body;
    const {message: _message, ...details} = body;
    throw Object.assign(
      new Error(`${response.status} ${JSON.stringify(body)}`),
      details,
      {status: response.status, body},
    );
  }

  return {
    /** A raw request, answered with its Response. */
    send,

    /** Resolves with the answer, or rejects with its `status`, `code` and details. */
    async call(endpoint, input = {}) {
      const {path, body} = wireRequest(endpoint, input);
      return bodyOf(
        await send(path, {
          method: endpoint.method,
          body,
          headers: {'content-type': 'application/json'},
        }),
      );
    },

    async upload(kind, bytes, name = 'upload') {
      const body = new FormData();
      body.append('file', new Blob([bytes]), name);
      return bodyOf(
        await send(`/api/v1/uploads/${kind}`, {method: 'POST', body}),
      );
    },
  };
}
