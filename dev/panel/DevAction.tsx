import { createContext, use, type ReactNode } from 'react';

import { Button } from '@/components/ui/Button';
import { useAsyncAction } from '@/hooks/use-async-action';

export const ClosePanelContext = createContext<(() => void) | null>(null);

/** Runs `action`, then closes the dev panel to show its result. */
export function DevAction({ label, action }: { label: string; action: () => unknown }): ReactNode {
  const closePanel = use(ClosePanelContext);
  const [runAction, isPending] = useAsyncAction(async () => {
    await action();
    closePanel?.();
  }, `"${label}" failed.`);
  return <Button variant="secondary" label={label} isBusy={isPending} onPress={runAction} />;
}
