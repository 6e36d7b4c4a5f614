import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { AppState } from 'react-native';

import type { AppStore } from '@msd/state';

// NetInfo would otherwise probe a third party's server. Only our backend's answers count.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** Tells the store when the app leaves or returns to the foreground, and when the network changes. */
export function useDeviceEvents(store: AppStore): void {
  useEffect(() => {
    const appState = AppState.addEventListener('change', (state) => {
      // iOS is briefly `inactive` behind its own prompts, Face ID's among them.
      if (state === 'active' || state === 'background') store.setForeground(state === 'active');
    });
    const stopWatchingNetwork = NetInfo.addEventListener(() => store.networkChanged());
    return () => {
      appState.remove();
      stopWatchingNetwork();
    };
  }, [store]);
}
