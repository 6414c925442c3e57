import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { Touchable } from '@/components/ui/Touchable';
import { TOUCH_TARGET } from '@/constants/theme';
import { useInboxItem } from '@/hooks/use-inbox-item';
import { useItemWords } from '@/hooks/use-item-words';
import { goTo } from '@/stores/navigation-store';

import { ItemBadge } from './ItemBadge';

/** A letter in a chat bubble. Those who may not see its item learn only that one was sent. */
export function LetterStatus({ itemId }: { readonly itemId: string }): ReactNode {
  const { t } = useTranslation();
  const { item } = useInboxItem(itemId);
  const words = useItemWords();
  if (!item) return <Text tone="muted">{t('inbox.sentToInbox')}</Text>;

  return (
    <Touchable onPress={() => goTo('inbox', itemId)} style={styles.letter}>
      <Icon name="email-outline" tone="text" />
      <Text variant="strong" style={styles.title}>
        {words.title(item)}
      </Text>
      <ItemBadge item={item} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  letter: { minHeight: TOUCH_TARGET, flexDirection: 'row', alignItems: 'center', gap: 8 },
  title: { flexShrink: 1 },
});
