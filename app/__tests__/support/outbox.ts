import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';
import {Outbox} from '../../Services/Outbox/Outbox';
import {openPrivateStore} from '../../Services/Session/privateStore';
import {createPhone} from './phone';

export function aRequest(description = 'Điều hòa chảy nước xuống quầy.') {
  return {
    kind: 'request',
    centerId: crypto.randomUUID(),
    unitCode: 'L1-05',
    category: 'repair',
    priority: 'normal',
    description,
  };
}

export function aPhoto(name) {
  return {uri: `temporary/${name}`, name, mimeType: 'image/jpeg', size: 1};
}

/**
 * A phone whose server keeps one record for each `localId`. A test makes
 * trouble by throwing from `before` (nothing is recorded) or `after` (it is).
 */
export function createSendingPhone() {
  const phone = createPhone();
  const {client, device} = phone;
  const server = {
    requests: [],
    messages: [],
    before: jest.fn(),
    after: jest.fn(),
  };
  const kept = new Set();

  function receive(records, input, token) {
    server.before(input);
    const at = new Date().toISOString();
    const isThis = ({localId}) => localId === input.localId;
    if (!records.some(isThis)) {
      const id = crypto.randomUUID();
      records.push({
        ...input,
        id,
        token,
        status: 'submitted',
        createdAt: at,
        sentAt: at,
      });
    }
    server.after(input);
    return records.find(isThis);
  }

  client.on(requestEndpoints.submit, (...call) =>
    receive(server.requests, ...call),
  );
  client.on(threadEndpoints.send, (...call) =>
    receive(server.messages, ...call),
  );
  client.on(threadEndpoints.start, (...call) =>
    receive(server.messages, ...call),
  );
  client.on(requestEndpoints.list, (_, token) => ({
    items: server.requests.filter(request => request.token === token).reverse(),
    nextCursor: null,
  }));
  jest.spyOn(client, 'upload');

  device.files.keep = async file => {
    const uri = `kept/${crypto.randomUUID()}`;
    kept.add(uri);
    return {...file, uri};
  };
  device.files.remove = async ({uri}) => void kept.delete(uri);

  async function outboxOf(user) {
    const outbox = new Outbox(phone, await openPrivateStore(phone, user.id));
    await outbox.load();
    return outbox;
  }

  return {...phone, server, kept, outboxOf};
}
