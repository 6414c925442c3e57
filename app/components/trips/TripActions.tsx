import { type Trip, tripFieldsSchema } from '@pencilled/core/trips';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ConfirmWorkSheet } from '@/components/ui/ConfirmWorkSheet';
import { IconButton } from '@/components/ui/IconButton';
import { deleteTrip, saveTrip } from '@/services/trips';

import { TripSheet } from './TripSheet';

interface Props {
  readonly trip: Trip;
  readonly onDeleted: () => void;
}

/** The header's buttons for an open trip. */
export function TripActions({ trip, onDeleted }: Props): ReactNode {
  const { t } = useTranslation();
  const [sheet, setSheet] = useState<'editor' | 'deletion'>();
  const closeSheet = (): void => setSheet(undefined);

  return (
    <>
      <IconButton
        icon="pencil-outline"
        label={t('trips.editTitle')}
        onPress={() => setSheet('editor')}
      />
      <IconButton
        icon="delete-outline"
        label={t('trips.delete')}
        onPress={() => setSheet('deletion')}
      />
      {sheet === 'editor' && (
        <TripSheet
          title={t('trips.editTitle')}
          initial={tripFieldsSchema.parse(trip)}
          onSave={(fields) => saveTrip(trip.id, fields)}
          onClose={closeSheet}
        />
      )}
      {sheet === 'deletion' && (
        <ConfirmWorkSheet
          title={t('trips.deleteTitle')}
          text={t('trips.deleteText')}
          confirm={{ label: t('common.delete') }}
          work={() => deleteTrip(trip.id).then(onDeleted)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
