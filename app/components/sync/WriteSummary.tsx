import type { ReactNode } from 'react';

import { ChangeSummary } from '@/components/cards/ChangeSummary';
import { Text } from '@/components/ui/Text';
import { useFormatDay } from '@/hooks/use-days';
import type { Write } from '@/services/writes';
import { joinDetails } from '@/utils/names';

import { RecordSummary } from './RecordSummary';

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
    case 'saveReminder':
    case 'saveContact':
      return <RecordSummary record={write.body} />;
    case 'editEvent':
      return <RecordSummary record={write.body.fields} />;
    case 'restoreDate':
      return (
        <Text variant="strong">
          {joinDetails(title, formatDay(write.body.occurrenceDate, 'full'))}
        </Text>
      );
    case 'propose':
    case 'approve':
      return <ChangeSummary change={write.body} />;
    default:
      return <Text variant="strong">{title}</Text>;
  }
}
