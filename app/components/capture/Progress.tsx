import type { ReactNode } from 'react';
import { ActivityIndicator, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { themedStyles, useColours } from '@/hooks/use-theme';

interface Props {
  readonly label: string;
  /** How much is done, from 0 to 1. Left out when that cannot be known. */
  readonly share?: number;
}

export function Progress({ label, share }: Props): ReactNode {
  const styles = useStyles();
  const { accent } = useColours();
  const percent = share === undefined ? undefined : Math.round(share * 100);

  return (
    <View accessible role="progressbar" aria-label={label} aria-valuenow={percent}>
      <View style={styles.line}>
        {percent === undefined && <ActivityIndicator aria-hidden color={accent} />}
        <Text variant="secondary" tone="muted" style={styles.label}>
          {label}
        </Text>
      </View>
      {percent !== undefined && (
        <View style={styles.track}>
          <View style={[styles.done, { width: `${percent}%` }]} />
        </View>
      )}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  line: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  label: { flex: 1 },
  track: { marginTop: 8, overflow: 'hidden', borderRadius: 2, backgroundColor: colours.line },
  done: { height: 4, backgroundColor: colours.accent },
}));
