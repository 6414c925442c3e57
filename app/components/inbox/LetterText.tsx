import type { ItemKind } from '@pencilled/core/inbox';
import { type ReactNode, useRef } from 'react';
import { type LayoutRectangle, ScrollView, Text as NativeText } from 'react-native';

import { Text } from '@/components/ui/Text';
import type { ItemView } from '@/hooks/use-item-view';
import { themedStyles } from '@/hooks/use-theme';
import {
  holds,
  type Passage,
  passagesOf,
  type Quoted,
  type Run,
  stretchesOf,
} from '@/utils/letter-passages';
import { reflow } from '@/utils/reflow';

interface Props extends Pick<ItemView, 'sought' | 'searches'> {
  readonly kind: ItemKind;
  readonly text: string;
  readonly quotes: readonly Quoted[];
}

/** How much of what comes before a found quote stays in view. */
const LEAD_IN = 120;
const LINE_HEIGHT = 24;

export function LetterText({ kind, text, quotes, sought, searches }: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [target] = stretchesOf(sought ? [sought] : []);
  const flowing = kind === 'pdf' || kind === 'photo' ? reflow(text) : text;
  const passages = passagesOf(flowing, stretchesOf(sought ? [...quotes, sought] : quotes));

  function drawRun(run: Run): ReactNode {
    // A PDF's text has no empty lines between its paragraphs.
    const words = kind === 'pdf' ? run.text.replace(/\n+/g, '\n\n') : run.text;
    if (!run.isQuoted) return words;
    const isSought = target && holds(target, run.start);
    return (
      <NativeText key={run.start} style={[styles.quote, isSought && styles.sought]}>
        {words}
      </NativeText>
    );
  }

  /** A quote has no layout of its own, so its place is judged by how far into its passage it is. */
  function scrollTo(position: number, passage: Passage, { y, height }: LayoutRectangle): void {
    const share = (position - passage.start) / (passage.end - passage.start);
    scroller.current?.scrollTo({ y: Math.max(0, y + share * height - LEAD_IN) });
  }

  function drawPassage(passage: Passage): ReactNode {
    const hasTarget = target !== undefined && holds(passage, target.start);
    return (
      <Text
        selectable
        // A new key lays the passage out afresh, which is when it scrolls into view.
        key={hasTarget ? `search ${searches}` : passage.start}
        onLayout={
          hasTarget
            ? (event) => scrollTo(target.start, passage, event.nativeEvent.layout)
            : undefined
        }
        style={[styles.passage, kind === 'pdf' && styles.spaced]}
      >
        {passage.runs.map(drawRun)}
      </Text>
    );
  }

  return (
    <ScrollView ref={scroller} contentContainerStyle={styles.letter}>
      {passages.map(drawPassage)}
    </ScrollView>
  );
}

const useStyles = themedStyles((colours) => ({
  letter: { padding: 16, paddingTop: 12 },
  passage: { lineHeight: LINE_HEIGHT },
  spaced: { marginBottom: LINE_HEIGHT },
  quote: { backgroundColor: colours.highlighter },
  sought: { textDecorationLine: 'underline' },
}));
