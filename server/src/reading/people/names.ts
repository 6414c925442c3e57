import type { KnownChild } from '../letter-model';
import { fold, matchesOf, pattern } from '../text/patterns';
import { spanOf, surroundingsOf, textOf } from '../text/spans';

type Named = Pick<KnownChild, 'displayName' | 'otherNames'>;

/** A vowel that drops out when the name takes an ending. */
const SHORTENED_STEMS = new Map([
  ['павел', 'павл'],
  ['лев', 'льв'],
]);

const PET_SUFFIX = '(?:[ео]чк|[ео]ньк)?';

const ADULT_TITLE_BEFORE = pattern`\<(?:mrs?|ms|dr|coach|our (?:teacher|instructor)|st|saint|им|имени)\.? $`;
const PATRONYMIC_AFTER = pattern`^ [а-я]+(?:[ое]вн|ичн|[ое]вич|ьич)(?:а|ы|е|у|ой|ем)?\>`;

const MONTH_NAME = /^(?:april|may|june|august|март[ае]|ма[яе])$/;
const DATE_WORDS_BEFORE = pattern`
  (?:\d(?:st|nd|rd|th|-?го)?|ого|
  \<(?:in|of|next|last|this|until|since|early|late|в|конц[ае]|начал[ае])) $`;
const DAY_NUMBER_AFTER = pattern`^ (?:the )?\d{1,4}(?![\d:])`;

const EVERYDAY_WORD =
  /^(?:mark|grace|hope|rose|max|bill|art|вер[аыеу]|роман[ауе]?|свет[ауе]|тем(?:[аыеу]|ой))$/;
/** In «Тема: учебники» and «Тема собрания» a capital letter does not make it Тёма. */
const TOPIC = /^тема(?::|\s(?:урока|занятия|собрания|встречи))/i;
const VERB = /^(?:will|may)$/;
const PERSON_BEFORE = pattern`\<(?:for|with|is|to|dear|bring|take|invite) $`;
const PERSON_AFTER = pattern`
  ^(?:$|[,.:;!?\n]|'s| (?:[a-z]*[a-rt-z]s|will|can|and|should|had)\>(?<!always))`;

/** Маша is also Маши, Машей, Машенька and Машин; Иван is also Ивана and Иваном. */
function caseFormsOf(name: string): string {
  const stem = name.slice(0, -1);
  // «Машина» is a car far more often than it is Masha's.
  if (name === 'маша') return `маш${PET_SUFFIX}(?:[аиеу]|[ое]й|ин|ино|иного)`;
  if (/[ая]$/.test(name))
    return `${stem}${PET_SUFFIX}(?:[аяыиеую]|[ое]й|ин(?:[аоуы]|ой|ого|ом|ому|ых)?)`;
  if (/[йь]$/.test(name)) return `${stem}(?:[йьяюеи]|ем|ью)`;
  if (!/[бвгджзклмнпрстфхцчшщ]$/.test(name)) return name;
  return `${name}|${SHORTENED_STEMS.get(name) ?? name}(?:[ауе]|[ое]м)`;
}

function namePatternOf({ displayName, otherNames }: Named): RegExp | undefined {
  const firstNames = [displayName, ...otherNames].flatMap(
    (name) => /\p{L}[\p{L}'-]+/u.exec(fold(name))?.[0] ?? [],
  );
  if (firstNames.length === 0) return undefined;
  return pattern`\<${firstNames.map(caseFormsOf).join('|')}\>`;
}

/** Tells April from 3 April, Will from "will be", and Мария from the teacher Мария Ивановна. */
function isThePerson(text: string, match: RegExpExecArray): boolean {
  const span = spanOf(match);
  const { before, after } = surroundingsOf(match.input, span);
  if (ADULT_TITLE_BEFORE.test(before) || PATRONYMIC_AFTER.test(after)) return false;
  if (TOPIC.test(textOf(text, span) + after)) return false;

  const isInDate = DATE_WORDS_BEFORE.test(before) || DAY_NUMBER_AFTER.test(after);
  if (MONTH_NAME.test(match[0]) && isInDate && !after.startsWith("'s")) return false;

  if (VERB.test(match[0])) return PERSON_BEFORE.test(before) || PERSON_AFTER.test(after);
  const isLowerCase = textOf(text, span) === match[0];
  return !(isLowerCase && EVERYDAY_WORD.test(match[0]));
}

/** Prepares the people's names once, for the search of many passages. */
export function nameFinderFor<Person extends Named>(
  people: readonly Person[],
): (text: string) => Person[] {
  const patterns = people.map(namePatternOf);
  return (text) => {
    const composed = text.normalize();
    const folded = fold(composed);
    return people.filter((_, index) => {
      const names = patterns[index];
      return names && matchesOf(names, folded).some((match) => isThePerson(composed, match));
    });
  };
}

/** Those whom the text names, by first name or another name, in any Russian case. */
export function findNamed<Person extends Named>(text: string, people: readonly Person[]): Person[] {
  return nameFinderFor(people)(text);
}
