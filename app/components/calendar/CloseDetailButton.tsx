import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { IconButton } from '@/components/ui/IconButton';
import type { Pages } from '@/hooks/use-two-pages';

/** Beside its list a detail has no arrow back, so this puts it away. */
export function CloseDetailButton({ pages }: { readonly pages: Pages }): ReactNode {
  const { t } = useTranslation();
  if (!pages.isSplit || pages.selectedId === null) return null;
  return (
    <View style={styles.corner}>
      <IconButton icon="close" label={t('calendar.detail.putAway')} onPress={pages.close} />
    </View>
  );
}

const styles = StyleSheet.create({ corner: { alignItems: 'flex-end' } });
