import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Page } from '@/components/ui/Page';
import { PAGE_GAP, PAGE_MARGIN } from '@/constants/layout';
import { useBackButton } from '@/hooks/use-back-button';
import type { Pages } from '@/hooks/use-two-pages';

import { DetailPage } from './DetailPage';
import { Rings } from './Rings';
import { SectionHeader } from './SectionHeader';

interface Props {
  readonly pages: Pages;
  readonly title: string;
  readonly actions?: ReactNode;
  readonly tabs?: ReactNode;
  readonly list: ReactNode;
  /** The header while the detail covers the list. */
  readonly detailTitle: string;
  readonly detailActions?: ReactNode;
  readonly detailTabs?: ReactNode;
  /** The selected record, or what is useful with none. Given nothing, the list takes both pages. */
  readonly detail: ReactNode;
}

/**
 * A section's list and its detail: side by side when there is room, else one over the other.
 * Both keep their place in the tree at every width, so a fold loses nothing.
 */
export function TwoPages(props: Props): ReactNode {
  const { pages, title, actions, tabs, list, detailTitle, detailActions, detailTabs, detail } =
    props;
  const hasSelection = pages.selectedId !== null;
  const isBeside = pages.isSplit && Boolean(detail);
  const isOver = !pages.isSplit && hasSelection;
  const narrowPlace = isOver ? 'over' : 'away';
  const listSize = isBeside ? { width: pages.listWidth } : styles.fill;
  useBackButton(hasSelection ? pages.close : undefined);

  return (
    <View style={styles.section} onLayout={pages.measure}>
      <SectionHeader
        title={isOver ? detailTitle : title}
        onCloseDetail={isOver ? pages.close : undefined}
      >
        {hasSelection && detailActions}
        {!isOver && actions}
      </SectionHeader>
      <View style={styles.tabs}>
        {!isOver && <View style={listSize}>{tabs}</View>}
        {(isOver || isBeside) && <View style={styles.fill}>{detailTabs}</View>}
      </View>
      <View style={styles.spread}>
        <Page aria-hidden={isOver} style={[listSize, isBeside && styles.bound]}>
          {list}
        </Page>
        <DetailPage
          width={pages.detailWidth}
          place={isBeside ? 'beside' : narrowPlace}
          onClose={pages.close}
        >
          {detail}
        </DetailPage>
        {isBeside && <Rings after={PAGE_MARGIN + pages.listWidth} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { flex: 1, overflow: 'hidden' },
  fill: { flex: 1 },
  tabs: { flexDirection: 'row', gap: PAGE_GAP, marginHorizontal: PAGE_MARGIN },
  spread: {
    flex: 1,
    flexDirection: 'row',
    marginBottom: PAGE_MARGIN,
    paddingHorizontal: PAGE_MARGIN,
  },
  bound: { paddingRight: 4 },
});
