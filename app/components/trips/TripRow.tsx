import type { TripSummary } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Badge } from '@/components/ui/Badge';
import { Row } from '@/components/ui/Row';
import { useMembers } from '@/hooks/use-snapshot';
import { useTripWords } from '@/hooks/use-trip-words';

interface Props {
  readonly trip: TripSummary;
  readonly isSelected: boolean;
  readonly onPress: () => void;
}

export function TripRow({ trip, ...row }: Props): ReactNode {
  const { t } = useTranslation();
  const words = useTripWords();
  const travellers = useMembers().filter(({ id }) => trip.travellerIds.includes(id));
  const names = travellers.map(({ displayName }) => displayName).join(', ');
  const { warningCount } = trip;

  return (
    <Row
      {...row}
      icon="bag-suitcase"
      title={trip.destination}
      subtitle={`${words.dates(trip)}\n${names}`.trim()}
      trailing={
        warningCount > 0 && <Badge tone="warning" label={t('trips.toCheck', { warningCount })} />
      }
    />
  );
}
