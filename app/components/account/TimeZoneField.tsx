import { wallClockAt } from '@pencilled/core/days';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { PickedField } from '@/components/form/PickedField';
import { useLanguage } from '@/hooks/use-days';
import { useClock } from '@/stores/clock-store';
import { cityOfZone } from '@/utils/cities';

import { CitySheet } from './CitySheet';

interface Props {
  readonly value: string;
  readonly onChange: (timeZone: string) => void;
}

export function TimeZoneField({ value, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const city = cityOfZone(value, useLanguage());
  const now = useClock((clock) => clock.now);
  const [isOpen, setIsOpen] = useState(false);

  function choose(timeZone: string): void {
    setIsOpen(false);
    onChange(timeZone);
  }

  return (
    <PickedField
      icon="earth"
      label={t('account.timeZone.label')}
      hint={t('account.timeZone.hint')}
      text={t('account.timeZone.timeIn', { place: city, time: wallClockAt(now, value).time })}
      isOpen={isOpen}
      onPress={() => setIsOpen(true)}
    >
      {isOpen && <CitySheet onChoose={choose} onClose={() => setIsOpen(false)} />}
    </PickedField>
  );
}
