import {useCallback} from 'react';
import {useFailureText} from '../../Locales/useFailureText';
import {useToast} from './useToast';

type Attempt = (action: () => unknown, success?: string) => Promise<boolean>;

/**
 * Runs an action, toasts its failure or the `success` text, and answers
 * whether it worked. A mutation fails only through its `.unwrap()`.
 */
export function useAttempt(): Attempt {
  const toast = useToast();
  const failureText = useFailureText();
  return useCallback(
    async (action, success) => {
      try {
        await action();
        if (success) toast(success);
        return true;
      } catch (error) {
        toast(failureText(error));
        return false;
      }
    },
    [toast, failureText],
  );
}
