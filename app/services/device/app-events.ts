import NetInfo from '@react-native-community/netinfo';
import * as Linking from 'expo-linking';
import { AppState, type AppStateStatus, BackHandler } from 'react-native';

import type { Stop } from '@/utils/emitter';

export interface AppEvents {
  onAppState(listener: (state: AppStateStatus) => void): Stop;
  onConnection(listener: (isConnected: boolean) => void): Stop;
  /** Android's Back. The newest listener is asked first, and returns true if it dealt with it. */
  onBack(listener: () => boolean): Stop;
  /** Also hears the link that started the app. */
  onLink(listener: (url: string) => void): Stop;
}

function toStop(subscription: { remove(): void }): Stop {
  return () => subscription.remove();
}

export function createAppEvents(apiUrl: string): AppEvents {
  return {
    onAppState: (listener) => toStop(AppState.addEventListener('change', listener)),
    onBack: (listener) => toStop(BackHandler.addEventListener('hardwareBackPress', listener)),
    onConnection(listener) {
      // Left to itself, NetInfo probes an outside address.
      NetInfo.configure({
        reachabilityUrl: `${apiUrl}/health`,
        reachabilityTest: async (response) => response.ok,
      });
      return NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false));
    },
    onLink(listener) {
      const initialUrl = Linking.getLinkingURL();
      if (initialUrl) listener(initialUrl);
      return toStop(Linking.addEventListener('url', ({ url }) => listener(url)));
    },
  };
}
