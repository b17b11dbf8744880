import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {requestEndpoints} from '@sanh/common/requests/endpoints';
import type {UserClient} from '../../Models/ApiClient';
import {toFailure} from '../../Models/Failure';
import type {Entry, KeptPhoto, Receipt} from './entry';

async function post(
  client: UserClient,
  {localId, content}: Entry,
  photoUrls: string[],
): Promise<Receipt> {
  if (content.kind === 'request') {
    const {kind, ...fields} = content;
    const {id, createdAt} = await client.call(requestEndpoints.submit, {
      ...fields,
      localId,
      photoUrls,
    });
    return {id, at: createdAt};
  }

  const {to, body} = content;
  const message = {localId, body, attachmentUrl: photoUrls[0]};
  const {id, sentAt} = await (to.threadId === null
    ? client.call(threadEndpoints.start, {
        ...message,
        centerId: to.parties.centerId,
        tenantId: to.parties.tenantId,
      })
    : client.call(threadEndpoints.send, {...message, id: to.threadId}));
  return {id, at: sentAt};
}

/** Uploads the photos that have no URL yet, reporting each, and then sends the item. */
export async function deliver(
  client: UserClient,
  entry: Entry,
  onUploaded: (photos: KeptPhoto[]) => Promise<void>,
): Promise<Receipt> {
  async function send(photos: KeptPhoto[]): Promise<Receipt> {
    const next = photos.find(({url}) => !url);
    if (!next) {
      return post(
        client,
        entry,
        photos.flatMap(({url}) => url ?? []),
      );
    }
    const {url} = await client.upload('photo', next.file);
    const further = photos.map(photo =>
      photo === next ? {...photo, url} : photo,
    );
    await onUploaded(further);
    return send(further);
  }

  try {
    return await send(entry.photos);
  } catch (error) {
    // The server deletes an upload that no record has claimed in time.
    if (toFailure(error).code !== 'file_unavailable') throw error;
    return send(entry.photos.map(({file}) => ({file})));
  }
}
