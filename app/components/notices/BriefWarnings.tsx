import type { ClashingPair } from '@pencilled/core/week-clashes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { useFormatDay } from '@/hooks/use-days';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';

/** What a brief asks someone to act on: clashes and, for a parent, waiting cards. */
export function BriefWarnings({
  clashes,
}: {
  readonly clashes: readonly ClashingPair[];
}): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const count = useSnapshot(
    ({ proposals }) => proposals.filter(({ status }) => status === 'pending').length,
  );
  const hasCards = useCan('decideProposals') && count > 0;
  if (clashes.length === 0 && !hasCards) return null;

  const clashLines = clashes.map(({ first, other }) =>
    t('settings.briefs.clash', {
      day: formatDay(other.date, 'weekday'),
      first: first.title,
      second: other.event.title,
    }),
  );
  const review = { label: t('settings.briefs.review'), onPress: () => goTo('today', 'cards') };

  return (
    <Block>
      {clashes.length > 0 && <Banner tone="warning" icon="alert" text={clashLines.join('\n')} />}
      {hasCards && (
        <Banner icon="pencil" text={t('common.cardsWaiting', { count })} actions={[review]} />
      )}
    </Block>
  );
}
