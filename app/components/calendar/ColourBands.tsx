import type { ReactNode } from 'react';
import { type StyleProp, View, type ViewStyle } from 'react-native';

import type { Attendee } from '@/hooks/use-audience';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  readonly audience: readonly Attendee[];
  readonly style: StyleProp<ViewStyle>;
}

/** A shape shared equally between the colours of those an event is for. */
export function ColourBands({ audience, style }: Props): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.shape, audience.length === 0 && styles.nobody, style]}>
      {audience.map(({ key, colour }) => (
        <View key={key} style={[styles.band, { backgroundColor: colour }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  shape: { overflow: 'hidden' },
  nobody: { backgroundColor: colours.outline },
  band: { flex: 1 },
}));
