import { passagesOf } from '@/utils/letter-passages';
import { reflow } from '@/utils/reflow';

function quotedIn(text, quotes) {
  const runs = passagesOf(text, quotes).flatMap((passage) => passage.runs);
  return runs.filter((run) => run.isQuoted).map((run) => run.text);
}

function textsOf(text) {
  return passagesOf(text, []).map(({ runs }) => runs.map((run) => run.text).join(''));
}

test('a quote is marked by its position, not by its words', () => {
  const [passage] = passagesOf('on 14 May or 14 May', [{ start: 13, end: 19 }]);

  expect(passage.runs).toMatchObject([
    { text: 'on 14 May or ', isQuoted: false },
    { text: '14 May', isQuoted: true },
  ]);
});

test('quotes that overlap mark each word once', () => {
  const quotes = [
    { start: 0, end: 7 },
    { start: 4, end: 13 },
  ];

  expect(quotedIn('one two three four', quotes).join('')).toBe('one two three');
});

test('a quote that runs over the end of a passage is marked in both', () => {
  const text = `${'a'.repeat(295)} Trip\non 14 May`;

  expect(quotedIn(text, [{ start: 296, end: 310 }])).toEqual(['Trip', 'on 14 May']);
});

test('passages break only where the letter does', () => {
  const text = 'A line of the letter.\n\n'.repeat(200).trim();

  expect(textsOf(text).join('\n')).toBe(text);
});

test('an empty line opens a passage, since one that closed it would not be drawn', () => {
  expect(textsOf(`${'a'.repeat(295)}\n\nSecond paragraph`)[1]).toBe('\nSecond paragraph');
});

test('a letter with no line break loses no word', () => {
  const text = 'word '.repeat(20_000).trim();

  expect(textsOf(text).join('')).toBe(text);
});

test.each([
  ['a sentence broken by the margin', 'We are going on\na trip.', 'We are going on a trip.'],
  ['a list', 'Monday: choir\nTuesday: swimming', 'Monday: choir\nTuesday: swimming'],
  ['a new paragraph', 'Dear parents\n\nwe are going', 'Dear parents\n\nwe are going'],
])("a page's text is reflowed with care for %s", (_name, text, reflowed) => {
  expect(reflow(text)).toBe(reflowed);
});
