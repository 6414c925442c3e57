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

export const CLASS_CHAT = `05/01/2027, 18:02 - Kate (class rep): Year 3 bake sale is Fri 12 March at 3.15pm in the playground, all cakes welcome
05/01/2027, 18:04 - Raj: Does anyone know if there is PE tomorrow?
05/01/2027, 18:09 - Kate (class rep): Sorry everyone, I meant Fri 19 March
05/01/2027, 18:11 - Kate (class rep): and £3 each for the raffle prize to me by 5 March please`;

export const RUSSIAN_CHAT = `Ольга Котова, [05.01.2027 18:02]
Забронировала праздник для 3 класса: 12 марта в 15:00, кафе «Старая мельница»

Игорь, [05.01.2027 18:10]
Многие в это время ещё на работе и не успеют

Ольга Котова, [05.01.2027 18:12]
Ой, опечаталась. Начало в 17:00, конечно`;

export const CLUB_TABLE = `Spring clubs

Day | Club | Who | Time | Where
Monday | Pottery | Years 3-4 | 3.30-4.30pm | Art room
Thursday | Basketball | Years 5-6 | 3.30-4.45pm | Sports hall`;

export const RUSSIAN_HOLIDAYS = `Каникулы в 2026/2027 учебном году

Дополнительные для 1-х классов: с 15 по 21 февраля
Весенние: с субботы 27 марта 2027 по воскресенье 4 апреля 2027
Летние: с 27 мая по 31 августа`;

export const TYPED_NOTE = 'Judo runs weekly from Tuesday 19 January until 23 March';

export const RUSSIAN_NOTE = 'Летим в Португалию с 24 июля по 7 августа всей семьёй';

export const RUSSIAN_DIARY = `17 апреля — субботник во дворе
14 мая — чаепитие в нашем ДК`;
