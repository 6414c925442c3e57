import { QueryClientProvider } from '@tanstack/react-query';
import { type ReactNode, useEffect, useState } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { CrashBoundary } from '@/components/ui/CrashBoundary';
import { Theme } from '@/components/ui/Theme';
import { Window } from '@/components/ui/Window';
import { Root } from '@/navigation/Root';
import type { Services } from '@/services/device/services';
import { queryClient } from '@/services/queries';
import { startApp, stopApp } from '@/stores/start-app';

export function App({ services }: { readonly services: Services }): ReactNode {
  const [isStarted, setIsStarted] = useState(false);

  useEffect(() => {
    void startApp(services).then(() => setIsStarted(true));
    return stopApp;
  }, [services]);

  if (!isStarted) return null;
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <QueryClientProvider client={queryClient}>
            <Theme>
              <Window>
                <CrashBoundary>
                  <Root />
                </CrashBoundary>
              </Window>
            </Theme>
          </QueryClientProvider>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
