import { capitalise } from '@pencilled/core/day-words';
import type { Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { PageHeading } from '@/components/ui/PageHeading';
import { Text } from '@/components/ui/Text';
import { useFormatDay } from '@/hooks/use-days';

interface Props {
  readonly day: Day;
  /** The weekday, unless given. */
  readonly title?: string;
}

/** The top of a diary's page. */
export function DayHeading({ day, title }: Props): ReactNode {
  const formatDay = useFormatDay();
  return (
    <PageHeading title={title ?? capitalise(formatDay(day, 'weekday'))}>
      <View accessible aria-label={formatDay(day, 'long')} style={styles.date}>
        <Text variant="display" tone="accent">
          {formatDay(day, 'number')}
        </Text>
        <Text variant="capitals" tone="muted">
          {formatDay(day, title ? 'weekday' : 'monthAndYear')}
        </Text>
      </View>
    </PageHeading>
  );
}

const styles = StyleSheet.create({ date: { alignItems: 'flex-end', marginLeft: 'auto' } });
