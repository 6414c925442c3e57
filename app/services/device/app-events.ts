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
  // Left to itself, NetInfo probes an outside address. Configuring it drops its listeners.
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.ok,
  });
  // The process can outlive the screens, and then still reports the link that it last had.
  let lastLink: string | null = null;

  return {
    onAppState: (listener) => toStop(AppState.addEventListener('change', listener)),
    onBack: (listener) => toStop(BackHandler.addEventListener('hardwareBackPress', listener)),
    onConnection: (listener) =>
      NetInfo.addEventListener(({ isConnected }) => listener(isConnected !== false)),
    onLink(listener) {
      function hear(url: string): void {
        lastLink = url;
        listener(url);
      }
      const startingLink = Linking.getLinkingURL();
      if (startingLink && startingLink !== lastLink) hear(startingLink);
      return toStop(Linking.addEventListener('url', ({ url }) => hear(url)));
    },
  };
}
