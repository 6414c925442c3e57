import { type EventFields, eventWith } from '@pencilled/core/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { useToday } from '@/hooks/use-days';
import { useEventWords } from '@/hooks/use-event-words';
import { useNewId } from '@/hooks/use-new-id';
import { useCan } from '@/hooks/use-snapshot';
import { queueWrite } from '@/stores/outbox-store';
import { showToast } from '@/stores/toast-store';

import { EventSheet } from './EventSheet';

interface Props {
  readonly initial?: Partial<EventFields>;
  readonly onClose: () => void;
}

/** Adds an event or, for someone who may not, proposes it to the parents. */
export function NewEventSheet({ initial, onClose }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useEventWords();
  const today = useToday();
  const mayAdd = useCan('editSchedule');
  const id = useNewId();

  async function add(event: EventFields): Promise<void> {
    await queueWrite({ kind: 'addEvent', id, body: event });
    showToast(t('calendar.add.done', { when: words.when(event) }));
  }

  async function propose(event: EventFields): Promise<void> {
    await queueWrite({ kind: 'propose', id, body: { kind: 'addEvent', event } });
    showToast(t('calendar.propose.done'));
  }

  return (
    <EventSheet
      title={t(mayAdd ? 'calendar.add.title' : 'calendar.propose.title')}
      initial={eventWith({ title: '', date: today, ...initial })}
      saveLabel={t(mayAdd ? 'common.save' : 'calendar.propose.send')}
      onSave={mayAdd ? add : propose}
      onClose={onClose}
    >
      {!mayAdd && <Banner icon="pencil" text={t('calendar.propose.text')} />}
    </EventSheet>
  );
}
