import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { TwoPages } from '@/components/pages/TwoPages';
import { AddTrip } from '@/components/trips/AddTrip';
import { TripActions } from '@/components/trips/TripActions';
import { TripList } from '@/components/trips/TripList';
import { TripPage } from '@/components/trips/TripPage';
import { GoneNotice } from '@/components/ui/GoneNotice';
import { Notice } from '@/components/ui/Notice';
import { Pending } from '@/components/ui/Pending';
import { useToday } from '@/hooks/use-days';
import { useTwoPages } from '@/hooks/use-two-pages';
import { tripsQuery } from '@/services/trips';

export function TripsScreen(): ReactNode {
  const { t } = useTranslation();
  const pages = useTwoPages();
  const today = useToday();
  const query = useQuery(tripsQuery);
  const trips = query.data;

  const selected = trips?.find(({ id }) => id === pages.selectedId);
  const next = pages.isSplit ? trips?.find(({ endDate }) => endDate >= today) : undefined;
  const shown = pages.selectedId ? selected : next;

  const list = trips ? (
    <>
      <TripList trips={trips} selectedId={shown?.id} onSelect={pages.select} />
      <AddTrip onAdded={pages.select} />
    </>
  ) : (
    <Pending query={query} />
  );

  function detail(): ReactNode {
    if (shown) return <TripPage key={shown.id} id={shown.id} />;
    if (pages.selectedId) return trips ? <GoneNotice /> : <Pending query={query} />;
    return (
      <Notice
        icon="format-list-checks"
        title={t('trips.about.title')}
        text={t('trips.about.text')}
      />
    );
  }

  const actions = shown && <TripActions key={shown.id} trip={shown} onDeleted={pages.close} />;
  return (
    <TwoPages
      pages={pages}
      title={t('common.tabs.trips')}
      actions={!pages.selectedId && actions}
      list={list}
      detailTitle={t('trips.detailTitle')}
      detailActions={actions}
      detail={detail()}
    />
  );
}
