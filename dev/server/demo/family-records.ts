import { randomUUID } from 'node:crypto';

import type { ContactFields } from '@pencilled/core/contacts';
import type { Language } from '@pencilled/core/fields';

import type { DemoPart } from '../../demo-logins';
import type { Demo } from './demo';

interface DemoNote {
  readonly by: DemoPart;
  readonly about?: DemoPart;
  readonly remembered: boolean;
  readonly text: string;
}

/** No number here can be rung: they come from ranges that are kept for fiction or are unused. */
const CONTACTS: Record<Language, ContactFields[]> = {
  en: [
    { name: 'Alderbrook Primary', phone: '020 7946 0321', relation: 'School office' },
    { name: 'Dr Patel', phone: '020 7946 0654', relation: 'Family doctor' },
    { name: 'Granny Vera', phone: '07700 900418', relation: 'Grandmother' },
    { name: 'Mrs Hughes', phone: '07700 900752', relation: 'Piano teacher' },
  ],
  ru: [
    { name: 'Бабушка Нина', phone: '+7 000 555-01-42', relation: 'Мама Ольги' },
    { name: 'Ирина Павловна', phone: '+7 000 555-01-17', relation: 'Классный руководитель 2А' },
    { name: 'Марина Сергеевна', phone: '+7 000 555-01-63', relation: 'Педиатр' },
    { name: 'Школа', phone: '+7 000 555-01-08', relation: 'Канцелярия' },
  ],
};

const NOTES: Record<Language, DemoNote[]> = {
  en: [
    { by: 'parent', about: 'child', remembered: true, text: 'Allergic to peanuts' },
    { by: 'otherParent', about: 'child', remembered: false, text: 'Leave the night light on' },
    { by: 'parent', about: 'sibling', remembered: true, text: 'His inhaler is in the blue bag' },
    { by: 'parent', remembered: true, text: 'The spare key is with Granny Vera' },
  ],
  ru: [
    { by: 'parent', about: 'child', remembered: true, text: 'Аллергия на арахис' },
    { by: 'otherParent', about: 'child', remembered: false, text: 'Засыпает только с ночником' },
    { by: 'parent', about: 'sibling', remembered: true, text: 'Ингалятор лежит в синем рюкзаке' },
    { by: 'parent', remembered: true, text: 'Запасной ключ у бабушки Нины' },
  ],
};

export async function seedFamilyRecords({ language, person }: Demo): Promise<void> {
  for (const contact of CONTACTS[language]) {
    await person('parent').call('PUT', `/contacts/${randomUUID()}`, contact);
  }
  for (const { by, about, ...note } of NOTES[language]) {
    const childId = about ? person(about).id : null;
    await person(by).call('PUT', `/notes/${randomUUID()}`, { ...note, childId });
  }
  await person('otherParent').call('POST', '/invites', { role: 'nanny' });
}
