import type { FailureCode } from './failure';

/** The letter itself is the cause, so another try would end the same way. */
const LASTING_FAILURES: FailureCode[] = [
  'invalidInput',
  'notAllowed',
  'requestTooLarge',
  'fileUnreadable',
  'fileTooLarge',
  'tooManyPages',
  'tooManyPhotos',
  'pictureTooLarge',
  'textTooLong',
  'tooManyCards',
  'unknownFileType',
  'lockedPdf',
  'brokenPdf',
  'brokenPicture',
  'unreadablePhoto',
  'emptyLetter',
  'cannotHear',
];

export function canRetryHelp(code: FailureCode): boolean {
  return !LASTING_FAILURES.includes(code);
}
