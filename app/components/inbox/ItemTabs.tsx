import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { BinderTabs } from '@/components/ui/BinderTabs';
import { TOUCH_TARGET } from '@/constants/theme';
import type { ItemView } from '@/hooks/use-item-view';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly view: ItemView;
  readonly cardsLeft: number;
  /** Keeps the tabs' room while there is nothing for them to show. */
  readonly isBlank: boolean;
}

export function ItemTabs({ view, cardsLeft, isBlank }: Props): ReactNode {
  const { t } = useTranslation();
  if (isBlank) return <View style={styles.blank} />;

  const tabs = [
    { value: 'cards', label: joinDetails(t('inbox.tabs.cards'), cardsLeft > 0 && `${cardsLeft}`) },
    { value: 'letter', label: t('inbox.tabs.letter') },
  ] as const;
  return <BinderTabs tabs={tabs} value={view.tab} onChange={view.showTab} />;
}

const styles = StyleSheet.create({ blank: { height: TOUCH_TARGET } });
