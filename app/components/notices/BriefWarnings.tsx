import type { Occurrence } from '@pencilled/core/occurrences';
import { clashesAmong } from '@pencilled/core/week-clashes';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Banner } from '@/components/ui/Banner';
import { Block } from '@/components/ui/Block';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Row';
import { useFormatDay } from '@/hooks/use-days';
import { useCan, useSnapshot } from '@/hooks/use-snapshot';
import { goTo } from '@/stores/navigation-store';

interface Props {
  readonly occurrences: readonly Occurrence[];
}

const CLASHES_NAMED = 5;

/** What a brief asks someone to act on: clashes and, for a parent, waiting cards. */
export function BriefWarnings({ occurrences }: Props): ReactNode {
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const mayDecide = useCan('decideProposals');
  const cards = useSnapshot(({ proposals }) => proposals);

  const clashes = clashesAmong(occurrences);
  const named = clashes.slice(0, CLASHES_NAMED).map(({ first, other }) =>
    t('settings.briefs.clash', {
      day: formatDay(other.date, 'weekday'),
      first: first.title,
      second: other.event.title,
    }),
  );
  const count = clashes.length - named.length;
  const lines = count > 0 ? [...named, t('calendar.clash.more', { count })] : named;

  return (
    <>
      {lines.length > 0 && (
        <Block>
          <Banner tone="warning" icon="alert" text={lines.join('\n')} />
        </Block>
      )}
      {mayDecide && cards.length > 0 && (
        <Row
          icon="pencil"
          tone="accent"
          title={t('common.cardsWaiting', { count: cards.length })}
          trailing={<Icon name="chevron-right" />}
          onPress={() => goTo('today', 'cards')}
        />
      )}
    </>
  );
}
