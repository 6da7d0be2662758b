import { createSigner, createVerifier } from 'fast-jwt';

const ACCESS_LIFE_S = 30 * 60;

const signerFor = (key) => createSigner({ key, algorithm: 'HS256', noTimestamp: true });

const readerFor = (key) => {
  // Expiry is judged on the clock that was handed in.
  const verify = createVerifier({ key, algorithms: ['HS256'], ignoreExpiration: true });
  return (token) => {
    try {
      return verify(token);
    } catch {
      return null;
    }
  };
};

/**
 * Signs and reads tokens, none of which is ever stored. An access token carries `{id, role,
 * academyId, sessionId}` and a refresh token `{sessionId, generation}`. Each kind has its own key,
 * so that neither passes for the other.
 */
export const createTokens = (secret, clock) => {
  const [sign, read] = [signerFor(`access ${secret}`), readerFor(`access ${secret}`)];
  return {
    issue: (user) => sign({ ...user, exp: Math.floor(clock.now() / 1000) + ACCESS_LIFE_S }),
    read(token) {
      const user = read(token);
      return user?.exp * 1000 > clock.now() ? user : null;
    },
    issueRefresh: signerFor(`refresh ${secret}`),
    readRefresh: readerFor(`refresh ${secret}`),
  };
};
