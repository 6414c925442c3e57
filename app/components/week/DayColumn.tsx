import type { Day } from '@pencilled/core/days';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View, type ViewStyle } from 'react-native';

import type { DayBlock } from '@/utils/day-layout';

import { CrowdTile } from './CrowdTile';
import { EventTile } from './EventTile';
import type { Tiles } from './use-tiles';

interface Props extends PropsWithChildren {
  readonly tiles: Tiles;
  readonly day: Day;
  readonly blocks: readonly DayBlock[];
  readonly width: number;
  readonly onChoose: (day: Day) => void;
}

export function DayColumn({ tiles, day, blocks, width, onChoose, children }: Props): ReactNode {
  function draw({ occurrences, top, bottom, lane, laneCount }: DayBlock): ReactNode {
    const [first] = occurrences;
    const height = bottom - top;
    const share = 100 / laneCount;
    const place: ViewStyle = { top, height, left: `${lane * share}%`, width: `${share}%` };
    const tile = { tiles, day, place };

    return occurrences.length > 1 ? (
      <CrowdTile key={first.event.id} {...tile} occurrences={occurrences} onChoose={onChoose} />
    ) : (
      <EventTile
        key={first.event.id}
        {...tile}
        occurrence={first}
        width={width / laneCount}
        height={height}
      />
    );
  }

  return (
    <View style={styles.column}>
      {blocks.map(draw)}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({ column: { flex: 1 } });
