import type { ChangeOf } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '@/components/ui/Text';
import { useCardWords } from '@/hooks/use-card-words';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly change: ChangeOf<'addReminder' | 'addNote' | 'addDocument' | 'addTrip'>;
}

/** The fields of a card that is not about the calendar. */
export function RecordLines({ change }: Props): ReactNode {
  const { t } = useTranslation();
  const when = useCardWords().when(change);

  switch (change.kind) {
    case 'addReminder':
      return <Text>{joinDetails(t('cards.reminder'), when)}</Text>;
    case 'addNote':
      return <Text>{t(change.note.remembered ? 'cards.rememberedNote' : 'cards.note')}</Text>;
    case 'addTrip':
      return <Text>{when}</Text>;
    case 'addDocument': {
      const details = joinDetails(change.document.country, change.document.number);
      return (
        <>
          <Text>{when || t('cards.noExpiry')}</Text>
          {details !== '' && <Text>{details}</Text>}
        </>
      );
    }
  }
}
