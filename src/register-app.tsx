import { registerRootComponent } from 'expo';
import * as SplashScreen from 'expo-splash-screen';
import type { ReactNode } from 'react';

import { AppProviders } from '@/components/app/AppProviders';
import { AppRoutes } from '@/components/app/AppRoutes';
import type { Services } from '@/services/services';
import { AppRuntime } from '@/workflows/app-runtime';

/** Starts the app on `services`. `overlay` is rendered above every screen. */
export function registerApp(services: Services, overlay?: ReactNode): AppRuntime {
  void SplashScreen.preventAutoHideAsync();
  const runtime = new AppRuntime(services);
  void runtime.startRuntime();

  registerRootComponent(function App(): ReactNode {
    return (
      <AppProviders runtime={runtime}>
        <AppRoutes />
        {overlay}
      </AppProviders>
    );
  });
  return runtime;
}
