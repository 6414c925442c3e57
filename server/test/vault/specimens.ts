import { drawIdentityPage } from '../../../dev/server/specimens/identity-page';
import { drawPolicy } from '../../../dev/server/specimens/policy';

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

export async function specimenPolicy(language = 'en') {
  const policy = {
    holder: { en: 'Masha Volkova', ru: 'Маша Волкова' }[language],
    number: { en: 'TR-4471-2983', ru: 'ВЗР-4471-2983' }[language],
    birthDate: '2019-03-10',
    issuedOn: '2026-01-28',
    expiresOn: '2027-01-27',
  };
  return {
    name: 'policy.jpg',
    mimeType: 'image/jpeg',
    content: await drawPolicy(policy, language),
  };
}
