import { addDays } from '@pencilled/core/days';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { DateField } from '@/components/form/DateField';
import { withDate, withStartTime } from '@/utils/event-form';
import { minutesOf, timeAt } from '@/utils/minutes';

import type { EventPartProps } from './event-part';

const TIME_FIELD_WIDTH = 136;

export function WhenFields({ event, errors, onChange }: EventPartProps): ReactNode {
  const { t } = useTranslation();
  const half = { flexGrow: 1, flexBasis: TIME_FIELD_WIDTH * useWindowDimensions().fontScale };

  return (
    <>
      <DateField
        mode="date"
        label={t('calendar.form.date')}
        value={event.date}
        error={errors.date?.message}
        onChange={(date) => onChange(withDate(event, date))}
      />
      <View style={styles.pair}>
        <View style={half}>
          <DateField
            mode="time"
            label={t('calendar.form.starts')}
            placeholder={t('common.allDay')}
            value={event.startTime}
            error={errors.startTime?.message}
            onChange={(time) => onChange(withStartTime(event, time))}
            onClear={() => onChange({ ...event, startTime: null, endTime: null })}
          />
        </View>
        {event.startTime && (
          <View style={half}>
            <DateField
              mode="time"
              label={t('calendar.form.ends')}
              placeholder={t('calendar.form.notKnown')}
              suggestion={timeAt((minutesOf(event.startTime) + minutesInHour) % minutesInDay)}
              value={event.endTime}
              error={errors.endTime?.message}
              onChange={(endTime) => onChange({ ...event, endTime })}
              onClear={() => onChange({ ...event, endTime: null })}
            />
          </View>
        )}
      </View>
      <DateField
        mode="date"
        label={t('calendar.form.lastDay')}
        placeholder={t('calendar.form.sameDay')}
        suggestion={addDays(event.date, 1)}
        value={event.endDate}
        error={errors.endDate?.message}
        onChange={(endDate) => onChange({ ...event, endDate })}
        onClear={() => onChange({ ...event, endDate: null })}
      />
    </>
  );
}

const styles = StyleSheet.create({
  pair: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 12, rowGap: 16 },
});
