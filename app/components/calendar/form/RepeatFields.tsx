import { addMonths, weekdayOf } from '@pencilled/core/days';
import { type Repeat, repeatOf, toRrule } from '@pencilled/core/series';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { DateField } from '@/components/form/DateField';
import { Field } from '@/components/form/Field';
import { Choices } from '@/components/ui/Choices';

import { SeriesPreview } from '../SeriesPreview';
import type { EventPartProps } from './event-part';
import { WeekdayChoices } from './WeekdayChoices';

const FREQUENCIES = ['never', 'week', 'otherWeek', 'year'] as const;
const TERM_MONTHS = 3;

export function RepeatFields({ event, errors, onChange }: EventPartProps): ReactNode {
  const { t } = useTranslation();
  const repeat = event.rrule ? repeatOf(event.rrule) : undefined;
  const setRepeat = (chosen: Repeat): void => onChange({ ...event, rrule: toRrule(chosen) });

  function chooseFrequency(every: (typeof FREQUENCIES)[number]): void {
    if (every === 'never') return onChange({ ...event, rrule: null });
    const weekdays = repeat?.weekdays.length ? repeat.weekdays : [weekdayOf(event.date)];
    setRepeat({ every, weekdays, until: repeat?.until ?? null });
  }

  return (
    <>
      <Field label={t('calendar.form.repeat')} error={errors.rrule?.message}>
        <Choices
          role="radio"
          choices={FREQUENCIES.map((value) => ({
            value,
            label: t(`calendar.form.every.${value}`),
          }))}
          chosen={[repeat?.every ?? 'never']}
          onPress={chooseFrequency}
        />
      </Field>
      {repeat && repeat.every !== 'year' && (
        <Field label={t('calendar.form.weekdays')}>
          <WeekdayChoices
            value={repeat.weekdays}
            onChange={(weekdays) => setRepeat({ ...repeat, weekdays })}
          />
        </Field>
      )}
      {repeat && (
        <>
          <DateField
            mode="date"
            label={t('calendar.form.until')}
            placeholder={t('calendar.form.noEnd')}
            suggestion={addMonths(event.date, TERM_MONTHS)}
            value={repeat.until}
            onChange={(until) => setRepeat({ ...repeat, until })}
            onClear={() => setRepeat({ ...repeat, until: null })}
          />
          <SeriesPreview event={event} />
        </>
      )}
    </>
  );
}
