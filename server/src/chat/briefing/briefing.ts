import type { Citation } from '@pencilled/core/chat';
import { addDays, eachDay, wallClockAt } from '@pencilled/core/days';

import type { Viewer } from '../../access';
import type { Context } from '../../context';
import { isMonthFirstIn } from '../../reading/letter';
import type { ChatInput } from '../chat-model';
import type { Chat } from '../read-messages';
import { type Agenda, loadAgenda } from './agenda';
import { daysAskedAbout } from './asked-days';
import { createRegister, describeEvents, describeHistory, describeRecords } from './describe';
import { loadHistory } from './history';
import { loadFamilyRecords, loadPrivateRecords } from './records';

/** What a model is given for one message, and what its reply is checked against. */
export interface Briefing extends Pick<Agenda, 'covers'> {
  readonly input: ChatInput;
  readonly citations: ReadonlyMap<string, Citation>;
}

/** Its size is bounded, however much the family has stored. */
export async function prepareBriefing(
  context: Context,
  author: Viewer,
  chat: Chat,
  text: string,
): Promise<Briefing> {
  const { today } = author;
  const { language, timeZone } = author.household;
  const isPrivate = chat.privateLoginId !== null;
  const isMonthFirst = isMonthFirstIn(timeZone);

  const records = await (isPrivate ? loadPrivateRecords : loadFamilyRecords)(context, author);
  const history = await loadHistory(context, author, chat, records);
  const topic = { text, previous: history.at(-1)?.text ?? '' };
  const askedDays = daysAskedAbout(text, { today, isMonthFirst });
  const { occurrences, covers } = await loadAgenda(context, author, topic, askedDays);

  const register = createRegister(records.members, language);
  const week = eachDay(today, addDays(today, 7));
  const input: ChatInput = {
    text,
    author: register.nameOf(author.id),
    isPrivate,
    language,
    today,
    time: wallClockAt(context.clock.now(), timeZone).time,
    weekdays: Object.fromEntries(week.map((day) => [day, register.weekdayOf(day)])),
    isMonthFirst,
    askedDays,
    hasMoreEvents: !askedDays.every(covers),
    ...describeRecords(register, records, topic),
    events: describeEvents(register, occurrences),
    history: describeHistory(register, history, timeZone),
  };
  return { input, citations: register.citations, covers };
}
