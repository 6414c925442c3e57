import { findingWith } from '../../server/src/reading/letter-model';
import { addEvent } from '../../server/test/calendar/steps';
import { sendLetter } from '../../server/test/inbox/steps';
import { approve, propose, proposeEvent, reject } from '../../server/test/proposals/steps';

const WORDS = {
  en: {
    letter: 'Club news',
    sportsDay: 'Sports day',
    swimming: 'Swimming',
    chess: 'Chess club',
    concert: 'Spring concert',
    farm: 'Farm visit',
    zoo: 'City zoo',
    place: 'Main gate',
    note: 'No nuts, please',
    sportsDayPlanned: 'Sports day is on 23 June',
    concertOff: 'The spring concert on 19 March is cancelled',
    newTimes: 'From 4 February swimming moves to Thursdays at 17:30, until 25 March',
    moved: 'Sports day has moved to Thursday 1 July at 1.15pm',
    off: 'No swimming 15–19 February',
    series: 'Year 6 chess club meets every Tuesday at 15:30',
    wrongWeekday: 'The spring concert is on Friday 15 May',
    photographs: 'School photographs',
    schoolConcert: 'The spring concert is on 19 March',
    schoolPhotographs: 'School photographs are on 24 March',
    otherClass: 'Year 1 visit the farm on 3 March',
    mention: 'The book fair is on 11 June',
  },
  ru: {
    letter: 'Новости кружков',
    sportsDay: 'День здоровья',
    swimming: 'Плавание',
    chess: 'Шахматы',
    concert: 'Весенний концерт',
    farm: 'Поездка на ферму',
    zoo: 'Зоопарк',
    place: 'Главный вход',
    note: 'Нельзя орехи',
    sportsDayPlanned: 'День здоровья пройдёт 23 июня',
    concertOff: 'Весенний концерт 19 марта отменяется',
    newTimes: 'С 4 февраля по 25 марта плавание теперь по четвергам в 17:30',
    moved: 'День здоровья переносится на 1 июля, начало в 13:15',
    off: 'С 15 по 19 февраля плавания не будет',
    series: 'Шахматы для 5Б — по вторникам в 15:30',
    wrongWeekday: 'Весенний концерт состоится в пятницу, 15 мая',
    photographs: 'Фотосъёмка',
    schoolConcert: 'Весенний концерт состоится 19 марта',
    schoolPhotographs: '24 марта в школе фотосъёмка',
    otherClass: '1В едет на ферму 3 марта',
    mention: '11 июня — книжная ярмарка',
  },
};

function tap(page, name) {
  return page.getByRole('button', { name }).first().click();
}

function moveOfSportsDay(words, sportsDay) {
  return {
    action: 'move',
    eventId: sportsDay.id,
    quote: words.moved,
    title: words.sportsDay,
    date: '2027-07-01',
    startTime: '13:15',
  };
}

async function openLetter({ page, t, family, server }, words, findings) {
  const answer = { title: words.letter, kind: 'letter', findings: findings.map(findingWith) };
  await server.controls.scriptModel('findInLetter', { answer });
  const sentences = [...findings.map(({ quote }) => quote), words.mention];
  await sendLetter(server.controls, family.parent, `${sentences.join('.\n\n')}.`);
  await page.getByRole('tab', { name: t('common.tabs.inbox') }).click();
  await tap(page, words.letter);
  await page.getByText(t('cards.groups.family')).click({ trial: true });
}

async function openNannysCards({ page, t, language, family }, teaser) {
  const { parent, nanny, child } = family;
  const { zoo, place, note, chess, concert } = WORDS[language];
  const childIds = [child.id];
  await approve(parent, await proposeEvent(nanny, { title: chess, date: '2027-01-12' }));
  await reject(parent, await proposeEvent(nanny, { title: concert, date: '2027-01-14' }));
  await proposeEvent(nanny, {
    title: zoo,
    place,
    date: '2027-01-09',
    startTime: '11:00',
    childIds,
  });
  await propose(nanny, {
    kind: 'addNote',
    note: { text: note, childId: child.id, remembered: false },
  });
  await tap(page, t(teaser, { count: 2 }));
  await page.getByText(t('cards.groups.decided')).click({ trial: true });
}

export const scenes = [
  {
    name: 'cards-changes',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      const { parent, child } = scene.family;
      const words = WORDS[scene.language];
      const sportsDay = await addEvent(parent, { title: words.sportsDay, date: '2027-06-23' });
      const swimming = await addEvent(parent, {
        title: words.swimming,
        startTime: '17:00',
        rrule: 'FREQ=WEEKLY;BYDAY=TU,TH',
        childIds: [child.id],
      });
      await openLetter(scene, words, [
        moveOfSportsDay(words, sportsDay),
        {
          action: 'cancel',
          eventId: swimming.id,
          quote: words.off,
          title: words.swimming,
          date: '2027-02-15',
          endDate: '2027-02-19',
        },
        { quote: words.otherClass, title: words.farm, date: '2027-03-03' },
      ]);
    },
  },
  {
    name: 'cards-flags',
    who: 'parent',
    hasOwnFamily: {},
    open(scene) {
      const words = WORDS[scene.language];
      const repeat = { every: 'week', weekdays: ['TU'], until: null };
      return openLetter(scene, words, [
        { quote: words.series, title: words.chess, date: '2027-01-12', startTime: '15:30', repeat },
        { quote: words.wrongWeekday, title: words.concert, date: '2027-05-15' },
      ]);
    },
  },
  {
    name: 'cards-late-news',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      const { family, server } = scene;
      const words = WORDS[scene.language];
      await sendLetter(server.controls, family.parent, words.sportsDayPlanned);
      const [sportsDay] = (await family.parent.snapshot()).proposals;
      await addEvent(family.parent, { title: words.concert, date: '2027-03-19' });
      const { content } = await sendLetter(server.controls, family.parent, words.concertOff);
      await approve(family.parent, content.proposals[0]);
      await openLetter(scene, words, [
        moveOfSportsDay(words, sportsDay),
        { quote: words.schoolConcert, title: words.concert, date: '2027-03-19' },
      ]);
    },
  },
  {
    name: 'cards-new-times',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      const { parent, child } = scene.family;
      const words = WORDS[scene.language];
      const title = words.swimming;
      const rrule = 'FREQ=WEEKLY;BYDAY=TH';
      await addEvent(parent, { title, rrule, startTime: '16:00', childIds: [child.id] });
      const repeat = { every: 'week', weekdays: ['TH'], until: '2027-03-25' };
      await openLetter(scene, words, [
        { quote: words.newTimes, title, date: '2027-02-04', startTime: '17:30', repeat },
      ]);
    },
  },
  {
    name: 'cards-school',
    who: 'parent',
    hasOwnFamily: {},
    async open(scene) {
      const { page, t, language } = scene;
      const words = WORDS[language];
      await openLetter(scene, words, [
        { quote: words.schoolConcert, title: words.concert, date: '2027-03-19' },
        { quote: words.schoolPhotographs, title: words.photographs, date: '2027-03-24' },
      ]);
      await page
        .getByRole('checkbox', { name: t('common.wholeFamily') })
        .first()
        .click();
    },
  },
  {
    name: 'cards-waiting',
    who: 'parent',
    hasOwnFamily: {},
    open: (scene) => openNannysCards(scene, 'common.cardsWaiting'),
  },
  {
    name: 'cards-nanny',
    who: 'nanny',
    hasOwnFamily: {},
    open: (scene) => openNannysCards(scene, 'cards.teaser.mine'),
  },
];
