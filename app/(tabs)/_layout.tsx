import { router } from 'expo-router';
import { Tabs } from 'expo-router/js-tabs';
import { useEffect, type ReactNode } from 'react';

import { TabBar, useTabBarHeight } from '@/components/app/TabBar';
import { TabBarHeightContext } from '@/hooks/use-bottom-inset';
import { useRecorderState } from '@/hooks/use-recorder-state';

export default function TabsLayout(): ReactNode {
  const isInterrupted = useRecorderState((state) => state.isInterrupted);
  useEffect(() => {
    if (isInterrupted) router.navigate('/recording');
  }, [isInterrupted]);

  return (
    <TabBarHeightContext value={useTabBarHeight()}>
      <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />} />
    </TabBarHeightContext>
  );
}
