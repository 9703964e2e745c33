import type { ReactNode } from 'react';

export function SyncBadge(): ReactNode {
  return null;
}
