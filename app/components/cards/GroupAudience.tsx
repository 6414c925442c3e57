import type { EventAudience } from '@pencilled/core/events';
import type { Proposal } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AudienceChoices } from '@/components/calendar/AudienceChoices';
import { Text } from '@/components/ui/Text';
import { useUndecided } from '@/hooks/use-cards';
import { useCan } from '@/hooks/use-snapshot';
import { chooseAudience, useChosenAudiences } from '@/stores/cards-store';
import { lacksAudience } from '@/utils/card-review';

const NOBODY: EventAudience = { childIds: [], wholeFamily: false };

/** Answers "Who is this for?" on all of these cards at once. Each can still be given its own. */
export function GroupAudience(props: { readonly proposals: readonly Proposal[] }): ReactNode {
  const { t } = useTranslation();
  const mayDecide = useCan('decideProposals');
  const audiences = useChosenAudiences();
  const asking = useUndecided(props.proposals).filter(({ change }) => lacksAudience(change));
  if (!mayDecide || asking.length < 2) return null;

  const ids = asking.map(({ id }) => id);
  const [answer = NOBODY, ...otherAnswers] = new Set(ids.map((id) => audiences[id]));
  const question = t('cards.whoForAll', { number: ids.length });
  return (
    <View role="group" aria-label={question} style={styles.question}>
      <Text variant="control">{question}</Text>
      <AudienceChoices
        value={otherAnswers.length === 0 ? answer : NOBODY}
        onChange={(chosen) => chooseAudience(ids, chosen)}
      />
    </View>
  );
}

const styles = StyleSheet.create({ question: { gap: 8, marginHorizontal: 16, marginVertical: 8 } });
