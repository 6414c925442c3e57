import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, useColorScheme, View } from 'react-native';

import { COLOURS } from '@/constants/theme';
import { SchemeContext } from '@/hooks/use-theme';
import { usePreferences } from '@/stores/preferences-store';

/** Lays the desk under the app, in the system's theme unless Settings says otherwise. */
export function Theme({ children }: PropsWithChildren): ReactNode {
  const chosen = usePreferences(({ theme }) => theme);
  const system = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = chosen === 'system' ? system : chosen;

  return (
    <SchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      <View style={[styles.desk, { backgroundColor: COLOURS[scheme].desk }]}>{children}</View>
    </SchemeContext>
  );
}

const styles = StyleSheet.create({ desk: { flex: 1 } });
