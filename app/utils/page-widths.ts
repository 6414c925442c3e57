import { PAGE_GAP, PAGE_MARGIN, RAIL_WIDTH, SPLIT_WIDTH } from '@/constants/layout';

export interface PageWidths {
  readonly isSplit: boolean;
  readonly listWidth: number;
  readonly detailWidth: number;
}

export type MainPage = 'list' | 'detail';

const SIDE_PAGE_WIDTH = 360;

/** An open foldable gets equal pages, which puts the rings on its crease. */
export function pageWidths(sectionWidth: number, mainPage: MainPage): PageWidths {
  const onePage = sectionWidth - 2 * PAGE_MARGIN;
  if (sectionWidth < SPLIT_WIDTH)
    return { isSplit: false, listWidth: onePage, detailWidth: onePage };

  const bothPages = onePage - PAGE_GAP;
  const side = sectionWidth < RAIL_WIDTH ? bothPages / 2 : SIDE_PAGE_WIDTH;
  const listWidth = mainPage === 'list' ? bothPages - side : side;
  return { isSplit: true, listWidth, detailWidth: bothPages - listWidth };
}
