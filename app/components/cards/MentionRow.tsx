import { capitalise } from '@pencilled/core/day-words';
import { proposalSchema } from '@pencilled/core/proposals';
import type { Mention } from '@pencilled/core/remarks';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { IconButton } from '@/components/ui/IconButton';
import { Row } from '@/components/ui/Row';
import { useFormatDay } from '@/hooks/use-days';
import { useCan } from '@/hooks/use-snapshot';
import { api } from '@/services/api';
import { refetchTopic } from '@/services/queries';
import { showFailure } from '@/stores/toast-store';
import { joinDetails } from '@/utils/names';

interface Props {
  readonly itemId: string;
  readonly mention: Mention;
}

/** A date that got no card, one tap from having one. */
export function MentionRow({ itemId, mention }: Props): ReactNode {
  const { date, time, sourcePhrase, phraseStart } = mention;
  const { t } = useTranslation();
  const formatDay = useFormatDay();
  const mayDecide = useCan('decideProposals');
  const making = useMutation({
    mutationFn: () =>
      api.post('/proposals/from-mention', proposalSchema, { itemId, date, phraseStart }),
    onSuccess: () => refetchTopic('inbox'),
    onError: showFailure,
  });
  const when = joinDetails(capitalise(formatDay(date, 'full')), time);

  return (
    <Row
      title={when}
      subtitle={
        t('common.quote.open') + sourcePhrase.replace(/\s+/g, ' ') + t('common.quote.close')
      }
      trailing={
        mayDecide && (
          <IconButton
            icon="note-plus-outline"
            tone="accent"
            label={t('cards.makeCard', { when })}
            disabled={making.isPending}
            onPress={making.mutate}
          />
        )
      }
    />
  );
}
