import { addDays } from '@pencilled/core/days';
import type { TripFields } from '@pencilled/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { useToday } from '@/hooks/use-days';
import { services } from '@/services/device/services';
import { saveTrip } from '@/services/trips';

import { TripSheet } from './TripSheet';

const USUAL_TRIP_DAYS = 7;

export function AddTrip({ onAdded }: { readonly onAdded: (id: string) => void }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const [newId, setNewId] = useState<string>();
  const blank: TripFields = {
    destination: '',
    startDate: today,
    endDate: addDays(today, USUAL_TRIP_DAYS),
    travellerIds: [],
  };

  return (
    <>
      <AddButton label={t('trips.add')} onPress={() => setNewId(services().phone.randomId())} />
      {newId && (
        <TripSheet
          title={t('trips.newTitle')}
          initial={blank}
          onSave={(fields) => saveTrip(newId, fields).then(() => onAdded(newId))}
          onClose={() => setNewId(undefined)}
        />
      )}
    </>
  );
}
