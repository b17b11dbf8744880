import {threadEndpoints} from '@sanh/common/messages/endpoints';
import {routes, type Area} from '../platform/area';
import {markThreadRead} from './markThreadRead';
import {listMessages, maySeeAttachment} from './readMessages';
import {getThread, listThreads} from './readThreads';
import {sendMessage} from './sendMessage';
import {startThread} from './startThread';

export const messagesArea: Area = {
  routes: routes(threadEndpoints, {
    list: listThreads,
    get: getThread,
    start: startThread,
    messages: listMessages,
    send: sendMessage,
    markRead: markThreadRead,
  }),
  fileGuards: {message: maySeeAttachment},
};
