import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorHost } from '@/components/pages/EditorHost';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { useHasRail } from '@/hooks/use-has-rail';

/** Keeps a section clear of the keyboard, and of each screen edge that the bar does not hold. */
export function Desk({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const freeEdge = useHasRail() ? { paddingBottom: bottom } : { paddingLeft: left };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, { paddingTop: top, paddingRight: right }, freeEdge]}>
        <EditorHost>{children}</EditorHost>
        <SyncStatus />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
