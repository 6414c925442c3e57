import { someEvent } from '../../../server/test/calendar/steps';

export function idOf(number) {
  return `00000000-0000-4000-8000-${String(number).padStart(12, '0')}`;
}

export function savedEvent(number, known = {}) {
  return {
    ...someEvent(known),
    id: idOf(number),
    version: 1,
    sourcePhrase: '',
    sourceItemId: null,
    detachedFrom: null,
    ...known,
  };
}
