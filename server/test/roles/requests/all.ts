import { ACCOUNT_REQUESTS } from './accounts';
import { CALENDAR_REQUESTS } from './calendar';
import { CHAT_REQUESTS } from './chat';
import { FAMILY_REQUESTS } from './family';
import { LETTER_REQUESTS } from './letters';
import { VAULT_REQUESTS } from './vault';

/**
 * Each takes the family, with the `caller` and an `insider`: the caller if they are of the family,
 * else its owner. It makes the records that the call is about, and returns any of
 * `{ id, query, body, headers }`, or a `send` of its own.
 */
export const REQUESTS = {
  ...ACCOUNT_REQUESTS,
  ...FAMILY_REQUESTS,
  ...CALENDAR_REQUESTS,
  ...LETTER_REQUESTS,
  ...CHAT_REQUESTS,
  ...VAULT_REQUESTS,
};
