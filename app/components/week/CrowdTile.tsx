import type { Day } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type ViewStyle } from 'react-native';

import { ColourBands } from '@/components/calendar/ColourBands';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { eachOnce } from '@/hooks/use-audience';
import { useFormatDay } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { joinDetails } from '@/utils/names';

import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly occurrences: readonly Occurrence[];
  readonly day: Day;
  readonly place: ViewStyle;
  readonly onChoose: (day: Day) => void;
}

/** Counts events that are too many to draw apart. A tap lists their day beneath the week. */
export function CrowdTile({ tiles, occurrences, day, place, onChoose }: Props): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  const formatDay = useFormatDay();
  const count = occurrences.length;

  return (
    <Touchable
      aria-label={joinDetails(formatDay(day, 'short'), t('calendar.week.crowd', { count }))}
      onPress={() => onChoose(day)}
      style={[styles.tile, place]}
    >
      <View style={styles.fill}>
        <ColourBands
          audience={eachOnce(occurrences.flatMap(({ event }) => tiles.audienceOf(event)))}
          style={styles.colours}
        />
        <Text variant="smallStrong" allowFontScaling={false}>
          +{count}
        </Text>
      </View>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: { position: 'absolute', paddingHorizontal: 1.5, paddingVertical: 1 },
  fill: {
    flex: 1,
    alignItems: 'center',
    gap: 2,
    overflow: 'hidden',
    borderRadius: RADIUS.note,
    backgroundColor: colours.line,
  },
  colours: { height: 4, alignSelf: 'stretch', flexDirection: 'row' },
}));
