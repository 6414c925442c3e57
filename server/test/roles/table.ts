/**
 * What every route answers to every kind of caller. A new route needs a line here, and an entry in
 * `requests/` if it takes a body or a record. Words in brackets tell one route's cases apart.
 *
 * The outsider is a parent in another household, who asks about this one's records. A "yes" to them
 * means that the call succeeded, yet showed and changed nothing of this household; if it
 * did either, they were "let-in".
 * "locked" is the owner without unlock. Where it is "-", everyone calls without unlock.
 */
const TABLE = `
route                                       owner    parent  child   nanny   driver  outsider  nobody  locked

GET /health                                 yes      yes     yes     yes     yes     yes       yes     -
POST /households                            yes      yes     yes     yes     yes     yes       yes     -
POST /sign-in/invitation                    yes      yes     yes     yes     yes     yes       yes     -
POST /sign-in/invite                        yes      yes     yes     yes     yes     let-in    yes     -
POST /sign-in/child                         yes      yes     yes     yes     yes     let-in    yes     -
POST /sign-in/recovery                      yes      yes     yes     yes     yes     let-in    yes     -

GET /socket                                 yes      yes     yes     yes     yes     yes       out     -
GET /snapshot                               yes      yes     yes     yes     yes     yes       out     -
POST /unlock                                yes      yes     yes     yes     yes     unlock    out     -
POST /unlock/renewal                        yes      yes     yes     yes     yes     yes       out     unlock
POST /recovery-code                         yes      yes     yes     yes     yes     yes       out     unlock
POST /recovery-code/saved                   yes      yes     yes     yes     yes     invalid   out     -
GET /devices                                yes      yes     yes     yes     yes     yes       out     -
DELETE /devices/:id                         yes      yes     yes     yes     yes     yes       out     -
PUT /profile                                yes      yes     yes     yes     yes     yes       out     -
PUT /consent                                yes      yes     yes     yes     yes     yes       out     -
GET /subscription                           yes      yes     yes     yes     yes     yes       out     -
GET /notices                                yes      yes     yes     yes     yes     yes       out     -
PUT /push-token                             yes      yes     yes     yes     yes     invalid   out     -
PUT /briefs                                 yes      yes     yes     yes     yes     yes       out     -
DELETE /account                             not-yet  yes     yes     yes     yes     not-yet   out     unlock

PUT /household                              yes      yes     no      no      no      yes       out     -
GET /household/export                       yes      yes     no      no      no      yes       out     unlock
PUT /household/owner                        yes      no      no      no      no      invalid   out     unlock
DELETE /household                           yes      no      no      no      no      yes       out     unlock
PUT /children/:id                           yes      yes     no      no      no      unseen    out     -
POST /children/:id/code                     yes      yes     no      no      no      unseen    out     unlock
DELETE /children/:id/devices                yes      yes     no      no      no      unseen    out     unlock
GET /children/:id/logins                    yes      yes     no      no      no      unseen    out     -
DELETE /logins/:id                          yes      yes     no      no      no      unseen    out     unlock
PUT /members/:id/profile                    yes      yes     no      no      no      unseen    out     -
PUT /members/:id/role                       yes      yes     no      no      no      unseen    out     unlock
PUT /members/:id/ai-permission              yes      yes     no      no      no      invalid   out     -
DELETE /members/:id                         yes      yes     no      no      no      unseen    out     unlock
POST /invites                               yes      yes     no      no      no      yes       out     unlock
GET /codes                                  yes      yes     no      no      no      yes       out     -
DELETE /codes/:id                           yes      yes     no      no      no      yes       out     -
PUT /contacts/:id                           yes      yes     no      no      no      unseen    out     -
DELETE /contacts/:id                        yes      yes     no      no      no      yes       out     -
GET /notes                                  yes      yes     yes     yes     no      yes       out     -
PUT /notes/:id                              yes      yes     no      no      no      unseen    out     -
DELETE /notes/:id                           yes      yes     no      no      no      yes       out     -

GET /events                                 yes      yes     yes     yes     yes     yes       out     -
POST /events/search                         yes      yes     yes     yes     yes     yes       out     -
GET /events/:id                             yes      yes     yes     yes     yes     unseen    out     -
PUT /events/:id                             yes      yes     no      no      no      unseen    out     -
POST /events/:id/edit                       yes      yes     no      no      no      unseen    out     -
POST /events/:id/deletion                   yes      yes     no      no      no      unseen    out     -
POST /events/:id/restoration                yes      yes     no      no      no      unseen    out     -
PUT /reminders/:id                          yes      yes     no      no      no      yes       out     -
DELETE /reminders/:id                       yes      yes     no      no      no      yes       out     -

GET /inbox                                  yes      yes     yes     yes     yes     yes       out     -
POST /inbox                                 yes      yes     yes     yes     yes     yes       out     -
POST /inbox/files                           yes      yes     yes     yes     yes     yes       out     -
GET /inbox/:id                              yes      yes     unseen  unseen  unseen  unseen    out     -
GET /inbox/:id (own)                        yes      yes     yes     yes     yes     unseen    out     -
POST /inbox/:id/reading                     yes      yes     unseen  unseen  unseen  unseen    out     -
DELETE /inbox/:id                           yes      yes     unseen  unseen  no      unseen    out     -
GET /inbox/:id/pages/:page                  yes      yes     unseen  unseen  no      unseen    out     -
GET /inbox/:id/original                     yes      yes     unseen  unseen  no      unseen    out     -
GET /inbox/:id/original (own)               yes      yes     yes     yes     no      unseen    out     -

PUT /proposals/:id                          no       no      yes     yes     no      no        out     -
PUT /proposals/:id (note)                   no       no      no      yes     no      no        out     -
POST /proposals/from-mention                yes      yes     no      no      no      unseen    out     -
GET /proposals/decided                      yes      yes     yes     yes     no      yes       out     -
GET /proposals/:id (nanny's)                yes      yes     unseen  yes     unseen  unseen    out     -
POST /proposals/:id/approval (nanny's)      yes      yes     unseen  no      unseen  unseen    out     -
POST /proposals/:id/rejection (nanny's)     yes      yes     unseen  no      unseen  unseen    out     -
GET /proposals/:id (private)                unseen   unseen  yes     unseen  unseen  unseen    out     unseen
POST /proposals/:id/approval (private)      unseen   unseen  yes     unseen  unseen  unseen    out     unseen
POST /proposals/:id/rejection (private)     unseen   unseen  yes     unseen  unseen  unseen    out     unseen

GET /messages                               yes      yes     yes     yes     no      yes       out     -
PUT /messages/:id                           yes      yes     yes     yes     no      yes       out     -
POST /messages/:id/retry (nanny's)          unseen   unseen  unseen  yes     no      unseen    out     -
GET /private/messages                       yes      yes     yes     yes     yes     yes       out     unlock
DELETE /private/messages                    yes      yes     yes     yes     yes     yes       out     unlock
PUT /private/messages/:id                   yes      yes     yes     yes     yes     yes       out     unlock
POST /private/messages/:id/retry (child's)  unseen   unseen  yes     unseen  unseen  unseen    out     unlock
GET /private/reminders                      yes      yes     yes     yes     yes     yes       out     unlock
PUT /private/reminders/:id                  yes      yes     yes     yes     yes     yes       out     unlock
DELETE /private/reminders/:id               yes      yes     yes     yes     yes     yes       out     unlock
GET /members/:id/reminders                  yes      yes     no      no      no      yes       out     unlock

GET /documents                              yes      yes     no      no      no      yes       out     unlock
GET /documents/:id/pages/:page              yes      yes     no      no      no      unseen    out     unlock
GET /documents/:id/original                 yes      yes     no      no      no      unseen    out     unlock
POST /documents/reading                     yes      yes     no      no      no      yes       out     unlock
PUT /documents/:id                          yes      yes     no      no      no      unseen    out     unlock
PUT /documents/:id/scan                     yes      yes     no      no      no      unseen    out     unlock
DELETE /documents/:id                       yes      yes     no      no      no      yes       out     unlock
GET /trips                                  yes      yes     no      no      no      yes       out     -
GET /trips/:id                              yes      yes     no      no      no      unseen    out     -
PUT /trips/:id                              yes      yes     no      no      no      unseen    out     -
DELETE /trips/:id                           yes      yes     no      no      no      yes       out     -
POST /trips/:id/items                       yes      yes     no      no      no      unseen    out     -
PUT /checklist-items/:id                    yes      yes     no      no      no      unseen    out     -
DELETE /checklist-items/:id                 yes      yes     no      no      no      yes       out     -
`;

/** The table's word for each refusal. */
export const WORDS = {
  notAllowed: 'no',
  notFound: 'unseen',
  signedOut: 'out',
  needsUnlock: 'unlock',
  ownerMustHandOver: 'not-yet',
  invalidInput: 'invalid',
  unknownMember: 'invalid',
  wrongCode: 'invalid',
};

const [[, ...columns], ...lines] = TABLE.trim()
  .split(/\n+/)
  .map((line) => line.split(/ {2,}/));

export const CASES = lines.map(([name, ...answers]) => ({
  name,
  route: name.replace(/ \(.*\)$/, ''),
  answers: Object.fromEntries(columns.map((column, index) => [column, answers[index]])),
}));
