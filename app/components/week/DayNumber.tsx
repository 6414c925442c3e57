import type { Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

interface Props {
  readonly day: Day;
  readonly isChosen: boolean;
  readonly isToday: boolean;
}

const SIZE = 32;

/** The chosen day stands on a disc, and today in a ring. */
export function DayNumber({ day, isChosen, isToday }: Props): ReactNode {
  const styles = useStyles();
  const toneOnPage = isToday ? 'accent' : 'text';
  return (
    <View style={[styles.disc, isToday && styles.today, isChosen && styles.chosen]}>
      <Text
        variant="strong"
        tone={isChosen ? 'onAccent' : toneOnPage}
        maxFontSizeMultiplier={BAR_TEXT_SCALE}
      >
        {Number(day.slice(-2))}
      </Text>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  disc: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colours.clear,
    borderRadius: SIZE / 2,
  },
  today: { borderColor: colours.accent },
  chosen: { borderColor: colours.accent, backgroundColor: colours.accent },
}));
