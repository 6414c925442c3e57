import { drawIdentityPage } from '../../../dev/server/specimens/identity-page';
import { drawPolicy } from '../../../dev/server/specimens/policy';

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

export async function specimenPassport() {
  const content = await drawIdentityPage({
    type: 'passport',
    surname: 'Volkov',
    givenName: 'Leo',
    number: '533812476',
    birthDate: '2016-06-02',
    issuedOn: '2022-04-05',
    expiresOn: '2027-04-05',
  });
  return { name: 'passport.jpg', mimeType: 'image/jpeg', content };
}

export async function specimenPolicy() {
  const policy = {
    holder: 'Masha Volkova',
    number: 'TR-4471-2983',
    birthDate: '2019-03-10',
    issuedOn: '2026-01-28',
    expiresOn: '2027-01-27',
  };
  return { name: 'policy.jpg', mimeType: 'image/jpeg', content: await drawPolicy(policy, 'en') };
}
