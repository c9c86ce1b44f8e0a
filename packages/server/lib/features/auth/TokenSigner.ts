import { Signer } from '@fastify/cookie';

export interface TokenClaims {
  sessionId: string;
  generation: number;
  expiresAt: number;
}

type Purpose = 'access' | 'refresh';

/** Tokens are signed, not stored, so a copy of the database holds none. */
export class TokenSigner {
  private readonly signer: Signer;

  constructor(secretKey: string) {
    this.signer = new Signer(secretKey);
  }

  sign(purpose: Purpose, claims: TokenClaims): string {
    const { sessionId, generation, expiresAt } = claims;
    return this.signer.sign(
      [purpose, sessionId, generation, expiresAt].join('.'),
    );
  }

  read(purpose: Purpose, token: string): TokenClaims | undefined {
    const [signedFor, sessionId = '', generation, expiresAt] =
      this.signer.unsign(token).value?.split('.') ?? [];
    if (signedFor !== purpose) return undefined;
    return {
      sessionId,
      generation: Number(generation),
      expiresAt: Number(expiresAt),
    };
  }
}
