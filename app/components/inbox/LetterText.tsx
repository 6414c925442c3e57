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

interface Props extends Pick<ItemView, 'sought' | 'searches'> {
  readonly text: string;
  readonly quotes: readonly Quoted[];
}

/** How much of what comes before a found quote stays in view. */
const LEAD_IN = 120;

export function LetterText({ text, quotes, sought, searches }: Props): ReactNode {
  const styles = useStyles();
  const scroller = useRef<ScrollView>(null);
  const [target] = stretchesOf(sought ? [sought] : []);
  const passages = passagesOf(text, stretchesOf(sought ? [...quotes, sought] : quotes));

  function drawRun(run: Run): ReactNode {
    if (!run.isQuoted) return run.text;
    const isSought = target && holds(target, run.start);
    return (
      <NativeText key={run.start} style={[styles.quote, isSought && styles.sought]}>
        {run.text}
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
        style={styles.passage}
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
  passage: { lineHeight: 25 },
  quote: { backgroundColor: colours.highlighter },
  sought: { textDecorationLine: 'underline' },
}));
