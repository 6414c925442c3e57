import type { Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';

import type { DayBlock } from '@/utils/day-layout';

import { CrowdTile } from './CrowdTile';
import { EventTile } from './EventTile';
import { type Geometry, tileFrame } from './geometry';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly day: Day;
  /** Counted from Monday's, which is 0. */
  readonly column: number;
  readonly blocks: readonly DayBlock[];
  readonly geometry: Geometry;
}

export function DayColumn({ tiles, day, column, blocks, geometry }: Props): ReactNode {
  return blocks.map(({ occurrences, top, bottom, lane, laneCount }) => {
    const [first] = occurrences;
    const frame = tileFrame(geometry, {
      column: column + lane / laneCount,
      columns: 1 / laneCount,
      top,
      bottom,
    });
    const tile = { tiles, day, frame };
    if (occurrences.length > 1)
      return <CrowdTile key={first.event.id} {...tile} occurrences={occurrences} />;
    return <EventTile key={first.event.id} {...tile} occurrence={first} />;
  });
}
