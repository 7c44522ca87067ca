/** Returns the message of the innermost cause. Drizzle's outer message is the failed SQL text. */
export function describeError(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  return error.cause ? describeError(error.cause) : error.message;
}
