import { addDays, type Day, daysBetween } from '@pencilled/core/days';
import { type Occurrence, touchesDay } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { shareOutLanes } from '@/utils/day-layout';
import { daysOfWeek } from '@/utils/weeks';

import { CrowdTile } from './CrowdTile';
import { EventTile } from './EventTile';
import { type Geometry, type TileFrame, tileFrame } from './geometry';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly monday: Day;
  readonly occurrences: readonly Occurrence[];
  readonly geometry: Geometry;
}

const LANE_HEIGHT = 26;

/** All-day events and those of several days, as bars across the top of their columns. */
export function SpanLanes({ tiles, monday, occurrences, geometry }: Props): ReactNode {
  const { maxSpanLanes } = geometry;
  const lanes = shareOutLanes(occurrences, (earlier, later) => earlier.lastDate < later.date);
  const leftOver = lanes.slice(maxSpanLanes).flat();

  function frameIn(lane: number, column: number, columns: number): TileFrame {
    return tileFrame(geometry, {
      column,
      columns,
      top: lane * LANE_HEIGHT,
      bottom: (lane + 1) * LANE_HEIGHT,
    });
  }

  function drawBar(occurrence: Occurrence, lane: number): ReactNode {
    const first = Math.max(0, daysBetween(monday, occurrence.date));
    const last = Math.min(6, daysBetween(monday, occurrence.lastDate));
    return (
      <EventTile
        key={occurrence.event.id + occurrence.date}
        tiles={tiles}
        occurrence={occurrence}
        day={addDays(monday, first)}
        frame={frameIn(lane, first, last - first + 1)}
      />
    );
  }

  function drawLeftOver(day: Day, column: number): ReactNode {
    const ofDay = leftOver.filter((occurrence) => touchesDay(occurrence, day));
    if (ofDay.length === 0) return null;
    const frame = frameIn(maxSpanLanes, column, 1);
    return <CrowdTile key={day} tiles={tiles} occurrences={ofDay} day={day} frame={frame} />;
  }

  return (
    <View style={{ height: Math.min(lanes.length, maxSpanLanes + 1) * LANE_HEIGHT }}>
      {lanes.slice(0, maxSpanLanes).flatMap((bars, lane) => bars.map((bar) => drawBar(bar, lane)))}
      {daysOfWeek(monday).map(drawLeftOver)}
    </View>
  );
}
