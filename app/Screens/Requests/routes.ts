import type {ScreenTable} from '../../Navigation/ScreenTable';
import {NewRequestScreen} from './NewRequestScreen';
import {RequestDetailScreen} from './RequestDetailScreen';

export type RequestRoutes = {
  RequestDetail: {id: string};
  /** With a `localId`, it edits that failed request of the outbox. */
  NewRequest: {localId?: string};
};

export const requestScreens: ScreenTable<RequestRoutes> = {
  RequestDetail: {component: RequestDetailScreen, title: 'requests.request'},
  NewRequest: {component: NewRequestScreen, title: 'requests.new'},
};
