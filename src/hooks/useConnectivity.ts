import NetInfo from '@react-native-community/netinfo';
import { onlineManager } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';

import { useForegroundEffect } from './useForegroundEffect';

const subscribeToOnlineState = (onChange: () => void) => onlineManager.subscribe(onChange);

/** Feeds the device's connection state to React Query, which otherwise observes only a browser's. */
export function useConnectivityMonitor(): void {
  useEffect(() => {
    // Reachability polling would contact a third-party host.
    NetInfo.configure({ reachabilityShouldRun: () => false });
    return NetInfo.addEventListener(({ isConnected }) =>
      onlineManager.setOnline(isConnected !== false),
    );
  }, []);
  useForegroundEffect(() => void NetInfo.refresh());
}

export function useIsOnline(): boolean {
  return useSyncExternalStore(subscribeToOnlineState, () => onlineManager.isOnline());
}
