import { wallClockAt } from '@pencilled/core/days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useFormatDay, useLanguage } from '@/hooks/use-days';
import { useScheme } from '@/hooks/use-theme';
import { services } from '@/services/device/services';

import type { FieldProps } from './Field';
import { PickedField } from './PickedField';

export interface DateFieldProps extends FieldProps {
  readonly mode: 'date' | 'time';
  readonly value: string | null;
  readonly onChange: (value: string) => void;
  /** Given for a field that may be left empty. */
  readonly onClear?: () => void;
  readonly placeholder?: string;
  /** Where the picker starts while the field is empty. */
  readonly suggestion?: string;
}

function presentValue(mode: DateFieldProps['mode']): string {
  const { phone } = services();
  const { day, time } = wallClockAt(phone.now(), phone.timeZone());
  return mode === 'date' ? day : `${time.slice(0, 2)}:00`;
}

/** A day or a time, picked with the system's own picker. */
export function DateField(props: DateFieldProps): ReactNode {
  const { mode, value, onChange, suggestion, ...field } = props;
  const { t } = useTranslation();
  const { DatePicker } = services();
  const formatDay = useFormatDay();
  const language = useLanguage();
  const scheme = useScheme();
  const [isOpen, setIsOpen] = useState(false);

  return (
    <PickedField
      {...field}
      icon={mode === 'date' ? 'calendar-blank-outline' : 'clock-outline'}
      text={value && mode === 'date' ? formatDay(value, 'full') : value}
      isOpen={isOpen}
      onPress={() => setIsOpen(!isOpen)}
    >
      {isOpen && (
        <DatePicker
          mode={mode}
          value={value ?? suggestion ?? presentValue(mode)}
          label={t('common.form.pick', { field: field.label })}
          doneLabel={t('common.done')}
          language={language}
          scheme={scheme}
          onChange={onChange}
          onClose={() => setIsOpen(false)}
        />
      )}
    </PickedField>
  );
}
