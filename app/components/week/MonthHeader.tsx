import { capitalise } from '@pencilled/core/day-words';
import { addMonths, type Day, mondayOf } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';
import { BAR_TEXT_SCALE } from '@/constants/theme';
import { useFormatDay } from '@/hooks/use-days';
import { daysOfWeek } from '@/utils/weeks';

interface Props {
  /** Its first day. */
  readonly month: Day;
  readonly onChange: (month: Day) => void;
}

export function MonthHeader({ month, onChange }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const monday = mondayOf(month);

  return (
    <View>
      <View style={styles.line}>
        <IconButton
          icon="chevron-left"
          label={t('calendar.month.previous')}
          onPress={() => onChange(addMonths(month, -1))}
        />
        <Text variant="strong" role="heading" aria-live="polite" style={styles.centred}>
          {capitalise(formatDay(month, 'monthAndYear'))}
        </Text>
        <IconButton
          icon="chevron-right"
          label={t('calendar.month.next')}
          onPress={() => onChange(addMonths(month, 1))}
        />
      </View>
      <View aria-hidden style={styles.line}>
        {daysOfWeek(monday).map((day) => (
          <Text
            key={day}
            variant="small"
            tone="muted"
            maxFontSizeMultiplier={BAR_TEXT_SCALE}
            style={styles.centred}
          >
            {capitalise(formatDay(day, 'shortWeekday'))}
          </Text>
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  centred: { flex: 1, textAlign: 'center' },
});
