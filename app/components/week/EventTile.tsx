import type { Day } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import { ColourBands } from '@/components/calendar/ColourBands';
import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS, TOUCH_TARGET, TYPE } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';
import { isWithinADay } from '@/utils/day-layout';
import { initialOf } from '@/utils/names';

import type { TileFrame } from './geometry';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly occurrence: Occurrence;
  /** The first of its days in this week. */
  readonly day: Day;
  readonly frame: TileFrame;
}

const WIDTH_FOR_TIME = 36;
const WIDTH_FOR_TITLE = 54;
/** From here the initials share a line with the time or the title. */
const WIDE_TILE = 70;
const PADDING = 4;
/** A tile has the size of its hours. The rows beneath the week grow with the text instead. */
const ON_TILE = { tone: 'onMember', allowFontScaling: false } as const;

/** An event in the seven columns, showing as much as fits. */
export function EventTile({ tiles, occurrence, day, frame }: Props): ReactNode {
  const { event } = occurrence;
  const styles = useStyles();
  const audience = tiles.audienceOf(event);
  const isSelected = tiles.isSelected(occurrence);
  const fill: ViewStyle | undefined = audience[0] && { backgroundColor: audience[0].colour };
  const lineCount = Math.floor((frame.height - 2 * PADDING) / TYPE.small.lineHeight);
  const isWide = frame.width >= WIDE_TILE;
  const isTall = lineCount > 2;

  const marks = (
    <Text {...ON_TILE} variant="smallStrong" style={styles.marks}>
      {event.wholeFamily ? (
        <Icon name="home" size={14} tone="onMember" />
      ) : (
        audience.map(({ name }) => initialOf(name)).join(' ')
      )}
      {tiles.isMyPickup(event) && <Icon name="car" size={14} tone="onMember" />}
    </Text>
  );
  const time = isWithinADay(occurrence) && frame.width >= WIDTH_FOR_TIME && (
    <Text {...ON_TILE} variant="small">
      {event.startTime}
    </Text>
  );
  const title = (isWide || (isTall && frame.width >= WIDTH_FOR_TITLE)) && (
    <Text
      {...ON_TILE}
      variant="smallStrong"
      numberOfLines={isWide && isTall ? 2 : 1}
      style={styles.title}
    >
      {event.title}
    </Text>
  );

  return (
    <Touchable
      aria-label={tiles.describe(occurrence)}
      aria-selected={isSelected}
      hitSlop={{ bottom: Math.max(0, TOUCH_TARGET - frame.height) }}
      onPress={() => tiles.open(occurrence, day)}
      style={[styles.tile, isWide ? styles.wide : styles.narrow, fill, frame]}
    >
      {audience.length > 1 && <ColourBands audience={audience} style={styles.bands} />}
      {isWide ? (
        <View style={styles.firstLine}>
          {time || title}
          {marks}
        </View>
      ) : (
        <>
          {time}
          {marks}
        </>
      )}
      {time && title}
      {isWide && lineCount > 3 && (
        <Text {...ON_TILE} variant="small" numberOfLines={1}>
          {event.place}
        </Text>
      )}
      {isSelected && <View style={styles.selection} />}
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    position: 'absolute',
    overflow: 'hidden',
    paddingVertical: PADDING,
    borderRadius: RADIUS.note,
    backgroundColor: colours.outline,
  },
  wide: { paddingHorizontal: PADDING + 2 },
  narrow: { alignItems: 'center', paddingHorizontal: 2 },
  bands: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  firstLine: { flexDirection: 'row', justifyContent: 'space-between', gap: 2 },
  marks: { textAlign: 'center' },
  title: { flexShrink: 1, maxWidth: '100%' },
  selection: {
    ...StyleSheet.absoluteFill,
    borderWidth: 2,
    borderColor: colours.text,
    borderRadius: RADIUS.note,
  },
}));
