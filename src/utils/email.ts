import { trimInvisible } from './text';

const MAX_EMAIL_LENGTH = 254;

// An ASCII dot-atom (RFC 5322) at a domain of two or more labels: what every SMTP relay accepts.
const EMAIL_ADDRESS =
  /^[\w!#$%&'*+/=?^`{|}~-]+(\.[\w!#$%&'*+/=?^`{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\.)+[a-z][a-z0-9-]*[a-z0-9]$/;

export function normalizeEmail(input: string): string {
  // The server lower-cases the Turkish capital I to ASCII; toLowerCase would add a combining dot.
  return trimInvisible(input).replaceAll('İ', 'i').toLowerCase();
}

export function isValidEmail(normalizedEmail: string): boolean {
  return (
    normalizedEmail.length <= MAX_EMAIL_LENGTH &&
    EMAIL_ADDRESS.test(normalizedEmail)
  );
}
