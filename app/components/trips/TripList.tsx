import type { TripSummary } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from '@/components/ui/Notice';
import { RuledList } from '@/components/ui/RuledList';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useToday } from '@/hooks/use-days';

import { TripRow } from './TripRow';

interface Props {
  /** The earliest comes first. */
  readonly trips: readonly TripSummary[];
  readonly selectedId?: string;
  readonly onSelect: (id: string) => void;
}

export function TripList({ trips, selectedId, onSelect }: Props): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const coming = trips.filter(({ endDate }) => endDate >= today);
  const past = trips.filter(({ endDate }) => endDate < today).reverse();

  return (
    <RuledList
      data={[...coming, ...past]}
      extraData={selectedId}
      ListEmptyComponent={
        <Notice
          icon="bag-suitcase-outline"
          title={t('trips.empty.title')}
          text={t('trips.empty.text')}
        />
      }
      renderItem={({ item }) => (
        <>
          {item === coming[0] && <SectionLabel label={t('trips.coming')} />}
          {item === past[0] && <SectionLabel label={t('trips.past')} />}
          <TripRow
            trip={item}
            isSelected={item.id === selectedId}
            onPress={() => onSelect(item.id)}
          />
        </>
      )}
    />
  );
}
