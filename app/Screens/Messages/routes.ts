import type {ScreenTable} from '../../Navigation/ScreenTable';
import type {DirectAddress} from '../../Services/Outbox/entry';
import {ThreadScreen} from './ThreadScreen';

export type MessageRoutes = {
  /** By its address a thread opens offline too, and before it has begun. */
  Thread: {id: string} | {address: DirectAddress};
};

export const messageScreens: ScreenTable<MessageRoutes> = {
  Thread: {component: ThreadScreen, title: 'messages.title'},
};
