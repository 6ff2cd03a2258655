import { createSigner, createVerifier } from 'fast-jwt';

export function createTokens(key) {
  // Expiry is judged by the injected clock, and revocation by the database, on every request.
  const verify = createVerifier({
    key,
    algorithms: ['HS256'],
    ignoreExpiration: true,
    cache: 5000,
  });
  return {
    sign: createSigner({ key, algorithm: 'HS256', noTimestamp: true }),
    /** Gives the claims, or null for anything that this server did not sign. */
    verify(token) {
      try {
        return verify(token);
      } catch {
        return null;
      }
    },
  };
}
