// The bare package name would resolve to Node's deprecated module in tests.
import { toASCII } from 'punycode/punycode.js';
import { trimInvisible } from './text';

const MAX_EMAIL_LENGTH = 254;

// An ASCII dot-atom (RFC 5322) at a domain of two or more labels: what every SMTP relay accepts.
const EMAIL_ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

/** The invisible characters that IDNA ignores in a domain. */
const IGNORED_IN_DOMAIN = /[\u00ad\u200b\u2060\ufeff]/g;
/** Punycode would hide this hyphen behind its "xn--" prefix. */
const HYPHEN_AT_LABEL_EDGE = /(^|\.)-|-(\.|$)/;

function convertDomainToAscii(domain: string): string {
  const mappedDomain = domain.replace(IGNORED_IN_DOMAIN, '').normalize('NFKC');
  return HYPHEN_AT_LABEL_EDGE.test(mappedDomain)
    ? domain
    : toASCII(mappedDomain);
}

/** Returns `input` trimmed and in lower case, with an internationalized domain in punycode. */
export function normalizeEmail(input: string): string {
  // As on the server. toLowerCase alone would add a combining dot to İ, and turn a final Σ into ς.
  const email = trimInvisible(input)
    .replaceAll('İ', 'i')
    .replaceAll('Σ', 'σ')
    .toLowerCase();
  return email.length > MAX_EMAIL_LENGTH
    ? email
    : email.replace(/[^@]+$/, convertDomainToAscii);
}

export function isValidEmail(normalizedEmail: string): boolean {
  return (
    normalizedEmail.length <= MAX_EMAIL_LENGTH &&
    EMAIL_ADDRESS.test(normalizedEmail)
  );
}
