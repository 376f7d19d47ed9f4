export * from './MotionProvider';
export * from './palettes';
export * from './ThemeProvider';
export * from './tokens';
