import { router } from 'expo-router';
import { useEffect } from 'react';

/** Closes a form that no longer applies to the account's state. */
export function useReturnToAccount(shouldReturn: boolean): void {
  useEffect(() => {
    if (shouldReturn) router.dismissTo('/account');
  }, [shouldReturn]);
}
