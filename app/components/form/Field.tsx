import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { RADIUS, TOUCH_TARGET } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

export interface FieldProps {
  readonly label: string;
  readonly hint?: string;
  readonly error?: string;
}

/** A control with its label above, and its hint or its error beneath. */
export function Field({ label, hint, error, children }: PropsWithChildren<FieldProps>): ReactNode {
  const remark = error ?? hint;
  return (
    <View style={styles.field}>
      <Text variant="capitals" tone="muted">
        {label}
      </Text>
      {children}
      {remark ? (
        <Text
          variant="secondary"
          tone={error ? 'danger' : 'muted'}
          role={error ? 'alert' : undefined}
        >
          {remark}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });

/** The box that typed and picked values share. */
export const useBoxStyles = themedStyles((colours) => ({
  box: {
    minHeight: TOUCH_TARGET + 4,
    paddingHorizontal: 12,
    paddingVertical: 10,
    borderWidth: 1,
    borderColor: colours.outline,
    borderRadius: RADIUS.button,
    backgroundColor: colours.page,
  },
  active: {
    borderColor: colours.accent,
    outlineColor: colours.accent,
    outlineStyle: 'solid',
    outlineWidth: 1,
  },
  wrong: { borderColor: colours.danger, outlineColor: colours.danger },
}));
