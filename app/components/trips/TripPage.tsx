import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { PageHeading } from '@/components/ui/PageHeading';
import { Pending } from '@/components/ui/Pending';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { useMembers } from '@/hooks/use-snapshot';
import { useTripWords } from '@/hooks/use-trip-words';
import { tripQuery } from '@/services/trips';

import { Checklist } from './Checklist';
import { Countdown } from './Countdown';

export function TripPage({ id }: { readonly id: string }): ReactNode {
  const { t } = useTranslation();
  const words = useTripWords();
  const members = useMembers();
  const query = useQuery(tripQuery(id));
  const trip = query.data;
  if (!trip) return <Pending query={query} />;

  const travellers = members.filter((member) => trip.travellerIds.includes(member.id));
  return (
    <RuledScroll>
      <PageHeading title={trip.destination} subtitle={words.dates(trip)}>
        <Countdown trip={trip} />
      </PageHeading>
      <Block>
        <Banner icon="information-outline" text={t('trips.consulate')} />
        {travellers.length === 0 && (
          <Banner tone="warning" icon="account-question-outline" text={t('trips.noTravellers')} />
        )}
      </Block>
      {travellers.map((traveller) => (
        <Checklist key={traveller.id} trip={trip} traveller={traveller} />
      ))}
    </RuledScroll>
  );
}
