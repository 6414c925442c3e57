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

/** It keeps the trip as it was when the sheet opened, whatever a sync brings meanwhile. */
function TripEditor(props: { readonly trip: Trip; readonly onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const [trip] = useState(props.trip);
  return (
    <TripSheet
      title={t('trips.editTitle')}
      initial={tripFieldsSchema.parse(trip)}
      onSave={(fields) => saveTrip(trip.id, { ...fields, version: trip.version })}
      onClose={props.onClose}
    />
  );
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
      {sheet === 'editor' && <TripEditor trip={trip} onClose={closeSheet} />}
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
