import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';

import { ErrorScreen } from '@/components/app/ErrorScreen';
import { StartupGate } from '@/components/app/StartupGate';
import { ToastProvider } from '@/components/ui/ToastProvider';
import { useTheme } from '@/themes/theme-context';

export { ErrorScreen as ErrorBoundary };

export const unstable_settings = { anchor: '(tabs)', screenErrorBoundary: ErrorScreen };

export default function RootLayout(): ReactNode {
  const { colors, scheme } = useTheme();
  return (
    <ToastProvider>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <StartupGate>
        <Stack
          screenOptions={{
            headerShown: false,
            contentStyle: { backgroundColor: colors.background },
          }}
        >
          <Stack.Screen name="(tabs)" />
          <Stack.Screen
            name="recording"
            options={{ animation: 'slide_from_bottom', gestureEnabled: false }}
          />
        </Stack>
      </StartupGate>
    </ToastProvider>
  );
}
