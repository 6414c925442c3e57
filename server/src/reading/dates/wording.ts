import { anyOf, pattern } from '../text/patterns';

export const MOVED = anyOf`
  mov(?:ed|es|ing), (?:^|to |we |will |please )(?:move|shift|change(?! of| into)),
  change of (?:date|time), postpon…, reschedul…, rearrang…, re-?booked, switch…,
  (?:put|pushed) back, (?:bumped|pushed|delayed|deferred)(?= to | until ), push (?:\S+ ){0,5}back, (?:bring|brought) (?:\S+ ){0,5}forward,
  shift(?:ed|ing), changed, will now, (?:is|are|'s) now(?! open| available| on sale),
  now (?:on|at|starts?|takes?), instead, rather than(?= \d),
  new (?:date|time)(?=:| is| of| for| will be (?!\S+ed)),
  (?:hour|minutes) (?:later|earlier), (?<!не )(?:по)?(?:позже|раньше), время (?:прежнее|то же),
  перен[ео]с…, изменен[ао], измени(?:л…)?, сдви[гн]…, передви[гн]…, вместо, нов(?:ая дата|ое время),
  теперь`;

export const UNCHANGED = anyOf`
  as (?:usual|normal|planned), still on, unchanged, unaffected, back to normal,
  как обычно, по расписанию, без изменений, в силе, в обычном режиме`;

/** Comes on top of what was announced before, not in its place. */
export const ADDED = anyOf`
  also, as well, too, extra, addition(?:al)?, another, second,
  дополнительн…, добав…, еще, также, втор(?:о[ей]|ая|ую)`;

export const CANCELLED = pattern`${anyOf`
  cancell?ed, cancell?ing, (?:had|have|has|need|decided|decision|forced|having) to cancel,
  call(?:ed|ing)? off,
  (?:is|are) off(?! to), отмен(?:ен[аоы]?|я…|ил[аи]?|ить)(?! запис| брон),
  отмена(?! запис| брон| до), не будет, не состо…, не провод…, не занима…,
  не (?:идем|пойдем|едем|поедем), не смо… провести, провести не смо…,
  we(?: won't be| will not be| are not|'re not) going(?= to the | on the )`}|
  ${anyOf`not, cannot, can't, unable to, won't, isn't, no longer`}(?: be)? ${anyOf`
  run, running, tak(?:e|ing) place, go(?:ing)? ahead, meet, meeting, held, happening`}`;

/** Takes in weaker words as well, which call a thing off only where one is named. */
export const CALLED_OFF = pattern`${CANCELLED}|${anyOf`
  no(?! later| need| more| charge| cost| longer| earlier| problem| worries)(?= [a-z]),
  except, apart from, excluding, нет, кроме`}`;

/** Takes a cancellation back, or denies that there was one. */
export const BACK_ON = anyOf`
  (?:is|are|\S+'s) back on(?=[.,:;!]|$| for| again), reinstated,
  (?:not|\S+n't|no longer)(?: been| being| be)? (?:cancell?ed|called off), не отмен…`;

/** Just before a day or a time that no longer holds. */
export const FORMER_BEFORE = pattern`${anyOf`
  instead of, rather than, not, originally(?: \S+ for)?, previously, (?<=\()was, вместо, а не,
  не(?= в| \d| $), ранее`}:? (?:(?:on|at|the|usual|в|во) )*$`;

const DUE = anyOf`
  by, before, (?:no|not) later than, due(?: back| in)?, deadline[^.\n]*, closing date[^.\n]*,
  closes?, (?:order|accept|open|available)…(?: online)? (?:until|through), до, к, не поз(?:днее|же),
  (?:крайний )?срок[^.\n]*, дедлайн`;
const TIME_WORD = anyOf`
  the, on, at, end of, school, day, noon, midday, midnight, конца дня, вечера, [\d:.]+(?: ?[ap]m)?`;

/** Just before a day that something is due by. A time may come between: "by 5pm on". */
export const DEADLINE_BEFORE = pattern`${DUE}:?(?: ${TIME_WORD})*,? $`;

/** "Stayed for", "visited the" and "Booked:", but not "a packed lunch" or "closed on". */
const REGULAR_PAST = pattern`
  \<(?!closed|needed|required|dressed|confirmed|expected|wanted|limited)[a-z]{3,}ed
  (?=:| ${anyOf`for, to, the, an?, our, their, his, her, us, in, at, on, with, \d+`})`;

export const PAST_TENSE = pattern`${REGULAR_PAST}|${anyOf`
  was, were, had, did, took, went, came, won, lost, beat, ran, sang, met, made, began, gave, saw,
  raised, absent, held, paid, sent, received, since, thank(?:s| you)[^.]* (?:who|for), well done,
  congratulations, был[аио]?, (?:про|при)ш(?:ел|л[аио]), [а-я]+[аяие]л(?:ся|ась|ось|ись), спасибо,
  благодарим, поздравляем, (?!медал|фестивал|детал)[а-я]{2,}[аяи]ли, кто-то [а-я]+л,
  (?:заня|ста|побыва|посети|прове|приня|выступи|победи|с?ходи|с?ъ?езди|получи|выигра|боле|[а-я]+ствова)л[ао]?,
  (?:оплачен|получен|оформлен|выдан|утвержден|создан)[аоы]?, [а-я]{3,}[лч]ен[оы]`}`;

export const STILL_TO_COME = pattern`${MOVED}|${anyOf`
  will, (?<=')ll, be, is, are, please, next, cancel…, due, planned, scheduled, booking, invit…,
  буд(?:ет|ут|ем), состо[ия]тся, пройд[еу]т, начн[еу]тся, приглаша…, ждем, просим, отмен…,
  назначен…, запланирован…, планировал…, договорились`}`;
