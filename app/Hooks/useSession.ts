import type {User} from '@sanh/common/accounts/models';
import {mayCall, type Endpoint} from '@sanh/common/api/endpoint';
import {createContext, useContext} from 'react';
import type {UserSession} from '../Services/Session/UserSession';

export interface SignedIn {
  user: User;
  session: UserSession;
}

/** Null on the screens that open while signed out. */
export const SignedInContext = createContext<SignedIn | null>(null);

function useSignedIn(): SignedIn {
  const signedIn = useContext(SignedInContext);
  if (!signedIn) throw new Error('This screen needs a signed-in user');
  return signedIn;
}

export function useUser(): User {
  return useSignedIn().user;
}

export function useSession(): UserSession {
  return useSignedIn().session;
}

/** For showing an action only to the roles that the server lets take it. */
export function useMayCall(endpoint: Endpoint): boolean {
  const signedIn = useContext(SignedInContext);
  return signedIn !== null && mayCall(endpoint, signedIn.user.role);
}
