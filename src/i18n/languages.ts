export const languages = ['en', 'es'] as const;

export type Language = (typeof languages)[number];

/** Each language is named in itself, so that its speakers can find it. */
export const languageNames: Record<Language, string> = {
  en: 'English',
  es: 'Español',
};
