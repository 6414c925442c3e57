import { randomUUID } from 'node:crypto';

import { addDays, addMonths } from '@pencilled/core/days';
import type { DocumentFields } from '@pencilled/core/documents';
import { type TripFields, tripDetailSchema } from '@pencilled/core/trips';

import { DEMO_LOGINS } from '../../demo-logins';
import { drawIdentityPage } from '../specimens/identity-page';
import { drawPolicy } from '../specimens/policy';
import type { Demo } from './demo';

const CASTS = {
  en: {
    parent: { surname: 'Volkova', givenName: 'Elena', birthDate: '1987-05-19' },
    otherParent: { surname: 'Volkov', givenName: 'Tom', birthDate: '1985-11-23' },
    child: { surname: 'Volkova', givenName: 'Maria', birthDate: '2019-03-10' },
    sibling: { surname: 'Volkov', givenName: 'Leo', birthDate: '2016-06-02' },
  },
  ru: {
    parent: { surname: 'Sokolova', givenName: 'Olga', birthDate: '1988-02-17' },
    otherParent: { surname: 'Sokolov', givenName: 'Dmitrii', birthDate: '1986-07-29' },
    child: { surname: 'Sokolova', givenName: 'Sofiia', birthDate: '2018-09-21' },
    sibling: { surname: 'Sokolov', givenName: 'Artem', birthDate: '2015-04-14' },
  },
};
type Relative = keyof typeof CASTS.en;

const COUNTRIES = {
  passport: { en: 'Utopia', ru: 'Утопия' },
  visa: { en: 'Erewhon', ru: 'Едгин' },
};
const POLICY_TITLE = { en: 'Travel insurance', ru: 'Страховка для поездок' };

const DOCUMENTS = [
  { owner: 'sibling', type: 'passport', number: '533812476', years: 5, daysLeft: 88 },
  { owner: 'sibling', type: 'insurance', number: 'TR-4471-2983', years: 1, daysLeft: 20 },
  { owner: 'child', type: 'passport', number: '547193628', years: 5, daysLeft: 1334 },
  { owner: 'child', type: 'visa', number: '281946375', years: 3, daysLeft: 801 },
  { owner: 'parent', type: 'passport', number: '512764839', years: 10, daysLeft: 2480 },
  { owner: 'otherParent', type: 'passport', number: '498325716', years: 10, daysLeft: 300 },
] as const;

const EVERYONE: Relative[] = ['parent', 'otherParent', 'child', 'sibling'];
const TRIPS = [
  { en: 'Tbilisi', ru: 'Тбилиси', startsIn: 85, nights: 7, party: ['parent', 'sibling'], ticks: 2 },
  { en: 'Crete', ru: 'Анталья', startsIn: 219, nights: 10, party: EVERYONE, ticks: 0 },
  { en: 'Rome', ru: 'Ереван', startsIn: -75, nights: 5, party: EVERYONE, ticks: 0 },
] as const;

async function fileDocument(demo: Demo, filed: (typeof DOCUMENTS)[number]): Promise<void> {
  const { language } = demo;
  const { owner, type, number } = filed;
  const isPolicy = type === 'insurance';
  const expiresOn = addDays(demo.today, filed.daysLeft);
  const issuedOn = addMonths(expiresOn, -12 * filed.years);
  const printed = { ...CASTS[language][owner], number, issuedOn, expiresOn };
  const picture = isPolicy
    ? await drawPolicy({ ...printed, holder: DEMO_LOGINS[language][owner].name }, language)
    : await drawIdentityPage({ ...printed, type });

  const fields: DocumentFields = {
    memberId: demo.person(owner).id,
    type,
    number,
    expiresOn,
    title: isPolicy ? POLICY_TITLE[language] : '',
    country: isPolicy ? '' : COUNTRIES[type][language],
  };
  const form = new FormData();
  form.append('details', JSON.stringify(fields));
  form.append('file', new Blob([picture]), 'specimen.jpg');
  await demo.person('parent').call('PUT', `/documents/${randomUUID()}/scan`, form);
}

async function planTrip(demo: Demo, planned: (typeof TRIPS)[number]): Promise<void> {
  const parent = demo.person('parent');
  const path = `/trips/${randomUUID()}`;
  const startDate = addDays(demo.today, planned.startsIn);
  const trip: TripFields = {
    destination: planned[demo.language],
    startDate,
    endDate: addDays(startDate, planned.nights),
    travellerIds: planned.party.map((part) => demo.person(part).id),
  };
  await parent.call('PUT', path, trip);

  const { items } = tripDetailSchema.parse(await parent.call('GET', path));
  for (const { id } of items.slice(0, planned.ticks)) {
    await parent.call('PUT', `/checklist-items/${id}`, { done: true });
  }
}

/** The documents are filed by hand, since reading their pictures would slow every start. */
export async function seedVault(demo: Demo): Promise<void> {
  for (const document of DOCUMENTS) await fileDocument(demo, document);
  for (const trip of TRIPS) await planTrip(demo, trip);
}
