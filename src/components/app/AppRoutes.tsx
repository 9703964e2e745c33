import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';

// Fast Refresh re-runs the module that holds the context, so it must have no side effects.
const routeContext = require.context('../../../app');

export function AppRoutes(): ReactNode {
  return <ExpoRoot context={routeContext} />;
}
