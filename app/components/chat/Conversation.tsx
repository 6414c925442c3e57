import { type Day, wallClockAt } from '@pencilled/core/days';
import { type PropsWithChildren, type ReactNode, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet } from 'react-native';

import { Button } from '@/components/ui/Button';
import { LoadFailedBanner } from '@/components/ui/LoadFailedBanner';
import { Pending } from '@/components/ui/Pending';
import { useMessages } from '@/hooks/use-messages';
import { useSnapshot } from '@/hooks/use-snapshot';
import type { ShownMessage, Writing } from '@/hooks/use-writing';

import type { PlaceOf } from './Citations';
import { Exchange } from './Exchange';

interface Props extends PropsWithChildren {
  readonly writing: Writing;
  readonly placeOf: PlaceOf;
}

/** A new message moves the list only for someone who is already at its foot. */
const KEEP_PLACE = { minIndexForVisible: 0, autoscrollToTopThreshold: 120 };

/** A chat's messages, drawn upwards from the newest. Its children fill an empty chat. */
export function Conversation({ writing, placeOf, children }: Props): ReactNode {
  const { t } = useTranslation();
  const { chat, unsent, forget, retry } = writing;
  const { query, messages } = useMessages({ chat, unsent, forget });
  const timeZone = useSnapshot(({ household }) => household.timeZone);
  const list = useRef<FlatList<ShownMessage>>(null);
  const justSentId = unsent[0]?.id;

  useEffect(() => {
    if (justSentId) list.current?.scrollToOffset({ offset: 0 });
  }, [justSentId]);

  function dayOf(message: ShownMessage | undefined): Day | undefined {
    return message && wallClockAt(new Date(message.createdAt), timeZone).day;
  }

  function loadEarlier(): void {
    if (query.hasNextPage) void query.fetchNextPage({ cancelRefetch: false });
  }

  if (messages.length === 0) return query.data ? children : <Pending query={query} />;
  return (
    <FlatList
      ref={list}
      inverted
      data={messages}
      renderItem={({ item, index }) => (
        <Exchange
          message={item}
          opensDay={dayOf(item) === dayOf(messages[index + 1]) ? undefined : dayOf(item)}
          placeOf={placeOf}
          onRetry={retry}
        />
      )}
      ListHeaderComponent={<LoadFailedBanner query={query} text={t('chat.loadFailed')} />}
      ListFooterComponent={
        query.hasNextPage ? (
          <Button
            kind="link"
            label={t('chat.earlier')}
            isBusy={query.isFetchingNextPage}
            onPress={loadEarlier}
          />
        ) : null
      }
      onEndReached={loadEarlier}
      maintainVisibleContentPosition={KEEP_PLACE}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'flex-end', paddingVertical: 6 },
});
