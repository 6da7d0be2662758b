import { createSigner, createVerifier } from 'fast-jwt';

const LIFE_S = 30 * 60;

/** Signs and reads access tokens, which carry `{id, role, academyId, sessionId}`. */
export const createAccessTokens = (secret, clock) => {
  const sign = createSigner({ key: secret, algorithm: 'HS256', noTimestamp: true });
  // Expiry is judged below, on the clock that was handed in.
  const verify = createVerifier({ key: secret, algorithms: ['HS256'], ignoreExpiration: true });
  return {
    issue: (user) => sign({ ...user, exp: Math.floor(clock.now() / 1000) + LIFE_S }),
    read(token) {
      try {
        const user = verify(token);
        return user.exp * 1000 > clock.now() ? user : null;
      } catch {
        return null;
      }
    },
  };
};
