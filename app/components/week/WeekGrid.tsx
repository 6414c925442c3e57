import { type Day, daysBetween, mondayOf } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useToday } from '@/hooks/use-days';
import { themedStyles } from '@/hooks/use-theme';
import { hourScaleFor, isWithinADay, layOutDay } from '@/utils/day-layout';
import { daysOfWeek } from '@/utils/weeks';

import { DayColumn } from './DayColumn';
import type { Geometry } from './geometry';
import { HourLines } from './HourLines';
import { NowLine } from './NowLine';
import { SpanLanes } from './SpanLanes';
import { useTiles } from './use-tiles';

interface Props {
  readonly monday: Day;
  readonly occurrences: readonly Occurrence[];
  readonly geometry: Geometry;
  /** Asks for a day's rows, which lie at least `offset` down the page. */
  readonly onListDay: (day: Day, offset: number) => void;
}

/** The seven columns. */
export function WeekGrid({ monday, occurrences, geometry, onListDay }: Props): ReactNode {
  const { isRoomy, place, columnWidth, hourHeight } = geometry;
  const styles = useStyles();
  const today = useToday();

  const timed = occurrences.filter(isWithinADay);
  const scale = hourScaleFor(timed, hourHeight);
  const columns = daysOfWeek(monday).map((day) => {
    const ofDay = timed.filter(({ date }) => date === day);
    return { day, blocks: layOutDay(ofDay, scale, geometry) };
  });
  const bottoms = columns.flatMap(({ blocks }) => blocks.map(({ bottom }) => bottom));
  const height = Math.max((scale.lastHour - scale.firstHour) * hourHeight, ...bottoms);
  const tiles = useTiles((day) => onListDay(day, height));

  return (
    <View style={[styles.grid, place]}>
      <View style={styles.paper}>
        {columns.map(({ day }) => (
          <View
            key={day}
            style={[
              styles.column,
              (isRoomy || day !== monday) && styles.ruled,
              day === today && styles.today,
            ]}
          />
        ))}
      </View>
      <SpanLanes
        tiles={tiles}
        monday={monday}
        occurrences={occurrences.filter((occurrence) => !isWithinADay(occurrence))}
        geometry={geometry}
      />
      <View style={[isRoomy && styles.scaled, { height }]}>
        {isRoomy && <HourLines scale={scale} />}
        {columns.map(({ day, blocks }, column) => (
          <DayColumn
            key={day}
            tiles={tiles}
            day={day}
            column={column}
            blocks={blocks}
            geometry={geometry}
          />
        ))}
        {isRoomy && mondayOf(today) === monday && (
          <NowLine
            scale={scale}
            left={daysBetween(monday, today) * columnWidth}
            width={columnWidth}
          />
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles((colours) => ({
  grid: { paddingTop: 2, paddingBottom: 4, borderBottomWidth: 1, borderBottomColor: colours.line },
  paper: { ...StyleSheet.absoluteFill, flexDirection: 'row' },
  column: { flex: 1 },
  ruled: { borderLeftWidth: 1, borderLeftColor: colours.line },
  today: { backgroundColor: colours.todayWash },
  scaled: { marginTop: 12 },
}));
