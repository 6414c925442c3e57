import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { ButtonRow } from './ButtonRow';
import { FailureBanner } from './FailureBanner';
import { SheetFrame, type SheetFrameProps } from './SheetFrame';

export interface SheetProps extends SheetFrameProps {
  /** Kept in view at the foot, with the main one last. */
  readonly actions?: readonly ButtonProps[];
  /** Why the last action failed. */
  readonly error?: unknown;
}

/** A sheet whose body scrolls above its buttons. */
export function Sheet({ actions = [], error, children, ...frame }: SheetProps): ReactNode {
  return (
    <SheetFrame {...frame}>
      <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
        {children}
      </ScrollView>
      <View style={styles.foot}>
        <FailureBanner error={error} />
        <ButtonRow>
          {actions.map((action) => (
            <Button key={action.label} {...action} style={styles.action} />
          ))}
        </ButtonRow>
      </View>
    </SheetFrame>
  );
}

const styles = StyleSheet.create({
  body: { gap: 16, paddingHorizontal: 16, paddingVertical: 4 },
  foot: { gap: 12, padding: 16, paddingTop: 12 },
  action: { flexGrow: 1 },
});
