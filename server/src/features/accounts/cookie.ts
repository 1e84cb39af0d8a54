import { parse, serialize } from 'cookie';
import { Refusal } from '@resident/domain/core/refusal';
import type { Tokens } from '@resident/domain/features/accounts/contract';
import { lifetimes } from '@resident/domain/features/accounts/rules';
import type { Call } from '../../core/http/handler';
import { isForeignOrigin } from '../../core/http/origin';

type Exchange = Pick<Call, 'request' | 'reply' | 'services'>;

/** Browsers put an Origin on every POST, and a page cannot forge it. That is the defence against CSRF. */
export function isBrowser({ request, services }: Exchange): boolean {
  if (isForeignOrigin(request, services.publicUrl)) throw new Refusal(403, 'accounts.errors.foreign_origin');
  return request.headers.origin !== undefined;
}

function cookieOf({ services }: Exchange): { name: string; secure: boolean } {
  const secure = services.publicUrl.startsWith('https:');
  return { name: secure ? '__Host-resident' : 'resident', secure };
}

function setCookie(exchange: Exchange, value: string, maxAge: number): void {
  const { name, secure } = cookieOf(exchange);
  const options = { httpOnly: true, sameSite: 'strict', path: '/', secure, maxAge } as const;
  exchange.reply.header('set-cookie', serialize(name, value, options));
}

export function readCookie(exchange: Exchange): string | undefined {
  return isBrowser(exchange)
    ? parse(exchange.request.headers.cookie ?? '')[cookieOf(exchange).name]
    : undefined;
}

export function clearCookie(exchange: Exchange): void {
  setCookie(exchange, '', 0);
}

/** A browser's scripts never see the refresh token. */
export function deliverTokens(exchange: Exchange, tokens: Required<Tokens>): Tokens {
  if (!isBrowser(exchange)) return tokens;
  setCookie(exchange, tokens.refreshToken, lifetimes.session / 1000);
  return { accessToken: tokens.accessToken };
}
