import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';

interface Props {
  readonly before: string;
  readonly after: string;
}

/** A screen reader does not say that text is struck out, so the line has a label of its own. */
export function BeforeAndAfter({ before, after }: Props): ReactNode {
  const { t } = useTranslation();
  return (
    <View accessible aria-label={t('cards.beforeAndAfter', { before, after })} style={styles.line}>
      <Text tone="muted" style={styles.before}>
        {before}
      </Text>
      <Icon name="arrow-right" size={16} tone="text" />
      <Text variant="strong">{after}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  before: { textDecorationLine: 'line-through' },
});
