import { useRef, useState } from 'react';

import { useToast } from './use-toast';

/**
 * Wraps `action` for use as a press handler. The handler ignores calls while one is pending and
 * shows `errorMessage` when `action` rejects.
 */
export function useAsyncAction<Arguments extends unknown[]>(
  action: (...actionArguments: Arguments) => Promise<unknown>,
  errorMessage: string,
): [runAction: (...actionArguments: Arguments) => void, isPending: boolean] {
  const showToast = useToast();
  const [isPending, setIsPending] = useState(false);
  // Two presses can arrive before the next render, so state alone cannot reject the second.
  const isRunning = useRef(false);

  const runAction = (...actionArguments: Arguments): void => {
    if (isRunning.current) return;
    isRunning.current = true;
    setIsPending(true);
    action(...actionArguments)
      .catch(() => showToast(errorMessage))
      .finally(() => {
        isRunning.current = false;
        setIsPending(false);
      });
  };
  return [runAction, isPending];
}
