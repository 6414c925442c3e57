export interface FailureDescription {
  readonly name: string;
  readonly code?: string;
  readonly stack?: string;
}

function codeOf(error: unknown): string | undefined {
  if (!(error instanceof Error)) return undefined;
  if ('code' in error && typeof error.code === 'string') return error.code;
  return codeOf(error.cause);
}

/** Only the calls: a stack begins with the message, which may run over many lines. */
function callsOf({ stack = '', message }: Error): string | undefined {
  const start = stack.indexOf(message);
  return start === -1 ? undefined : stack.slice(start + message.length).trim();
}

/** What may be logged of an error. Its message may not: it can quote a query's values. */
export function describeFailure(error: unknown): FailureDescription {
  if (!(error instanceof Error)) return { name: typeof error };
  return { name: error.name, code: codeOf(error), stack: callsOf(error) };
}
