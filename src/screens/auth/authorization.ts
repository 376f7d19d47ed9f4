import { sha256 } from '@noble/hashes/sha2.js';
import { utf8ToBytes } from '@noble/hashes/utils.js';
import type { Language } from '../../i18n';
import type {
  AuthorizationAttempt,
  SignInMode,
} from '../../redux/sign-in-slice';
import type { Services } from '../../services/services';
import type { ColorScheme } from '../../themes';

const SECRET_BYTE_COUNT = 32;

interface AuthorizationOptions {
  apiUrl: string;
  mode: SignInMode;
  locale: Language;
  theme: ColorScheme;
}

type RedirectResult =
  | { status: 'unrelated' }
  | { status: 'invalid' }
  | { status: 'authorized'; authorizationCode: string };

function encodeBase64Url(bytes: Uint8Array): string {
  return btoa(String.fromCharCode(...bytes))
    .replaceAll('+', '-')
    .replaceAll('/', '_')
    .replaceAll('=', '');
}

/** Starts an authorization code flow with PKCE (RFC 7636, method S256). */
export function createAuthorizationAttempt(
  random: Services['random'],
  { apiUrl, ...pageOptions }: AuthorizationOptions,
): AuthorizationAttempt {
  const codeVerifier = encodeBase64Url(
    random.getRandomBytes(SECRET_BYTE_COUNT),
  );
  const state = encodeBase64Url(random.getRandomBytes(SECRET_BYTE_COUNT));
  const query = new URLSearchParams({
    ...pageOptions,
    state,
    code_challenge: encodeBase64Url(sha256(utf8ToBytes(codeVerifier))),
  });

  return {
    mode: pageOptions.mode,
    url: `${apiUrl}/sign-in?${query}`,
    redirectUrl: `${apiUrl}/sign-in/complete`,
    state,
    codeVerifier,
    startedAtMs: Date.now(),
  };
}

/** Accepts a code only from the exact redirect URL, and only with the attempt's own `state`. */
export function parseRedirect(
  url: string,
  attempt: AuthorizationAttempt,
): RedirectResult {
  const [location, query = ''] = url.split(/[?#]/);
  if (location !== attempt.redirectUrl) {
    return { status: 'unrelated' };
  }
  const parameters = new URLSearchParams(query);
  const authorizationCode = parameters.get('code');
  if (!authorizationCode || parameters.get('state') !== attempt.state) {
    return { status: 'invalid' };
  }
  return { status: 'authorized', authorizationCode };
}
