import type { ItemDetail } from '@pencilled/core/inbox';
import { type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';

import { NewEventSheet } from '@/components/calendar/NewEventSheet';
import { Button } from '@/components/ui/Button';
import type { IconName } from '@/components/ui/Icon';
import { Notice } from '@/components/ui/Notice';
import { useIsStillReading } from '@/hooks/use-is-still-reading';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { useColours } from '@/hooks/use-theme';
import { goTo } from '@/stores/navigation-store';
import { type CardlessState, cardlessStateOf } from '@/utils/item-states';
import { canRetryHelp } from '@/utils/letter-failures';

import { ItemRow } from './ItemRow';
import { ReadButton } from './ReadButton';

const ICONS: Record<CardlessState, IconName> = {
  unread: 'email-outline',
  alreadySent: 'email-multiple-outline',
  withParents: 'email-check-outline',
  reading: 'text-search',
  failed: 'alert-circle-outline',
  handled: 'calendar-check-outline',
  filed: 'folder-lock-outline',
  link: 'link-variant',
  noDates: 'calendar-blank-outline',
};

const STATES_LEFT_TO_HAND: CardlessState[] = ['unread', 'failed', 'link', 'noDates'];

/** Stands in for an item's cards: says why there are none, and what can be done. */
export function ItemNotice({ item }: { readonly item: ItemDetail }): ReactNode {
  const { t } = useTranslation();
  const { accent } = useColours();
  const [isAdding, setIsAdding] = useState(false);
  const block = useSnapshot(({ me }) => me.assistantBlock);
  const mayDecide = useCan('decideProposals');
  const mayPropose = useCan('proposeEvents');
  const state = cardlessStateOf(item, mayDecide);
  const words = useIsStillReading(item) ? 'stillReading' : state;
  const { earlier, error } = item;
  const mayTurnOnAlone = block === null || block === 'needsConsent';

  return (
    <Notice
      icon={ICONS[state]}
      title={t(`inbox.notice.${words}.title`)}
      text={t(
        words === 'failed' ? `errors.${error ?? 'unexpected'}` : `inbox.notice.${words}.text`,
      )}
    >
      {state === 'reading' && <ActivityIndicator aria-hidden color={accent} />}
      {earlier && <ItemRow item={earlier} onPress={() => goTo('inbox', earlier.id)} />}
      {state === 'alreadySent' && (
        <ReadButton item={item} kind="outline" label={t('inbox.readAnyway')} />
      )}
      {state === 'unread' && <ReadButton followsSending item={item} label={t('inbox.read')} />}
      {state === 'withParents' && item.status === 'new' && item.mayOpen && mayTurnOnAlone && (
        <ReadButton item={item} kind="outline" label={t('inbox.read')} />
      )}
      {error && canRetryHelp(error) && <ReadButton item={item} label={t('common.retry')} />}
      {(mayDecide || mayPropose) && STATES_LEFT_TO_HAND.includes(state) && (
        <Button kind="outline" label={t('inbox.addByHand')} onPress={() => setIsAdding(true)} />
      )}
      {isAdding && <NewEventSheet onClose={() => setIsAdding(false)} />}
    </Notice>
  );
}
