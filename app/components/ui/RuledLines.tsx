import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { ADD_BUTTON_CLEARANCE } from '@/constants/layout';
import { ROW_HEIGHT } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

/** The empty lines that fill the rest of a page. */
export function RuledLines(): ReactNode {
  const styles = useStyles();
  const count = Math.ceil(useWindowDimensions().height / ROW_HEIGHT);

  return (
    <View style={styles.rest}>
      {Array.from({ length: count }, (_, index) => (
        <View key={index} style={[styles.line, { top: (index + 1) * ROW_HEIGHT }]} />
      ))}
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  rest: { flexGrow: 1, minHeight: ADD_BUTTON_CLEARANCE, overflow: 'hidden' },
  line: { position: 'absolute', left: 16, right: 16, height: 1, backgroundColor: colours.line },
}));
