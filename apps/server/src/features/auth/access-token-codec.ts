import { MINUTE_MS, SECOND_MS } from '@campus/domain';
import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_TOKEN_LIFETIME_MS = 15 * MINUTE_MS;

export interface TokenSubject {
  userId: string;
  authSessionId: string;
}

export interface AccessTokenCodec {
  signToken(subject: TokenSubject, nowMs: number): string;
  /** Returns undefined for a malformed, forged or expired token. */
  verifyToken(token: string, nowMs: number): TokenSubject | undefined;
}

interface Claims {
  sub: string;
  sid: string;
  iat: number;
  exp: number;
}

export function createAccessTokenCodec(secret: string): AccessTokenCodec {
  const signClaims = createSigner<Claims>({ key: secret, algorithm: 'HS256' });
  // fast-jwt reads the system clock, so verifyToken compares exp with nowMs instead.
  const verifySignature = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });

  return {
    signToken({ userId, authSessionId }, nowMs) {
      const iat = Math.floor(nowMs / SECOND_MS);
      return signClaims({
        sub: userId,
        sid: authSessionId,
        iat,
        exp: iat + ACCESS_TOKEN_LIFETIME_MS / SECOND_MS,
      });
    },
    verifyToken(token, nowMs) {
      try {
        const { sub, sid, exp } = verifySignature(token) as Claims;
        return nowMs < exp * SECOND_MS ? { userId: sub, authSessionId: sid } : undefined;
      } catch {
        return undefined;
      }
    },
  };
}
