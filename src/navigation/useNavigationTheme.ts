import { DefaultTheme, type Theme } from '@react-navigation/native';
import { useMemo } from 'react';
import { useTheme } from '../themes';

/** Colours the navigators' own views, which show during transitions. */
export function useNavigationTheme(): Theme {
  const { scheme, colors } = useTheme();

  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: scheme === 'dark',
      colors: {
        ...DefaultTheme.colors,
        background: colors.background,
        card: colors.background,
      },
    }),
    [scheme, colors],
  );
}
