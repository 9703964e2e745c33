import { useFonts } from 'expo-font';
import * as SplashScreen from 'expo-splash-screen';
import { useEffect, type ReactNode } from 'react';
import { useStore } from 'zustand';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { useRuntime } from '@/hooks/use-runtime';
import { FONT_ASSETS } from '@/themes/font-assets';

/** Keeps the splash screen up until fonts and stored data have loaded. */
export function StartupGate({ children }: { children: ReactNode }): ReactNode {
  const runtime = useRuntime();
  const loadStatus = useStore(runtime.loadStatus);
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  // After a font error, text renders in the system font.
  const isLoading = loadStatus === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) SplashScreen.hide();
  }, [isLoading]);

  if (isLoading) return null;
  if (loadStatus === 'ready') return children;
  return (
    <ScrollScreen>
      <EmptyState
        icon="database-alert-outline"
        tone="warning"
        title="Couldn’t open your paddles"
        message="Nothing has been deleted. Check that your phone has free space, then try again."
      >
        <Button label="Try again" onPress={() => void runtime.startRuntime()} />
      </EmptyState>
    </ScrollScreen>
  );
}
