import type { ReactNode } from 'react';
import { useStore } from 'zustand';

import { SwitchItem } from '@/components/ui/SwitchItem';
import { useRuntime } from '@/hooks/use-runtime';
import { useSetting, useSettings } from '@/hooks/use-settings';

import { NetworkConnectionItem } from './NetworkConnectionItem';

export function NetworkSettingItems(): ReactNode {
  const status = useStore(useRuntime().networkConnection.state, (state) => state.status);
  const { networkConnected } = useSettings();
  const [autoUpload, setAutoUpload] = useSetting('autoUpload');
  return (
    <>
      <NetworkConnectionItem />
      {status !== 'notConfigured' && (
        <SwitchItem
          icon="cloud-upload-outline"
          title="Upload automatically"
          subtitle={networkConnected ? 'Each new paddle' : 'Connect first'}
          value={autoUpload && networkConnected}
          disabled={!networkConnected}
          onChange={setAutoUpload}
        />
      )}
    </>
  );
}
