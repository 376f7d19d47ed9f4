import { createAuthorizationAttempt, parseRedirect } from './authorization';

const options = {
  apiUrl: 'https://api.example.com',
  mode: 'sign-in',
  locale: 'es',
  theme: 'dark',
} as const;

// The example of RFC 7636, appendix B.
const RFC_VERIFIER_BYTES = Uint8Array.from([
  116, 24, 223, 180, 151, 153, 224, 37, 79, 250, 96, 125, 216, 173, 187, 186,
  22, 212, 37, 77, 105, 214, 191, 240, 91, 88, 5, 88, 83, 132, 141, 121,
]);

function createAttempt() {
  const getRandomBytes = jest
    .fn((byteCount: number) => new Uint8Array(byteCount).fill(7))
    .mockReturnValueOnce(RFC_VERIFIER_BYTES);
  return createAuthorizationAttempt({ getRandomBytes }, options);
}

describe('createAuthorizationAttempt', () => {
  test('derives the S256 challenge from the verifier', () => {
    const attempt = createAttempt();

    expect(attempt.codeVerifier).toBe(
      'dBjftJeZ4CVP-mB92K27uhbUJU1p1r_wW1gFWFOEjXk',
    );
    expect(attempt.url).toContain(
      'code_challenge=E9Melhoa2OwvFrEMTJguCHaoeK1t8URWbuGJSstw-cM',
    );
  });

  test('keeps the verifier out of the URL', () => {
    const attempt = createAttempt();

    expect(attempt.url).not.toContain(attempt.codeVerifier);
  });

  test('passes the mode, language and theme to the page', () => {
    expect(createAttempt().url).toContain(
      'https://api.example.com/sign-in?mode=sign-in&locale=es&theme=dark&',
    );
  });
});

describe('parseRedirect', () => {
  const attempt = createAttempt();
  const validQuery = `code=abc&state=${attempt.state}`;

  test('returns the code of a redirect with the expected state', () => {
    expect(
      parseRedirect(`${attempt.redirectUrl}?${validQuery}`, attempt),
    ).toEqual({ status: 'authorized', authorizationCode: 'abc' });
  });

  test.each([
    'https://api.example.com.example.org/sign-in/complete',
    'https://api.example.com:8443/sign-in/complete',
    'http://api.example.com/sign-in/complete',
    'https://api.example.com/sign-in/completed',
  ])('ignores a code at %s', location => {
    expect(parseRedirect(`${location}?${validQuery}`, attempt)).toEqual({
      status: 'unrelated',
    });
  });

  test.each([
    ['another state', 'code=abc&state=other'],
    ['no state', 'code=abc'],
    ['no code', `state=${attempt.state}`],
  ])('rejects a redirect with %s', (_name, query) => {
    expect(parseRedirect(`${attempt.redirectUrl}?${query}`, attempt)).toEqual({
      status: 'invalid',
    });
  });
});
