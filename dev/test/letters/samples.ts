export const SPRING_NEWSLETTER = `Spring newsletter
6 January 2027

Dear Parents and Carers,

Welcome back. To finish our topic on castles, Year 3 are going to Harwick Castle Museum on Friday 14 May. The coach sets off at 9.00 and should have us back by 3.15pm. Please pay £12.50 by Friday 7 May.

The field is being drained, so Sports Day will now be held on Thursday 1st July at 1.15pm.

Year 6 sit their practice papers on 2 and 3 February, and Reception’s teddy bear picnic is on 11 June.`;

export const RUSSIAN_NEWSLETTER = `Школьные новости
6 января 2027

Уважаемые родители!

Третьеклассников ждёт экскурсия в планетарий 11 февраля. Сбор у школы в 8.40, вернёмся к 13.00. Деньги нужно сдать до 04.02.

Родительское собрание для 5–7 классов состоится 17 марта в 18:30 в актовом зале.

Весенние каникулы продлятся с 27 марта по 4 апреля.`;

/** Fourteen dates: four for Masha in Year 3 and Leo in Year 6, and four for the whole school. */
export const TERM_DIARY = `Dates for your diary
• 18 January – Year 1 phonics workshop
• 22 January – Year 3 class assembly, 9.10am
• 27 January – Year 5 planetarium visit
• 2 February – Class photos
• 9 February – Reception stay and play
• 15–19 February – Half term
• 24 February – Years 5 and 6 football tournament
• 4 March – World Book Day
• 9 March – Year 2 farm trip
• 11 March – Year 4 recorder concert
• 16 March – KS2 spelling bee
• 18 March – Year 6 SATs meeting, 6pm
• 23 March – KS1 egg hunt
• 25 March – End of term`;

export const FLIGHTS = `Your booking is confirmed
Passengers: ANNA ORLOVA, MASHA ORLOVA

Flight 210, Saturday 24 July 2027
Bristol 06:50 → Lisbon 09:25

Flight 211, Saturday 7 August 2027
Lisbon 10:10 → Bristol 12:45`;
