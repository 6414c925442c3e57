import type { ReactNode } from 'react';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import type { Attendee } from '@/hooks/use-audience';
import { initialOf } from '@/utils/names';

interface Props {
  readonly audience: readonly Attendee[];
  readonly isMyPickup: boolean;
}

/** Says whose a colour is, and marks an event to which this member takes the children. */
export function Initials({ audience, isMyPickup }: Props): ReactNode {
  const isWholeFamily = audience.some(({ member }) => !member);
  return (
    <>
      {isWholeFamily ? (
        <Icon name="home" size={14} tone="onMember" />
      ) : (
        <Text variant="smallStrong" tone="onMember" allowFontScaling={false} numberOfLines={1}>
          {audience.map(({ name }) => initialOf(name)).join('')}
        </Text>
      )}
      {isMyPickup && <Icon name="car" size={14} tone="onMember" />}
    </>
  );
}
