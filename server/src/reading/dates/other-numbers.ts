import { anyOf, pattern } from '../text/patterns';
import type { Surroundings } from '../text/spans';

export const CURRENCY_BEFORE = /[£$€₽№#] ?(?:\d+-|[\d.]+ и )?$/;
/** "Flyer No. 22", but not the answer "No." */
const NUMERO_BEFORE = /[a-z] no\. ?$/;

const NUMBERED_THING = anyOf`
  rooms?, rm, section, pages?, chapters?, version, level, stage, sizes?, seats?, ages?, aged, ref,
  years?, yrs?, grades?, flat, gate, platform, week, ext, issue, выпуск, каб, кабинет…, ауд, стр,
  страниц…, п, пункт…, упр, упражнени…, задани…, номер…, дом, д, кв, размер…, балл, вагон…, места,
  ряд`;
const LABEL_BEFORE = pattern`
  (?<!(?:st|nd|rd|th|this|next) )${NUMBERED_THING}\.? (?:[\d.]+(?:-|/| and | & | и ))*$`;
const LIST_LABEL_BEFORE = pattern`\<(?:years|grades|ages|rooms) (?:\d+(?:, | and | to | - ))+$`;

const UNIT_AFTER = pattern`^ ?(?:[%°₽]|${anyOf`
  mm, cm, km, kg, miles?, metres?, minutes?, mins?, hours?, days, weeks?, months?, years? old,
  years, nights?, each(?! week), per, pounds?, dollars?, euros?, points?, children, pupils,
  students, adults, people, places, out of, руб…, р, коп…, км, кг, см, мм, минут…, балл…, лет,
  человек…, чел, дн(?:я|ей), недел[иь], ноч(?:и|ей), класс(?:ы|ов|ах|е|а)?, кл, из`})`;

/** A price, a room, a page, a school year or a quantity: a number that is no day and no time. */
export function isOtherNumber({ before, after }: Surroundings): boolean {
  const hasSign = CURRENCY_BEFORE.test(before) || NUMERO_BEFORE.test(before);
  return hasSign || isLabelled(before) || UNIT_AFTER.test(after);
}

export function isLabelled(before: string): boolean {
  return LABEL_BEFORE.test(before) || LIST_LABEL_BEFORE.test(before);
}
