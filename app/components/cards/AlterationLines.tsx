import { capitalise } from '@pencilled/core/day-words';
import { addDays } from '@pencilled/core/days';
import { applyCancellation } from '@pencilled/core/event-edits';
import { nextStartDay } from '@pencilled/core/occurrences';
import type { ChangeOf } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useCardWords } from '@/hooks/use-card-words';
import { useFormatDay } from '@/hooks/use-days';
import { useEventWords } from '@/hooks/use-event-words';
import { useSnapshot } from '@/hooks/use-snapshot';
import { joinDetails } from '@/utils/names';

import { BeforeAndAfter } from './BeforeAndAfter';

function MoveLines({ change }: { readonly change: ChangeOf<'moveEvent'> }): ReactNode {
  const { before, event } = change;
  const formatDay = useFormatDay();
  const words = useEventWords();
  const was = joinDetails(formatDay(before.date, 'short'), before.startTime && words.hours(before));
  const changesPlace = before.place !== '' && before.place !== event.place;

  return (
    <>
      <BeforeAndAfter before={capitalise(was)} after={capitalise(words.when(event))} />
      {changesPlace && <BeforeAndAfter before={before.place} after={event.place} />}
      {!changesPlace && event.place !== '' && <Text>{event.place}</Text>}
    </>
  );
}

function CancellationLines({ change }: { readonly change: ChangeOf<'cancelEvent'> }): ReactNode {
  const { eventId, before, dates, isReplaced } = change;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const words = useCardWords();
  const event = useSnapshot(({ events }) => events.find(({ id }) => id === eventId));

  const [rest] = event?.rrule ? applyCancellation(event, dates) : [];
  const nextDay = rest && nextStartDay(rest, addDays(dates.at(-1) ?? before.date, 1));
  const count = dates.length;
  const off = count > 1 ? t('cards.datesOff', { count }) : t('cards.off');
  const resumes = isReplaced ? 'cards.oldTimesResume' : 'cards.resumes';

  return (
    <>
      <BeforeAndAfter
        before={joinDetails(words.when(change), isReplaced && count > 1 && before.startTime)}
        after={isReplaced ? t('cards.replaced') : off}
      />
      {nextDay && <Text>{t(resumes, { day: formatDay(nextDay, 'full') })}</Text>}
    </>
  );
}

/** A move or a cancellation: the event before, and after. */
export function AlterationLines(props: {
  readonly change: ChangeOf<'moveEvent' | 'cancelEvent'>;
}): ReactNode {
  const { change } = props;
  if (change.kind === 'moveEvent') return <MoveLines change={change} />;
  return <CancellationLines change={change} />;
}
