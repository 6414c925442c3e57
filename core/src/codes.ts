/** No 0 or O, and no 1, I or L, which people mistake for each other. */
export const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const CYRILLIC_LOOK_ALIKES = 'АВЕКМНРСТУХЗ';
const THEIR_LATIN_TWINS = 'ABEKMHPCTYX3';

/** A code as it was made, however it was typed. */
export function normaliseCode(typed: string): string {
  const characters = [...typed.toUpperCase().replace(/[^\p{L}\p{N}]/gu, '')];
  return characters
    .map((character) => THEIR_LATIN_TWINS[CYRILLIC_LOOK_ALIKES.indexOf(character)] ?? character)
    .join('');
}
