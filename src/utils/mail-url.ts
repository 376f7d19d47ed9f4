/** An address may contain `?` or `&`, which would otherwise add headers to the message. */
export function buildMailUrl(email: string): string {
  return `mailto:${email.split('@').map(encodeURIComponent).join('@')}`;
}
