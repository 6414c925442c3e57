import { readDocumentOffline } from '../../../dev/server/offline-reader/documents/offline-document-model';
import { checkReading } from '../../src/vault/check-reading';

export const LEO = { id: 'leo', displayName: 'Leo', otherNames: ['Лев'], birthDate: '2016-06-02' };
export const MASHA = { id: 'masha', displayName: 'Masha', otherNames: [], birthDate: '2019-03-10' };

/** The offline reader answers, except in the fields that `answer` gives. */
export function read(text, { answer = {}, owners = [LEO, MASHA], ...settings } = {}) {
  const input = { text, today: '2027-01-07', language: 'en', isMonthFirst: false, ...settings };
  return checkReading(input, { ...readDocumentOffline(input), ...answer }, owners);
}
