import type { EventAudience } from '@pencilled/core/events';
import type { ReactNode } from 'react';

import { Chip } from '@/components/ui/Chip';
import { useAudience } from '@/hooks/use-audience';

/** A chip for each of those an event is for. They wrap in the row that holds them. */
export function AudienceChips({ event }: { readonly event: EventAudience }): ReactNode {
  const audienceOf = useAudience();
  return audienceOf(event).map(({ key, name, colour }) => (
    <Chip key={key} label={name} colour={colour} />
  ));
}
