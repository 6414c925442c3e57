import type { InboxItem, ItemContent, ItemDetail } from '@pencilled/core/inbox';
import type { PropsWithChildren, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { LetterCards } from '@/components/cards/LetterCards';
import { Block } from '@/components/ui/Block';
import { Text } from '@/components/ui/Text';
import type { ItemView } from '@/hooks/use-item-view';
import { unlockedHeaders } from '@/services/api';
import { services } from '@/services/device/services';
import type { Sound } from '@/services/device/voice';

import { ItemNotice } from './ItemNotice';
import { LetterPane } from './LetterPane';
import { NextItemBanner } from './NextItemBanner';
import { UnreadPagesBanner } from './UnreadPagesBanner';
import { VoicePlayer } from './VoicePlayer';

interface Props {
  readonly item: ItemDetail;
  readonly content: ItemContent;
  readonly view: ItemView;
  readonly isSideBySide: boolean;
  /** A line over the letter, where the page has no heading to hold it. */
  readonly caption?: string;
  /** Where to go on to, once this item needs nothing more. */
  readonly next?: InboxItem;
}

function Pane({ isShown, children }: PropsWithChildren<{ readonly isShown: boolean }>): ReactNode {
  return (
    <View aria-hidden={!isShown} style={isShown ? styles.pane : styles.hidden}>
      {children}
    </View>
  );
}

/** A letter and its cards. Both stay mounted, so a fold or a tab loses neither's place. */
export function OpenItem({ item, content, view, isSideBySide, caption, next }: Props): ReactNode {
  const shows = (tab: ItemView['tab']): boolean => isSideBySide || view.tab === tab;

  function getSound(): Sound {
    return { uri: `${services().apiUrl}/inbox/${item.id}/original`, headers: unlockedHeaders() };
  }

  return (
    <>
      {item.kind === 'voice' && (
        <Block>
          <VoicePlayer getSound={getSound} />
        </Block>
      )}
      <View style={styles.panes}>
        <Pane isShown={shows('letter')}>
          {caption && (
            <Text variant="secondary" tone="muted" style={styles.caption}>
              {caption}
            </Text>
          )}
          <LetterPane item={item} content={content} view={view} isInView={shows('letter')} />
        </Pane>
        <Pane isShown={shows('cards')}>
          <LetterCards
            itemId={item.id}
            proposals={content.proposals}
            mentions={content.mentions}
            onShowQuote={view.showQuote}
            header={<UnreadPagesBanner pages={content.unreadPages} />}
            empty={<ItemNotice item={item} />}
          />
          {next && <NextItemBanner next={next} />}
        </Pane>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  panes: { flex: 1, flexDirection: 'row' },
  pane: { flex: 1 },
  // With `display: 'none'`, iOS would drop the pane's views and so forget how far it was scrolled.
  hidden: { position: 'absolute', inset: 0, zIndex: -1, opacity: 0, pointerEvents: 'none' },
  caption: { marginHorizontal: 16, marginTop: 12 },
});
