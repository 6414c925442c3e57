import { placeOfLink } from '@/utils/links';
import { pageWidths } from '@/utils/page-widths';

test.each([
  ['pencilled://inbox/4f1c', { section: 'inbox', selectedId: '4f1c' }],
  [
    'pencilled://week/event:4f1c:2027-05-14',
    { section: 'week', selectedId: 'event:4f1c:2027-05-14' },
  ],
  ['Pencilled:///Today/', { section: 'today' }],
  ['pencilled://dataUrl=pencilledShareKey#text', undefined],
  ['pencilled://nowhere', undefined],
  ['https://school.example/inbox', undefined],
])('%s leads to %o', (url, place) => {
  expect(placeOfLink(url)).toEqual(place);
});

test.each([
  [599, false],
  [600, true],
])('a section %i wide is split: %s', (width, isSplit) => {
  expect(pageWidths(width, 'detail').isSplit).toBe(isSplit);
});

test.each([
  [673, 322.5],
  [884, 428],
])('an open foldable %i wide has two pages of %d', (width, each) => {
  expect(pageWidths(width, 'detail')).toMatchObject({ listWidth: each, detailWidth: each });
});
