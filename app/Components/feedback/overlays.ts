import {createContext, useContext, type ReactNode} from 'react';
import type {Action} from '../controls/Action';

export interface Question {
  title: string;
  message?: string;
  /** The label of the button that agrees: a verb, not "OK". */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export interface Overlays {
  confirm: (question: Question) => Promise<boolean>;
  /** Answers the open question with no. False if none was open. */
  dismissQuestion: () => boolean;
  toast: (text: string, action?: Action) => void;
  /** Moves the overlays to an outlet, until the returned function is called. */
  claim: (outletId: string) => () => void;
}

export const OverlaysContext = createContext<Overlays | null>(null);

export const OutletContext = createContext<{
  outletId?: string;
  content?: ReactNode;
}>({});

export function useOverlays(): Overlays {
  const overlays = useContext(OverlaysContext);
  if (!overlays) throw new Error('Toasts and questions need a UiProvider');
  return overlays;
}
