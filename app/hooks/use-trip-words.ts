import type { LockedDocument } from '@pencilled/core/documents';
import type { ChecklistWarning, TripFields } from '@pencilled/core/trips';
import { useTranslation } from 'react-i18next';

import { useFormatDay } from './use-days';

interface TripWords {
  /** "24 Jul – 7 Aug 2027". */
  dates(trip: Pick<TripFields, 'startDate' | 'endDate'>): string;
  /** What the vault has to say of a checklist item, if anything. */
  vaultState(document: LockedDocument | null, warning: ChecklistWarning | null): string;
}

export function useTripWords(): TripWords {
  const { t } = useTranslation();
  const formatDay = useFormatDay();

  return {
    dates({ startDate, endDate }) {
      const end = formatDay(endDate, 'date');
      if (startDate === endDate) return end;
      const isInOneYear = startDate.slice(0, 4) === endDate.slice(0, 4);
      return `${formatDay(startDate, isInOneYear ? 'dayAndShortMonth' : 'date')} – ${end}`;
    },
    vaultState(document, warning) {
      const date = document?.expiresOn ? formatDay(document.expiresOn, 'date') : '';
      if (warning) return t(`trips.item.warnings.${warning}`, { date });
      if (!document) return '';
      return date ? t('trips.item.inVaultUntil', { date }) : t('trips.item.inVault');
    },
  };
}
