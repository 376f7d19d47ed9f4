import { Appearance } from 'react-native';
import type { AppearanceService } from './types';

export const nativeAppearance: AppearanceService = {
  setColorScheme: colorScheme =>
    Appearance.setColorScheme(
      colorScheme === 'system' ? 'unspecified' : colorScheme,
    ),
};
