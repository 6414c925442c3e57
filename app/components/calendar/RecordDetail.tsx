import type { ReactNode } from 'react';

import { CardDetail } from '@/components/cards/CardDetail';
import { WaitingCards } from '@/components/cards/WaitingCards';
import { BriefDetail } from '@/components/notices/BriefDetail';
import { ReminderDetail } from '@/components/reminders/ReminderDetail';
import { GoneNotice } from '@/components/ui/GoneNotice';
import { selectedEventOf } from '@/utils/record-ids';

import { EventDetail } from './EventDetail';

interface Props {
  readonly selectedId: string;
  readonly onClose: () => void;
}

/** Whatever is selected in Today, Week or Assistant. */
export function RecordDetail({ selectedId, onClose }: Props): ReactNode {
  const event = selectedEventOf(selectedId);
  if (event) return <EventDetail key={selectedId} {...event} onClose={onClose} />;

  const [kind, id] = selectedId.split(':');
  if (kind === 'cards') return <WaitingCards />;
  if (kind === 'card' && id) return <CardDetail key={id} id={id} />;
  if (kind === 'reminder' && id) return <ReminderDetail key={id} id={id} />;
  if (kind === 'brief' && (id === 'morning' || id === 'week')) return <BriefDetail kind={id} />;
  return <GoneNotice />;
}
