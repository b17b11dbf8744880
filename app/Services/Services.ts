import {CallFailed} from '../Models/Failure';
import type {World} from '../Models/World';
import type {DirectoryServices} from './Directory/directoryServices';
import type {UserSession} from './Session/UserSession';

/** What thunks and hooks work with: the outside world, and who is signed in. */
export interface Services extends World, DirectoryServices {
  session: UserSession | null;
}

export function requireSession({session}: Services): UserSession {
  if (!session) throw new CallFailed({code: 'unauthenticated', status: 401});
  return session;
}
