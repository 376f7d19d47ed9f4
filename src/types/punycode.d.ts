// The package ships no types.
declare module 'punycode/punycode.js' {
  export function toASCII(domain: string): string;
}
