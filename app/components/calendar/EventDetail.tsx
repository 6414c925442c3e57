import { findOccurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';

import { GoneNotice } from '@/components/ui/GoneNotice';
import { Pending } from '@/components/ui/Pending';
import { useEditor } from '@/hooks/use-editor';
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
  const query = useEvents({ from: day, to: day }, (each) => each.id === id);
  const editor = useEditor();
  if (!query.events) return <Pending query={query} />;

  const [event] = query.events;
  const occurrence = event && findOccurrence(event, day);
  if (!occurrence) return <GoneNotice />;

  const sheet = { occurrence, onClose: editor.close };
  return (
    <EventPage
      occurrence={occurrence}
      onEdit={() => editor.open(<EditEventSheet {...sheet} onMoved={select} />)}
      onDelete={() => editor.open(<DeleteEventSheet {...sheet} onDeleted={onClose} />)}
    />
  );
}
