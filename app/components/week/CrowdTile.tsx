import type { Day } from '@pencilled/core/days';
import type { Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';

import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { RADIUS } from '@/constants/theme';
import { themedStyles } from '@/hooks/use-theme';

import type { TileFrame } from './geometry';
import type { Tiles } from './use-tiles';

interface Props {
  readonly tiles: Tiles;
  readonly occurrences: readonly Occurrence[];
  readonly day: Day;
  readonly frame: TileFrame;
}

/** Counts events that are too many to draw apart. A tap lists their day beneath the week. */
export function CrowdTile({ tiles, occurrences, day, frame }: Props): ReactNode {
  const styles = useStyles();
  const audience = occurrences.flatMap(({ event }) => tiles.audienceOf(event));
  const [first, second = first, third = first, fourth = second] = new Set(
    audience.map(({ colour }) => colour),
  );
  const edges = {
    borderTopColor: first,
    borderRightColor: second,
    borderLeftColor: third,
    borderBottomColor: fourth,
  };

  return (
    <Touchable
      aria-label={tiles.describeCrowd(day, occurrences.length)}
      onPress={() => tiles.listDay(day)}
      style={[styles.tile, edges, frame]}
    >
      <Text variant="smallStrong" allowFontScaling={false}>
        {`+${occurrences.length}`}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colours) => ({
  tile: {
    position: 'absolute',
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 3,
    borderColor: colours.outline,
    borderRadius: RADIUS.note,
    backgroundColor: colours.desk,
  },
}));
