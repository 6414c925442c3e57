import { addDays } from '@pencilled/core/days';
import { minutesInDay, minutesInHour } from 'date-fns/constants';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { withDate, withStartTime } from '@/utils/event-form';
import { minutesOf, timeAt } from '@/utils/minutes';

import type { EventPartProps } from './event-part';

export function WhenFields({ event, errors, onChange }: EventPartProps): ReactNode {
  const { t } = useTranslation();
  return (
    <>
      <DateField
        mode="date"
        label={t('calendar.form.date')}
        value={event.date}
        error={errors.date?.message}
        onChange={(date) => onChange(withDate(event, date))}
      />
      <DateField
        mode="time"
        label={t('calendar.form.starts')}
        placeholder={t('common.allDay')}
        value={event.startTime}
        error={errors.startTime?.message}
        onChange={(time) => onChange(withStartTime(event, time))}
        onClear={() => onChange({ ...event, startTime: null, endTime: null })}
      />
      {event.startTime && (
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
      )}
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
