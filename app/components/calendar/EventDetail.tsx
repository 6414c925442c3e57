import { findOccurrence, type Occurrence } from '@pencilled/core/occurrences';
import { type ReactNode, useState } from 'react';

import { GoneNotice } from '@/components/ui/GoneNotice';
import { Pending } from '@/components/ui/Pending';
import { useEvents } from '@/hooks/use-events';
import { useTwoPages } from '@/hooks/use-two-pages';
import type { SelectedEvent } from '@/utils/record-ids';

import { DeleteEventSheet } from './DeleteEventSheet';
import { EditEventSheet } from './EditEventSheet';
import { EventPage } from './EventPage';

interface Props extends SelectedEvent {
  readonly onClose: () => void;
}

/** Its sheets keep the occurrence that they opened with, whatever others do to it meanwhile. */
export function EventDetail({ id, day, onClose }: Props): ReactNode {
  const { select } = useTwoPages();
  const query = useEvents({ from: day, to: day });
  const [edited, setEdited] = useState<Occurrence>();
  const [doomed, setDoomed] = useState<Occurrence>();

  const event = query.events?.find((each) => each.id === id);
  const occurrence = event && findOccurrence(event, day);
  const absence = query.events ? <GoneNotice /> : <Pending query={query} />;

  return (
    <>
      {occurrence ? (
        <EventPage
          occurrence={occurrence}
          onEdit={() => setEdited(occurrence)}
          onDelete={() => setDoomed(occurrence)}
        />
      ) : (
        absence
      )}
      {edited && (
        <EditEventSheet occurrence={edited} onMoved={select} onClose={() => setEdited(undefined)} />
      )}
      {doomed && (
        <DeleteEventSheet
          occurrence={doomed}
          onDeleted={onClose}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </>
  );
}
