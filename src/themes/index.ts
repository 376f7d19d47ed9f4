export * from './palettes';
export * from './ThemeProvider';
export * from './tokens';
