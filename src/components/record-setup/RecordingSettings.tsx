import type { ReactNode } from 'react';

export function RecordingSettings(): ReactNode {
  return null;
}
