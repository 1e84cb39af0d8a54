import { type Logger, type LoggerOptions, pino } from 'pino';

interface LoggedError {
  type: string;
  message: string;
  code?: unknown;
  stack?: string;
  cause?: LoggedError;
  errors?: LoggedError[];
}

/** A mail server's refusal quotes the recipient. */
export function withoutAddresses(text: string): string {
  return text.replace(/[^\s<>()"/@]{1,64}@[^\s<>()"/@]+/g, '[address]');
}

/** Libraries hang the rows, recipients and requests that failed on their errors. None of that is logged. */
function describeError(error: unknown): LoggedError {
  if (!(error instanceof Error)) return { type: typeof error, message: 'Not an error' };
  const { message, stack, cause, code } = error as Error & { code?: unknown };
  return {
    type: error.constructor.name,
    message: withoutAddresses(message),
    code,
    stack: stack && withoutAddresses(stack),
    cause: cause === undefined ? undefined : describeError(cause),
    errors: error instanceof AggregateError ? error.errors.map(describeError) : undefined,
  };
}

export const logOptions: LoggerOptions = { serializers: { err: describeError } };

/** JSON lines on stdout. */
export function productionLog(level: string): Logger {
  return pino({ ...logOptions, level });
}
