import { MEMBER_COLOURS } from '@pencilled/core/members';

import { COLOURS } from '@/constants/theme';

/** Relative luminance, as WCAG defines it. */
function luminance(colour) {
  const [red, green, blue] = colour.match(/\w\w/g).map((hex) => {
    const share = parseInt(hex, 16) / 255;
    return share <= 0.04045 ? share / 12.92 : ((share + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...colours) {
  const levels = colours.map((colour) => luminance(colour) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

describe.each(['light', 'dark'])('in the %s theme', (scheme) => {
  test.each([
    ['muted', 'desk'],
    ['muted', 'page'],
    ['muted', 'note'],
    ['muted', 'accentWash'],
    ['text', 'highlighter'],
    ['accent', 'page'],
    ['onAccent', 'accent'],
    ['good', 'goodWash'],
    ['warning', 'warningWash'],
    ['warning', 'note'],
    ['danger', 'dangerWash'],
    ['onCount', 'count'],
  ])('%s text is readable on %s', (text, ground) => {
    expect(contrast(COLOURS[scheme][text], COLOURS[scheme][ground])).toBeGreaterThanOrEqual(4.5);
  });
});

test.each(MEMBER_COLOURS)('an initial is readable on %s', (colour) => {
  expect(contrast(COLOURS.light.onMember, colour)).toBeGreaterThanOrEqual(4.5);
});
