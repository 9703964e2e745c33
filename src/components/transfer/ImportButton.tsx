import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { Button } from '@/components/ui/Button';

export function ImportButton(): ReactNode {
  return (
    <Button variant="text" label="Import GPX files" onPress={() => router.navigate('/import')} />
  );
}
