import { anyOf, pattern } from '../text/patterns';

export const MOVED = anyOf`
  mov(?:ed|es|ing), (?:to|we|will|'ll) move, postpon…, reschedul…, rearrang…, re-?booked, switch…,
  (?:put|pushed) back, brought forward, changed, will now, (?:is|are|'s) now(?! open| available| on sale),
  now (?:on|at|starts?|takes?), instead, new (?:date|time)(?=:| is| of| for| will be (?!\S+ed)),
  перен[ео]с…, сдви[гн]…, передви[гн]…, вместо, нов(?:ая дата|ое время), теперь`;

export const CALLED_OFF = anyOf`
  cancell?ed, cancell?ing, (?:had|have|has|need|decided|having) to cancel, call(?:ed|ing)? off,
  (?:is|are|'s) off, (?:not|won't|isn't|no longer)(?: be)? (?:run|running|tak(?:e|ing) place|go(?:ing)? ahead|meet|meeting|held|happening),
  no(?! later| need| more| charge| cost| longer| earlier| problem| worries)(?= [a-z]), except, apart from, excluding,
  отмен[аеияё]…, не будет, не состо…, не провод…, не занима…, нет, кроме`;

/** Just before a day or a time that no longer holds. */
export const FORMER_BEFORE = pattern`${anyOf`
  instead of, rather than, not, originally(?: \S+ for)?, previously, (?<=\()was, вместо, а не, не(?= в| \d| $),
  ранее`}:? (?:(?:on|at|the|usual|в|во) )*$`;

/** Just before a day that something is due by. A time may come between: "by 5pm on". */
export const DEADLINE_BEFORE = pattern`(?:${anyOf`
  by, before, (?:no|not) later than, due(?: back| in)?, deadline[^.\n]*, closing date[^.\n]*, closes?,
  до, к, не поз(?:днее|же), (?:крайний )?срок[^.\n]*, дедлайн`}):?
  (?: (?:the|on|at|end of(?: the)?(?: school)?(?: day)?|noon|midday|midnight|конца дня|вечера|[\d:.]+ ?(?:[ap]m)?))*,? $`;

export const PAST_TENSE = anyOf`
  was, were, had, did, took, went, came, won, ran, sang, met, made, enjoyed, raised, visited, joined,
  attended, played, performed, celebrated, welcomed, hosted, finished, launched, started, began,
  (?<!be |is |are )(?:held|paid|booked|received|sent|issued|agreed|revised|updated|printed|ordered),
  dated, since, thank(?:s| you)[^.]* (?:who|for), well done, congratulations,
  был[аио]?, прош(?:ел|л[аио]), [а-я]+[аяие]л(?:ся|ась|ось|ись), спасибо, благодарим, поздравляем,
  (?:заня|ста|побыва|посети|прове|приня|выступи|победи|с?ходи|с?ъ?езди|собра|сда|получи|выигра|участвова|на?писа|отмети)л[аио]?,
  (?:оплачен|получен|оформлен|выдан|утвержден|создан)[аоы]?`;

export const STILL_TO_COME = pattern`${MOVED}|${anyOf`
  will, (?<=')ll, is, are, please, next, cancel…, due, planned, scheduled, booking, invit…,
  буд(?:ет|ут|ем), состо[ия]тся, пройд[еу]т, начн[еу]тся, приглаша…, ждем, просим, отмен…, назначен…,
  запланирован…, планировал…, договорились`}`;
