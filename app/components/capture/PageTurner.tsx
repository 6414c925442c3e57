import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import { Text } from '@/components/ui/Text';

interface Props {
  readonly index: number;
  readonly count: number;
  readonly onTurn: (index: number) => void;
}

export function PageTurner({ index, count, onTurn }: Props): ReactNode {
  const { t } = useTranslation();
  if (count < 2) return null;

  return (
    <View style={styles.turner}>
      <IconButton
        icon="chevron-left"
        label={t('capture.pages.previous')}
        disabled={index === 0}
        onPress={() => onTurn(index - 1)}
      />
      <Text variant="secondary" tone="muted" aria-live="polite" style={styles.position}>
        {t('capture.pages.position', { number: index + 1, total: count })}
      </Text>
      <IconButton
        icon="chevron-right"
        label={t('capture.pages.next')}
        disabled={index === count - 1}
        onPress={() => onTurn(index + 1)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  turner: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  position: { flexShrink: 1, textAlign: 'center' },
});
