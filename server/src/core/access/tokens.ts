import { Refusal } from '@resident/domain/core/refusal';
import { createSigner, createVerifier } from 'fast-jwt';
import { keyedHash } from './keys';

/** Who a token says is calling. Only the database knows whether that sign-in still stands. */
export interface Caller {
  userId: string;
  sessionId: string;
}

export interface AccessTokens {
  sign: (caller: Caller, now: Date, expiresAt: Date) => string;
  verify: (token: string, now: Date) => Caller;
}

export function signedOut(): Refusal {
  return new Refusal(401, 'errors.signed_out');
}

export function accessTokens(secret: string): AccessTokens {
  const key = keyedHash(secret, 'access-token', '');
  const sign = createSigner({ key, algorithm: 'HS256' });
  // Expiry is judged below, by the injected clock.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  const seconds = (moment: Date): number => Math.floor(moment.getTime() / 1000);

  return {
    sign: ({ userId, sessionId }, now, expiresAt) =>
      sign({ sub: userId, sid: sessionId, iat: seconds(now), exp: seconds(expiresAt) }),
    verify(token, now) {
      let claims: { sub: string; sid: string; exp: number };
      try {
        claims = verify(token) as typeof claims;
      } catch {
        throw signedOut();
      }
      if (claims.exp <= seconds(now)) throw signedOut();
      return { userId: claims.sub, sessionId: claims.sid };
    },
  };
}
