import { z } from 'zod';

/** Every reason for which the server refuses or fails, with its HTTP status. */
export const ERROR_STATUS = {
  invalidInput: 400,
  signedOut: 401,
  notAllowed: 403,
  needsUnlock: 403,
  notFound: 404,
  requestTooLarge: 413,
  tooManyRequests: 429,
  serverFault: 500,

  wrongCode: 400,
  usedCode: 400,
  expiredCode: 400,
  tooManyTries: 429,
  unknownMember: 400,
  tooManyMembers: 409,
  changedMeanwhile: 409,
  tooManyChecklistItems: 409,
  tooManyTrips: 409,
  tooManyDocuments: 409,
  tooManyNotes: 409,
  tooManyContacts: 409,
  tooManyReminders: 409,
  ownerMustStay: 409,
  ownerMustHandOver: 409,

  needsConsent: 403,
  needsParentConsent: 403,
  needsParentPermission: 403,
  needsSubscription: 402,
  assistantRateReached: 429,

  editConflict: 409,
  alreadyDecided: 409,
  alreadyAdded: 409,
  eventGone: 409,
  dateReplaced: 409,
  needsAudience: 400,

  fileTooLarge: 413,
  tooManyPages: 413,
  tooManyPhotos: 413,
  pictureTooLarge: 413,
  textTooLong: 413,
  messageTooLong: 413,
  tooManyCards: 422,
  unknownFileType: 415,
  lockedPdf: 422,
  brokenPdf: 422,
  brokenPicture: 422,
  unreadablePhoto: 422,
  emptyLetter: 422,
  cannotHear: 422,

  modelFailed: 502,
  modelBusy: 503,
  modelTimedOut: 504,
  modelRefused: 422,
  modelCutOff: 422,
  readingInterrupted: 503,
} as const;

export type ErrorCode = keyof typeof ERROR_STATUS;

function isErrorCode(value: unknown): value is ErrorCode {
  return typeof value === 'string' && Object.hasOwn(ERROR_STATUS, value);
}

export const errorCodeSchema = z.custom<ErrorCode>(isErrorCode);

/** Values for the app's translated message, such as the name of who decided first. */
const errorDetailsSchema = z.record(z.string(), z.union([z.string(), z.number()]));
export type ErrorDetails = z.infer<typeof errorDetailsSchema>;

export const errorBodySchema = z.object({ code: errorCodeSchema, details: errorDetailsSchema });
