import type { ReactNode } from 'react';

import { ChangeSummary } from '@/components/cards/ChangeSummary';
import { Text } from '@/components/ui/Text';
import { useFormatDay } from '@/hooks/use-days';
import type { Write } from '@/services/writes';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly write: Write;
  /** Stands in for a write that holds no words, such as a deletion. */
  readonly title: string;
}

/** All that the person entered for a write. */
export function WriteSummary({ write, title }: Props): ReactNode {
  const formatDay = useFormatDay();
  switch (write.kind) {
    case 'addEvent':
      return <ChangeSummary change={{ kind: 'addEvent', event: write.body }} />;
    case 'editEvent':
      return <ChangeSummary change={{ kind: 'addEvent', event: write.body.fields }} />;
    case 'restoreDate':
      return (
        <Text variant="strong">
          {joinDetails(title, formatDay(write.body.occurrenceDate, 'full'))}
        </Text>
      );
    case 'saveReminder':
      return <ChangeSummary change={{ kind: 'addReminder', reminder: write.body }} />;
    case 'propose':
    case 'approve':
      return <ChangeSummary change={write.body} />;
    case 'saveContact':
      return (
        <Text variant="strong">{joinDetails(title, write.body.relation, write.body.phone)}</Text>
      );
    default:
      return <Text variant="strong">{title}</Text>;
  }
}
