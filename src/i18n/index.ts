export type { Formatters } from './formatters';
export * from './LanguageProvider';
export * from './languages';
export * from './useFormatters';
