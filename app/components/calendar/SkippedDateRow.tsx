import { capitalise } from '@pencilled/core/day-words';
import type { Day } from '@pencilled/core/days';
import { type CalendarEvent, fieldsOf } from '@pencilled/core/events';
import { findReplacement } from '@pencilled/core/skipped-dates';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { useFormatDay } from '@/hooks/use-days';
import { useSnapshot } from '@/hooks/use-snapshot';
import { useTwoPages } from '@/hooks/use-two-pages';
import { services } from '@/services/device/services';
import { queueWrite } from '@/stores/outbox-store';
import { showFailure, showToast } from '@/stores/toast-store';
import { joinDetails } from '@/utils/names';
import { eventRecordId } from '@/utils/record-ids';

interface Props {
  readonly series: CalendarEvent;
  readonly date: Day;
}

function RestoreButton({ series, date }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const day = formatDay(date, 'full');
  const restoring = useMutation({
    mutationFn: () => {
      const writeId = services().phone.randomId();
      const body = { writeId, before: fieldsOf(series), occurrenceDate: date };
      return queueWrite({ kind: 'restoreDate', id: series.id, body });
    },
    onSuccess: () => showToast(t('calendar.skipped.restored', { day })),
    onError: showFailure,
  });

  return (
    <Touchable
      aria-label={t('calendar.skipped.restoreDay', { day })}
      disabled={restoring.isPending}
      goesAway
      onPress={restoring.mutate}
      style={styles.restore}
    >
      <Text variant="strong" tone="accent">
        {t('calendar.skipped.restore')}
      </Text>
    </Touchable>
  );
}

/** Restores the date, or leads to the event that stands in its place. */
export function SkippedDateRow({ series, date }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const { select } = useTwoPages();
  const replacement = useSnapshot(({ events }) => findReplacement(series, date, events));
  const title = capitalise(formatDay(date, 'full'));

  if (!replacement) {
    const button = <RestoreButton series={series} date={date} />;
    return <Row icon="calendar-remove" title={title} trailing={button} />;
  }

  const newDate = replacement.rrule ? date : replacement.date;
  const whatHappened =
    newDate === date
      ? t('calendar.skipped.edited')
      : t('calendar.skipped.moved', { day: formatDay(newDate, 'dayAndShortMonth') });
  return (
    <Row
      icon="calendar-arrow-right"
      title={title}
      subtitle={joinDetails(whatHappened, replacement.startTime)}
      trailing={<Icon name="chevron-right" />}
      onPress={() => select(eventRecordId(replacement.id, newDate))}
    />
  );
}

const styles = StyleSheet.create({
  restore: { minHeight: TOUCH_TARGET, justifyContent: 'center', padding: 8, margin: -8 },
});
