import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { EditorHost } from '@/components/pages/EditorHost';
import { SyncStatus } from '@/components/sync/SyncStatus';
import { RAIL_TAB_WIDTH } from '@/constants/layout';
import { useHasRail } from '@/hooks/use-has-rail';

/** Keeps a section clear of the keyboard, the rail and the screen's edges. */
export function Desk({ children }: PropsWithChildren): ReactNode {
  const { top, right, bottom, left } = useSafeAreaInsets();
  const barEdges = useHasRail()
    ? { paddingLeft: left + RAIL_TAB_WIDTH, paddingBottom: bottom }
    : { paddingLeft: left };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.fill}>
      <View style={[styles.fill, { paddingTop: top, paddingRight: right }, barEdges]}>
        <EditorHost>{children}</EditorHost>
        <SyncStatus />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
