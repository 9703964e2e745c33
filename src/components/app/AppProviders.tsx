import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { useStore } from 'zustand';

import { RuntimeContext } from '@/hooks/use-runtime';
import { darkTheme, lightTheme } from '@/themes/theme';
import { ThemeContext } from '@/themes/theme-context';
import type { AppRuntime } from '@/workflows/app-runtime';

export function AppProviders({
  runtime,
  children,
}: {
  runtime: AppRuntime;
  children: ReactNode;
}): ReactNode {
  const appearance = useStore(runtime.settingsStore.state, (state) => state.settings.appearance);
  const systemScheme = useColorScheme();
  const scheme = appearance === 'system' ? systemScheme : appearance;
  const theme = scheme === 'light' ? lightTheme : darkTheme;

  useEffect(
    () => runtime.services.systemAppearance.setAppearance(appearance),
    [runtime, appearance],
  );

  useEffect(() => {
    // The native root view is visible during screen transitions and behind the keyboard.
    void setBackgroundColorAsync(theme.colors.background);
  }, [theme]);

  return (
    <RuntimeContext value={runtime}>
      <ThemeContext value={theme}>
        <GestureHandlerRootView>{children}</GestureHandlerRootView>
      </ThemeContext>
    </RuntimeContext>
  );
}
