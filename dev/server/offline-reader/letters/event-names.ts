import { anyOf, fold, matchesOf, pattern } from '@pencilled/server/reading/text/patterns';
import { spanOf } from '@pencilled/server/reading/text/spans';

import { CUT, wordsEnding, wordsStarting } from './passages';
import { placeIn } from './places';
import { ENGLISH_EVENT, ENGLISH_VENUE, RUSSIAN_EVENTS } from './vocabulary';

const OUTING = anyOf`
  going to(?! be| have| hold), go to, (?<!field |ski )(?:trip|visit) to, visiting, will visit,
  off to, travelling to`;
const RUSSIAN_OUTING = pattern`
  ${anyOf`(?:по)?ед(?:ем|ет|ут), (?:пой|и)д(?:ем|ет|ут), отправ(?:ится|ляется)`}(?= (?:в|на) )`;
const VERB = /\b(?:we|you|they|will|please|(?:not|have|had|going|like|need|want) to) \S+/gi;
const OWNER = /(?<!children|mother|father|valentine)['’]s$|^grade$|[а-я]/i;
const ADJECTIVE = /(?:[ыио]й|[ая]я|[оеыи]е)$/i;
const DECLINED_ADJECTIVE = /(?:[ыио]й|ую|[ое]му|[ыи]х|ого|[оь]е)$/i;
const GENITIVE = /(?:ов|ей|[иыая]|[ыи]х)$/i;
const QUOTED_NAME = /^ [«"][^»"]{1,40}[»"]/;
const COMPLEMENT = /^ (?:по|в|на|к|у|с)(?= )/i;
/** In «после пятого урока» such a word does not name the event. */
const VAGUE_NAME = /^(?:урок|игра|приём)$/;
const TAKES_DESTINATION = /экскурсия|поездка|поход/;

const RUSSIAN_FORMS = RUSSIAN_EVENTS.map((name) => {
  const stems = fold(name)
    .replace('день', 'д(?:ень|н)')
    .replace(/ок$/, 'о?к')
    .replace(/(?:[ыио]й|ая|[аяеыиь])(?= |$)/g, '');
  const ending = '(?:[аяеыиуюь]|[оеыи][йемх]|[ая][ямх]|ую|ов|[ое]го)?';
  return { name, forms: pattern`\<${stems.replaceAll(' ', `${ending} `) + ending}\>` };
});

/** "Teddy bear picnic": a word for an event, with the words that describe it. */
function englishName(words: string): string | undefined {
  const nouns = matchesOf(ENGLISH_EVENT, fold(words)).map(spanOf);
  const head = nouns.find(({ end }, index) => nouns[index + 1]?.start !== end + 1);
  if (!head) return undefined;
  const before = words.slice(0, head.start).replace(VERB, CUT);
  const describing = wordsEnding(before, 3);
  const owner = describing.findLastIndex((word) => OWNER.test(word));
  return [...describing.slice(owner + 1), words.slice(head.start, head.end)].join(' ');
}

function russianName(words: string): string | undefined {
  const folded = fold(words);
  const [first] = RUSSIAN_FORMS.flatMap(({ name, forms }) => {
    const match = forms.exec(folded);
    const isAside = match && match[0] !== fold(name) && VAGUE_NAME.test(name);
    return match && !isAside ? { name, ...spanOf(match) } : [];
  }).sort((one, other) => one.start - other.start);
  if (!first) return undefined;

  const written = words.slice(first.start, first.end);
  const isNominative = fold(written) === fold(first.name);
  const adjectives = wordsEnding(words.slice(0, first.start), 2).filter((word) =>
    ADJECTIVE.test(word),
  );
  const head = isNominative ? [...adjectives, written].join(' ') : first.name;
  return head + complementOf(first.name, words.slice(first.end));
}

/** «По математике», «в Казань», or a name in quotation marks. */
function complementOf(name: string, after: string): string {
  const quoted = QUOTED_NAME.exec(after)?.[0];
  if (quoted) return quoted;
  const [preposition = ''] = COMPLEMENT.exec(after) ?? [];
  const fits = !preposition || / по/i.test(preposition) || TAKES_DESTINATION.test(name);
  const words = wordsStarting(after.slice(preposition.length), 2);
  const [first = ''] = words;
  const isAttached = preposition ? first : GENITIVE.test(first);
  const complement = words.slice(0, DECLINED_ADJECTIVE.test(first) ? 2 : 1);
  return fits && isAttached ? [preposition, ...complement].join(' ') : '';
}

/** "Going to Harwick Castle Museum" is a museum trip. */
function outingName(words: string): string | undefined {
  const place = OUTING.test(fold(words)) && placeIn(words);
  if (!place) return undefined;
  const venue = matchesOf(ENGLISH_VENUE, fold(place)).at(-1)?.[0];
  return venue ? `${venue} trip` : `trip to ${place}`;
}

/** «Идём в кукольный театр» is «поход в кукольный театр». */
function russianOutingName(words: string): string | undefined {
  const verb = RUSSIAN_OUTING.exec(fold(words));
  if (!verb) return undefined;
  const name = /^(?:пой|и)д/.test(verb[0]) ? 'поход' : 'поездка';
  return name + complementOf(name, words.slice(spanOf(verb).end));
}

/** What the words call the event that they speak of, if they have a word for it. */
export function eventNameIn(words: string): string | undefined {
  const own = /[а-я]/i.test(words) ? (russianName(words) ?? russianOutingName(words)) : undefined;
  const name = own ?? englishName(words);
  return !name || /^(?:trip|visit)$/i.test(name) ? (outingName(words) ?? name) : name;
}
