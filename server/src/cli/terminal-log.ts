import { type Logger, pino } from 'pino';

/** A log for a person at a terminal: plain lines on stderr. */
export function terminalLog(level: string): Logger {
  const write = (line: string): void => {
    const { msg = '', err } = JSON.parse(line) as { msg?: string; err?: { stack?: string } };
    console.error(err?.stack ? `${msg}\n${err.stack}` : msg);
  };
  return pino({ level }, { write });
}
