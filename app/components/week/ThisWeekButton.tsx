import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '@/components/ui/Button';
import { themedStyles } from '@/hooks/use-theme';

/** Floats opposite the add button while another week is open. */
export function ThisWeekButton({ onPress }: { readonly onPress: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <Button
      kind="outline"
      icon="calendar-today"
      label={t('calendar.week.thisWeek')}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const useStyles = themedStyles((colours) => ({
  button: {
    position: 'absolute',
    left: 12,
    bottom: 20,
    maxWidth: '68%',
    boxShadow: `0 2px 6px ${colours.shadow}`,
  },
}));
