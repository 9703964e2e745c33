import type { ReactNode } from 'react';

import { AccountSettings } from '@/components/account/AccountSettings';
import { ConnectionSettings } from '@/components/connections/ConnectionSettings';
import { AppearanceSettings } from '@/components/settings/AppearanceSettings';
import { AppVersion } from '@/components/settings/AppVersion';
import { RecordingSettings } from '@/components/settings/RecordingSettings';
import { UnitSettings } from '@/components/settings/UnitSettings';
import { UnreadableSettingsNotice } from '@/components/settings/UnreadableSettingsNotice';
import { TransferSettings } from '@/components/transfer/TransferSettings';
import { ScreenTitle } from '@/components/ui/ScreenTitle';
import { ScrollScreen } from '@/components/ui/ScrollScreen';
import { WatchSettings } from '@/components/watch/WatchSettings';

export default function SettingsRoute(): ReactNode {
  return (
    <ScrollScreen>
      <ScreenTitle title="Settings" />
      <UnreadableSettingsNotice />
      <AccountSettings />
      <UnitSettings />
      <AppearanceSettings />
      <RecordingSettings />
      <WatchSettings />
      <ConnectionSettings />
      <TransferSettings />
      <AppVersion />
    </ScrollScreen>
  );
}
