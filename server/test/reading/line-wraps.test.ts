import { expect, test } from 'vitest';

import { tidy } from '../../src/reading/text/tidy';

const LINK = `https://school.example/${'a'.repeat(100)}`;
const LONG_NOTE = 'Please put this in the calendar. '.repeat(4).trim();

/** In these tables ⏎ is a wrap, and \n is a line break that the writer typed. */
test.each([
  ['a day and its month', 'The spring concert is on Friday 14⏎May'],
  ['a day and its Russian month', 'Плавание по вторникам до 25⏎марта'],
  ['a month and its year', 'Christmas: Monday 20 December⏎2027 to Monday 3 January 2028'],
  ['the narrowest page', 'The trip is on 14 May. Please⏎pay by Friday 7 May.'],
  ['a note with no full stop', 'We fly to Faro 24 July to 7 August, all⏎four of us'],
  ['the second half of a move', 'Swimming moves from 21 January⏎to 22 January'],
  [
    'a chat message',
    '[05/01/2027, 18:09] Kate: Sorry, I meant⏎15 May\n[05/01/2027, 18:10] Raj: OK',
  ],
  ["a chat message's author", '05.01.2027, 18:02 - Ольга Петровна⏎Котова: Викторина завтра'],
  ["a table's row", 'Day | Club | Time | Where\nWednesday | Cricket for beginners⏎| 4pm | Field'],
  ["a row's time", 'Fri 3rd - Friends Christmas fair,⏎3.30-5.30pm, hall\nTue 7th - Nativity'],
  ["a label's days", 'Half term: 14 February\nStaff training days (no pupils):⏎26 November'],
  ['a number that is no bullet', 'Собрание начнётся в 18:30, кабинет⏎14. Просим не опаздывать.'],
  ["a title's last word", 'Oakfield Primary School Summer⏎Fair\nSaturday 26 June\n12-3pm'],
  ['a lone row', 'Year 3\n14 May - trip to the Natural History⏎Museum'],
  [
    "a bullet's name",
    '• Saturday 4th December, 11am-2pm:⏎Winter fair\n• Tuesday 7th December: Quiz',
  ],
  ['a list item', 'Tuesday\n- Year 4 workshop about Vikings⏎(drama studio)'],
  ['a letter with a long link', `The parents' evening will take place⏎next Tuesday.\n\n${LINK}`],
  [
    'a letter under an unwrapped note',
    `${LONG_NOTE}\n\nYear 3 will give their usual spring⏎concert for their families this coming⏎Thursday.`,
  ],
  [
    'a letter that was wrapped twice',
    'We will be staying at the outdoor centre⏎from Wednesday⏎9th to Friday 11th June this year.',
  ],
  ['a range of days', 'Attendance from 3 September 2026⏎to 9 July 2027: 97%'],
  [
    'a quoted name that was wrapped twice',
    'Ученики приглашают родных на праздник «Прощай,⏎первый⏎класс!». Он будет 25 мая.',
  ],
])('a wrap is undone in %s', (_, text) => {
  expect(tidy(text.replaceAll('⏎', '\n')).text).toBe(text.replaceAll('⏎', ' '));
});

test.each([
  ['diary entries', 'Quiz night 14 May 6pm in the hall\nCake sale 21 May 3pm in the yard'],
  ['two notes', 'the school play is on 18 March at 6pm\nthe cake sale is on 19 March at 3pm'],
  ['a sentence under a list', '- 14 May, quiz\n- 21 May, cake sale in the school yard\nDo come.'],
  [
    'a list under its heading',
    'Here are the dates for this term so far\n14 May - quiz\n21 May - fair',
  ],
  ['labels under a title', 'Open day at the Technical College\nWhen: 3 April\nTime: 11:00'],
  [
    'a month that heads its rows',
    'March\nTue 2nd Quiz in the library, room 12\nApril\nThu 1st Fair',
  ],
  ['two deadlines', 'До 15 января сдать деньги на экскурсию\nДо 20 января принести справку'],
  [
    'a list after a colon',
    'Планы на январь для родителей 6А:\nдо 19 января тест\nсобрание 21 января',
  ],
  ['notes under a greeting', 'Hello to all our lovely Year 3 parents,\nThe trip is on 14 May'],
  ['a ticket', 'Flight 210, Saturday 24 July 2027\nBristol 06:50 → Lisbon 09:25'],
  ['a greeting', 'Subject: The trip and what to bring along\nDear parents, it is on 14 May.'],
  ['a message under its stamp', 'Ольга Котова, [05.01.2027 18:02]\nВикторина будет завтра.'],
])('the lines stay apart in %s', (_, text) => {
  expect(tidy(text).text).toBe(text);
});

test.each([7, 8, 9, 20])('a list stays apart under a paragraph of %i wrapped lines', (count) => {
  const paragraph = `${'It has been a very busy term and we thank you for the⏎'.repeat(count)}help.`;
  const text = `${paragraph}\nDates:\n14 May - trip\n21 May - disco`;

  expect(tidy(text.replaceAll('⏎', '\n')).text).toBe(text.replaceAll('⏎', ' '));
});

test('a very long line that is cut short is joined whole', () => {
  const line = `${'From 1 to 9 we count. '.repeat(4_000)}The trip is on`;

  expect(tidy(`${line}\n14 May.`).text).toBe(`${line} 14 May.`);
});
