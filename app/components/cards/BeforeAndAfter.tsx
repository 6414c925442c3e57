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
      <View style={styles.after}>
        <Icon name="arrow-right" size={16} tone="text" />
        <Text variant="strong" style={styles.words}>
          {after}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 4 },
  before: { textDecorationLine: 'line-through' },
  after: { maxWidth: '100%', flexDirection: 'row', alignItems: 'center', gap: 4 },
  words: { flexShrink: 1 },
});
