import type {ScreenTable} from '../../Navigation/ScreenTable';
import {CountersignScreen} from './CountersignScreen';
import {SignScreen} from './SignScreen';

export type SigningRoutes = {Sign: {id: string}; Countersign: undefined};

export const signingScreens: ScreenTable<SigningRoutes> = {
  Sign: {component: SignScreen, title: 'signing.title'},
  Countersign: {component: CountersignScreen, title: 'signing.queue.title'},
};
