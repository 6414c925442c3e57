import { daysBetween } from '@pencilled/core/days';
import type { Trip } from '@pencilled/core/trips';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Badge } from '@/components/ui/Badge';
import { Text } from '@/components/ui/Text';
import { useToday } from '@/hooks/use-days';

export function Countdown({ trip }: { readonly trip: Trip }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const count = daysBetween(today, trip.startDate);
  if (trip.endDate < today) return null;
  if (count <= 0) return <Badge tone="accent" label={t('trips.underWay')} />;

  return (
    <View accessible style={styles.countdown}>
      <Text variant="display" tone="accent">
        {count}
      </Text>
      <Text variant="capitals" tone="muted">
        {t('trips.daysToGo', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ countdown: { alignItems: 'flex-end', marginLeft: 'auto' } });
