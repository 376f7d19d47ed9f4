export interface AppearanceService {
  /** Applies the app's theme to what the system draws: dialogs, the keyboard and the sign-in page. */
  setColorScheme(colorScheme: 'light' | 'dark' | 'system'): void;
}
