import type { Day } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ColourBands } from '@/components/calendar/ColourBands';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import { Initials } from './Initials';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly occurrence: Occurrence;
  /** The first of its days in this week. */
  readonly day: Day;
  readonly width: number;
  readonly height: number;
  readonly place: ViewStyle;
}

const WIDTH_FOR_TIME = 38;
const WIDTH_FOR_TITLE = 72;
const PADDING = 4;

/** An event in the seven columns. It shows as much as fits; the rows beneath grow with the text. */
export function EventTile({ tiles, occurrence, day, width, height, place }: Props): ReactNode {
  const { event, date, lastDate } = occurrence;
  const styles = useStyles();
  const audience = tiles.audienceOf(event);
  const lineCount = Math.floor((height - 2 * PADDING) / TYPE.small.lineHeight);

  const initials = <Initials audience={audience} isMyPickup={tiles.isMyPickup(event)} />;
  const time = event.startTime && date === lastDate && width >= WIDTH_FOR_TIME && (
    <Text variant="small" tone="onMember" allowFontScaling={false}>
      {event.startTime}
    </Text>
  );
  const title = width >= WIDTH_FOR_TITLE && (
    <Text
      variant="smallStrong"
      tone="onMember"
      allowFontScaling={false}
      numberOfLines={lineCount > 2 ? 2 : 1}
      style={styles.title}
    >
      {event.title}
    </Text>
  );

  return (
    <Touchable
      aria-label={tiles.describe(occurrence)}
      aria-selected={tiles.isSelected(occurrence)}
      hitSlop={{ top: 0, bottom: Math.max(0, TOUCH_TARGET - height) }}
      onPress={() => tiles.open(occurrence, day)}
      style={[styles.tile, title ? styles.titled : styles.bare, place, { height }]}
    >
      <ColourBands
        audience={audience}
        style={[styles.fill, tiles.isSelected(occurrence) && styles.selected]}
      />
      <View style={title ? styles.line : styles.stack}>
        {time || title}
        <View style={width < WIDTH_FOR_TIME ? styles.stack : styles.line}>{initials}</View>
      </View>
      {time && title}
      {title && lineCount > 3 && (
        <Text
          variant="small"
          tone="onMember"
          allowFontScaling={false}
          numberOfLines={lineCount - 3}
        >
          {event.place}
        </Text>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: { position: 'absolute', overflow: 'hidden', paddingVertical: PADDING + 1 },
  titled: { paddingHorizontal: 2 * PADDING },
  bare: { alignItems: 'center' },
  fill: {
    ...StyleSheet.absoluteFill,
    flexDirection: 'row',
    marginHorizontal: 1.5,
    marginVertical: 1,
    borderRadius: RADIUS.note,
  },
  selected: { borderWidth: 2, borderColor: colours.text },
  line: { flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between', gap: 2 },
  stack: { alignItems: 'center' },
  title: { flexShrink: 1 },
}));
