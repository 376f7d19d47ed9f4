export * from './LanguageProvider';
export * from './languages';
export * from './useFormatters';
