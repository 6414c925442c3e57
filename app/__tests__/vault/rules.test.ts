import { sendingSize } from '@/utils/photo-size';
import { isExpiringSoon, timeLeft } from '@/utils/time-left';
import { dragged, WHOLE_PAGE, zoomed } from '@/utils/zoom';

const FRAME = { width: 400, height: 800 };

test.each([
  ['2027-01-06', 0, 'expired', 'danger'],
  ['2027-01-07', 0, 'lastDay', 'danger'],
  ['2027-02-06', 30, 'days', 'danger'],
  ['2027-02-07', 31, 'days', 'warning'],
  ['2027-07-06', 180, 'days', 'warning'],
  ['2027-07-07', 6, 'months', 'good'],
  ['2028-01-06', 11, 'months', 'good'],
  ['2030-09-02', 3, 'years', 'good'],
])(
  'on 7 January 2027 the badge for %s is %i %s, in the %s tone',
  (expiresOn, count, unit, tone) => {
    expect(timeLeft(expiresOn, '2027-01-07')).toEqual({ count, unit, tone });
  },
);

test.each([
  ['2026-12-07', false],
  ['2026-12-08', true],
  ['2027-07-06', true],
  ['2027-07-07', false],
])('on 7 January 2027, that Today shows an expiry of %s is %s', (expiresOn, isShown) => {
  expect(isExpiringSoon(expiresOn, '2027-01-07')).toBe(isShown);
});

test.each([
  ['a camera photo shrinks', [4000, 5000], [2000, 2500]],
  ['a small picture is not enlarged', [600, 400], [600, 400]],
  ['a long screenshot keeps its width', [1000, 5000], [1000, 5000]],
])('%s', (_rule, [width, height], sent) => {
  expect(Object.values(sendingSize({ width, height }))).toEqual(sent);
});

test('a pinch at a corner keeps that corner in place', () => {
  expect(zoomed(WHOLE_PAGE, 2, { x: 0, y: 0 }, FRAME)).toEqual({ scale: 2, x: 200, y: 400 });
});

test('a page never shrinks below its frame', () => {
  expect(zoomed(WHOLE_PAGE, 0.5, { x: 0, y: 0 }, FRAME).scale).toBe(1);
});

test("a drag stops at the page's edge", () => {
  const zoom = dragged({ scale: 2, x: 0, y: 0 }, { x: -900, y: 50 }, FRAME);

  expect(zoom).toEqual({ scale: 2, x: -200, y: 50 });
});
