import { proposalSchema } from '@pencilled/core/proposals';
import { useQuery } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Icon } from '@/components/ui/Icon';
import { Pending } from '@/components/ui/Pending';
import { Row } from '@/components/ui/Row';
import { RuledScroll } from '@/components/ui/RuledScroll';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { useCardWords } from '@/hooks/use-card-words';
import { api } from '@/services/api';
import { useHousehold } from '@/stores/household-store';
import { goTo } from '@/stores/navigation-store';
import { toFailure } from '@/utils/failure';

import { ProposalCard } from './ProposalCard';

/** One of the family's cards as a page. One that is waiting needs no connection. */
export function CardDetail({ id }: { readonly id: string }): ReactNode {
  const { t } = useTranslation();
  const words = useCardWords();
  const cached = useHousehold(({ served }) => served?.proposals.find((card) => card.id === id));
  const query = useQuery({
    queryKey: ['cards', id],
    queryFn: () => api.get(`/proposals/${id}`, proposalSchema),
  });

  const proposal = query.data ?? cached;
  const isGone = toFailure(query.error).code === 'notFound';
  if (!proposal || isGone) return <Pending query={query} />;

  const { sourceItemId } = proposal;
  return (
    <RuledScroll>
      <SectionLabel label={words.source(proposal)} />
      <ProposalCard key={id} proposal={proposal} />
      {sourceItemId && (
        <Row
          icon="email-open-outline"
          title={t('cards.openLetter')}
          trailing={<Icon name="chevron-right" />}
          onPress={() => goTo('inbox', sourceItemId)}
        />
      )}
    </RuledScroll>
  );
}
