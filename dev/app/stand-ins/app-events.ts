import type { AppStateStatus } from 'react-native';

import type { AppEvents } from '@/services/device/app-events';
import { createEmitter } from '@/utils/emitter';

export interface AppEventsStandIn extends AppEvents {
  setAppState(state: AppStateStatus): Promise<void>;
  setConnected(isConnected: boolean): Promise<void>;
  isConnected(): boolean;
  /** Says whether the app dealt with it. */
  pressBack(): boolean;
  /** Before the app starts, this is the link that starts it. */
  openLink(url: string): Promise<void>;
}

export function createAppEventsStandIn(): AppEventsStandIn {
  const appStates = createEmitter<AppStateStatus>();
  const connections = createEmitter<boolean>();
  const links = createEmitter<string>();
  const backListeners = new Set<() => boolean>();
  let isConnected = true;
  let startingLink: string | undefined;

  return {
    onAppState: appStates.on,
    setAppState: appStates.emit,

    onConnection: connections.on,
    isConnected: () => isConnected,
    setConnected(value) {
      isConnected = value;
      return connections.emit(value);
    },

    onBack(listener) {
      backListeners.add(listener);
      return () => backListeners.delete(listener);
    },
    pressBack: () => [...backListeners].reverse().some((listener) => listener()),

    onLink(listener) {
      if (startingLink) listener(startingLink);
      return links.on(listener);
    },
    openLink(url) {
      startingLink = url;
      return links.emit(url);
    },
  };
}
