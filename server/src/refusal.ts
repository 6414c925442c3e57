import type { ErrorCode, ErrorDetails } from '@pencilled/core/errors';

/** An expected reason not to go on. The app translates its code for the user. */
export class Refusal extends Error {
  override readonly name = 'Refusal';

  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}
