import type { Change } from '@pencilled/core/proposals';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { AudienceChips } from '@/components/calendar/AudienceChips';
import { Text } from '@/components/ui/Text';
import { useCardWords } from '@/hooks/use-card-words';
import { peopleOf } from '@/utils/cards';

import { AlterationLines } from './AlterationLines';
import { EventLines } from './EventLines';
import { RecordLines } from './RecordLines';

/** A change's title, whom it is for, and each of its fields. */
export function ChangeSummary({ change }: { readonly change: Change }): ReactNode {
  const words = useCardWords();
  return (
    <View style={styles.summary}>
      <View style={styles.top}>
        <Text style={styles.title}>{words.title(change)}</Text>
        <AudienceChips event={peopleOf(change)} />
      </View>
      <View>
        {change.kind === 'addEvent' && <EventLines event={change.event} />}
        {'eventId' in change && <AlterationLines change={change} />}
        {change.kind !== 'addEvent' && !('eventId' in change) && <RecordLines change={change} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  summary: { gap: 4 },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 4 },
  title: { flexGrow: 1, flexBasis: 150, fontSize: 17, fontWeight: '700' },
});
