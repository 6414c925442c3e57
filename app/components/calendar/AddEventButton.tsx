import type { EventFields } from '@pencilled/core/events';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AddButton } from '@/components/ui/AddButton';
import { useCan } from '@/hooks/use-snapshot';

import { NewEventSheet } from './NewEventSheet';

/** Someone who may neither add nor propose an event gets no button. */
export function AddEventButton({ initial }: { readonly initial: Partial<EventFields> }): ReactNode {
  const { t } = useTranslation();
  const mayAdd = useCan('editSchedule');
  const mayPropose = useCan('proposeEvents');
  const [isAdding, setIsAdding] = useState(false);
  if (!mayAdd && !mayPropose) return null;

  return (
    <>
      <AddButton
        label={t(mayAdd ? 'calendar.add.button' : 'calendar.propose.title')}
        onPress={() => setIsAdding(true)}
      />
      {isAdding && <NewEventSheet initial={initial} onClose={() => setIsAdding(false)} />}
    </>
  );
}
