import { addDays, type Day } from '@pencilled/core/days';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Avatar } from '@/components/ui/Avatar';
import { Text } from '@/components/ui/Text';
import { useFormatDay, useToday } from '@/hooks/use-days';
import { useMember, useSnapshot } from '@/hooks/use-snapshot';
import type { ShownMessage } from '@/hooks/use-writing';

import { Bubble } from './Bubble';
import type { PlaceOf } from './Citations';
import { Reply } from './Reply';
import { SentLetter } from './SentLetter';

interface Props {
  readonly message: ShownMessage;
  /** Given for the first message of a day. */
  readonly opensDay?: Day;
  readonly placeOf: PlaceOf;
  readonly onRetry: (message: ShownMessage) => void;
}

function DaySeparator({ day }: { readonly day: Day }): ReactNode {
  const { t } = useTranslation();
  const today = useToday();
  const formatDay = useFormatDay();
  const nearDays = { [today]: t('common.today'), [addDays(today, -1)]: t('common.yesterday') };

  return (
    <Text variant="capitals" tone="muted" role="heading" style={styles.day}>
      {nearDays[day] ?? formatDay(day, 'full')}
    </Text>
  );
}

function Author({ id }: { readonly id: string | null }): ReactNode {
  const { t } = useTranslation();
  const member = useMember(id);
  return (
    <View style={styles.author}>
      {member && <Avatar member={member} size={22} />}
      <Text variant="control" tone="muted" style={styles.name}>
        {member?.displayName ?? t('common.formerMember')}
      </Text>
    </View>
  );
}

/** A member's message, and under it the assistant's reply. */
export function Exchange({ message, opensDay, placeOf, onRetry }: Props): ReactNode {
  const isMine = useSnapshot(({ me }) => me.id === message.authorId);

  return (
    <View style={styles.exchange}>
      {opensDay && <DaySeparator day={opensDay} />}
      {!isMine && <Author id={message.authorId} />}
      {message.inboxItemId ? (
        <SentLetter itemId={message.inboxItemId} isMine={isMine} />
      ) : (
        <>
          <Bubble from={isMine ? 'me' : 'member'}>
            <Text selectable>{message.text}</Text>
          </Bubble>
          <Reply
            message={message}
            placeOf={placeOf}
            onRetry={isMine ? () => onRetry(message) : undefined}
          />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  exchange: { gap: 8, paddingVertical: 6 },
  day: { textAlign: 'center' },
  author: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    marginHorizontal: 12,
    marginBottom: -4,
  },
  name: { flexShrink: 1 },
});
