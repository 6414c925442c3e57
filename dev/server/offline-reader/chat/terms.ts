import { keyWordsOf } from '@pencilled/core/same-event';
import { anyOf, fold } from '@pencilled/server/reading/text/patterns';

/** Words that name one thing, so that a question finds a record kept in other words or in Russian. */
const SYNONYMS = Object.entries({
  school: anyOf`school, primary, школ[аыеу]`,
  swimming: anyOf`swim…, pool, плава…, бассейн…`,
  football: anyOf`football, soccer, footy, футбол…`,
  piano: anyOf`piano, пианино, фортепиано`,
  violin: anyOf`violin, скрипк…`,
  music: anyOf`music, музык…`,
  choir: anyOf`choir, хор[аеу]?`,
  chess: anyOf`chess, шахмат…`,
  dancing: anyOf`danc…, ballet, танц…, балет…`,
  judo: anyOf`judo, дзюдо`,
  tennis: anyOf`tennis, теннис…`,
  sport: anyOf`sports?, спорт…`,
  museum: anyOf`museum, музе…`,
  concert: anyOf`concert, концерт…`,
  party: anyOf`party, праздник…`,
  birthday: anyOf`birthday, bday, рождени…, др`,
  holidays: anyOf`holidays?, каникул…`,
  dentist: anyOf`dent…, стоматолог…, зубно…`,
  doctor: anyOf`doctors?, dr, gp, pa?ediatrician, врач…, доктор…, педиатр…`,
  teacher: anyOf`teachers?, учител…, руководител…, преподавател…`,
  grandmother: anyOf`gran(?:ny|nys|dma|dmother)?, nana?, бабушк…, бабул…`,
  grandfather: anyOf`grand(?:d?ad|pa|father)s?, дедушк…`,
  allergy: anyOf`allerg…, аллерги…`,
  key: anyOf`keys?, ключ…`,
  spare: anyOf`spare, запасн…`,
  trip: anyOf`trips?, flights?, fly, flying, travel…, поездк…, летим, едем`,
  passport: anyOf`passports?, (?:загран)?паспорт…`,
  visa: anyOf`visas?, виз[аыеу]`,
  insurance: anyOf`insurance, страховк…, полис…`,
  documents: anyOf`documents?, документ…`,
});

export function wordsIn(text: string): string[] {
  return text.match(/\p{L}+/gu) ?? [];
}

export function termsOf(text: string): string[] {
  const terms = wordsIn(fold(text)).flatMap(
    (word) => SYNONYMS.find(([, words]) => words.test(word))?.[0] ?? keyWordsOf(word),
  );
  return [...new Set(terms)];
}

/** The records that hold the most of a subject's terms, if that is more than half of them. */
export function bestMatches<Item>(
  subject: readonly string[],
  items: readonly Item[],
  wordsOf: (item: Item) => string,
): Item[] {
  const scores = items.map(
    (item) => termsOf(wordsOf(item)).filter((term) => subject.includes(term)).length,
  );
  const best = Math.max(...scores);
  return best > subject.length / 2 ? items.filter((_, index) => scores[index] === best) : [];
}
