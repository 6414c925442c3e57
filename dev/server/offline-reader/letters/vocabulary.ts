import { anyOf, pattern } from '@pencilled/server/reading/text/patterns';

const EVENT_NOUN = anyOf`
  trip, tour, carnival, visit, outing, residential, camp, concert, assembly, nativity,
  performances?, production, show, pantomime, panto, recital, rehearsals?, disco, party, picnic,
  fair, fayre, fete, festival, sale, meeting, briefing, conferences?, consultations?, workshop,
  course, lessons?, classes, club, training, practice, sessions?, match(?:es)?, games?, tournament,
  gala, race, competition, exams?, tests?, papers, sats, quiz, ceremony, graduation, celebration,
  service, parade, lunch, dinner, breakfast, barbecue, bbq, photos?, photographs, vaccinations?,
  immunisations?, screening, appointment, check-?up, interview, audition, try-?outs, sleepover,
  playdate, exhibition, open house, orientation, carols, (?:last|first) day of (?:term|school),
  end of term, holidays?, break(?! up), half[ -]term, dismissal, closure, forest school,
  (?:fun|sponsored) (?:run|walk), (?<=school |class |christmas |nativity )play, swimming, football,
  soccer, rugby, cricket, tennis, netball, basketball, hockey, gymnastics, athletics, ballet, dance,
  drama, choir, orchestra, piano, violin, guitar, chess, judo, karate, dentist`;

const NOT_DESCRIBING = anyOf`
  the, a, our, this, that, next, last, each, every, all, whole, one, per, same, good, lovely, great,
  busy, school`;
/** "Sports day" and "ballet class" are events, but "the day" and "our class" are not. */
const DESCRIBED_NOUN = pattern`
  (?<=[a-z'] )(?<!${NOT_DESCRIBING} )
  ${anyOf`days?, evenings?, night, morning, afternoon, week, class(?= (?:on|at|is|will)|\W\W|$)`}`;

export const ENGLISH_EVENT = pattern`${EVENT_NOUN}|${DESCRIBED_NOUN}`;

/** Each in the nominative. Other cases are matched by the stem. */
export const RUSSIAN_EVENTS = `
  день рождения, классный час, последний звонок, день открытых дверей, мастер-класс, собрание,
  экскурсия, поездка, поход, концерт, спектакль, утренник, праздник, выпускной, линейка, ёлка, ярмарка,
  фестиваль, конкурс, олимпиада, экзамен, зачёт, контрольная, диктант, тестирование, консультация,
  встреча, репетиция, выступление, выставка, соревнования, турнир, первенство, матч, игра, кросс,
  тренировка, дежурство, лагерь, занятие, урок, кружок, секция, каникулы, карантин, субботник, чаепитие,
  дискотека, фотосессия, фотосъёмка, медосмотр, диспансеризация, осмотр, прививка, вакцинация, приём,
  плавание, футбол, хоккей, теннис, гимнастика, шахматы, танцы, рисование, хор, дзюдо, карате, бассейн,
  стоматолог, логопед, лекция, собеседование, викторина, вечеринка, эстафета, огонёк`
  .trim()
  .split(/,\s+/);

export const ENGLISH_VENUE = anyOf`
  hall, gym, gymnasium, library, museum, gallery, theatre, theater, cinema, church, cathedral,
  chapel, centre, center, complex, park, farm, zoo, aquarium, castle, palace, abbey, gardens?,
  woods?, nature reserve, suite, office, car park, gate, foyer, beach, fields?, pitch, grounds?,
  playground, courts?, pool, baths, lido, rink, stadium, arena, studio, auditorium, cafeteria,
  canteen, cafe, classrooms?, room, lab, clinic, surgery, hospital, hotel, lodge, airport, station,
  academy, college, campus, astro(?:turf)?, pavilion, clubhouse, planetarium,
  (?<=middle |high |primary )school, road, street, avenue`;

export const RUSSIAN_VENUE = anyOf`
  (?:спорт)?зал[еа]?, кабинете?, каб, аудитори[ияю], ауд, библиотек[аеу], музе[йе],
  (?:кино)?театре?, цирке?, планетари[йи], филармони[ияю], галере[яюе], (?:зоо|аква)?парке?,
  стадионе?, бассейне?, катке, площадк[аеу], пол[ея](?! \d), столов(?:ая|ой|ую), лаборатори[ияю],
  центре?, дворе?це?, дворе, доме(?= [а-я]), дк, клубе?, студи[ияю], гимнази[ияю], лице[йе],
  школ[аеу](?= №| \d| искусств), поликлиник[аеу], клиник[аеу], кафе, боулинге?, усадьб[аеу],
  баз[аеу], манеже?, (?:спорт)?комплексе?, фоке?, холле, фойе, входа, медкабинете?, медпункте?, ск, дши,
  арен[аеу], корте?, рекреаци[ияю], храме, сквере?, отел[ье], гостиниц[аеу], гостевой дом, вокзале?,
  аэропорт[уе]?, (?<=(?:музыкальн|художественн|спортивн)(?:ая|ой) )школ[ае]`;

/** Words that no name of an event or a place runs across. */
export const SMALL_WORD = anyOf`
  a, an, the, our, your, their, his, her, its, my, this, that, these, next, last, any, each, every,
  no, not, at, on, in, to, by, of, for, from, until, with, about, as, after, before, during,
  between, outside, and, or, but, so, if, when, where, which, who, because, is, are, was, be, been,
  will, would, can, may, must, should, has, have, had, having, we, you, they, it, i, he, she, us,
  there, here, please, now, still, also, just, only, then, again, instead, sharp, \S+'(?:ll|re|ve),
  it's, don't, dear, hold…, host…, run(?:s|ning), attend…, sit, sits, join, start…, begin…, ends?,
  take…, taking, bring, serving, singing, going, visiting, need…, forget, remember, reminder, add,
  в, во, на, у, к, с, со, до, по, о, об, от, для, за, из, и, а, но, не, что, это, как, если, где,
  вместо, уже, мы, вы, вас, нас, наш…, ваш…, сам, этот?, вс[ея]х?,
  [а-я]+(?:тся|[еиую]т|[аяеид]ем|ите|йте|ть)(?<!кабинет|балет|совет|институт)`;
