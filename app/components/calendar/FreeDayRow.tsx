import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Row } from '@/components/ui/Row';
import { useCan } from '@/hooks/use-snapshot';

/** Stands in for the rows of a day that has none, and says what this member can do about it. */
export function FreeDayRow(): ReactNode {
  const { t } = useTranslation();
  const mayAdd = useCan('editSchedule');
  const otherAdvice = useCan('proposeEvents') ? 'propose' : 'read';
  return (
    <Row
      icon="white-balance-sunny"
      title={t('calendar.free.title')}
      subtitle={t(`calendar.free.${mayAdd ? 'add' : otherAdvice}`)}
    />
  );
}
