import { createContext, useContext, type PropsWithChildren } from 'react';
import { StatusBar, useColorScheme } from 'react-native';
import { themes, type Theme, type ThemePreference } from './palettes';

const ThemeContext = createContext(themes.light);

interface ThemeProviderProps extends PropsWithChildren {
  preference: ThemePreference;
}

export function ThemeProvider({ preference, children }: ThemeProviderProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = preference === 'system' ? systemScheme : preference;

  return (
    <ThemeContext value={themes[scheme]}>
      <StatusBar
        barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'}
      />
      {children}
    </ThemeContext>
  );
}

export function useTheme(): Theme {
  return useContext(ThemeContext);
}
