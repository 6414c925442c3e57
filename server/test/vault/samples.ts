/** Leo's: number 533812476, born on 2 June 2016, valid until 5 April 2027. */
export const DATES_LINE = '5338124763UTO1606029M2704058<<<<<<<<<<<<<<<0';

export const PRINTED_PASSPORT = `REPUBLIC OF UTOPIA
SPECIMEN PASSPORT
Number 533812476
Surname VOLKOV
Given names LEO
Date of birth 2 JUN 2016
Date of issue 5 APR 2022
Date of expiry 5 APR 2027`;

export const PASSPORT_TEXT = `${PRINTED_PASSPORT}
P<UTOVOLKOV<<LEO<<<<<<<<<<<<<<<<<<<<<<<<<<<<
${DATES_LINE}`;

/** Eight white pixels by eight, for app tests, which cannot draw. */
export const SMALL_PHOTO = {
  name: 'photo.png',
  mimeType: 'image/png',
  content: Buffer.from(
    'iVBORw0KGgoAAAANSUhEUgAAAAgAAAAICAIAAABLbSncAAAACXBIWXMAAAPoAAAD6AG1e1JrAAAAD0lEQVQImWP4jwMwDC0JALoev0GybL49AAAAAElFTkSuQmCC',
    'base64',
  ),
};
