/** An error in one line for the operator, with its causes. */
export function reasonOf(error: unknown): string {
  if (!(error instanceof Error)) return String(error);
  const causes = error instanceof AggregateError ? (error.errors as unknown[]) : [error.cause];
  const inner = new Set(causes.filter((cause) => cause !== undefined).map(reasonOf));
  return [error.message, [...inner].slice(0, 3).join('; ')].filter(Boolean).join(': ') || error.name;
}
