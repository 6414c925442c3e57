import { addDays, type Day, daysBetween } from '@pencilled/core/days';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { View, type ViewStyle } from 'react-native';

import { shareOutLanes } from '@/utils/day-layout';
import { daysOfWeek } from '@/utils/weeks';

import { CrowdTile } from './CrowdTile';
import { EventTile } from './EventTile';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly monday: Day;
  readonly occurrences: readonly Occurrence[];
  readonly columnWidth: number;
  readonly onChoose: (day: Day) => void;
}

const LANE_HEIGHT = 26;
const MAX_LANES = 3;
const COLUMN_PERCENT = 100 / 7;

function placeOf(lane: number, column: number, columnCount: number): ViewStyle {
  return {
    top: lane * LANE_HEIGHT,
    left: `${column * COLUMN_PERCENT}%`,
    width: `${columnCount * COLUMN_PERCENT}%`,
    height: LANE_HEIGHT,
  };
}

/** All-day events and those of several days, as bars across the top of their columns. */
export function SpanLanes({ tiles, monday, occurrences, columnWidth, onChoose }: Props): ReactNode {
  const lanes = shareOutLanes(occurrences, (earlier, later) => earlier.lastDate < later.date);
  const leftOver = lanes.slice(MAX_LANES).flat();

  function drawBar(occurrence: Occurrence, lane: number): ReactNode {
    const first = Math.max(0, daysBetween(monday, occurrence.date));
    const count = Math.min(6, daysBetween(monday, occurrence.lastDate)) - first + 1;
    return (
      <EventTile
        key={occurrence.event.id + occurrence.date}
        tiles={tiles}
        occurrence={occurrence}
        day={addDays(monday, first)}
        width={count * columnWidth}
        height={LANE_HEIGHT}
        place={placeOf(lane, first, count)}
      />
    );
  }

  function drawLeftOver(day: Day, column: number): ReactNode {
    const ofDay = leftOver.filter((occurrence) => touchesDay(occurrence, day));
    if (ofDay.length === 0) return null;
    return (
      <CrowdTile
        key={day}
        tiles={tiles}
        occurrences={ofDay}
        day={day}
        place={placeOf(MAX_LANES, column, 1)}
        onChoose={onChoose}
      />
    );
  }

  return (
    <View style={{ height: Math.min(lanes.length, MAX_LANES + 1) * LANE_HEIGHT }}>
      {lanes.slice(0, MAX_LANES).flatMap((bars, lane) => bars.map((bar) => drawBar(bar, lane)))}
      {daysOfWeek(monday).map(drawLeftOver)}
    </View>
  );
}
