import type { ErrorCode, ErrorDetails } from '@pencilled/core/errors';

import { i18n } from '@/config/i18n';

/** The server's codes, and those of what can go wrong on the phone. */
export type FailureCode =
  ErrorCode | 'offline' | 'locked' | 'unexpected' | 'permissionDenied' | 'fileUnreadable';

export class Failure extends Error {
  override readonly name = 'Failure';

  constructor(
    readonly code: FailureCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

export function toFailure(error: unknown): Failure {
  return error instanceof Failure ? error : new Failure('unexpected');
}

/** What to tell the user about anything that was thrown. */
export function failureText(error: unknown): string {
  const { code, details } = toFailure(error);
  return i18n.t(`errors.${code}`, { replace: details });
}
