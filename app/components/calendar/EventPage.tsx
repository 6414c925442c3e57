import { addDays } from '@pencilled/core/days';
import { fieldsOfOccurrence, nextStartDay, type Occurrence } from '@pencilled/core/occurrences';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { DeviceCalendarNote } from '@/components/device-calendar/DeviceCalendarNote';
import { Field } from '@/components/form/Field';
import { Block } from '@/components/ui/Block';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { PageHeading } from '@/components/ui/PageHeading';
import { Quote } from '@/components/ui/Quote';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { Text } from '@/components/ui/Text';
import { useIsWaitingToSync } from '@/hooks/use-outbox';
import { useCan } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';

import { ClashWarning } from './ClashWarning';
import { EventFacts } from './EventFacts';
import { SeriesPreview } from './SeriesPreview';
import { SkippedDates } from './SkippedDates';

interface Props {
  readonly occurrence: Occurrence;
  readonly onEdit: () => void;
  readonly onDelete: () => void;
}

export function EventPage({ occurrence, onEdit, onDelete }: Props): ReactNode {
  const { event, lastDate } = occurrence;
  const { t } = useTranslation();
  const mayEdit = useCan('editSchedule');
  const isWaiting = useIsWaitingToSync(event.id);
  const nextDate = nextStartDay(event, addDays(lastDate, 1));

  return (
    <RuledScroll>
      <PageHeading title={event.title} subtitle={isWaiting ? t('sync.waitingToSync') : undefined}>
        {mayEdit && (
          <View style={styles.actions}>
            <IconButton
              icon="pencil-outline"
              tone="accent"
              label={t('common.edit')}
              onPress={onEdit}
            />
            <IconButton
              icon="trash-can-outline"
              label={t('calendar.delete.button')}
              onPress={onDelete}
            />
          </View>
        )}
      </PageHeading>
      <EventFacts occurrence={occurrence} />
      <DeviceCalendarNote event={event} />
      <Block>
        <ClashWarning event={fieldsOfOccurrence(occurrence)} exceptId={event.id} />
        {event.note !== '' && (
          <Field label={t('calendar.form.note')}>
            <Text selectable>{event.note}</Text>
          </Field>
        )}
        {event.sourcePhrase !== '' && (
          <Field label={t('calendar.detail.source')}>
            <Quote phrase={event.sourcePhrase} />
          </Field>
        )}
        {event.sourceItemId && (
          <Button
            kind="link"
            icon="email-open-outline"
            label={t('calendar.detail.openLetter')}
            onPress={() => goTo('inbox', event.sourceItemId)}
            style={styles.link}
          />
        )}
        {nextDate && (
          <Field label={t('calendar.detail.nextDates')}>
            <SeriesPreview event={event} from={nextDate} />
          </Field>
        )}
      </Block>
      {mayEdit && <SkippedDates series={event} />}
    </RuledScroll>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', marginLeft: 'auto', marginRight: -8, marginVertical: -7 },
  link: { alignSelf: 'flex-start', margin: -8 },
});
