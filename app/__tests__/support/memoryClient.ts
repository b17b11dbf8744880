import {errorCatalog} from '@sanh/common/api/errors';
import {CallFailed} from '../../Models/Failure';

export function refusal(code, details = {}) {
  return new CallFailed({code, status: errorCatalog[code][0], ...details});
}

/** A server in memory: it answers each endpoint as a test has told it to. */
export function createMemoryClient() {
  const handlers = new Map();
  const calls = [];
  const switches = {latency: 0, offline: false, conflict: false};

  async function travel() {
    if (switches.latency) {
      await new Promise(resolve => setTimeout(resolve, switches.latency));
    }
    if (switches.offline) throw new CallFailed({code: 'unreachable'});
  }

  return {
    switches,

    /** `answer` is a value, or a function of the input and the access token. */
    on(endpoint, answer) {
      handlers.set(
        endpoint,
        typeof answer === 'function' ? answer : () => answer,
      );
    },

    inputsOf: endpoint =>
      calls.filter(call => call.endpoint === endpoint).map(call => call.input),

    async call(endpoint, input, accessToken) {
      await travel();
      calls.push({endpoint, input});
      if (switches.conflict && 'version' in input) {
        throw refusal('lease_changed');
      }
      if (!handlers.has(endpoint)) throw refusal('not_found');
      return handlers.get(endpoint)(input, accessToken);
    },

    async upload(_kind, {name, mimeType, size}) {
      await travel();
      return {
        url: `/api/v1/files/${crypto.randomUUID()}`,
        name,
        mimeType,
        size,
      };
    },

    async download(url) {
      await travel();
      return {
        uri: `file://${url}`,
        name: 'file',
        mimeType: 'application/pdf',
        size: 1,
      };
    },
  };
}
