import NetInfo from '@react-native-community/netinfo';
import { createStore } from 'zustand/vanilla';

import type { Connectivity } from './connectivity';

export function createNetInfoConnectivity(): Connectivity {
  // The default reachability check polls a third-party server.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  const onlineState = createStore<boolean>(() => true);
  NetInfo.addEventListener(({ isConnected }) => onlineState.setState(isConnected !== false));
  return { isOnline: onlineState.getState, addListener: onlineState.subscribe };
}
