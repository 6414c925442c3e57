import type { ContactFields } from '@pencilled/core/contacts';
import type { EventFields } from '@pencilled/core/events';
import type { ReminderContent } from '@pencilled/core/reminders';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ChangeSummary } from '@/components/cards/ChangeSummary';
import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly record: EventFields | ReminderContent | ContactFields;
}

/** Every field of a record, so that two versions of it can be compared. */
export function RecordSummary({ record }: Props): ReactNode {
  const { t } = useTranslation();

  if ('title' in record) return <ChangeSummary change={{ kind: 'addEvent', event: record }} />;
  if ('phone' in record) {
    return (
      <View style={styles.summary}>
        <Text variant="strong">{record.name}</Text>
        <Text>{joinDetails(record.relation, record.phone)}</Text>
      </View>
    );
  }
  return (
    <View style={styles.summary}>
      <ChangeSummary change={{ kind: 'addReminder', reminder: record }} />
      {record.done && (
        <View style={styles.state}>
          <Badge tone="good" label={t('reminders.done')} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ summary: { gap: 4 }, state: { alignSelf: 'flex-start' } });
