import { capitalise } from '@pencilled/core/day-words';
import type { EventFields } from '@pencilled/core/events';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { SeriesPreview } from '@/components/calendar/SeriesPreview';
import { Text } from '@/components/ui/Text';
import { useEventWords } from '@/hooks/use-event-words';
import { useMember } from '@/hooks/use-snapshot';
import { joinDetails } from '@/utils/names';

export function EventLines({ event }: { readonly event: EventFields }): ReactNode {
  const { t } = useTranslation();
  const words = useEventWords();
  const taker = useMember(event.takerId);
  const where = joinDetails(event.place, taker && t('calendar.takes', { name: taker.displayName }));

  return (
    <>
      <Text>{capitalise(words.when(event))}</Text>
      {event.rrule !== null && <Text>{words.repeat(event)}</Text>}
      {where !== '' && <Text>{where}</Text>}
      {event.note !== '' && <Text variant="secondary">{event.note}</Text>}
      {event.rrule !== null && (
        <View style={styles.dates}>
          <SeriesPreview event={event} />
        </View>
      )}
    </>
  );
}

const styles = StyleSheet.create({ dates: { marginTop: 8 } });
