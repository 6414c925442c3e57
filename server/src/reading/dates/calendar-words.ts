import { type Weekday, WEEKDAYS } from '@pencilled/core/days';

import { anyOf, pattern } from '../text/patterns';

const MONTH_NAMES = [
  /january|январ[яье]|jan|янв/,
  /february|феврал[яье]|feb|февр?/,
  /march|март[ае]?|mar|мар/,
  /april|апрел[яье]|apr|апр/,
  /may|ма[яйе]/,
  /june|июн[яье]?|jun/,
  /july|июл[яье]?|jul/,
  /august|август[ае]?|aug|авг/,
  /september|сентябр[яье]|sept?|сент?/,
  /october|октябр[яье]|oct|окт/,
  /november|ноябр[яье]|nov|нояб?/,
  /december|декабр[яье]|dec|дек/,
];

const WEEKDAY_NAMES = [
  /mondays?|понедельник(?:ам|[аиу])?|mon|пн/,
  /tuesdays?|вторник(?:ам|[аиу])?|tues?|вт/,
  /wednesdays?|сред(?:ам|[аыуе])|weds?|ср/,
  /thursdays?|четверг(?:ам|[аиу])?|thu(?:rs?)?|чт/,
  /fridays?|пятниц(?:ам|[аыуе])|fri|пт/,
  /saturdays?|суббот(?:ам|[аыуе])|sat|сб/,
  /sundays?|воскресень(?:ям|[еяю])|sun|вс/,
];

/** One to twelve, with the Russian forms that tell the time. */
const NUMBER_NAMES = [
  anyOf`one, час, первого`,
  anyOf`two, два, двух, второго`,
  anyOf`three, три, трех, третьего`,
  anyOf`four, четыре, четырех, четвертого`,
  anyOf`five, пят[ьи], пятого`,
  anyOf`six, шест[ьи], шестого`,
  anyOf`seven, сем[ьи], седьмого`,
  anyOf`eight, восемь, восьми, восьмого`,
  anyOf`nine, девят[ьи], девятого`,
  anyOf`ten, десят[ьи], десятого`,
  anyOf`eleven, одиннадцат[ьи], одиннадцатого`,
  anyOf`twelve, двенадцат[ьи], двенадцатого`,
];

function eitherOf(names: readonly RegExp[]): string {
  return names.map((name) => name.source).join('|');
}

/** Digits may touch a month: "14april", "Feb13". */
export const MONTH = pattern`(?<![a-zа-я])${eitherOf(MONTH_NAMES)}(?![a-zа-я])`;
export const WEEKDAY = pattern`\<${eitherOf(WEEKDAY_NAMES)}\>`;
export const NUMBER_WORD = pattern`${eitherOf(NUMBER_NAMES)}`;

export const SHORT_MONTH = anyOf`
  jan, feb, mar, apr, jun, jul, aug, sept?, oct, nov, dec,
  янв, февр?, мар, апр, июн, июл, авг, сент?, окт, нояб?, дек`;
export const SHORT_WEEKDAY = anyOf`
  mon, tues?, weds?, thu(?:rs?)?, fri, sat, sun, пн, вт, ср, чт, пт, сб, вс`;

export const RANGE_WORD = pattern`
  \x20?- ?|,? (?:to|until|till?|through(?: to)?|thru|по|до) (?:the )?`;
export const LIST_WORD = pattern`,? (?:and|&|и|or|или) (?:on |во? |по )?(?:the )?|, ?| ?/ ?`;

export function numberOf(word = ''): number {
  return /\d/.test(word) ? Number(word) : NUMBER_NAMES.findIndex((names) => names.test(word)) + 1;
}

export function monthNumberOf(name: string): number {
  return MONTH_NAMES.findIndex((names) => names.test(name)) + 1;
}

export function weekdayNamed(name: string): Weekday | undefined {
  return WEEKDAYS[WEEKDAY_NAMES.findIndex((names) => name.search(names) === 0)];
}
